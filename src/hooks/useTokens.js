import { useMemo } from "react";
import { AT_COUNTER_STATUSES } from "../../domain/tokens";
import { useCompanyCollection, useDepartmentFilters } from "./useCompanyCollection";
import { useSession } from "./useSession";

const RECENT_TOKEN_COUNT = 20;
const NO_TOKENS = [];

function useTokenQuery(options) {
  const { documents, ...loadState } = useCompanyCollection("tokens", options);
  return { tokens: documents, ...loadState };
}

/** The rules require this filter, so it comes from the company document and never from the device clock. */
function useBusinessDateFilter() {
  return ["businessDate", "==", useSession().company.businessDate];
}

/** The waiting tokens of the member's departments. `getQueue(departmentId)` lists one department's, in call order. */
export function useWaitingTokens() {
  const result = useTokenQuery({
    filters: [...useDepartmentFilters(), useBusinessDateFilter(), ["status", "==", "waiting"]],
    orderBy: [["queueOrderAt", "asc"]],
  });
  const queues = useMemo(() => {
    const tokensByDepartmentId = new Map(result.tokens.map(({ departmentId }) => [departmentId, []]));
    result.tokens.forEach((token) => tokensByDepartmentId.get(token.departmentId).push(token));
    return tokensByDepartmentId;
  }, [result.tokens]);
  return { ...result, getQueue: (departmentId) => queues.get(departmentId) ?? NO_TOKENS };
}

/** The called and serving tokens of one department, or of all of them for an admin who omits `departmentId`. */
export function useTokensAtCounters(departmentId) {
  const departmentFilters = departmentId ? [["departmentId", "==", departmentId]] : [];
  return useTokenQuery({ filters: [...departmentFilters, ["status", "in", AT_COUNTER_STATUSES]] });
}

/** The latest tokens issued today in the member's departments, newest first. */
export function useRecentTokens() {
  return useTokenQuery({
    filters: [...useDepartmentFilters(), useBusinessDateFilter()],
    orderBy: [["issuedAt", "desc"]],
    limit: RECENT_TOKEN_COUNT,
  });
}

/** Today's latest no-shows of one department, newest first. */
export function useRecentNoShows(departmentId) {
  return useTokenQuery({
    filters: [["departmentId", "==", departmentId], useBusinessDateFilter(), ["status", "==", "no_show"]],
    orderBy: [["calledAt", "desc"]],
    limit: RECENT_TOKEN_COUNT,
  });
}

/** For admins: every token of the current business date. It is too large to save on the device at each change. */
export function useTodayTokens() {
  return useTokenQuery({ filters: [useBusinessDateFilter()], isPersisted: false });
}
