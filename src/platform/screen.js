import { useKeepAwake } from "expo-keep-awake";
import { NavigationBar } from "expo-navigation-bar";
import { lockAsync, OrientationLock, unlockAsync } from "expo-screen-orientation";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { BackHandler } from "react-native";

function KeepAwake() {
  useKeepAwake();
  return null;
}

// A device that refuses the lock, such as an iPad in Split View, shows the board in its current orientation.
function logOrientationError(error) {
  console.warn("Screen orientation request failed", error);
}

function FullScreenLandscape() {
  useEffect(() => {
    lockAsync(OrientationLock.LANDSCAPE).catch(logOrientationError);
    return () => {
      unlockAsync().catch(logOrientationError);
    };
  }, []);

  return (
    <>
      <StatusBar hidden />
      <NavigationBar hidden />
    </>
  );
}

/** Calls `onBack` instead of the default action of Android's Back button. Returns a function that unsubscribes. */
function subscribeToBackButton(onBack) {
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}

/** Each component applies its window setting while it is mounted. */
export function createScreenAdapter() {
  return { KeepAwake, FullScreenLandscape, subscribeToBackButton };
}
