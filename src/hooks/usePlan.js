import { useCallback, useSyncExternalStore } from "react";
import { isCoveredByPlan, isProPlan } from "../../domain/plan";
import { useRuntime } from "./useRuntime";
import { useSession } from "./useSession";

const EXPIRY_CHECK_INTERVAL_MS = 1000;

/** The effective plan. Expiry changes no document, so the time is polled; only a changed result renders again. */
export function usePlan() {
  const { getCurrentTime } = useRuntime();
  const { company } = useSession();
  const canExpire = Boolean(company?.planExpiresAt);

  const subscribeToTime = useCallback(
    (onChange) => {
      const timer = canExpire ? setInterval(onChange, EXPIRY_CHECK_INTERVAL_MS) : undefined;
      return () => clearInterval(timer);
    },
    [canExpire],
  );
  const isPro = useSyncExternalStore(subscribeToTime, () => Boolean(company) && isProPlan(company, getCurrentTime()));

  return { isPro, isCovered: (resourceName, id) => isCoveredByPlan(company, resourceName, id, getCurrentTime()) };
}
