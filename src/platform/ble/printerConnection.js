import { fromByteArray, toByteArray } from "base64-js";
import pTimeout from "p-timeout";
import { selectCharacteristics } from "./printerProfiles";

// With the liveness check of a reused connection, a printer that is off fails within 5 seconds.
const CONNECT_TIMEOUT_MS = 3500;
const DISCOVERY_TIMEOUT_MS = 8000;
// A printer with a full buffer delays the acknowledgement until it has printed enough.
const WRITE_TIMEOUT_MS = 4000;
const STATUS_TIMEOUT_MS = 400;
const DISCONNECT_TIMEOUT_MS = 400;
const UNACKNOWLEDGED_WRITE_DELAY_MS = 20;

const ATT_HEADER_SIZE = 3;
const MAX_CHUNK_SIZE = 100;

// DLE EOT 4. Bits 0, 1, 4 and 7 of the reply are fixed, which distinguishes it from flow control notifications.
const PAPER_STATUS_REQUEST = Uint8Array.of(0x10, 0x04, 0x04);
const STATUS_FIXED_MASK = 0x93;
const STATUS_FIXED_BITS = 0x12;
const NO_PAPER_MASK = 0x72;

function parsePaperStatus(base64Value) {
  const bytes = toByteArray(base64Value);
  if (bytes.length !== 1 || (bytes[0] & STATUS_FIXED_MASK) !== STATUS_FIXED_BITS) return null;
  return (bytes[0] & NO_PAPER_MASK) === NO_PAPER_MASK ? "empty" : "present";
}

async function discoverPrinter(device) {
  await device.discoverAllServicesAndCharacteristics();
  const services = await device.services();
  const characteristics = await Promise.all(services.map((service) => service.characteristics()));
  // A printer that refuses the exchange keeps the MTU of the connection.
  const { mtu } = await device.requestMTU(MAX_CHUNK_SIZE + ATT_HEADER_SIZE).catch(() => device);
  const chunkSize = Math.min(mtu - ATT_HEADER_SIZE, MAX_CHUNK_SIZE);
  return { ...selectCharacteristics(characteristics.flat()), chunkSize };
}

/** Cancelling rejects if the device is already disconnected, which is the intended state. */
function disconnectDevice(manager, deviceId) {
  return pTimeout(manager.cancelDeviceConnection(deviceId), { milliseconds: DISCONNECT_TIMEOUT_MS }).catch(() => {});
}

/** Connects to a printer. The caller must not overlap calls on the returned connection. */
export async function openPrinterConnection(manager, deviceId) {
  const device = await manager.connectToDevice(deviceId, { timeout: CONNECT_TIMEOUT_MS });
  const { writeCharacteristic, statusCharacteristics, chunkSize } = await pTimeout(discoverPrinter(device), {
    milliseconds: DISCOVERY_TIMEOUT_MS,
  }).catch(async (error) => {
    await disconnectDevice(manager, deviceId);
    throw error;
  });

  let resolvePaperStatus = null;
  // A monitor ends with the connection. After its error the status is unknown, and a lost link fails the next write.
  for (const characteristic of statusCharacteristics) {
    characteristic.monitor((error, notification) => {
      const paperStatus = notification?.value && parsePaperStatus(notification.value);
      if (paperStatus) resolvePaperStatus?.(paperStatus);
    });
  }

  async function writeChunk(chunk) {
    if (writeCharacteristic.isWritableWithResponse) {
      await writeCharacteristic.writeWithResponse(fromByteArray(chunk));
    } else {
      await writeCharacteristic.writeWithoutResponse(fromByteArray(chunk));
      await new Promise((resolve) => setTimeout(resolve, UNACKNOWLEDGED_WRITE_DELAY_MS));
    }
  }

  /** `onProgress` receives the number of bytes written so far. */
  async function writeBytes(bytes, onProgress) {
    for (let offset = 0; offset < bytes.length; offset += chunkSize) {
      const chunk = bytes.subarray(offset, offset + chunkSize);
      await pTimeout(writeChunk(chunk), { milliseconds: WRITE_TIMEOUT_MS });
      onProgress?.(offset + chunk.length);
    }
  }

  /** Resolves to "present", "empty" or, since many printers never reply, "unknown". */
  async function readPaperStatus() {
    const reply = new Promise((resolve) => (resolvePaperStatus = resolve));
    await writeBytes(PAPER_STATUS_REQUEST);
    if (statusCharacteristics.length === 0) return "unknown";
    return pTimeout(reply, { milliseconds: STATUS_TIMEOUT_MS, fallback: () => "unknown" });
  }

  return { deviceId, writeBytes, readPaperStatus, close: () => disconnectDevice(manager, deviceId) };
}
