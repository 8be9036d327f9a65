import { BleErrorCode, State } from "react-native-ble-plx";
import { createVirtualBleManager, VIRTUAL_PRINTER } from "../../dev/virtualPrinter/virtualBleManager";
import { createVirtualBluetooth } from "../../dev/virtualPrinter/virtualBluetooth";
import { createVirtualPrinter } from "../../dev/virtualPrinter/virtualPrinter";
import { createBleAdapter } from "../../src/platform/ble/bleAdapter";
import { createFakeBluetooth } from "../support/platform/bluetooth";
import { encodeTestTicket, getBitmaps, getPrintedLabels, LOGO_BITMAP } from "../support/printing";

const SMALL_PRINTER = { maxMtu: 23, bufferSize: 64, bytesPerMs: 1.5 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Advances the fake clock by `durationMs`, then returns `promise`. Rejects if that is still pending. */
async function settleWithin(durationMs, promise) {
  promise.catch(() => {});
  await jest.advanceTimersByTimeAsync(durationMs);
  return Promise.race([promise, Promise.reject(new Error(`still pending after ${durationMs} ms`))]);
}

async function printLabel(bluetooth, label, { brand, timeoutMs = 5000 } = {}) {
  const bytes = await encodeTestTicket({ brand, token: { label } });
  return settleWithin(timeoutMs, bluetooth.printBytes(VIRTUAL_PRINTER.id, bytes));
}

async function scanDevices(bluetooth) {
  const devicesById = new Map();
  const onDevice = (device) => devicesById.set(device.deviceId, device);
  await settleWithin(11_000, bluetooth.scanPrinters({ onDevice, signal: new AbortController().signal }));
  return [...devicesById.values()];
}

describe("writing", () => {
  test.each([
    ["with responses", { ...SMALL_PRINTER, bytesPerMs: 0.5 }],
    ["without responses", { ...SMALL_PRINTER, acknowledgesWrites: false }],
  ])("field scenario 7: a logo ticket arrives whole through 20-byte writes %s", async (description, printerState) => {
    const bluetooth = createFakeBluetooth(printerState);
    const receiveBytes = jest.spyOn(bluetooth.virtualPrinter, "receiveBytes");
    const brand = { printBitmap: LOGO_BITMAP };

    await printLabel(bluetooth, "B001", { brand, timeoutMs: 20_000 });

    const ticketChunks = receiveBytes.mock.calls.slice(1, -1).map(([chunk]) => chunk);
    const { tickets, faults } = bluetooth.virtualPrinter.getState();
    expect(faults).toEqual([]);
    expect(Buffer.concat(ticketChunks)).toEqual(Buffer.from(await encodeTestTicket({ brand })));
    expect(getBitmaps(tickets[0])).toEqual([LOGO_BITMAP]);
  });

  test("a write has at most 100 bytes however large the MTU is", async () => {
    const bluetooth = createFakeBluetooth({ maxMtu: 517 });
    const receiveBytes = jest.spyOn(bluetooth.virtualPrinter, "receiveBytes");

    await printLabel(bluetooth, "B001");

    expect(Math.max(...receiveBytes.mock.calls.map(([chunk]) => chunk.length))).toBe(100);
  });

  test("simultaneous jobs do not interleave", async () => {
    const bluetooth = createFakeBluetooth(SMALL_PRINTER);
    const labels = ["B001", "B002", "B003"];
    const tickets = await Promise.all(labels.map((label) => encodeTestTicket({ token: { label } })));

    await settleWithin(5000, Promise.all(tickets.map((bytes) => bluetooth.printBytes(VIRTUAL_PRINTER.id, bytes))));

    expect(getPrintedLabels(bluetooth.virtualPrinter)).toEqual(labels);
  });

  test("a write that is never acknowledged times out", async () => {
    const bluetooth = createFakeBluetooth({ ...SMALL_PRINTER, bytesPerMs: 0.0001 });

    await expect(printLabel(bluetooth, "B001")).rejects.toMatchObject({ reason: "PRINTER_UNREACHABLE" });
  });

  test("the ticket after one that was interrupted inside its logo prints whole", async () => {
    const bluetooth = createFakeBluetooth(SMALL_PRINTER);
    const { virtualPrinter } = bluetooth;
    const brand = { printBitmap: LOGO_BITMAP };
    setTimeout(() => virtualPrinter.setState({ isBluetoothOn: false }), 500);
    await expect(printLabel(bluetooth, "B001", { brand })).rejects.toMatchObject({ reason: "PRINTER_UNREACHABLE" });
    virtualPrinter.setState({ isBluetoothOn: true });

    await printLabel(bluetooth, "B001", { brand, timeoutMs: 20_000 });

    expect(getPrintedLabels(virtualPrinter)).toEqual(["B001"]);
    expect(getBitmaps(virtualPrinter.getState().tickets[0]).at(-1)).toEqual(LOGO_BITMAP);
  });
});

describe("characteristic discovery", () => {
  test.each([
    ["49535343-fe7d-4ae5-8fa9-9fafd205e455", "49535343-8841-43f4-a8d4-ecbe34729bb3"],
    ["ff00", "ff02"],
    ["e7810a71-73ae-499d-8c15-faa9aef0c3f2", "bef8d6c9-9c21-4c9e-b632-bd58c1009f9f"],
    ["fee7", "fec7"],
  ])("a printer with service %s prints, and its device name is not written to", async (serviceUuid, writeUuid) => {
    const bluetooth = createFakeBluetooth({ serviceUuid, writeUuid });

    await printLabel(bluetooth, "B001");

    expect(getPrintedLabels(bluetooth.virtualPrinter)).toEqual(["B001"]);
  });

  test("a device with service ae30 is refused and disconnected", async () => {
    const bluetooth = createFakeBluetooth({ serviceUuid: "ae30", writeUuid: "ae01" });

    await expect(bluetooth.connectPrinter(VIRTUAL_PRINTER.id)).rejects.toMatchObject({ reason: "PRINTER_UNSUPPORTED" });
    expect(await scanDevices(bluetooth)).toHaveLength(1);
  });
});

describe("connection", () => {
  test("consecutive jobs share one connection", async () => {
    const bluetooth = createFakeBluetooth();
    const connectToDevice = jest.spyOn(bluetooth.manager, "connectToDevice");

    await printLabel(bluetooth, "B001");
    await printLabel(bluetooth, "B002");

    expect(connectToDevice).toHaveBeenCalledTimes(1);
  });

  test.each([true, false])("a restarted printer is reconnected (acknowledgesWrites %s)", async (acknowledgesWrites) => {
    const bluetooth = createFakeBluetooth({ acknowledgesWrites });
    await printLabel(bluetooth, "B001");
    bluetooth.virtualPrinter.setState({ isPoweredOn: false });
    bluetooth.virtualPrinter.setState({ isPoweredOn: true });

    await printLabel(bluetooth, "B002");

    expect(getPrintedLabels(bluetooth.virtualPrinter)).toEqual(["B001", "B002"]);
  });

  test("a new adapter prints to a saved deviceId without a scan", async () => {
    const virtualPrinter = createVirtualPrinter();
    await printLabel(createVirtualBluetooth(virtualPrinter), "B001");

    await printLabel(createVirtualBluetooth(virtualPrinter), "B002");

    expect(getPrintedLabels(virtualPrinter)).toEqual(["B001", "B002"]);
  });

  test("field scenario 8: a printer that was just switched off fails within 5 s, and prints once it is on", async () => {
    const bluetooth = createFakeBluetooth();
    await printLabel(bluetooth, "B001");
    bluetooth.virtualPrinter.setState({ isPoweredOn: false });

    await expect(printLabel(bluetooth, "B002", { timeoutMs: 5000 })).rejects.toMatchObject({
      reason: "PRINTER_UNREACHABLE",
    });
    bluetooth.virtualPrinter.setState({ isPoweredOn: true });
    await printLabel(bluetooth, "B002");

    expect(getPrintedLabels(bluetooth.virtualPrinter)).toEqual(["B001", "B002"]);
  });

  test.each([
    [{ isBluetoothOn: false }, "BLUETOOTH_OFF"],
    [{ isPermissionGranted: false }, "BLUETOOTH_DENIED"],
  ])("printing with %j rejects with %s", async (printerState, reason) => {
    await expect(printLabel(createFakeBluetooth(printerState), "B001")).rejects.toMatchObject({ reason });
  });
});

describe("paper status", () => {
  test("field scenario 10: without paper the job fails with the cause, and nothing prints after a reload", async () => {
    const bluetooth = createFakeBluetooth({ hasPaper: false });

    await expect(printLabel(bluetooth, "B001")).rejects.toMatchObject({ reason: "PRINTER_NO_PAPER" });
    bluetooth.virtualPrinter.setState({ hasPaper: true });
    await printLabel(bluetooth, "B002");

    expect(getPrintedLabels(bluetooth.virtualPrinter)).toEqual(["B002"]);
  });

  test("paper that ends during a ticket fails the job", async () => {
    const bluetooth = createFakeBluetooth({ maxMtu: 23, acknowledgesWrites: false });
    setTimeout(() => bluetooth.virtualPrinter.setState({ hasPaper: false }), 100);

    await expect(printLabel(bluetooth, "B001")).rejects.toMatchObject({ reason: "PRINTER_NO_PAPER" });
  });

  test("a printer that never answers the status request prints over one connection", async () => {
    const bluetooth = createFakeBluetooth({ answersStatus: false });
    const connectToDevice = jest.spyOn(bluetooth.manager, "connectToDevice");

    await printLabel(bluetooth, "B001");
    await printLabel(bluetooth, "B002");

    expect(getPrintedLabels(bluetooth.virtualPrinter)).toEqual(["B001", "B002"]);
    expect(connectToDevice).toHaveBeenCalledTimes(1);
  });
});

describe("scanning", () => {
  test("a printer that advertises no service is found", async () => {
    expect(await scanDevices(createFakeBluetooth())).toEqual([
      { deviceId: VIRTUAL_PRINTER.id, name: VIRTUAL_PRINTER.name, isLikelyPrinter: true },
    ]);
  });

  test("aborting stops the scan", async () => {
    const controller = new AbortController();
    const scan = createFakeBluetooth().scanPrinters({ onDevice: () => controller.abort(), signal: controller.signal });

    await settleWithin(1000, scan);

    expect(jest.getTimerCount()).toBe(0);
  });

  test("a scan waits for the answer to the iOS permission prompt", async () => {
    const bluetooth = createFakeBluetooth();
    bluetooth.manager.onStateChange = (listener) => {
      listener(State.Unknown);
      setTimeout(listener, 8000, State.Unauthorized);
      return { remove: () => {} };
    };

    await expect(scanDevices(bluetooth)).rejects.toMatchObject({ reason: "BLUETOOTH_DENIED" });
  });

  test("disabled location services reject with LOCATION_OFF", async () => {
    const bluetooth = createFakeBluetooth();
    bluetooth.manager.startDeviceScan = async (serviceUuids, options, listener) =>
      listener({ errorCode: BleErrorCode.LocationServicesDisabled, message: "Location services are disabled" }, null);

    await expect(scanDevices(bluetooth)).rejects.toMatchObject({ reason: "LOCATION_OFF" });
  });

  test("the manager is not created before the first scan", async () => {
    const createManager = jest.fn(() => createVirtualBleManager(createVirtualPrinter()));
    const bluetooth = createBleAdapter({ createManager, requestPermission: async () => {} });

    await bluetooth.disconnectPrinter();
    expect(createManager).not.toHaveBeenCalled();
    await scanDevices(bluetooth);
    await scanDevices(bluetooth);

    expect(createManager).toHaveBeenCalledTimes(1);
  });
});
