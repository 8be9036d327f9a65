import { createVirtualBleManager, VIRTUAL_PRINTER } from "../../dev/virtualPrinter/virtualBleManager";
import { createVirtualPrinter } from "../../dev/virtualPrinter/virtualPrinter";
import { encodeTestTicket, getPrintedLabels } from "../support/printing";

// The printing tests can fail only on the constraints that the virtual printer enforces.

test.each([
  ["an unknown command", [0x1b, 0x70, 0x00], "command ESC p"],
  ["a column image", [0x1b, 0x2a, 0x21], "command ESC *"],
  ["another code page", [0x1b, 0x74, 0x10], "ESC t 16"],
  ["a byte outside ASCII", [0xe9], "byte 0xe9"],
])("the decoder rejects %s", (description, bytes, expectedMessage) => {
  expect(() => createVirtualPrinter().receiveBytes(bytes)).toThrow(expectedMessage);
});

test("a line wider than the paper is a fault", () => {
  const printer = createVirtualPrinter();

  printer.receiveBytes(Buffer.from(`${"w".repeat(33)}\n`));

  expect(printer.getState().faults).toEqual(["396 dots do not fit on 58 mm paper"]);
});

test("bytes that exceed the buffer are dropped", () => {
  const printer = createVirtualPrinter({ bufferSize: 30, bytesPerMs: 0.0001 });

  printer.receiveBytes(new Uint8Array(20));
  printer.receiveBytes(new Uint8Array(20));

  expect(printer.getState().faults).toEqual(["20 bytes dropped: the buffer of 30 bytes is full"]);
});

test("a ticket received without paper prints when paper is loaded", async () => {
  const printer = createVirtualPrinter({ hasPaper: false });

  printer.receiveBytes(await encodeTestTicket());
  expect(getPrintedLabels(printer)).toEqual([]);
  printer.setState({ hasPaper: true });

  expect(getPrintedLabels(printer)).toEqual(["B001"]);
});

test("a write larger than the MTU allows is refused", async () => {
  const manager = createVirtualBleManager(createVirtualPrinter());
  const device = await manager.connectToDevice(VIRTUAL_PRINTER.id, { timeout: 1000 });
  await device.discoverAllServicesAndCharacteristics();
  const [, printerService] = await device.services();
  const [, input] = await printerService.characteristics();

  await expect(input.writeWithResponse(Buffer.alloc(21).toString("base64"))).rejects.toThrow("WriteFailed");
});
