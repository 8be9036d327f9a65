import Constants from "expo-constants";
import App from "../../App";
import { createSecureAuthPersistence } from "../../src/platform/authPersistence";
import { createNativePlatform } from "../../src/platform/createNativePlatform";
import { createPhoneBilling } from "../billing/phoneBilling";
import { createEmulatorFirebase } from "../createEmulatorFirebase";

/** The app for a development build: real adapters, the fake billing, and the emulators on the host that runs Metro. */
export function createRootComponent() {
  const [host] = Constants.expoConfig.hostUri.split(":");
  const firebase = createEmulatorFirebase({ host, authPersistence: createSecureAuthPersistence() });
  const platform = { ...createNativePlatform(), billing: createPhoneBilling() };

  return function PhoneRoot() {
    return <App firebase={firebase} platform={platform} />;
  };
}
