import { getErrorMessage } from "../../lib/errorMessages";
import Button from "../Button";
import Notice from "../Notice";

/** The state of one token's ticket. `job` is an entry of `printJobs`, or undefined if nothing was printed. */
export default function PrintStatus({ job, onPrintAgain }) {
  if (!job) return null;
  if (job.status === "printing") return <Notice tone="info" icon="print" title="Printing…" />;
  if (job.status === "printed") return <Notice tone="success" icon="print" title="Ticket printed" />;
  return (
    <>
      <Notice
        tone="failure"
        icon="print"
        title="Print failed"
        message={`${getErrorMessage(job.error)} The token is valid.`}
      />
      <Button label="Print again" icon="refresh" onPress={onPrintAgain} />
    </>
  );
}
