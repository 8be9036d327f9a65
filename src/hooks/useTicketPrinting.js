import { useRef } from "react";
import { useToast } from "react-native-toast-notifications";
import { useStore } from "zustand";
import { getErrorMessage } from "../lib/errorMessages";
import { createSampleToken } from "../lib/printing/ticket";
import { useBrand } from "./useBrand";
import { usePrinterStore } from "./usePrinterStore";
import { useRuntime } from "./useRuntime";
import { useSession } from "./useSession";

/**
 * `printToken({ tokenId, label, departmentName, issuedAt, waitingAheadCount, waitEstimate })` queues a ticket. It
 * never rejects, and does nothing without a printer; its result is `printJobs[tokenId]`.
 */
export function useTicketPrinting() {
  const printerStore = usePrinterStore();
  const { isLoading, printerConfig, printJobs } = useStore(printerStore);
  const { getCurrentTime } = useRuntime();
  const { company } = useSession();
  const brand = useBrand();
  const toast = useToast();
  const failedLabelsRef = useRef([]);

  // Tickets that were queued together fail in the same task, and share one toast.
  function showFailure(label, error) {
    failedLabelsRef.current.push(label);
    if (failedLabelsRef.current.length > 1) return;
    setTimeout(() => {
      const labels = failedLabelsRef.current.splice(0).join(", ");
      toast.show(`${labels} didn't print. ${getErrorMessage(error)}`, { type: "danger" });
    });
  }

  /** `isStatusVisible()` says whether the caller still shows the print job, in which case a failure needs no toast. */
  async function printToken(token, { isStatusVisible } = {}) {
    const job = await printerStore.printToken({ brand, token, timeZone: company.timeZone });
    if (job?.status === "failed" && !isStatusVisible?.()) showFailure(token.label, job.error);
  }

  function printTestTicket() {
    return printerStore.printTicket({ brand, token: createSampleToken(getCurrentTime()), timeZone: company.timeZone });
  }

  return { isLoading, printerConfig, printJobs, printToken, printTestTicket };
}
