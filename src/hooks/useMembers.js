import { useCompanyCollection } from "./useCompanyCollection";

/** For admins. In the order of joining. */
export function useMembers() {
  const { documents, ...loadState } = useCompanyCollection("members", { orderBy: [["invitedAt", "asc"]] });
  return { members: documents, ...loadState };
}
