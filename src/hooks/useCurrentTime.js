import { useEffect, useState } from "react";
import { useRuntime } from "./useRuntime";

/** The server's current time in epoch milliseconds, updated every `intervalMs`. */
export function useCurrentTime(intervalMs) {
  const { clockStore } = useRuntime();
  const [nowMs, setNowMs] = useState(clockStore.getCurrentTime);

  useEffect(() => {
    const updateTime = () => setNowMs(clockStore.getCurrentTime());
    const timer = setInterval(updateTime, intervalMs);
    const unsubscribe = clockStore.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clockStore, intervalMs]);

  return nowMs;
}
