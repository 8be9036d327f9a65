import { View } from "react-native";

/** A test scans with `fireEvent(screen.getByTestId("qr-scanner"), "scan", text)`. */
function QrScanner(props) {
  return <View testID="qr-scanner" {...props} />;
}

export function createFakeCamera({ permission = "granted" } = {}) {
  return { requestPermission: jest.fn(async () => permission), openSettings: jest.fn(async () => {}), QrScanner };
}
