import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useAction } from "./useAction";
import { useRuntime } from "./useRuntime";

// The server can answer between the two taps of a double tap, when another button is already under the finger.
const DOUBLE_TAP_INTERVAL_MS = 500;

function delay(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/**
 * useAction for queue controls: `run` also ignores calls for DOUBLE_TAP_INTERVAL_MS after the last one. `isLocked`
 * covers that whole time, and `isAwaitingServer` only the request.
 */
export function useQueueAction(action) {
  const [isAwaitingServer, setIsAwaitingServer] = useState(false);
  const { run, isPending } = useAction(async (...args) => {
    const doubleTapInterval = delay(DOUBLE_TAP_INTERVAL_MS);
    setIsAwaitingServer(true);
    try {
      await action(...args);
    } finally {
      setIsAwaitingServer(false);
    }
    await doubleTapInterval;
  });
  return { run, isLocked: isPending, isAwaitingServer };
}

/** Starts an instance of the queue callable when the screen opens, so that the first tap has no cold start. */
export function useQueueWarmup() {
  const { clockStore } = useRuntime();
  useFocusEffect(useCallback(() => void clockStore.synchronizeClock(), [clockStore]));
}
