import { useEffect, useState } from "react";
import { useRuntime } from "./useRuntime";

/** The invites to the signed-in user's email. Rules hide them from that user, so they are fetched, not live. */
export function useOwnInvites() {
  const { api } = useRuntime();
  const [attemptCount, setAttemptCount] = useState(0);
  const [response, setResponse] = useState(null);

  useEffect(() => {
    let isCurrentAttempt = true;
    const storeResponse = (fields) => isCurrentAttempt && setResponse(fields);
    api.company.listOwnInvites().then(storeResponse, (error) => storeResponse({ error }));
    return () => {
      isCurrentAttempt = false;
    };
  }, [api, attemptCount]);

  function retryLoad() {
    setResponse(null);
    setAttemptCount(attemptCount + 1);
  }

  /** Fetches the invites again and resolves to them. It causes no loading state, which would unmount an open form. */
  async function refreshInvites() {
    const result = await api.company.listOwnInvites();
    setResponse(result);
    return result.invites;
  }

  return {
    invites: response?.invites ?? [],
    isLoading: response === null,
    error: response?.error,
    retryLoad,
    refreshInvites,
  };
}
