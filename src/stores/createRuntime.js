import { createApi } from "../lib/api";
import { createSavedData } from "../lib/savedData";
import { createClockStore } from "./clockStore";
import { createConnectionStore } from "./connectionStore";
import { createDeviceStore } from "./deviceStore";
import { createLiveDataStore } from "./liveDataStore";
import { createSessionStore } from "./sessionStore";

/** Connects the API and the stores of one running app to the services that its entry point handed in. */
export function createRuntime({ firebase, platform }) {
  const { auth, db, functions, functionsUrl } = firebase;
  const { storage, network, device } = platform;

  const api = createApi({
    functions,
    functionsUrl,
    db,
    createUuid: device.createUuid,
    getIdentity: () => sessionStore.getState().identity,
    onNetworkError: () => connectionStore.markOffline(),
  });
  const savedData = createSavedData(storage);
  const deviceStore = createDeviceStore(storage);
  const clockStore = createClockStore(api);
  const liveDataStore = createLiveDataStore({
    db,
    savedData,
    onSyncChange: () => connectionStore.probeUnlessRestarting(),
  });
  const connectionStore = createConnectionStore({
    db,
    network,
    clockStore,
    onReconnect: liveDataStore.retryFailedSources,
  });
  const sessionStore = createSessionStore({
    auth,
    storage,
    savedData,
    liveDataStore,
    // The next user of this device starts on their own first tab.
    onSignOut: () => deviceStore.updateSettings({ lastTabName: null }),
  });

  /** Returns the function that stops the runtime. */
  function startRuntime() {
    const stopMonitoring = connectionStore.startMonitoring();
    const sessionStart = deviceStore.loadSettings().then(sessionStore.loadIdentity).then(sessionStore.watchSession);
    return () => {
      stopMonitoring();
      sessionStart.then((stopWatchingSession) => stopWatchingSession());
      liveDataStore.releaseAllSources();
      savedData.flushWrites();
    };
  }

  return {
    api,
    firebase,
    platform,
    clockStore,
    connectionStore,
    deviceStore,
    liveDataStore,
    sessionStore,
    getCurrentTime: clockStore.getCurrentTime,
    startRuntime,
  };
}
