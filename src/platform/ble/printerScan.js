import pTimeout from "p-timeout";
import { ScanMode } from "react-native-ble-plx";
import { isLikelyPrinter } from "./printerProfiles";

const SCAN_DURATION_MS = 10000;

/**
 * Calls `onDevice({ deviceId, name, isLikelyPrinter })` for each advertisement that has a name, until
 * SCAN_DURATION_MS has passed or `signal` aborts. The scan is unfiltered: many printers advertise no service.
 */
export async function scanDevices(manager, { onDevice, signal }) {
  if (signal.aborted) return;
  const scanEnd = new Promise((resolve, reject) => {
    signal.addEventListener("abort", resolve);
    const handleScanEvent = (error, device) => {
      if (error) return reject(error);
      const name = device.localName || device.name;
      if (!name) return;
      onDevice({ deviceId: device.id, name, isLikelyPrinter: isLikelyPrinter(name, device.serviceUUIDs ?? []) });
    };
    manager.startDeviceScan(null, { scanMode: ScanMode.LowLatency }, handleScanEvent).catch(reject);
  });
  try {
    await pTimeout(scanEnd, { milliseconds: SCAN_DURATION_MS, message: false });
  } finally {
    await manager.stopDeviceScan();
  }
}
