import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

export function createNetworkAdapter() {
  // The connection store tests the app's own server, so NetInfo need not poll a third party's.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // isConnected is null while unknown.
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),

    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener("change", (state) => state === "active" && listener());
      return () => subscription.remove();
    },
  };
}
