import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";
import { createFirebase } from "../src/lib/firebase";
import { getFunctionsUrl, PORTS, PROJECT_ID } from "./settings";

/** createFirebase, connected to the emulators on `host`. */
export function createEmulatorFirebase({ host, ...options }) {
  return createFirebase({
    ...options,
    config: { apiKey: "emulator", projectId: PROJECT_ID },
    functionsUrl: getFunctionsUrl(host),
    configureServices({ auth, db, functions }) {
      connectAuthEmulator(auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
      connectFirestoreEmulator(db, host, PORTS.firestore);
      connectFunctionsEmulator(functions, host, PORTS.functions);
    },
  });
}
