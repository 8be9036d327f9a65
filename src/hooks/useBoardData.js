import { useMemo } from "react";
import { estimateWait } from "../../domain/waitEstimate";
import { RECENT_CALL_COUNT } from "../lib/display/calls";
import { useCompanyCollection } from "./useCompanyCollection";
import { useSession } from "./useSession";

function buildQueue(department, waitingTokens, allQueueStats) {
  const labels = waitingTokens.filter(({ departmentId }) => departmentId === department.id).map(({ label }) => label);
  const queueStats = allQueueStats.find(({ id }) => id === department.id) ?? null;
  const waitEstimate = estimateWait({ waitingAheadCount: labels.length, queueStats });
  return { id: department.id, name: department.name, isActive: department.active, labels, waitEstimate };
}

/** The listeners of this display. None names the business date, so a reset replaces none and cannot miss a call. */
export function useBoardQueries() {
  const { display } = useSession();
  const idFilter = ["__name__", "in", display.departmentIds];
  const departmentFilter = ["departmentId", "in", display.departmentIds];

  const departmentsResult = useCompanyCollection("departments", { filters: [idFilter] });
  const statsResult = useCompanyCollection("queueStats", { filters: [idFilter] });
  const waitingResult = useCompanyCollection("displayTokens", {
    filters: [departmentFilter, ["status", "==", "waiting"]],
    orderBy: [["queueOrderAt", "asc"]],
  });
  const callsResult = useCompanyCollection("displayTokens", {
    filters: [departmentFilter, ["lastCalledAt", "!=", null]],
    orderBy: [["lastCalledAt", "desc"]],
    limit: RECENT_CALL_COUNT,
  });
  return { departmentsResult, statsResult, waitingResult, callsResult };
}

/** What this display shows: `calls`, newest first, and `queues`, one per department. `callsResult` is unfiltered. */
export function useBoardData() {
  const { company } = useSession();
  const { departmentsResult, statsResult, waitingResult, callsResult } = useBoardQueries();

  const queues = useMemo(() => {
    const waitingTokens = waitingResult.documents.filter(({ businessDate }) => businessDate >= company.businessDate);
    return departmentsResult.documents
      .filter(({ archived }) => !archived)
      .sort((a, b) => a.sortOrder - b.sortOrder)
      .map((department) => buildQueue(department, waitingTokens, statsResult.documents));
  }, [departmentsResult.documents, waitingResult.documents, statsResult.documents, company.businessDate]);

  const calls = callsResult.documents.filter(({ businessDate }) => businessDate >= company.businessDate);
  // A failed listener resubscribes by itself, so its last data stays on the board.
  const hasData = [departmentsResult, waitingResult, callsResult].every(
    ({ documents, isLoading, error }) => documents.length > 0 || (!isLoading && !error),
  );
  return { calls, queues, callsResult, hasData };
}
