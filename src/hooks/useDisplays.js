import { useCompanyCollection } from "./useCompanyCollection";
import { useConnection } from "./useConnection";

/**
 * For admins. In the order of pairing. `isStatusKnown` is false while this device receives no heartbeats, when an old
 * `lastSeenAt` says nothing about the display.
 */
export function useDisplays() {
  const { isOnline } = useConnection();
  const { documents, ...loadState } = useCompanyCollection("displays", { orderBy: [["createdAt", "asc"]] });
  return { displays: documents, isStatusKnown: isOnline && loadState.isFromServer, ...loadState };
}
