import { waitFor } from "@testing-library/react-native";
import { createTestCompany } from "../support/fixtures.js";
import { createFakeStorage } from "../support/platform/storage";
import { renderCounter } from "../support/queueScreens";
import { renderApp } from "../support/renderApp";

const IDENTITY_KEY = "session:identity";

/** Blocks Firebase Auth's startup, as a stalled request does. Returns the function that unblocks it. */
function blockAuthStartup(storage) {
  const { getItem } = storage;
  let unblock;
  const unblocked = new Promise((resolve) => (unblock = resolve));
  storage.getItem = async (key) => {
    if (key.startsWith("firebase:")) await unblocked;
    return getItem(key);
  };
  return unblock;
}

test("a sign-out before Firebase Auth has started does not sign the user in again", async () => {
  const { app } = await renderCounter();
  const { storage } = app.platform;
  const unblockAuthStartup = blockAuthStartup(storage);
  const restartedApp = await app.restartApp();
  restartedApp.platform.network.setConnected(false);
  await restartedApp.openTab("Settings");
  await restartedApp.pressButton("Sign out");
  await restartedApp.findByText("Email me a code");
  const setItem = jest.spyOn(storage, "setItem");

  unblockAuthStartup();
  await waitFor(() => expect([...storage.values.keys()].join()).not.toContain("firebase:authUser"));

  expect(setItem).not.toHaveBeenCalledWith(IDENTITY_KEY, expect.stringContaining("userId"));
  expect(restartedApp.getByText("Email me a code")).toBeOnTheScreen();
});

test.each([IDENTITY_KEY, "device:settings"])("the app starts signed in when %s is unreadable", async (key) => {
  const { admin } = await createTestCompany();
  const storage = createFakeStorage();
  await storage.setItem(key, '{"truncated');

  const app = await renderApp({ userId: admin.userId, platform: { storage } });

  expect(await app.findByRole("heading", { name: "Test Clinic" })).toBeOnTheScreen();
});

test("a user whose ID token cannot be read at startup is signed in by the next refresh", async () => {
  const { admin } = await createTestCompany();
  const storage = createFakeStorage();
  const { getItem } = storage;
  let finishLoad;
  const loadFinished = new Promise((resolve) => (finishLoad = resolve));
  storage.getItem = (key) => (key === IDENTITY_KEY ? loadFinished.then(() => null) : getItem(key));
  const app = await renderApp({ userId: admin.userId, platform: { storage } });
  const { currentUser } = app.firebase.auth;
  const getIdTokenResult = jest.spyOn(currentUser, "getIdTokenResult").mockRejectedValueOnce(new Error("no network"));
  finishLoad();
  await waitFor(() => expect(getIdTokenResult).toHaveBeenCalled());
  // The emulator returns an identical ID token within one second, which is no change.
  const firstToken = await currentUser.getIdToken();

  await waitFor(async () => expect(await currentUser.getIdToken(true)).not.toBe(firstToken), { interval: 500 });

  expect(await app.findByRole("heading", { name: "Test Clinic" })).toBeOnTheScreen();
});
