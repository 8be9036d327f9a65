import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useToast } from "react-native-toast-notifications";
import { isAdmin } from "../../domain/members";
import { getErrorMessage } from "../lib/errorMessages";
import { useSession } from "./useSession";

/**
 * Wraps an async `action` for a button. `run` ignores calls while one is pending, and resolves to the action's
 * result, or to undefined if it failed or was ignored. PLAN_LIMIT calls `onPlanLimit` and opens Plan for an admin;
 * any other error goes to `showError(message, error)`, which defaults to a toast.
 */
export function useAction(action, { showError, onPlanLimit } = {}) {
  const navigation = useNavigation();
  const toast = useToast();
  const { member } = useSession();
  const [isPending, setIsPending] = useState(false);
  // State alone would let a second tap through before the next render.
  const isPendingRef = useRef(false);

  function handleError(error) {
    // Without a reason the user sees only a generic message, so the cause has to reach the log.
    if (!error.reason) console.error(error);
    if (error.reason === "PLAN_LIMIT" && member && isAdmin(member)) {
      onPlanLimit?.();
      navigation.navigate("Plan", { limit: error.details.limit });
    } else if (showError) {
      showError(getErrorMessage(error), error);
    } else {
      toast.show(getErrorMessage(error), { type: "danger" });
    }
  }

  async function run(...args) {
    if (isPendingRef.current) return undefined;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      return await action(...args);
    } catch (error) {
      handleError(error);
      return undefined;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending };
}
