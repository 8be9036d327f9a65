import { waitFor } from "@testing-library/react-native";
import { addMember, createTestCompany } from "../support/fixtures.js";
import { createFakeBluetooth } from "../support/platform/bluetooth";
import { getPrintedLabels } from "../support/printing";
import { renderApp } from "../support/renderApp";

async function openPrinters(app) {
  await app.openTab("Settings");
  await app.pressButton(/^Printers/);
}

async function renderPrinters(printerState) {
  const { userId } = await addMember(await createTestCompany());
  const bluetooth = createFakeBluetooth(printerState);
  const app = await renderApp({ userId, platform: { bluetooth } });
  await openPrinters(app);
  await app.pressButton("Find printers");
  return { app, virtualPrinter: bluetooth.virtualPrinter };
}

async function renderPairedPrinter(printerState) {
  const result = await renderPrinters(printerState);
  await result.app.pressButton("Pair Virtual Printer");
  await result.app.findByText("Nothing printed yet");
  return result;
}

test("staff pair a printer, choose 80 mm and print a test ticket", async () => {
  const { app, virtualPrinter } = await renderPairedPrinter({ widthMm: 80 });

  await app.pressElement("radio", "80 mm");
  await app.pressButton("Print test ticket");

  expect(await app.findByText("Test ticket printed")).toBeOnTheScreen();
  expect(app.getByText(/^Last printed /)).toBeOnTheScreen();
  expect(app.getByRole("radio", { name: "80 mm" })).toBeChecked();
  expect(getPrintedLabels(virtualPrinter)).toEqual(["A001"]);
});

test("the paired printer prints after the app restarts", async () => {
  const { app, virtualPrinter } = await renderPairedPrinter();

  const restartedApp = await app.restartApp();
  await openPrinters(restartedApp);
  await restartedApp.pressButton("Print test ticket");

  await waitFor(() => expect(getPrintedLabels(virtualPrinter)).toEqual(["A001"]));
});

test("a forgotten printer is released, so that a search finds it again", async () => {
  const { app } = await renderPairedPrinter();

  await app.pressButton("Forget this printer");
  await app.pressButton("Forget printer");
  await app.pressButton("Find printers");

  expect(await app.findByRole("button", { name: "Pair Virtual Printer" })).toBeOnTheScreen();
});

test("a denied permission is explained, and a search works once it is granted in Settings", async () => {
  const { app } = await renderPrinters({ isPermissionGranted: false });
  expect(await app.findByText(/needs Bluetooth .* to reach the printer/)).toBeOnTheScreen();

  await app.pressButton("Open Settings");
  await app.pressButton("Try again");

  expect(await app.findByRole("button", { name: "Pair Virtual Printer" })).toBeOnTheScreen();
});

test("a search with Bluetooth off says so", async () => {
  const { app } = await renderPrinters({ isBluetoothOn: false });

  expect(await app.findByRole("heading", { name: "Bluetooth is off" })).toBeOnTheScreen();
});

test("field scenario 11: a search that cannot see a Classic-only printer explains which printers work", async () => {
  const { app } = await renderPrinters({ isClassicOnly: true });

  expect(await app.findByText("Looking for printers…")).toBeOnTheScreen();
  expect(await app.findByText("No printers found")).toBeOnTheScreen();
  expect(app.getByText(/Printers with only Bluetooth Classic never appear here/)).toBeOnTheScreen();
});

test("a device that is no ESC/POS printer is not paired", async () => {
  const { app } = await renderPrinters({ serviceUuid: "ae30", writeUuid: "ae01" });

  await app.pressButton("Pair Virtual Printer");

  expect(await app.findByText(/isn't a printer that Callboard can use/)).toBeOnTheScreen();
  expect(app.queryByText("Paired printer")).toBeNull();
});

test("a test ticket without paper names the cause", async () => {
  const { app } = await renderPairedPrinter({ hasPaper: false });

  await app.pressButton("Print test ticket");

  expect(await app.findByText(/The printer is out of paper/)).toBeOnTheScreen();
  expect(app.getByText("Nothing printed yet")).toBeOnTheScreen();
});
