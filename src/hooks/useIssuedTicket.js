import { useRef, useState } from "react";
import { useQueueAction } from "./useQueueAction";
import { useTicketPrinting } from "./useTicketPrinting";

/**
 * The ticket on screen, or null, and its print job. `showTicket` prints it without waiting for the printer.
 * `isDismissing` is true just after a dismissal, when a tap meant for the ticket would land on a department.
 */
export function useIssuedTicket() {
  const { printJobs, printToken } = useTicketPrinting();
  const [ticket, setTicket] = useState(null);
  // A print fails long after the render that started it.
  const visibleTicketRef = useRef(null);

  function setVisibleTicket(visibleTicket) {
    visibleTicketRef.current = visibleTicket;
    setTicket(visibleTicket);
  }

  function showTicket(newTicket) {
    setVisibleTicket(newTicket);
    printToken(newTicket, { isStatusVisible: () => visibleTicketRef.current === newTicket });
  }

  const { run: dismissTicket, isLocked: isDismissing } = useQueueAction(() => setVisibleTicket(null));

  return { ticket, printJob: printJobs[ticket?.tokenId], showTicket, dismissTicket, isDismissing };
}
