import { useRuntime } from "../../hooks/useRuntime";
import { getErrorMessage } from "../../lib/errorMessages";
import EmptyState from "../EmptyState";

const FAILURES = {
  BLUETOOTH_DENIED: { icon: "lock-closed-outline", title: "Bluetooth permission needed", opensSettings: true },
  BLUETOOTH_OFF: { icon: "bluetooth-outline", title: "Bluetooth is off" },
  BLUETOOTH_UNSUPPORTED: { icon: "bluetooth-outline", title: "Bluetooth isn't available" },
  LOCATION_DENIED: { icon: "lock-closed-outline", title: "Location permission needed", opensSettings: true },
  LOCATION_OFF: { icon: "location-outline", title: "Location is off" },
};

const DEFAULT_FAILURE = { icon: "alert-circle-outline", title: "The search didn't work" };

export default function ScanFailure({ error }) {
  const { bluetooth } = useRuntime().platform;
  const { icon, title, opensSettings } = FAILURES[error.reason] ?? DEFAULT_FAILURE;
  return (
    <EmptyState
      icon={icon}
      title={title}
      message={getErrorMessage(error)}
      actionLabel={opensSettings && "Open Settings"}
      actionIcon="settings-outline"
      onAction={bluetooth.openSettings}
    />
  );
}
