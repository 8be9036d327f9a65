import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { ErrorBoundary } from "react-error-boundary";
import { useSession } from "../hooks/useSession";
import CrashScreen from "../screens/auth/CrashScreen";
import JoinOrCreateCompanyScreen from "../screens/auth/JoinOrCreateCompanyScreen";
import StartupScreen from "../screens/auth/StartupScreen";
import VerifyCodeScreen from "../screens/auth/VerifyCodeScreen";
import WelcomeScreen from "../screens/auth/WelcomeScreen";
import DisplayModeScreen from "../screens/display/DisplayModeScreen";
import DisplayPairingScreen from "../screens/display/DisplayPairingScreen";
import { colors } from "../styles/theme";
import MemberNavigator from "./MemberNavigator";

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page, card: colors.surface, border: colors.border },
};

const SCREENS_BY_STATUS = {
  signedOut: { Welcome: WelcomeScreen, VerifyCode: VerifyCodeScreen },
  pairing: { DisplayPairing: DisplayPairingScreen },
  noCompany: { JoinOrCreateCompany: JoinOrCreateCompanyScreen },
  display: { DisplayMode: DisplayModeScreen },
};

function StatusNavigator({ status }) {
  if (status === "member") return <MemberNavigator />;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(SCREENS_BY_STATUS[status]).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

/** Chooses the navigator from the session. A change of status unmounts every screen of the previous one at once. */
export default function RootNavigator() {
  const { status } = useSession();
  if (status === "loading") return <StartupScreen />;
  return (
    <ErrorBoundary key={status} FallbackComponent={CrashScreen}>
      <NavigationContainer theme={NAVIGATION_THEME}>
        <StatusNavigator status={status} />
      </NavigationContainer>
    </ErrorBoundary>
  );
}
