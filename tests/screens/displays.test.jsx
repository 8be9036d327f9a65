import { act, fireEvent, waitFor } from "@testing-library/react-native";
import { serializeFields } from "../../functions/src/core/documents.js";
import { pairTestDisplay } from "../support/displayFixtures.js";
import { BILLING_DEPARTMENT, createTestCompany, PHARMACY_DEPARTMENT, readDocuments } from "../support/fixtures.js";
import { createFakeCamera } from "../support/platform/camera";
import { DAY_MS } from "../support/queueFixtures.js";
import { renderApp } from "../support/renderApp";

async function openDisplays({ admin }, platform) {
  const app = await renderApp({ userId: admin.userId, platform, settings: { lastTabName: "Manage" } });
  await app.pressButton(/^Displays/);
  return app;
}

async function openAddForm(company, platform) {
  const app = await openDisplays(company, platform);
  await app.pressButton("Add display");
  return app;
}

async function chooseMenuAction(app, displayName, actionName) {
  await app.pressButton(`More actions for ${displayName}`);
  await app.pressButton(actionName);
}

const createPairingCode = async ({ server }) => (await server.createClient().createPairingCode()).pairingCode;
const scanText = async (app, text) => fireEvent(await app.findByTestId("qr-scanner"), "scan", text);

describe("adding a display", () => {
  test("a code typed in lowercase with a space pairs it with the chosen settings", async () => {
    const company = await createTestCompany({ departments: [BILLING_DEPARTMENT, PHARMACY_DEPARTMENT] });
    const code = (await createPairingCode(company)).toLowerCase();
    const app = await openAddForm(company);

    await app.typeText("Pairing code", `${code.slice(0, 3)} ${code.slice(3)}`);
    await app.pressElement("checkbox", "Billing");
    await app.pressElement("radio", "Calls only");
    await app.pressButton("Pair display");

    await app.findByText("Waiting room was paired.");
    expect(await readDocuments(company.refs.displays)).toMatchObject([
      { name: "Waiting room", departmentIds: [company.departments[1].departmentId], layout: "calling_only" },
    ]);
  });

  test("the scanner rejects another QR code, and fills the field from a pairing code", async () => {
    const app = await openAddForm(await createTestCompany());
    await app.pressButton("Scan QR code");

    await scanText(app, "WIFI:S:Clinic;;");
    await app.findByText("That isn't a Callboard pairing code.");
    await scanText(app, "K7M2QX");

    expect(app.getByLabelText("Pairing code")).toHaveDisplayValue("K7M2QX");
    expect(app.queryByTestId("qr-scanner")).toBeNull();
  });

  test("a denied camera permission can be requested again", async () => {
    const camera = createFakeCamera();
    camera.requestPermission.mockResolvedValueOnce("denied");
    const app = await openAddForm(await createTestCompany(), { camera });
    await app.pressButton("Scan QR code");

    await app.pressButton("Allow camera");

    expect(await app.findByTestId("qr-scanner")).toBeOnTheScreen();
  });

  test("a blocked camera permission links to the system settings", async () => {
    const camera = createFakeCamera({ permission: "blocked" });
    const app = await openAddForm(await createTestCompany(), { camera });
    await app.pressButton("Scan QR code");

    await app.pressButton("Open settings");

    expect(camera.openSettings).toHaveBeenCalledTimes(1);
  });

  test("an unknown code is refused, and the typed text is kept", async () => {
    const app = await openAddForm(await createTestCompany());
    await app.typeText("Pairing code", "222222");
    await app.typeText("Display name", "Main hall");

    await app.pressButton("Pair display");

    await app.findByText(/No display is showing this code/);
    expect(app.getByLabelText("Display name")).toHaveDisplayValue("Main hall");
  });

  test("a company without departments is asked to add one first", async () => {
    const app = await openAddForm(await createTestCompany({ departments: [] }));

    expect(await app.findByText("Add a department first")).toBeOnTheScreen();
  });

  test("a second display on the Free plan opens Plan", async () => {
    const company = await createTestCompany({ plan: "free" });
    await pairTestDisplay(company);

    const app = await openAddForm(company);

    expect(await app.findByText(/The Free plan includes 1 display/)).toBeOnTheScreen();
  });
});

describe("a paired display", () => {
  test("is marked online, and offline once its heartbeat is old", async () => {
    const company = await createTestCompany();
    const { displayId } = await pairTestDisplay(company);
    const app = await openDisplays(company);
    await app.findByText("Online");

    await company.refs.displays.doc(displayId).update(serializeFields({ lastSeenAt: Date.now() - 10.5 * 60_000 }));

    expect(await app.findByText(/^Offline for 1\d min$/)).toBeOnTheScreen();
  });

  test("that has been offline for days is marked with their count", async () => {
    const company = await createTestCompany();
    const { displayId } = await pairTestDisplay(company);
    await company.refs.displays.doc(displayId).update(serializeFields({ lastSeenAt: Date.now() - 3.5 * DAY_MS }));

    const app = await openDisplays(company);

    expect(await app.findByText("Offline for 3 days")).toBeOnTheScreen();
  });

  test("has an unknown status while the admin's own device is offline", async () => {
    const company = await createTestCompany();
    await pairTestDisplay(company);
    const app = await openDisplays(company);
    await app.findByText("Online");

    act(() => app.platform.network.setConnected(false));

    expect(await app.findByText("Status unknown")).toBeOnTheScreen();
  });

  test("can be renamed, and given a message and spoken calls", async () => {
    const company = await createTestCompany();
    await pairTestDisplay(company);
    const app = await openDisplays(company);
    await chooseMenuAction(app, "Waiting room", "Edit");

    await app.typeText("Display name", "Main hall");
    await app.typeText("Message line", "Open until 18:00");
    await app.pressElement("switch", "Spoken calls");
    await app.pressButton("Save display");

    await app.findByRole("button", { name: "More actions for Main hall" });
    expect(await readDocuments(company.refs.displays)).toMatchObject([
      { name: "Main hall", message: "Open until 18:00", isSpeechEnabled: true },
    ]);
  });

  test("can be replaced on the Free plan with only a new code", async () => {
    const company = await createTestCompany({ plan: "free" });
    const settings = { name: "Main hall", layout: "calling_only", message: "Open until 18:00" };
    const { displayId } = await pairTestDisplay(company, settings);
    const app = await openDisplays(company);
    await chooseMenuAction(app, "Main hall", /Replace screen/);

    await app.typeText("Pairing code", await createPairingCode(company));
    await app.pressButton("Pair display");

    await app.findByText("Main hall was paired.");
    expect(await readDocuments(company.refs.displays)).toMatchObject([
      { ...settings, id: expect.not.stringMatching(displayId) },
    ]);
  });

  test("is unpaired after a confirmation", async () => {
    const company = await createTestCompany();
    await pairTestDisplay(company);
    const app = await openDisplays(company);
    await chooseMenuAction(app, "Waiting room", "Unpair");

    await app.pressButton("Unpair display");

    expect(await app.findByText("No displays yet")).toBeOnTheScreen();
  });

  test("beyond the first is read-only after Pro expires", async () => {
    const company = await createTestCompany();
    await pairTestDisplay(company);
    await pairTestDisplay(company, { name: "Entrance" });
    await company.refs.company.update(serializeFields({ planExpiresAt: 0 }));
    const app = await openDisplays(company);
    await waitFor(() => expect(app.getAllByText("Read-only")).toHaveLength(1));

    fireEvent.press(app.getByText("Entrance"));

    await app.findByText("Read-only on the Free plan");
    expect(app.queryByRole("button", { name: "Save display" })).toBeNull();
  });
});
