import { Camera, CameraView } from "expo-camera";
import { Linking } from "react-native";

const SCANNER_SETTINGS = { barcodeTypes: ["qr"] };

/** Resolves to "granted", "denied", or "blocked" if only the system settings can grant the permission. */
async function requestPermission() {
  const { granted, canAskAgain } = await Camera.requestCameraPermissionsAsync();
  if (granted) return "granted";
  return canAskAgain ? "denied" : "blocked";
}

/** Calls `onScan(text)` repeatedly while a QR code is in view, and `onError` if the camera cannot start. */
function QrScanner({ onScan, onError, style }) {
  return (
    <CameraView
      style={style}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  );
}

export function createCameraAdapter() {
  return { requestPermission, openSettings: () => Linking.openSettings(), QrScanner };
}
