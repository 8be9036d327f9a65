import { useEffect, useEffectEvent } from "react";

/** Calls `onTimeout` once, `delayMs` after mounting or after `delayMs` last changed. */
export function useTimeout(onTimeout, delayMs) {
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
}
