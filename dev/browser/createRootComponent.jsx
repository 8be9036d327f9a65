import { browserLocalPersistence, signInWithCustomToken } from "firebase/auth";
import App from "../../App";
import { createEmulatorFirebase } from "../createEmulatorFirebase";
import VirtualPrinterPanel from "../virtualPrinter/VirtualPrinterPanel";
import { createBrowserPlatform } from "./createBrowserPlatform";

/** The app for the browser preview. `?device=NAME` selects a separate sign-in and storage. */
export function createRootComponent() {
  const deviceName = new URLSearchParams(location.search).get("device") ?? "default";
  const firebase = createEmulatorFirebase({
    host: location.hostname,
    appName: deviceName,
    authPersistence: browserLocalPersistence,
  });
  const platform = createBrowserPlatform({ deviceName });

  // For scripts that drive the preview: see dev/preview/devices.js.
  globalThis.preview = {
    platform,
    signIn: async (customToken) => void (await signInWithCustomToken(firebase.auth, customToken)),
  };

  return function BrowserRoot() {
    return (
      <>
        <App firebase={firebase} platform={platform} />
        <VirtualPrinterPanel printer={platform.bluetooth.virtualPrinter} />
      </>
    );
  };
}
