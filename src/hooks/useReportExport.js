import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { shareReportCsv } from "../lib/reports/shareReportCsv";
import { usePlan } from "./usePlan";
import { useRuntime } from "./useRuntime";

/** `progress` is null while no export is running, and otherwise `{ rowCount, error }`. */
export function useReportExport(filter) {
  const { api, platform } = useRuntime();
  const { isPro } = usePlan();
  const navigation = useNavigation();
  const [progress, setProgress] = useState(null);
  const abortControllerRef = useRef(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function cancelExport() {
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
    const onProgress = (rowCount) => setProgress({ rowCount, error: null });
    onProgress(0);
    try {
      await shareReportCsv({ api, fileSharing: platform.fileSharing, filter, signal, onProgress });
      if (!signal.aborted) setProgress(null);
    } catch (error) {
      if (error.reason === "PLAN_LIMIT") openPlan();
      else setProgress({ rowCount: 0, error });
    }
  }

  return { progress, startExport, cancelExport };
}
