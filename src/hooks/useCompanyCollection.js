import { isAdmin } from "../../domain/members";
import { createQuerySource } from "../lib/sources";
import { useLiveData } from "./useLiveData";
import { useSession } from "./useSession";

const NO_DOCUMENTS = [];

/** useLiveData for a query, with `documents` empty until it is known. */
export function useLiveDocuments(source) {
  const { data, ...loadState } = useLiveData(source);
  return { documents: data ?? NO_DOCUMENTS, ...loadState };
}

/** A live query over a subcollection of the session's company. `options` are those of createQuerySource. */
export function useCompanyCollection(collectionName, options) {
  const { companyId } = useSession();
  return useLiveDocuments(createQuerySource(`companies/${companyId}/${collectionName}`, options));
}

/** The filters that limit a query to the member's departments. Rules do not filter, so the query has to. */
export function useDepartmentFilters() {
  const { member } = useSession();
  return isAdmin(member) ? [] : [["departmentId", "in", member.departmentIds]];
}
