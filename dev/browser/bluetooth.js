import { createVirtualBluetooth } from "../virtualPrinter/virtualBluetooth";
import { createVirtualPrinter } from "../virtualPrinter/virtualPrinter";

export function createBrowserBluetooth() {
  // Global, so that screenshot scenes, browser tests and the console can control it.
  globalThis.virtualPrinter = createVirtualPrinter();
  return createVirtualBluetooth(globalThis.virtualPrinter);
}
