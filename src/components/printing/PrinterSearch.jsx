import { usePrinterScan } from "../../hooks/usePrinterScan";
import Button from "../Button";
import EmptyState from "../EmptyState";
import Screen from "../Screen";
import NearbyDeviceList from "./NearbyDeviceList";
import ScanFailure from "./ScanFailure";
import SupportedPrinters from "./SupportedPrinters";

const EMPTY_STATES = {
  idle: {
    icon: "print-outline",
    title: "No printer paired",
    message: "Pair a printer once, and every token issued on this device prints a ticket.",
  },
  scanning: {
    icon: "bluetooth-outline",
    title: "Looking for printers…",
    message: "Switch the printer on and keep it close.",
  },
  finished: {
    icon: "search-outline",
    title: "No printers found",
    message: "Check that the printer is on and close by, then search again.",
  },
};

const BUTTON_LABELS = { idle: "Find printers", scanning: "Searching…", finished: "Search again", failed: "Try again" };

/** The Printers screen while no printer is paired. */
export default function PrinterSearch() {
  const { status, devices, error, startScan, stopScan } = usePrinterScan();
  const hasDevices = devices.length > 0;
  const footer = (
    <Button
      variant={hasDevices || error ? "secondary" : "accent"}
      icon="search"
      label={BUTTON_LABELS[status]}
      isLoading={status === "scanning"}
      onPress={startScan}
    />
  );

  return (
    <Screen title="Printers" subtitle="For this device" footer={footer}>
      {error && <ScanFailure error={error} />}
      {hasDevices && <NearbyDeviceList devices={devices} onPairingStart={stopScan} />}
      {!error && !hasDevices && <EmptyState {...EMPTY_STATES[status]} />}
      {!error && <SupportedPrinters />}
    </Screen>
  );
}
