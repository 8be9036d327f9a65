import { useEffect, useRef } from "react";
import { HEARTBEAT_INTERVAL_MS } from "../../domain/displays";
import { useConnection } from "./useConnection";
import { useRuntime } from "./useRuntime";

/** Writes `lastSeenAt` on each connection and then once a minute. */
export function useDisplayHeartbeat() {
  const { api } = useRuntime();
  const { isOnline } = useConnection();
  // The SDK queues every unacknowledged write, so only one may be outstanding.
  const isPendingRef = useRef(false);

  useEffect(() => {
    if (!isOnline) return undefined;

    async function sendHeartbeat() {
      if (isPendingRef.current) return;
      isPendingRef.current = true;
      // Only an unpaired display is refused, and the session store signs it out.
      await api.display.recordHeartbeat().catch(() => {});
      isPendingRef.current = false;
    }

    sendHeartbeat();
    const timer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [api, isOnline]);
}
