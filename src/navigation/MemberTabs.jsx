import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useState } from "react";
import { isAdmin } from "../../domain/members";
import TabBar from "../components/TabBar";
import { useIsWideLayout } from "../hooks/useIsWideLayout";
import { useRuntime } from "../hooks/useRuntime";
import { useSession } from "../hooks/useSession";
import DashboardScreen from "../screens/admin/DashboardScreen";
import ManageScreen from "../screens/admin/ManageScreen";
import ReportsScreen from "../screens/admin/ReportsScreen";
import CounterScreen from "../screens/staff/CounterScreen";
import IssueScreen from "../screens/staff/IssueScreen";
import SettingsScreen from "../screens/staff/SettingsScreen";

const Tabs = createBottomTabNavigator();

const QUEUE_TABS = [
  { name: "Counter", component: CounterScreen, icon: "megaphone" },
  { name: "Issue", component: IssueScreen, icon: "ticket" },
];
const ADMIN_TABS = [
  { name: "Dashboard", component: DashboardScreen, icon: "grid" },
  ...QUEUE_TABS,
  { name: "Reports", component: ReportsScreen, icon: "bar-chart" },
  { name: "Manage", component: ManageScreen, icon: "settings" },
];
const STAFF_TABS = [...QUEUE_TABS, { name: "Settings", component: SettingsScreen, icon: "settings" }];

export default function MemberTabs() {
  const { deviceStore } = useRuntime();
  const { member } = useSession();
  const isWideLayout = useIsWideLayout();
  const [lastTabName] = useState(() => deviceStore.getState().settings.lastTabName);
  const tabs = isAdmin(member) ? ADMIN_TABS : STAFF_TABS;

  return (
    <Tabs.Navigator
      initialRouteName={(tabs.find(({ name }) => name === lastTabName) ?? tabs[0]).name}
      screenOptions={{ headerShown: false, tabBarPosition: isWideLayout ? "left" : "bottom" }}
      screenListeners={({ route }) => ({ focus: () => deviceStore.updateSettings({ lastTabName: route.name }) })}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} isSidebar={isWideLayout} />}
    >
      {tabs.map(({ name, component, icon }) => (
        <Tabs.Screen key={name} name={name} component={component} options={{ icon }} />
      ))}
    </Tabs.Navigator>
  );
}
