import { useMemo } from "react";
import { summarizeDay } from "../../domain/daySummary";
import { useCounters } from "./useCounters";
import { useDepartments } from "./useDepartments";
import { combineResults } from "./useLiveData";
import { useTodayTokens, useTokensAtCounters, useWaitingTokens } from "./useTokens";

/** The Dashboard's data. `daySummary` needs all of today's tokens, so it is null until they follow the rest. */
export function useDashboard() {
  const departmentsResult = useDepartments();
  const countersResult = useCounters();
  const waitingResult = useWaitingTokens();
  const calledResult = useTokensAtCounters();
  const { tokens: todayTokens, isFromServer } = useTodayTokens();
  const daySummary = useMemo(() => (isFromServer ? summarizeDay(todayTokens) : null), [todayTokens, isFromServer]);

  return {
    ...combineResults([departmentsResult, countersResult, waitingResult, calledResult]),
    daySummary,
    waitingCount: waitingResult.tokens.length,
    calledTokens: [...calledResult.tokens].sort((a, b) => b.calledAt - a.calledAt),
    departmentStates: departmentsResult.departments.map((department) => ({
      department,
      counters: countersResult.counters.filter(({ departmentId }) => departmentId === department.id),
      waitingTokens: waitingResult.getQueue(department.id),
      servedCount: daySummary && (daySummary.servedCountByDepartmentId[department.id] ?? 0),
    })),
  };
}
