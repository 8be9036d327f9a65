import { PermissionsAndroid, Platform } from "react-native";
import { requestBlePermission } from "../../src/platform/ble/blePermissions";

const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } = PermissionsAndroid.PERMISSIONS;

afterEach(() => jest.restoreAllMocks());

/** Returns the list that collects the requested permissions. Each is granted unless it is in `results`. */
function mockPlatform(os, version, results = {}) {
  const requestedPermissions = [];
  jest.replaceProperty(Platform, "OS", os);
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
  jest.spyOn(PermissionsAndroid, "requestMultiple").mockImplementation(async (permissions) => {
    requestedPermissions.push(...permissions);
    return Object.fromEntries(permissions.map((name) => [name, results[name] ?? "granted"]));
  });
  return requestedPermissions;
}

test.each([
  ["android", 31, "scan", [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]],
  ["android", 31, "connect", [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]],
  ["android", 30, "scan", [ACCESS_FINE_LOCATION]],
  ["android", 30, "connect", []],
  ["ios", "18.0", "scan", []],
])("%s %s requests for a %s: %j", async (os, version, operation, expectedPermissions) => {
  const requestedPermissions = mockPlatform(os, version);

  await requestBlePermission(operation);

  expect(requestedPermissions).toEqual(expectedPermissions);
});

test.each([
  [34, { [BLUETOOTH_CONNECT]: "denied" }, "BLUETOOTH_DENIED"],
  [29, { [ACCESS_FINE_LOCATION]: "never_ask_again" }, "LOCATION_DENIED"],
])("API level %i with %j rejects with %s", async (version, results, reason) => {
  mockPlatform("android", version, results);

  await expect(requestBlePermission("scan")).rejects.toMatchObject({ reason });
});
