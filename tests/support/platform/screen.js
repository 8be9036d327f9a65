import { useEffect } from "react";

/** `windowState` holds the settings that are currently applied. */
export function createFakeScreen() {
  const windowState = { isKeptAwake: false, isFullScreenLandscape: false };
  const backListeners = new Set();

  function createSettingComponent(settingName) {
    return function WindowSetting() {
      useEffect(() => {
        windowState[settingName] = true;
        return () => {
          windowState[settingName] = false;
        };
      }, []);
      return null;
    };
  }

  return {
    windowState,
    KeepAwake: createSettingComponent("isKeptAwake"),
    FullScreenLandscape: createSettingComponent("isFullScreenLandscape"),
    subscribeToBackButton(onBack) {
      backListeners.add(onBack);
      return () => backListeners.delete(onBack);
    },
    pressBackButton: () => backListeners.forEach((onBack) => onBack()),
  };
}
