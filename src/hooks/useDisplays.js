import { useCompanyCollection } from "./useCompanyCollection";

/** For admins. In the order of pairing. */
export function useDisplays() {
  const { documents, ...loadState } = useCompanyCollection("displays", { orderBy: [["createdAt", "asc"]] });
  return { displays: documents, ...loadState };
}
