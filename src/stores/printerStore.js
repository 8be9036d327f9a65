import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import { DEFAULT_PAPER_WIDTH_MM } from "../lib/printing/paper";
import { createTicket } from "../lib/printing/ticket";
import { createTicketEncoder } from "../lib/printing/ticketEncoder";
import { readStoredValue } from "../lib/storage";

const STORAGE_KEY = "device:printer";
const MAX_JOB_COUNT = 100;

/**
 * The printer of this device, which survives a sign-out, and the result of the last print of each recent token.
 * `content` parameters are `{ brand, token, timeZone }`.
 */
export function createPrinterStore({ platform: { bluetooth, storage, textRasterizer }, getCurrentTime }) {
  const store = createStore(() => ({ isLoading: true, printerConfig: null, printJobs: {} }));
  const encodeTicket = createTicketEncoder(textRasterizer);
  const enqueue = pLimit(1);
  let lastFailure = null;

  async function loadConfig() {
    store.setState({ isLoading: false, printerConfig: await readStoredValue(storage, STORAGE_KEY) });
  }

  function saveConfig(printerConfig) {
    store.setState({ printerConfig });
    return storage.setItem(STORAGE_KEY, JSON.stringify(printerConfig));
  }

  // The printer may have been forgotten while its tickets were printing.
  async function updateConfig(fields) {
    const { printerConfig } = store.getState();
    if (printerConfig) await saveConfig({ ...printerConfig, ...fields });
  }

  async function pairPrinter({ deviceId, name }) {
    await bluetooth.connectPrinter(deviceId);
    await saveConfig({ deviceId, name, widthMm: DEFAULT_PAPER_WIDTH_MM, lastOkAt: null });
  }

  // A printer accepts one connection, so keeping it open would lock other devices out.
  function releasePrinter() {
    return enqueue(bluetooth.disconnectPrinter);
  }

  async function forgetPrinter() {
    await Promise.all([saveConfig(null), releasePrinter()]);
  }

  /** A failure also rejects every ticket queued behind it, so that none prints after its customer has left. */
  function printTicket(content) {
    const { deviceId, widthMm } = store.getState().printerConfig;
    const failureAtEnqueue = lastFailure;
    return enqueue(async () => {
      if (lastFailure !== failureAtEnqueue) throw lastFailure;
      try {
        await bluetooth.printBytes(deviceId, await encodeTicket(createTicket({ ...content, widthMm }), widthMm));
      } catch (error) {
        lastFailure = error;
        throw error;
      }
      // The ticket has printed, whether or not the time is saved.
      await updateConfig({ lastOkAt: getCurrentTime() }).catch(() => {});
    });
  }

  function setJob(tokenId, job) {
    const otherEntries = Object.entries(store.getState().printJobs).filter(([id]) => id !== tokenId);
    store.setState({ printJobs: Object.fromEntries([...otherEntries, [tokenId, job]].slice(-MAX_JOB_COUNT)) });
    return job;
  }

  /** Resolves to the finished job, or to null if there is no printer or the token is already being printed. */
  async function printToken(content) {
    const { tokenId } = content.token;
    const { printerConfig, printJobs } = store.getState();
    if (!printerConfig || printJobs[tokenId]?.status === "printing") return null;
    setJob(tokenId, { status: "printing", error: null });
    try {
      await printTicket(content);
      return setJob(tokenId, { status: "printed", error: null });
    } catch (error) {
      return setJob(tokenId, { status: "failed", error });
    }
  }

  return {
    ...store,
    loadConfig,
    pairPrinter,
    forgetPrinter,
    setPaperWidth: (widthMm) => updateConfig({ widthMm }),
    printTicket,
    printToken,
    releasePrinter,
  };
}
