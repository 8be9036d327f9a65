import { createStore } from "zustand/vanilla";
import { readStoredValue } from "../lib/storage";

const STORAGE_KEY = "device:settings";

const DEFAULT_SETTINGS = {
  mode: "staff",
  lastDepartmentId: null,
  lastCounterId: null,
  lastTabName: null,
  hiddenChecklistCompanyId: null,
};

/** The settings of this device. They survive a sign-out. */
export function createDeviceStore(storage) {
  const store = createStore(() => ({ settings: DEFAULT_SETTINGS }));

  async function loadSettings() {
    store.setState({ settings: { ...DEFAULT_SETTINGS, ...(await readStoredValue(storage, STORAGE_KEY)) } });
  }

  /** Never rejects: settings that cannot be saved apply until the app restarts. */
  function updateSettings(fields) {
    const settings = { ...store.getState().settings, ...fields };
    store.setState({ settings });
    return storage.setItem(STORAGE_KEY, JSON.stringify(settings)).catch(() => {});
  }

  return { ...store, loadSettings, updateSettings };
}
