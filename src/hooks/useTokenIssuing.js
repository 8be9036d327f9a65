import { useState } from "react";
import { useIssuedTicket } from "./useIssuedTicket";
import { useQueueAction } from "./useQueueAction";
import { useRuntime } from "./useRuntime";
import { useWaitEstimates } from "./useWaitEstimates";

/**
 * Issues tokens. A request that got no answer may have been committed, so it is kept as `unansweredRequest`:
 * `resendRequest` repeats it with the same requestId, which cannot issue a second token.
 */
export function useTokenIssuing({ onIssued }) {
  const { api, platform, getCurrentTime } = useRuntime();
  const { getWaitEstimate } = useWaitEstimates();
  const issuedTicket = useIssuedTicket();
  const [departmentId, setDepartmentId] = useState(null);
  const [unansweredRequest, setUnansweredRequest] = useState(null);

  async function sendRequest({ requestId, department, customer }) {
    const result = await api.queue.issueToken({ requestId, departmentId: department.id, ...customer });
    issuedTicket.showTicket({
      ...result,
      departmentName: department.name,
      issuedAt: getCurrentTime(),
      waitEstimate: getWaitEstimate(department.id, result.waitingAheadCount),
    });
    platform.haptics.notifySuccess();
    onIssued();
  }

  const { run, isLocked, isAwaitingServer } = useQueueAction(async (department, customer) => {
    const request = { requestId: platform.device.createUuid(), department, customer };
    setDepartmentId(department.id);
    try {
      await sendRequest(request);
    } catch (error) {
      if (error.reason !== "NETWORK") throw error;
      setUnansweredRequest(request);
    }
  });

  return {
    issueToken: run,
    isLocked: isLocked || issuedTicket.isDismissing,
    pendingDepartmentId: isAwaitingServer ? departmentId : null,
    issuedTicket,
    unansweredRequest,
    resendRequest: () => sendRequest(unansweredRequest),
    discardRequest: () => setUnansweredRequest(null),
  };
}
