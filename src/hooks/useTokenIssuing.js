import { useState } from "react";
import { useQueueAction } from "./useQueueAction";
import { useRuntime } from "./useRuntime";
import { useTicketPrinting } from "./useTicketPrinting";
import { useWaitEstimates } from "./useWaitEstimates";

/** Issues a token and prints it without waiting for the printer. `issuedTicket` is the latest, until it is dismissed. */
export function useTokenIssuing({ onIssued }) {
  const { api, platform, getCurrentTime } = useRuntime();
  const { printToken } = useTicketPrinting();
  const getWaitEstimate = useWaitEstimates();
  const [issuedTicket, setIssuedTicket] = useState(null);
  const [departmentId, setDepartmentId] = useState(null);

  const { run, isLocked, isAwaitingServer } = useQueueAction(async (department, customer) => {
    setDepartmentId(department.id);
    const result = await api.queue.issueToken({ departmentId: department.id, ...customer });
    const ticket = {
      ...result,
      departmentName: department.name,
      issuedAt: getCurrentTime(),
      waitEstimate: getWaitEstimate(department.id, result.waitingAheadCount),
    };
    setIssuedTicket(ticket);
    printToken(ticket);
    platform.haptics.notifySuccess();
    onIssued();
  });

  return {
    issueToken: run,
    isLocked,
    pendingDepartmentId: isAwaitingServer ? departmentId : null,
    issuedTicket,
    dismissTicket: () => setIssuedTicket(null),
  };
}
