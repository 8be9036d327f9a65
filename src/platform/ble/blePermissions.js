import { PermissionsAndroid, Platform } from "react-native";
import { DomainError } from "../../../domain/DomainError";

const ANDROID_12_API_LEVEL = 31;

async function requestAndroidPermissions(permissions, reason) {
  const results = await PermissionsAndroid.requestMultiple(permissions);
  const deniedPermissions = permissions.filter((name) => results[name] !== PermissionsAndroid.RESULTS.GRANTED);
  if (deniedPermissions.length > 0) throw new DomainError(reason, `not granted: ${deniedPermissions.join(", ")}`);
}

/**
 * Requests what `operation` ("scan" or "connect") needs, and rejects if it is denied. iOS prompts by itself when the
 * BleManager is created, and reports a denial as the Unauthorized state.
 */
export async function requestBlePermission(operation) {
  if (Platform.OS !== "android") return;
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } = PermissionsAndroid.PERMISSIONS;
  if (Platform.Version >= ANDROID_12_API_LEVEL) {
    await requestAndroidPermissions([BLUETOOTH_SCAN, BLUETOOTH_CONNECT], "BLUETOOTH_DENIED");
  } else if (operation === "scan") {
    await requestAndroidPermissions([ACCESS_FINE_LOCATION], "LOCATION_DENIED");
  }
}
