import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useAction } from "./useAction";
import { DOUBLE_TAP_INTERVAL_MS } from "./useDoubleTapGuard";
import { useRuntime } from "./useRuntime";

function delay(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/**
 * useAction for queue controls: `run` also ignores calls for DOUBLE_TAP_INTERVAL_MS after the last one, because the
 * server can answer between two taps and put another button under the finger. `isLocked` covers that whole time,
 * and `isAwaitingServer` only the request.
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
