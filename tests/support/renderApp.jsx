import { randomUUID } from "node:crypto";
import { fireEvent, render, screen, waitFor, within } from "@testing-library/react-native";
import { connectAuthEmulator, getReactNativePersistence, signInWithCustomToken } from "firebase/auth";
import { connectFirestoreEmulator, terminate } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";
import { View } from "react-native";
import App from "../../App";
import { getFunctionsUrl, LOOPBACK_HOST, PORTS, PROJECT_ID } from "../../dev/settings.js";
import { createFirebase } from "../../src/lib/firebase";
import { createTestPlatform } from "./platform/createTestPlatform";
import { createTestServer } from "./server.js";

// fireEvent reaches only the latest render, so all devices of a test share one tree.
const elementsByAppName = new Map();
const runningApps = new Set();

function renderDevices() {
  const tree = <View>{[...elementsByAppName.values()]}</View>;
  if (!screen.isDetached) screen.rerender(tree);
  else if (elementsByAppName.size > 0) render(tree);
}

// Listeners update the app whenever the emulators answer, which no act() scope can enclose.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  for (const app of runningApps) await app.stopApp();
});

/** A Firebase client of the emulators. The same `appName` and `storage` restore its sign-in. */
export function createEmulatorFirebase({ appName = randomUUID(), storage, ports = PORTS }) {
  return createFirebase({
    appName,
    config: { apiKey: "test-api-key", projectId: PROJECT_ID },
    functionsUrl: getFunctionsUrl(LOOPBACK_HOST, ports.functions),
    authPersistence: getReactNativePersistence(storage),
    configureServices({ auth, db, functions }) {
      connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${ports.auth}`, { disableWarnings: true });
      connectFirestoreEmulator(db, LOOPBACK_HOST, ports.firestore);
      connectFunctionsEmulator(functions, LOOPBACK_HOST, ports.functions);
    },
  });
}

async function startApp({ platform, appName, ports, customToken }) {
  const firebase = createEmulatorFirebase({ appName, ports, storage: platform.storage });
  if (customToken) await signInWithCustomToken(firebase.auth, customToken);
  elementsByAppName.set(
    appName,
    <View key={appName} testID={appName}>
      <App firebase={firebase} platform={platform} />
    </View>,
  );
  renderDevices();
  const view = within(screen.getByTestId(appName));

  async function pressElement(role, name) {
    fireEvent.press(await view.findByRole(role, { name, disabled: false }));
  }

  const app = {
    ...view,
    firebase,
    platform,
    /** Waits until the button is enabled, then presses it. */
    pressButton: (name) => pressElement("button", name),
    pressElement,
    openTab: (name) => pressElement("tab", name),
    typeText: async (label, text) => fireEvent.changeText(await view.findByLabelText(label), text),
    waitUntilGone: (text) => waitFor(() => expect(view.queryByText(text)).not.toBeOnTheScreen()),
    async stopApp() {
      runningApps.delete(app);
      elementsByAppName.delete(appName);
      renderDevices();
      await terminate(firebase.db);
      await firebase.dispose();
    },
    /** Ends the process and starts a new one on the same device. Resolves to the new app. */
    async restartApp() {
      await app.stopApp();
      return startApp({ platform, appName, ports });
    },
  };
  runningApps.add(app);
  return app;
}

/**
 * Renders the whole app as one device against the emulators, signed in if `userId` or `customToken` is given.
 * `platform` overrides adapters, `settings` are saved device settings, and `ports` redirect it to a proxy.
 * Resolves to the Testing Library queries plus the helpers above. The app is stopped after the test.
 */
export async function renderApp({ userId, customToken, platform: platformOverrides, settings, ports } = {}) {
  const platform = createTestPlatform(platformOverrides);
  if (settings) await platform.storage.setItem("device:settings", JSON.stringify(settings));
  return startApp({
    platform,
    ports,
    appName: randomUUID(),
    customToken: userId ? await createTestServer().auth.createCustomToken(userId) : customToken,
  });
}
