import { useEffect, useState } from "react";
import { findNewCalls, getCallKey } from "../lib/display/calls";
import { useRuntime } from "./useRuntime";
import { useSession } from "./useSession";

// A call that arrives later than this was held up by an outage that the connection store had not yet detected.
const MAX_CALL_AGE_MS = 10_000;

/** Returns a function that tells whether a call was made during an outage, and so arrives as a replay. */
function useMissedCallCheck() {
  const { clockStore, connectionStore } = useRuntime();
  // On the monotonic clock, because the server's time may be unknown when the connection returns.
  const [reconnectedAt, setReconnectedAt] = useState(-Infinity);

  useEffect(
    () => connectionStore.subscribe(({ isOnline }) => isOnline && setReconnectedAt(performance.now())),
    [connectionStore],
  );

  return function isMissedCall({ lastCalledAt }) {
    if (!connectionStore.getState().isOnline) return true;
    if (clockStore.getState().synchronizedAt === null) return false;
    const ageMs = clockStore.getCurrentTime() - lastCalledAt;
    return ageMs > Math.min(MAX_CALL_AGE_MS, performance.now() - reconnectedAt);
  };
}

/**
 * The calls of `callsResult` that were made while the display was watching, until each is passed to `expireCall`.
 * They are derived during render, so a call flashes in the same commit that first shows it.
 */
export function useNewCalls(callsResult) {
  const { display } = useSession();
  const isMissedCall = useMissedCallCheck();
  const [previousSnapshot, setPreviousSnapshot] = useState(null);
  const [newCalls, setNewCalls] = useState([]);
  const { documents: calls, isFromServer } = callsResult;

  if (isFromServer && calls !== previousSnapshot?.calls) {
    const snapshot = { calls, departmentIds: display.departmentIds, displayUpdatedAt: display.updatedAt };
    const addedCalls = previousSnapshot ? findNewCalls(previousSnapshot, snapshot) : [];
    const listedKeys = calls.map(getCallKey);
    setPreviousSnapshot(snapshot);
    setNewCalls([
      ...newCalls.filter((call) => listedKeys.includes(getCallKey(call))),
      ...addedCalls.filter((call) => !isMissedCall(call)),
    ]);
  }

  const expireCall = (expiredCall) => setNewCalls((current) => current.filter((call) => call !== expiredCall));
  return { newCalls, expireCall };
}
