import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { shareReportCsv } from "../lib/reports/shareReportCsv";
import { usePlan } from "./usePlan";
import { useRuntime } from "./useRuntime";

/**
 * `progress` is null, or `{ status, rowCount, error }` with a `status` of "running", "finished" or "failed".
 * Only `closeExport` clears a finished export: on iOS, a Modal that unmounts while the share sheet above it is still
 * closing stays on screen and blocks every touch.
 */
export function useReportExport(filter) {
  const { api, platform } = useRuntime();
  const { isPro } = usePlan();
  const navigation = useNavigation();
  const [progress, setProgress] = useState(null);
  const abortControllerRef = useRef(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  /** Cancels the export if it is running. */
  function closeExport() {
    abortControllerRef.current?.abort();
    setProgress(null);
  }

  function openPlan() {
    setProgress(null);
    navigation.navigate("Plan", { limit: "export" });
  }

  async function startExport() {
    if (!isPro) return openPlan();
    // A second tap replaces the first export, so that one file is shared.
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const onProgress = (rowCount) => setProgress({ status: "running", rowCount });
    onProgress(0);
    try {
      await shareReportCsv({ api, fileSharing: platform.fileSharing, filter, signal, onProgress });
      if (!signal.aborted) setProgress((current) => ({ ...current, status: "finished" }));
    } catch (error) {
      if (error.reason === "PLAN_LIMIT") openPlan();
      else setProgress({ status: "failed", error });
    }
  }

  return { progress, startExport, closeExport };
}
