import { createVirtualBluetooth } from "../../../dev/virtualPrinter/virtualBluetooth";
import { createVirtualPrinter } from "../../../dev/virtualPrinter/virtualPrinter";

/** The real adapter over a virtual printer with `printerState`. The printer is the result's `virtualPrinter`. */
export function createFakeBluetooth(printerState) {
  return createVirtualBluetooth(createVirtualPrinter(printerState));
}
