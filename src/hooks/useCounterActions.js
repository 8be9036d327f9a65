import { useState } from "react";
import { useToast } from "react-native-toast-notifications";
import { useQueueAction } from "./useQueueAction";
import { useRuntime } from "./useRuntime";

const CALL_ACTIONS = ["callNextToken", "callToken", "recallToken"];

/** Runs the queue actions of one counter, one at a time. `runAction(actionName, parameters, successMessage)`. */
export function useCounterActions(counterId) {
  const { api, platform } = useRuntime();
  const toast = useToast();
  const [latestActionName, setLatestActionName] = useState(null);

  const { run, isLocked, isAwaitingServer } = useQueueAction(async (actionName, parameters, successMessage) => {
    setLatestActionName(actionName);
    const { tokenId } = await api.queue[actionName]({ counterId, ...parameters });
    if (tokenId === null) toast.show("Nobody is left to call.");
    else if (CALL_ACTIONS.includes(actionName)) platform.haptics.notifySuccess();
    if (successMessage) toast.show(successMessage, { type: "success" });
  });

  return { runAction: run, isLocked, pendingActionName: isAwaitingServer ? latestActionName : null };
}
