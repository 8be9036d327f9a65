import pLimit from "p-limit";
import pTimeout from "p-timeout";
import { State } from "react-native-ble-plx";
import { DomainError } from "../../../domain/DomainError";
import { assertPoweredOn, convertBleError } from "./bleErrors";
import { openPrinterConnection } from "./printerConnection";
import { scanDevices } from "./printerScan";

// iOS reports Unknown for as long as its permission prompt is open, which it is only before the first scan.
const STATE_TIMEOUTS_MS = { scan: 60000, connect: 2000 };
const LIVENESS_TIMEOUT_MS = 1000;

function waitForSettledState(manager, timeoutMs) {
  let subscription;
  const settledState = new Promise((resolve) => {
    subscription = manager.onStateChange((state) => {
      if (state !== State.Unknown && state !== State.Resetting) resolve(state);
    }, true);
  });
  return pTimeout(settledState, { milliseconds: timeoutMs, fallback: () => State.Unknown }).finally(() =>
    subscription.remove(),
  );
}

function assertHasPaper(paperStatus) {
  if (paperStatus === "empty") throw new DomainError("PRINTER_NO_PAPER", `paperStatus is "${paperStatus}"`);
}

/**
 * The Bluetooth adapter over any object shaped like a BleManager. Its methods reject with a DomainError.
 * `createManager` is called on first use, because creating a BleManager shows the permission prompt on iOS.
 */
export function createBleAdapter({ createManager, requestPermission, openSettings }) {
  const runExclusively = pLimit(1);
  const unsentByteCounts = new Map();
  let manager = null;
  let connection = null;
  let paperStatus = "unknown";

  async function prepareManager(operation) {
    await requestPermission(operation);
    manager ??= createManager();
    assertPoweredOn(await waitForSettledState(manager, STATE_TIMEOUTS_MS[operation]));
  }

  async function closeConnection() {
    await connection?.close();
    connection = null;
  }

  // The phone reports a connection for several seconds after the printer has lost power, so only a reply is proof.
  async function checkLiveness() {
    const expectsReply = paperStatus !== "unknown";
    try {
      paperStatus = await pTimeout(connection.readPaperStatus(), { milliseconds: LIVENESS_TIMEOUT_MS });
      return !expectsReply || paperStatus !== "unknown";
    } catch {
      return false;
    }
  }

  /** Leaves a live `connection` to `deviceId`, and a current `paperStatus`. */
  async function ensureConnection(deviceId) {
    await prepareManager("connect");
    if (connection?.deviceId === deviceId && (await checkLiveness())) return;
    await closeConnection();
    connection = await openPrinterConnection(manager, deviceId);
    paperStatus = await connection.readPaperStatus();
  }

  // After an interrupted job the printer may still expect image data, and would take the next ticket for it.
  // NUL bytes complete such an image as white dots, and are ignored otherwise.
  async function writeJob(deviceId, bytes) {
    await connection.writeBytes(new Uint8Array(unsentByteCounts.get(deviceId) ?? 0));
    unsentByteCounts.set(deviceId, bytes.length);
    await connection.writeBytes(bytes, (byteCount) => unsentByteCounts.set(deviceId, bytes.length - byteCount));
  }

  function runPrinterOperation(operation) {
    return runExclusively(operation).catch((error) => {
      throw convertBleError(error, "PRINTER_UNREACHABLE");
    });
  }

  async function scanPrinters({ onDevice, signal }) {
    try {
      await prepareManager("scan");
      await scanDevices(manager, { onDevice, signal });
    } catch (error) {
      throw convertBleError(error, "BLUETOOTH_SCAN_FAILED");
    }
  }

  async function printBytes(deviceId, bytes) {
    await ensureConnection(deviceId);
    // Checked before writing: a printer without paper would buffer the ticket and print it after a reload.
    assertHasPaper(paperStatus);
    await writeJob(deviceId, bytes);
    if (paperStatus !== "unknown") assertHasPaper(await connection.readPaperStatus());
  }

  return {
    scanPrinters,
    connectPrinter: (deviceId) => runPrinterOperation(() => ensureConnection(deviceId)),
    printBytes: (deviceId, bytes) => runPrinterOperation(() => printBytes(deviceId, bytes)),
    disconnectPrinter: () => runPrinterOperation(closeConnection),
    openSettings,
  };
}
