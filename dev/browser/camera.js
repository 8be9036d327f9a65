import { useEffect } from "react";

function QrScanner({ onError }) {
  useEffect(() => {
    onError();
  }, [onError]);
  return null;
}

/** Behaves as a device without a camera. The preview's devices are tabs, so the pairing code is typed. */
export function createBrowserCamera() {
  return { requestPermission: async () => "granted", openSettings: async () => {}, QrScanner };
}
