import { VIRTUAL_PRINTER } from "../../dev/virtualPrinter/virtualBleManager";
import { createPrinterStore } from "../../src/stores/printerStore";
import { createFakeBluetooth } from "../support/platform/bluetooth";
import { createFakeStorage } from "../support/platform/storage";
import { createFakeTextRasterizer } from "../support/platform/textRasterizer";
import { createTicketContent, getBitmaps, getPrintedLabels, getTextLines, LOGO_BITMAP } from "../support/printing";

const NOW_MS = Date.parse("2027-01-12T20:42:00Z");
const DEVICE = { deviceId: VIRTUAL_PRINTER.id, name: VIRTUAL_PRINTER.name };

async function createLoadedStore(overrides) {
  const platform = {
    bluetooth: createFakeBluetooth(),
    storage: createFakeStorage(),
    textRasterizer: createFakeTextRasterizer(),
    ...overrides,
  };
  const store = createPrinterStore({ platform, getCurrentTime: () => NOW_MS });
  await store.loadConfig();
  const printLabel = (label, fields) =>
    store.printToken(createTicketContent({ ...fields, token: { tokenId: label, label, ...fields?.token } }));
  return { store, platform, printLabel, virtualPrinter: platform.bluetooth.virtualPrinter };
}

async function createPairedStore(overrides) {
  const result = await createLoadedStore(overrides);
  await result.store.pairPrinter(DEVICE);
  return result;
}

function createLabels(count) {
  return Array.from({ length: count }, (_, index) => `B${String(index + 1).padStart(3, "0")}`);
}

test("ten tokens issued at once print as ten whole tickets in order", async () => {
  const { printLabel, virtualPrinter } = await createPairedStore();
  const labels = createLabels(10);
  // Every other ticket needs a raster line, which takes longer to encode.
  const getFields = (index) => ({
    brand: { printBitmap: LOGO_BITMAP, ticketFooter: "Thank you" },
    token: { departmentName: index % 2 === 0 ? `Quầy ${index}` : "Billing" },
  });

  await Promise.all(labels.map((label, index) => printLabel(label, getFields(index))));

  const { tickets, faults } = virtualPrinter.getState();
  expect(getPrintedLabels(virtualPrinter)).toEqual(labels);
  expect(tickets.map((ticket) => [getBitmaps(ticket)[0], getTextLines(ticket).at(-1)])).toEqual(
    labels.map(() => [LOGO_BITMAP, "Thank you"]),
  );
  expect(faults).toEqual([]);
});

test("field scenario 10: tickets queued behind a failure fail with it, even if the printer recovers at once", async () => {
  const { store, printLabel, virtualPrinter } = await createPairedStore();
  virtualPrinter.setState({ hasPaper: false });
  const { receiveBytes } = virtualPrinter;
  jest.spyOn(virtualPrinter, "receiveBytes").mockImplementationOnce((bytes) => {
    const status = receiveBytes(bytes);
    virtualPrinter.setState({ hasPaper: true });
    return status;
  });

  await Promise.all(createLabels(3).map((label) => printLabel(label)));
  await printLabel("B004");

  const reasons = Object.values(store.getState().printJobs).map(({ error }) => error?.reason);
  expect(reasons).toEqual(["PRINTER_NO_PAPER", "PRINTER_NO_PAPER", "PRINTER_NO_PAPER", undefined]);
  expect(getPrintedLabels(virtualPrinter)).toEqual(["B004"]);
});

test("a token that is being printed is not queued again", async () => {
  const { printLabel, virtualPrinter } = await createPairedStore();

  await Promise.all([printLabel("B001"), printLabel("B001")]);

  expect(getPrintedLabels(virtualPrinter)).toEqual(["B001"]);
});

test("printToken does nothing without a printer", async () => {
  const { store, printLabel } = await createLoadedStore();

  expect(await printLabel("B001")).toBeNull();
  expect(store.getState().printJobs).toEqual({});
});

test("printJobs keeps the latest 100 tokens", async () => {
  const { store, printLabel } = await createPairedStore();
  const labels = createLabels(105);

  for (const label of labels) await printLabel(label);

  expect(Object.keys(store.getState().printJobs)).toEqual(labels.slice(5));
});

test("a new store loads the printer, its width and its last successful print", async () => {
  const { store, platform, printLabel } = await createPairedStore();
  await store.setPaperWidth(80);
  await printLabel("B001");

  const { store: nextStore } = await createLoadedStore({ storage: platform.storage });

  expect(nextStore.getState().printerConfig).toEqual({ ...DEVICE, widthMm: 80, lastOkAt: NOW_MS });
});

test("a ticket that printed is not reported as failed when storage is full", async () => {
  const { platform, printLabel } = await createPairedStore();
  jest.spyOn(platform.storage, "setItem").mockRejectedValue(new Error("database or disk is full"));

  expect(await printLabel("B001")).toMatchObject({ status: "printed" });
});

test("a printer that is forgotten during a print stays forgotten", async () => {
  const { store, printLabel } = await createPairedStore();

  await Promise.all([printLabel("B001"), store.forgetPrinter(), printLabel("B002")]);

  expect(store.getState().printerConfig).toBeNull();
});
