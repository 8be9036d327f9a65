import { disableNetwork, doc, enableNetwork, getDocFromServer } from "firebase/firestore";
import pTimeout from "p-timeout";
import { createStore } from "zustand/vanilla";

const PROBE_INTERVAL_MS = 15_000;
const PROBE_TIMEOUT_MS = 8000;
// After a restart the probe is answered behind the data of every listener. On a slow network, PROBE_TIMEOUT_MS would
// restart that download forever.
const RESTART_PROBE_TIMEOUT_MS = 30_000;
const RECONNECT_INTERVAL_MS = 2000;

/**
 * Decides whether the device is online, and reconnects it. The Firestore SDK notices neither dropped packets nor a
 * restored network, and backs off for up to 60 s. So a periodic read over the listener connection tests it. While
 * offline, a callable is polled too, and its first answer restarts that connection.
 */
export function createConnectionStore({ db, network, clockStore, onReconnect }) {
  const store = createStore(() => ({ isOnline: true, offlineSince: null }));
  let isRunning = false;
  let hasNetwork = true;
  let isRestarting = false;
  let latestProbeId = 0;

  function markOnline() {
    if (store.getState().isOnline || !hasNetwork) return;
    store.setState({ isOnline: true, offlineSince: null });
    onReconnect();
  }

  function markOffline(offlineSince = clockStore.getCurrentTime()) {
    if (!store.getState().isOnline) return;
    store.setState({ isOnline: false, offlineSince });
  }

  async function readProbeDocument() {
    const milliseconds = isRestarting ? RESTART_PROBE_TIMEOUT_MS : PROBE_TIMEOUT_MS;
    try {
      await pTimeout(getDocFromServer(doc(db, "status/connection")), { milliseconds });
      return true;
    } catch (error) {
      // The rules deny a signed-out device, which is an answer from the server too.
      return error.code === "permission-denied";
    }
  }

  async function probeConnection() {
    if (!isRunning) return;
    const probeId = ++latestProbeId;
    const startedAt = clockStore.getCurrentTime();
    const isAnswered = await readProbeDocument();
    if (!isRunning || probeId !== latestProbeId) return;
    if (!isAnswered) return markOffline(startedAt);
    markOnline();
    clockStore.synchronizeClockIfStale();
  }

  async function restartConnection() {
    if (isRestarting || !isRunning) return;
    isRestarting = true;
    // A probe in progress fails on disableNetwork, which says nothing about the new connection.
    latestProbeId += 1;
    try {
      await disableNetwork(db);
      if (isRunning) await enableNetwork(db);
      await probeConnection();
    } finally {
      isRestarting = false;
    }
  }

  async function reconnectIfReachable() {
    if (store.getState().isOnline || !hasNetwork) return;
    const isReachable = await clockStore.synchronizeClock();
    if (isReachable && !store.getState().isOnline) await restartConnection();
  }

  function handleNetworkChange(isConnected) {
    const wasConnected = hasNetwork;
    hasNetwork = isConnected;
    if (!isConnected) markOffline();
    else if (!wasConnected) restartConnection();
  }

  // In the background the system closes sockets and stops the monotonic clock.
  function handleForeground() {
    clockStore.synchronizeClock();
    restartConnection();
  }

  // A restart ends with its own probe, and changes `metadata.fromCache` of every listener.
  function probeUnlessRestarting() {
    if (!isRestarting) probeConnection();
  }

  /** Returns the function that stops monitoring. */
  function startMonitoring() {
    isRunning = true;
    const unsubscribers = [network.subscribe(handleNetworkChange), network.subscribeToForeground(handleForeground)];
    clockStore.synchronizeClock();
    probeConnection();
    const timers = [
      setInterval(probeUnlessRestarting, PROBE_INTERVAL_MS),
      setInterval(reconnectIfReachable, RECONNECT_INTERVAL_MS),
    ];
    return () => {
      isRunning = false;
      timers.forEach(clearInterval);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }

  return { ...store, startMonitoring, markOffline, probeUnlessRestarting };
}
