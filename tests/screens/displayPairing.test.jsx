import { act, waitFor } from "@testing-library/react-native";
import QRCode from "react-native-qrcode-svg";
import { serializeFields } from "../../functions/src/core/documents.js";
import { getDisplaySettings } from "../support/displayFixtures.js";
import { renderDisplay, skewDeviceClock, waitForBoard } from "../support/displayScreen";
import { createTestCompany } from "../support/fixtures.js";
import { createFakeNetwork } from "../support/platform/network";
import { renderApp } from "../support/renderApp";
import { createTestServer } from "../support/server.js";

const renderPairing = (platform) => renderApp({ settings: { mode: "display" }, platform });
const findPairingCode = async (app) => (await app.findByLabelText(/^Pairing code /)).props.children;

afterEach(() => jest.useRealTimers());

test("Set up as display shows a code, and the board once an admin adds that code", async () => {
  const company = await createTestCompany();
  const app = await renderApp();
  await app.pressButton(/Set up as display/);
  const pairingCode = await findPairingCode(app);

  await company.admin.client.addDisplay({ ...getDisplaySettings(company), pairingCode });

  await waitForBoard(app);
  expect(app.getByRole("heading", { name: "Test Clinic" })).toBeOnTheScreen();
});

test("the QR code holds the pairing code and nothing else", async () => {
  const app = await renderPairing();

  const pairingCode = await findPairingCode(app);

  expect(app.UNSAFE_getByType(QRCode).props.value).toBe(pairingCode);
});

test("a code that has expired on the server is replaced", async () => {
  const app = await renderPairing();
  const firstCode = await findPairingCode(app);
  const requests = await createTestServer()
    .db.collection("pairingRequests")
    .where("pairingCode", "==", firstCode)
    .get();

  await requests.docs[0].ref.update(serializeFields({ codeExpiresAt: 0 }));

  await waitFor(async () => expect(await findPairingCode(app)).not.toBe(firstCode));
});

test("a device clock that is a day ahead does not change the countdown", async () => {
  skewDeviceClock(24 * 60 * 60 * 1000);

  const app = await renderPairing();

  expect(await app.findByText(/^New code in 9:\d\d$/)).toBeOnTheScreen();
});

test("offline it says so, and shows a code once the connection is back", async () => {
  const network = createFakeNetwork();
  network.setConnected(false);
  const app = await renderPairing({ network });
  await app.findByText("No connection");

  act(() => network.setConnected(true));

  expect(await findPairingCode(app)).toHaveLength(6);
});

test.each([
  ["Cancel", (app) => app.pressButton("Cancel")],
  ["the remote's Back button", (app) => act(async () => app.platform.screen.pressBackButton())],
])("%s returns to Welcome and lets the screen sleep", async (_, cancelPairing) => {
  const app = await renderPairing();
  await findPairingCode(app);

  await cancelPairing(app);

  await app.findByRole("button", { name: /Set up as display/ });
  expect(app.platform.screen.windowState.isKeptAwake).toBe(false);
});

test("a display that an admin unpairs shows a new code", async () => {
  const company = await createTestCompany();
  const app = await renderDisplay(company);

  await company.admin.client.unpairDisplay({ displayId: app.displayId });

  expect(await findPairingCode(app)).toHaveLength(6);
});
