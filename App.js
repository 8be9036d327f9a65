import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import AppToastProvider from "./src/components/AppToastProvider";
import { RuntimeContext } from "./src/hooks/useRuntime";
import RootNavigator from "./src/navigation/RootNavigator";
import { createRuntime } from "./src/stores/createRuntime";

/** `firebase` is the result of createFirebase, and `platform` holds the device adapters. The entry point makes both. */
export default function App({ firebase, platform }) {
  const [runtime] = useState(() => createRuntime({ firebase, platform }));

  useEffect(() => runtime.startRuntime(), [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <StatusBar style="light" />
          <AppToastProvider>
            <RootNavigator />
          </AppToastProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </RuntimeContext>
  );
}
