import { useDepartments } from "./useDepartments";
import { useTicketPrinting } from "./useTicketPrinting";
import { useWaitingTokens } from "./useTokens";
import { useWaitEstimates } from "./useWaitEstimates";

/** useTicketPrinting, plus `reprintToken(token)`, which prints a waiting token with its current position. */
export function useTokenTickets() {
  const printing = useTicketPrinting();
  const { allDepartments } = useDepartments();
  const { getQueue } = useWaitingTokens();
  const { getWaitEstimate } = useWaitEstimates();

  function reprintToken({ id, label, departmentId, issuedAt }) {
    const queueIndex = getQueue(departmentId).findIndex((token) => token.id === id);
    const waitingAheadCount = Math.max(0, queueIndex);
    printing.printToken({
      tokenId: id,
      label,
      departmentName: allDepartments.find((department) => department.id === departmentId).name,
      issuedAt,
      waitingAheadCount,
      waitEstimate: getWaitEstimate(departmentId, waitingAheadCount),
    });
  }

  return { ...printing, reprintToken };
}
