import { useState } from "react";
import { ActivityIndicator } from "react-native";
import { useAction } from "../../hooks/useAction";
import { usePrinterStore } from "../../hooks/usePrinterStore";
import { colors } from "../../styles/theme";
import ListCard from "../ListCard";
import ListRow from "../ListRow";
import Notice from "../Notice";
import Section from "../Section";

export default function NearbyDeviceList({ devices, onPairingStart }) {
  const { pairPrinter } = usePrinterStore();
  const [attempt, setAttempt] = useState(null);
  const pairing = useAction(
    (device) => {
      onPairingStart();
      setAttempt({ device, errorMessage: null });
      return pairPrinter(device);
    },
    { showError: (errorMessage) => setAttempt((current) => ({ ...current, errorMessage })) },
  );

  function renderRow(device) {
    const isConnecting = pairing.isPending && attempt.device.deviceId === device.deviceId;
    const description = device.isLikelyPrinter ? "Printer" : "Bluetooth device";
    return (
      <ListRow
        key={device.deviceId}
        aria-label={`Pair ${device.name}`}
        icon={device.isLikelyPrinter ? "print-outline" : "bluetooth-outline"}
        title={device.name}
        subtitle={isConnecting ? "Connecting…" : `${description} · Tap to pair`}
        trailing={isConnecting && <ActivityIndicator color={colors.inkSoft} />}
        hasChevron={!isConnecting}
        isDisabled={pairing.isPending && !isConnecting}
        onPress={() => pairing.run(device)}
      />
    );
  }

  return (
    <>
      {attempt?.errorMessage && (
        <Notice tone="failure" title={`Couldn't pair ${attempt.device.name}`} message={attempt.errorMessage} />
      )}
      <Section title="Nearby devices" detail={`${devices.length} found`}>
        <ListCard>{devices.map(renderRow)}</ListCard>
      </Section>
    </>
  );
}
