import { useEffect, useRef, useState } from "react";
import { useRuntime } from "./useRuntime";

const IDLE_SCAN = { status: "idle", devices: [], error: null };

// Otherwise in order of discovery, so that a row does not move while the user reaches for it.
function addDevice(devices, device) {
  return [...devices, device].sort((a, b) => b.isLikelyPrinter - a.isLikelyPrinter);
}

/** `status` is "idle", "scanning", "finished" or "failed". The scan stops on unmount. */
export function usePrinterScan() {
  const { bluetooth } = useRuntime().platform;
  const [scan, setScan] = useState(IDLE_SCAN);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startScan() {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const deviceIds = new Set();
    const onDevice = (device) => {
      if (deviceIds.has(device.deviceId)) return;
      deviceIds.add(device.deviceId);
      setScan((current) => ({ ...current, devices: addDevice(current.devices, device) }));
    };

    setScan({ ...IDLE_SCAN, status: "scanning" });
    try {
      await bluetooth.scanPrinters({ onDevice, signal: controllerRef.current.signal });
      setScan((current) => ({ ...current, status: "finished" }));
    } catch (error) {
      setScan({ ...IDLE_SCAN, status: "failed", error });
    } finally {
      controllerRef.current = null;
    }
  }

  return { ...scan, startScan, stopScan: () => controllerRef.current?.abort() };
}
