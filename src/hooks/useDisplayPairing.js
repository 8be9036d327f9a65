import { signInWithCustomToken } from "firebase/auth";
import { useEffect, useState } from "react";
import { useRuntime } from "./useRuntime";

// A signed-out device can read no document, so it polls.
const POLL_INTERVAL_MS = 2000;

/**
 * Keeps a valid pairing code, and signs in once an admin has added it. The server reports when a code has expired,
 * so the device clock has no effect. Returns `{ pairing, error }`; every failure is retried.
 */
export function useDisplayPairing() {
  const { api, firebase } = useRuntime();
  const [state, setState] = useState({ pairing: null, error: null });

  useEffect(() => {
    let isMounted = true;
    let timer;

    function schedulePoll(pairing, error, delayMs) {
      if (!isMounted) return;
      setState({ pairing, error });
      timer = setTimeout(() => pollServer(pairing), delayMs);
    }

    async function pollServer(pairing) {
      try {
        if (!pairing) return schedulePoll(await api.auth.createPairingCode(), null, POLL_INTERVAL_MS);
        const { pairingId, pairingSecret } = pairing;
        const { customToken } = await api.auth.pairDisplay({ pairingId, pairingSecret });
        if (!customToken) return schedulePoll(pairing, null, POLL_INTERVAL_MS);
        if (isMounted) await signInWithCustomToken(firebase.auth, customToken);
      } catch (error) {
        if (error.reason === "PAIRING_ENDED") schedulePoll(null, null, 0);
        else if (error.reason === "RATE_LIMIT") schedulePoll(pairing, error, error.details.retryAfterSec * 1000);
        else schedulePoll(pairing, error, POLL_INTERVAL_MS);
      }
    }

    pollServer(null);
    return () => {
      isMounted = false;
      clearTimeout(timer);
    };
  }, [api, firebase]);

  return state;
}
