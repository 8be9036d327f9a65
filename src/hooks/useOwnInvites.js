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

  return { invites: response?.invites ?? [], isLoading: response === null, error: response?.error, retryLoad };
}
