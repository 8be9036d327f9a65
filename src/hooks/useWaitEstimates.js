import { estimateWait } from "../../domain/waitEstimate";
import { useCompanyCollection } from "./useCompanyCollection";

/** Returns `getWaitEstimate(departmentId, waitingAheadCount)`, which gives null when there is no estimate. */
export function useWaitEstimates() {
  const { documents } = useCompanyCollection("queueStats");
  return function getWaitEstimate(departmentId, waitingAheadCount) {
    return estimateWait({ waitingAheadCount, queueStats: documents.find(({ id }) => id === departmentId) ?? null });
  };
}
