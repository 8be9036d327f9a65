import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { isAdmin } from "../../domain/members";
import PrinterProvider from "../components/printing/PrinterProvider";
import { useSession } from "../hooks/useSession";
import BrandingScreen from "../screens/admin/BrandingScreen";
import CompanySettingsScreen from "../screens/admin/CompanySettingsScreen";
import DepartmentFormScreen from "../screens/admin/DepartmentFormScreen";
import DepartmentsScreen from "../screens/admin/DepartmentsScreen";
import DisplayFormScreen from "../screens/admin/DisplayFormScreen";
import DisplaysScreen from "../screens/admin/DisplaysScreen";
import MemberFormScreen from "../screens/admin/MemberFormScreen";
import PlanScreen from "../screens/admin/PlanScreen";
import StaffScreen from "../screens/admin/StaffScreen";
import AccountScreen from "../screens/staff/AccountScreen";
import PrintersScreen from "../screens/staff/PrintersScreen";
import MemberTabs from "./MemberTabs";

const Stack = createNativeStackNavigator();

export default function MemberNavigator() {
  const { member } = useSession();
  return (
    <PrinterProvider>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={MemberTabs} />
        <Stack.Screen name="Printers" component={PrintersScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        {isAdmin(member) && (
          <>
            <Stack.Screen name="Departments" component={DepartmentsScreen} />
            <Stack.Screen name="DepartmentForm" component={DepartmentFormScreen} />
            <Stack.Screen name="Staff" component={StaffScreen} />
            <Stack.Screen name="MemberForm" component={MemberFormScreen} />
            <Stack.Screen name="Displays" component={DisplaysScreen} />
            <Stack.Screen name="DisplayForm" component={DisplayFormScreen} />
            <Stack.Screen name="Branding" component={BrandingScreen} />
            <Stack.Screen name="Plan" component={PlanScreen} />
            <Stack.Screen name="CompanySettings" component={CompanySettingsScreen} />
          </>
        )}
      </Stack.Navigator>
    </PrinterProvider>
  );
}
