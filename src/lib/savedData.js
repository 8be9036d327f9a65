import { readStoredValue } from "./storage";

const KEY_PREFIX = "data:";
const WRITE_DELAY_MS = 1000;

/**
 * The last result of each source, kept on the device because the Firestore cache ends with the process. It is only a
 * cache: a failed read or write leaves the app waiting for the server, as on a first start.
 */
export function createSavedData(storage) {
  const pendingValues = new Map();
  let writeTimer = null;

  async function flushWrites() {
    clearTimeout(writeTimer);
    writeTimer = null;
    const entries = [...pendingValues];
    pendingValues.clear();
    await Promise.allSettled(entries.map(([key, value]) => storage.setItem(key, JSON.stringify(value))));
  }

  /** Resolves to undefined if nothing is saved for `source`. */
  async function readData(source) {
    const savedValue = await readStoredValue(storage, KEY_PREFIX + source.storageKey);
    return savedValue?.key === source.key ? savedValue.data : undefined;
  }

  function writeData(source, data) {
    pendingValues.set(KEY_PREFIX + source.storageKey, { key: source.key, data });
    writeTimer ??= setTimeout(flushWrites, WRITE_DELAY_MS);
  }

  async function clearData() {
    pendingValues.clear();
    const keys = await storage.getAllKeys();
    await storage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
  }

  return { readData, writeData, flushWrites, clearData };
}
