import { createStore } from "zustand/vanilla";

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
    store.setState({ settings: { ...DEFAULT_SETTINGS, ...JSON.parse(await storage.getItem(STORAGE_KEY)) } });
  }

  function updateSettings(fields) {
    const settings = { ...store.getState().settings, ...fields };
    store.setState({ settings });
    return storage.setItem(STORAGE_KEY, JSON.stringify(settings));
  }

  return { ...store, loadSettings, updateSettings };
}
