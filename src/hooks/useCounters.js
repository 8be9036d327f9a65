import { useMemo } from "react";
import { useCompanyCollection, useDepartmentFilters } from "./useCompanyCollection";

/** The counters of the member's departments, in sort order. */
export function useCounters() {
  const { documents, ...loadState } = useCompanyCollection("counters", { filters: useDepartmentFilters() });
  const counters = useMemo(() => [...documents].sort((a, b) => a.sortOrder - b.sortOrder), [documents]);
  return { counters, ...loadState };
}
