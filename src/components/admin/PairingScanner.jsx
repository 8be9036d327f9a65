import { useState } from "react";
import { View } from "react-native";
import { pairingCodeSchema } from "../../../domain/schemas/display";
import { useRuntime } from "../../hooks/useRuntime";
import { styles } from "../../styles/admin/PairingScanner.styles";
import Button from "../Button";
import Notice from "../Notice";
import Sheet from "../Sheet";
import Text from "../Text";

/** A sheet that scans a display's QR code, or says why it cannot. `permission` is that of the camera adapter. */
export default function PairingScanner({ permission, onRequestPermission, onScan, onClose }) {
  const { QrScanner, openSettings } = useRuntime().platform.camera;
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [hasScannedOtherCode, setHasScannedOtherCode] = useState(false);

  function handleScan(text) {
    const { success, data: pairingCode } = pairingCodeSchema.safeParse(text);
    if (success) onScan(pairingCode);
    else setHasScannedOtherCode(true);
  }

  // Closes the sheet, so that the next scan asks for the changed permission.
  function leaveForSettings() {
    onClose();
    openSettings();
  }

  function renderContent() {
    if (permission !== "granted") {
      const isBlocked = permission === "blocked";
      return (
        <Notice
          tone="warning"
          title="Camera access is off"
          message="Callboard uses the camera only to read the QR code on a display."
          actionLabel={isBlocked ? "Open settings" : "Allow camera"}
          onAction={isBlocked ? leaveForSettings : onRequestPermission}
        />
      );
    }
    if (hasCameraFailed) {
      return <Notice tone="warning" title="The camera didn't start" message="Type the code shown under the QR code." />;
    }
    return (
      <>
        <View style={styles.viewfinder}>
          <QrScanner style={styles.camera} onScan={handleScan} onError={() => setHasCameraFailed(true)} />
          <View style={styles.target} />
        </View>
        <Text tone={hasScannedOtherCode ? "failure" : "secondary"} isCentered aria-live="polite">
          {hasScannedOtherCode
            ? "That isn't a Callboard pairing code."
            : "Point the camera at the QR code on the display."}
        </Text>
      </>
    );
  }

  const footer = <Button variant="secondary" label="Type the code instead" onPress={onClose} />;
  return (
    <Sheet isVisible onClose={onClose} title="Scan QR code" footer={footer}>
      {renderContent()}
    </Sheet>
  );
}
