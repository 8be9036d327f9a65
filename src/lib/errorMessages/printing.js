export const printingErrorMessages = {
  BLUETOOTH_DENIED: "Callboard needs Bluetooth (Nearby devices) to reach the printer. Allow it in Settings.",
  BLUETOOTH_OFF: "Turn on Bluetooth in this device's settings.",
  BLUETOOTH_SCAN_FAILED: "Wait half a minute and try again. If it keeps failing, turn Bluetooth off and on.",
  BLUETOOTH_UNSUPPORTED: "This device has no Bluetooth Low Energy. Use another phone or tablet to print.",
  LOCATION_DENIED:
    "This version of Android finds Bluetooth devices only with the Location permission. Callboard never reads your location.",
  LOCATION_OFF:
    "This version of Android finds Bluetooth devices only while Location is on. Callboard never reads your location.",
  PRINTER_NO_PAPER: "The printer is out of paper. Load a new roll.",
  PRINTER_UNREACHABLE: "Check that the printer is on and nearby.",
  PRINTER_UNSUPPORTED: "This isn't a printer that Callboard can use. Choose an ESC/POS receipt printer.",
  TICKET_RENDER_FAILED: "The ticket couldn't be prepared. Keep Callboard open while it prints.",
};
