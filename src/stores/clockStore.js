import { createStore } from "zustand/vanilla";

const MAX_SYNC_AGE_MS = 60 * 60 * 1000;

/**
 * The server's time, kept on the monotonic clock so that a wrong or changing device clock has no effect. The device
 * clock is used only until the first synchronization.
 */
export function createClockStore(api) {
  const store = createStore(() => ({ offsetMs: Date.now() - performance.now(), synchronizedAt: null }));

  function getCurrentTime() {
    return Math.round(performance.now() + store.getState().offsetMs);
  }

  /** Resolves to whether the server answered. */
  async function synchronizeClock() {
    const response = await api.queue.getServerTime().catch(() => null);
    if (!response) return false;
    // A cold start delays the request but not the response, so the time of arrival is the closest estimate.
    store.setState({ offsetMs: response.serverTimeMs - performance.now(), synchronizedAt: response.serverTimeMs });
    return true;
  }

  function synchronizeClockIfStale() {
    const { synchronizedAt } = store.getState();
    if (synchronizedAt === null || getCurrentTime() - synchronizedAt > MAX_SYNC_AGE_MS) synchronizeClock();
  }

  return { ...store, getCurrentTime, synchronizeClock, synchronizeClockIfStale };
}
