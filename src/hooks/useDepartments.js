import { useMemo } from "react";
import { useCompanyCollection } from "./useCompanyCollection";

/** In sort order. `allDepartments` includes the archived ones. */
export function useDepartments() {
  const { documents, ...loadState } = useCompanyCollection("departments", { orderBy: [["sortOrder", "asc"]] });
  const departments = useMemo(() => documents.filter(({ archived }) => !archived), [documents]);
  return { departments, allDepartments: documents, ...loadState };
}
