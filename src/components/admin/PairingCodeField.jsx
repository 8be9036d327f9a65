import { useState } from "react";
import { useAction } from "../../hooks/useAction";
import { useRuntime } from "../../hooks/useRuntime";
import { styles } from "../../styles/admin/PairingCodeField.styles";
import Button from "../Button";
import TextField from "../TextField";
import PairingScanner from "./PairingScanner";

/** The pairing code, typed or scanned. It takes the props that FormField supplies. */
export default function PairingCodeField({ onChange, ...fieldProps }) {
  const { camera, haptics } = useRuntime().platform;
  // The scanner is open while this is not null.
  const [permission, setPermission] = useState(null);
  const { run: openScanner } = useAction(async () => setPermission(await camera.requestPermission()));

  function handleScan(pairingCode) {
    haptics.notifySuccess();
    onChange(pairingCode);
    setPermission(null);
  }

  return (
    <>
      <TextField
        {...fieldProps}
        label="Pairing code"
        hint="On the TV or tablet, open Callboard and choose “Set up as display”."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxFontSizeMultiplier={1.3}
        inputStyle={styles.codeInput}
        onChange={onChange}
      />
      <Button icon="qr-code-outline" label="Scan QR code" onPress={openScanner} />
      {permission && (
        <PairingScanner
          permission={permission}
          onRequestPermission={openScanner}
          onScan={handleScan}
          onClose={() => setPermission(null)}
        />
      )}
    </>
  );
}
