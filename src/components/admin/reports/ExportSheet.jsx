import { getErrorMessage } from "../../../lib/errorMessages";
import { formatNumber, formatTokenCount } from "../../../lib/reports/formatReport";
import Button from "../../Button";
import Notice from "../../Notice";
import ProgressBar from "../../ProgressBar";
import Sheet from "../../Sheet";
import Text from "../../Text";

function ExportFailure({ error, onRetry }) {
  // The NETWORK message asks whether the action went through, which does not apply to a read.
  const message = error.reason === "NETWORK" ? "Check your connection and try again." : getErrorMessage(error);
  return (
    <>
      <Notice tone="failure" title="Export failed" message={message} />
      <Button label="Try again" icon="refresh" onPress={onRetry} />
    </>
  );
}

function ExportProgress({ rowCount, expectedRowCount }) {
  // Tokens issued since the report loaded are exported too.
  const totalCount = Math.max(rowCount, expectedRowCount);
  return (
    <>
      <ProgressBar label="Export progress" fraction={rowCount / Math.max(1, totalCount)} />
      <Text variant="label" aria-live="polite">
        {`${formatNumber(rowCount)} of ${formatTokenCount(totalCount)}`}
      </Text>
    </>
  );
}

export default function ExportSheet({ progress, description, expectedRowCount, onRetry, onClose }) {
  if (!progress) return null;
  const { status, rowCount, error } = progress;
  return (
    <Sheet isVisible title="Export CSV" onClose={onClose}>
      <Text tone="secondary">{description}</Text>
      {status === "running" && <ExportProgress rowCount={rowCount} expectedRowCount={expectedRowCount} />}
      {status === "finished" && <Notice tone="success" title={`${formatTokenCount(rowCount)} exported`} />}
      {status === "failed" && <ExportFailure error={error} onRetry={onRetry} />}
      <Button variant="secondary" label={status === "finished" ? "Done" : "Cancel"} onPress={onClose} />
    </Sheet>
  );
}
