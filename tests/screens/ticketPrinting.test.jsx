import { fireEvent, waitFor } from "@testing-library/react-native";
import { VIRTUAL_PRINTER } from "../../dev/virtualPrinter/virtualBleManager";
import { createTestCompany, issueTokens, readDocuments } from "../support/fixtures.js";
import { createFakeBluetooth } from "../support/platform/bluetooth";
import { createFakeStorage } from "../support/platform/storage";
import { getBitmaps, getPrintedLabels, getTextLines, LOGO_BITMAP } from "../support/printing";
import { renderCounter } from "../support/queueScreens";
import { renderApp } from "../support/renderApp";

/** The adapters of a device with a paired 58 mm printer. */
async function createPairedPlatform(printerState) {
  const storage = createFakeStorage();
  const printerConfig = { deviceId: VIRTUAL_PRINTER.id, name: VIRTUAL_PRINTER.name, widthMm: 58, lastOkAt: null };
  await storage.setItem("device:printer", JSON.stringify(printerConfig));
  return { storage, bluetooth: createFakeBluetooth(printerState) };
}

async function renderIssueWithPrinter(company, printerState) {
  const platform = await createPairedPlatform(printerState);
  const app = await renderApp({ userId: company.admin.userId, platform });
  await app.openTab("Issue");
  return { app, virtualPrinter: platform.bluetooth.virtualPrinter };
}

async function waitForTicket(virtualPrinter) {
  await waitFor(() => expect(virtualPrinter.getState().tickets).toHaveLength(1));
  return virtualPrinter.getState().tickets[0];
}

test("acceptance check 8: with the printer off the token is created, and Print again works once it is on", async () => {
  const company = await createTestCompany();
  const { app, virtualPrinter } = await renderIssueWithPrinter(company, { isPoweredOn: false });

  await app.pressButton("Issue Billing token");
  expect(await app.findByText("Print failed")).toBeOnTheScreen();
  expect(app.getByLabelText("Issued token B001")).toBeOnTheScreen();
  virtualPrinter.setState({ isPoweredOn: true });
  await app.pressButton("Print again");

  await waitForTicket(virtualPrinter);
  await app.waitUntilGone("Print failed");
  expect(getPrintedLabels(virtualPrinter)).toEqual(["B001"]);
  expect(await readDocuments(company.refs.tokens)).toMatchObject([{ label: "B001", status: "waiting" }]);
});

test("field scenario 8: issuing goes on while the printer is off, and Print again prints only that ticket", async () => {
  const { app, virtualPrinter } = await renderIssueWithPrinter(await createTestCompany(), { isPoweredOn: false });
  await app.pressButton("Issue Billing token");
  await app.pressButton("Done");
  await app.pressButton("Issue Billing token");
  await app.findByLabelText("Issued token B002");
  const printAgainButton = await app.findByRole("button", { name: "Print again" });
  virtualPrinter.setState({ isPoweredOn: true });

  fireEvent.press(printAgainButton);

  await app.waitUntilGone("Token issued");
  expect(getPrintedLabels(virtualPrinter)).toEqual(["B002"]);
  expect(app.getAllByText("Not printed")).toHaveLength(1);
});

test("field scenario 10: a print without paper names the cause on the sheet, with no toast behind it", async () => {
  const { app } = await renderIssueWithPrinter(await createTestCompany(), { hasPaper: false });

  await app.pressButton("Issue Billing token");

  expect(await app.findByText(/^The printer is out of paper.* The token is valid\.$/)).toBeOnTheScreen();
  await app.pressButton("Done");
  expect(app.queryByText(/didn't print/, { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test("a print that fails after its sheet has closed names the cause in a toast", async () => {
  const { app } = await renderIssueWithPrinter(await createTestCompany(), { hasPaper: false });
  const { bluetooth } = app.platform;
  const { printBytes } = bluetooth;
  let startPrint;
  const printStarted = new Promise((resolve) => (startPrint = resolve));
  bluetooth.printBytes = (...args) => printStarted.then(() => printBytes(...args));
  await app.pressButton("Issue Billing token");
  await app.pressButton("Done");

  startPrint();

  expect(await app.findByText(/^B001 didn't print\. The printer is out of paper/)).toBeOnTheScreen();
});

test("an issued ticket has the branding, the position and the estimate, but no customer name", async () => {
  const company = await createTestCompany();
  const [{ departmentId, counterIds }] = company.departments;
  await company.refs.company.update({ ticketHeader: "Welcome", ticketFooter: "Thank you" });
  await company.refs.company.collection("branding").doc("logo").set({ logoUrl: null, printBitmap: LOGO_BITMAP });
  await company.refs.queueStats
    .doc(departmentId)
    .update({ openCounterIds: [counterIds[0]], recentServiceSecs: [120, 180, 240, 300, 360] });
  await issueTokens(company.admin.client, departmentId, 2);
  const { app, virtualPrinter } = await renderIssueWithPrinter(company);
  await app.findByText(/^2 waiting · /);

  await app.typeText("Customer name", "Maria Lopez");
  await app.pressButton("Issue Billing token");

  const ticket = await waitForTicket(virtualPrinter);
  expect(getBitmaps(ticket)).toEqual([LOGO_BITMAP]);
  expect(getTextLines(ticket).join("\n")).toMatch(
    /^Test Clinic\nWelcome\n.*\nBilling\nB003\n2 people ahead of you\nEstimated wait: \d+-\d+ min\n.*\n.*\nThank you$/,
  );
});

test("a waiting token is reprinted from its row on Issue", async () => {
  const company = await createTestCompany();
  await issueTokens(company.admin.client, company.departments[0].departmentId, 1);
  const { app, virtualPrinter } = await renderIssueWithPrinter(company);

  await app.pressButton("Options for B001");
  await app.pressButton("Reprint");

  expect(getTextLines(await waitForTicket(virtualPrinter))).toContain("B001");
});

test("a waiting token is reprinted from its row on Counter, with its current position", async () => {
  const platform = await createPairedPlatform();
  const { app } = await renderCounter({ waitingCount: 3, appOptions: { platform } });

  await app.pressButton("Options for B002");
  await app.pressButton("Reprint");

  const lines = getTextLines(await waitForTicket(platform.bluetooth.virtualPrinter));
  expect(lines).toEqual(expect.arrayContaining(["B002", "1 person ahead of you"]));
});
