import { useStore } from "zustand";
import { useRuntime } from "./useRuntime";

export function useDeviceSettings() {
  const { deviceStore } = useRuntime();
  return { settings: useStore(deviceStore).settings, updateSettings: deviceStore.updateSettings };
}
