import { useState } from "react";
import { ActivityIndicator } from "react-native";
import { useAction } from "../../hooks/useAction";
import { usePrinterStore } from "../../hooks/usePrinterStore";
import { colors } from "../../styles/theme";
import ListCard from "../ListCard";
import ListRow from "../ListRow";
import Section from "../Section";
import Text from "../Text";

export default function NearbyDeviceList({ devices, onPairingStart }) {
  const { pairPrinter } = usePrinterStore();
  const [attempt, setAttempt] = useState(null);
  const pairing = useAction(
    (device) => {
      onPairingStart();
      setAttempt({ deviceId: device.deviceId, errorMessage: null });
      return pairPrinter(device);
    },
    { showError: (errorMessage) => setAttempt((current) => ({ ...current, errorMessage })) },
  );

  function renderRow(device) {
    const isAttempted = attempt?.deviceId === device.deviceId;
    const isConnecting = isAttempted && pairing.isPending;
    const errorMessage = isAttempted && attempt.errorMessage;
    const description = device.isLikelyPrinter ? "Printer" : "Bluetooth device";
    return (
      <ListRow
        key={device.deviceId}
        aria-label={`Pair ${device.name}${errorMessage ? `. ${errorMessage}` : ""}`}
        icon={device.isLikelyPrinter ? "print-outline" : "bluetooth-outline"}
        title={device.name}
        subtitle={isConnecting ? "Connecting…" : `${description} · Tap to pair`}
        trailing={isConnecting && <ActivityIndicator color={colors.inkSoft} />}
        hasChevron={!isConnecting}
        isDisabled={pairing.isPending && !isConnecting}
        onPress={() => pairing.run(device)}
      >
        {errorMessage && (
          <Text variant="caption" tone="failure" aria-live="polite">
            {`Couldn't pair. ${errorMessage}`}
          </Text>
        )}
      </ListRow>
    );
  }

  return (
    <Section title="Nearby devices" detail={`${devices.length} found`}>
      <ListCard>{devices.map(renderRow)}</ListCard>
    </Section>
  );
}
