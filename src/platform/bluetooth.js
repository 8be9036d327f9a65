import { Linking } from "react-native";
import { BleManager } from "react-native-ble-plx";
import { createBleAdapter } from "./ble/bleAdapter";
import { requestBlePermission } from "./ble/blePermissions";

export function createBluetoothAdapter() {
  return createBleAdapter({
    createManager: () => new BleManager(),
    requestPermission: requestBlePermission,
    openSettings: () => Linking.openSettings(),
  });
}
