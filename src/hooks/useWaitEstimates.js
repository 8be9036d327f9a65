import { estimateWait } from "../../domain/waitEstimate";
import { createQuerySource } from "../lib/sources";
import { useLiveData } from "./useLiveData";
import { useRuntime } from "./useRuntime";
import { useSession } from "./useSession";

/**
 * `getWaitEstimate(departmentId, waitingAheadCount)` gives null when there is no estimate. It reads the store at each
 * call, so that a caller who has awaited the server gets the statistics that arrived meanwhile.
 */
export function useWaitEstimates() {
  const { liveDataStore } = useRuntime();
  const source = createQuerySource(`companies/${useSession().companyId}/queueStats`);
  const { isLoading } = useLiveData(source);

  function getWaitEstimate(departmentId, waitingAheadCount) {
    const queueStats = liveDataStore.getEntry(source)?.data?.find(({ id }) => id === departmentId) ?? null;
    return estimateWait({ waitingAheadCount, queueStats });
  }

  return { getWaitEstimate, isLoading };
}
