import { createStore } from "zustand/vanilla";
import { DomainError } from "../../domain/DomainError";
import { subscribeToSource } from "../lib/subscribeToSource";

const FIRST_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 30_000;

// A day close or a changed department list denies a listener just before its screen replaces it, so the first
// failures are not shown.
const REPORTED_FAILURE_COUNT = 3;

function convertListenerError({ code, message }) {
  return new DomainError(code === "permission-denied" ? "PERMISSION_DENIED" : "LOAD_FAILED", message);
}

/**
 * Keeps one Firestore listener per source for as long as anything retains it. `entries[source.key]` is
 * `{ data, error, isFromServer }`, where `data` is the saved result until the server answers.
 */
export function createLiveDataStore({ db, savedData, onSyncChange }) {
  const subscriptions = new Map();
  const store = createStore(() => ({ entries: {} }));

  function updateEntry(key, fields) {
    store.setState(({ entries }) => ({ entries: { ...entries, [key]: { ...entries[key], ...fields } } }));
  }

  function stopListener(subscription) {
    clearTimeout(subscription.retryTimer);
    subscription.unsubscribe?.();
  }

  // A listener never resumes after an error, so each error leads to a new one.
  function startListener(subscription) {
    const { source } = subscription;
    stopListener(subscription);
    subscription.unsubscribe = subscribeToSource(db, source, {
      onSyncChange,
      onData(data) {
        subscription.failureCount = 0;
        if (source.isPersisted) savedData.writeData(source, data);
        updateEntry(source.key, { data, error: null, isFromServer: true });
      },
      onError(error) {
        stopListener(subscription);
        const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** subscription.failureCount, MAX_RETRY_DELAY_MS);
        subscription.retryTimer = setTimeout(() => startListener(subscription), delayMs);
        subscription.failureCount += 1;
        if (subscription.failureCount >= REPORTED_FAILURE_COUNT) {
          updateEntry(source.key, { error: convertListenerError(error) });
        }
      },
    });
  }

  async function loadSavedData(subscription) {
    const { source } = subscription;
    const data = await savedData.readData(source);
    const isAwaited = subscriptions.get(source.key) === subscription && getEntry(source)?.data === undefined;
    if (isAwaited && data !== undefined) updateEntry(source.key, { data });
  }

  function removeSubscription(subscription) {
    const { key } = subscription.source;
    if (subscriptions.get(key) !== subscription) return;
    stopListener(subscription);
    subscriptions.delete(key);
    store.setState(({ entries: { [key]: _removedEntry, ...entries } }) => ({ entries }));
  }

  function getEntry(source) {
    return store.getState().entries[source.key];
  }

  /** Returns the function that releases `source`. */
  function retainSource(source) {
    const subscription = subscriptions.get(source.key) ?? { source, retainCount: 0, failureCount: 0 };
    subscription.retainCount += 1;
    if (subscription.retainCount === 1) {
      subscriptions.set(source.key, subscription);
      startListener(subscription);
      if (source.isPersisted) loadSavedData(subscription);
    }
    return () => {
      subscription.retainCount -= 1;
      if (subscription.retainCount === 0) removeSubscription(subscription);
    };
  }

  function retryFailedSources() {
    for (const subscription of subscriptions.values()) {
      if (subscription.failureCount === 0) continue;
      updateEntry(subscription.source.key, { error: null });
      startListener(subscription);
    }
  }

  function releaseAllSources() {
    [...subscriptions.values()].forEach(removeSubscription);
  }

  return { ...store, getEntry, retainSource, retryFailedSources, releaseAllSources };
}
