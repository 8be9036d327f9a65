import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { DomainError } from "../../domain/DomainError";
import { useConnection } from "./useConnection";
import { usePlan } from "./usePlan";
import { useRuntime } from "./useRuntime";

function createFailedResult(previousResult, key, error) {
  if (error.reason !== "NETWORK") return { key, error };
  const report = previousResult.key === key ? previousResult.report : undefined;
  // The NETWORK message asks whether the action went through, which does not apply to a read.
  return { key, report, error: new DomainError("LOAD_FAILED", error.message) };
}

/**
 * Loads a report, and again on focus, on reconnection and when the plan changes. An unanswered refresh returns
 * the previous `report` together with the `error`; a refused one returns the `error` alone.
 */
export function useReport({ startDate, endDate, departmentId }) {
  const { api } = useRuntime();
  const { isOnline } = useConnection();
  const { isPro } = usePlan();
  const isFocused = useIsFocused();
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState({});
  const key = [startDate, endDate, departmentId, isPro].join("/");

  useEffect(() => {
    if (!isFocused || !isOnline) return undefined;
    let isCurrent = true;
    api.report.getReport({ startDate, endDate, departmentId }).then(
      (report) => isCurrent && setResult({ key, report }),
      (error) => isCurrent && setResult((previous) => createFailedResult(previous, key, error)),
    );
    return () => {
      isCurrent = false;
    };
  }, [api, key, startDate, endDate, departmentId, isFocused, isOnline, retryCount]);

  function retryLoad() {
    setResult((previous) => ({ ...previous, error: undefined }));
    setRetryCount(retryCount + 1);
  }

  const { report, error } = result.key === key ? result : {};
  if (!report && !isOnline) return { error: new DomainError("OFFLINE", "isOnline is false"), retryLoad };
  return { report, error, isLoading: !report && !error, retryLoad };
}
