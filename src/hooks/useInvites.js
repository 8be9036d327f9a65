import { createQuerySource } from "../lib/sources";
import { useLiveDocuments } from "./useCompanyCollection";
import { useSession } from "./useSession";

/** For admins. Includes expired invites. */
export function useInvites() {
  const { companyId } = useSession();
  const source = createQuerySource("invites", { filters: [["companyId", "==", companyId]] });
  const { documents, ...loadState } = useLiveDocuments(source);
  return { invites: documents, ...loadState };
}
