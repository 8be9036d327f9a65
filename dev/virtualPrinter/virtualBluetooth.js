import { createBleAdapter } from "../../src/platform/ble/bleAdapter";
import { createVirtualBleManager } from "./virtualBleManager";

/** The real Bluetooth adapter over `virtualPrinter`. Opening the system settings grants the permission. */
export function createVirtualBluetooth(virtualPrinter) {
  const manager = createVirtualBleManager(virtualPrinter);
  const adapter = createBleAdapter({
    createManager: () => manager,
    requestPermission: async () => {},
    openSettings: async () => virtualPrinter.setState({ isPermissionGranted: true }),
  });
  return { ...adapter, manager, virtualPrinter };
}
