import { useEffect, useEffectEvent } from "react";
import { View } from "react-native";
import { formatWaitEstimate } from "../../../domain/waitEstimate";
import { useTicketPrinting } from "../../hooks/useTicketPrinting";
import { styles } from "../../styles/staff/IssuedTokenSheet.styles";
import Badge from "../Badge";
import Button from "../Button";
import PrintStatus from "../printing/PrintStatus";
import Sheet from "../Sheet";
import Text from "../Text";
import TokenLabel from "./TokenLabel";

// A printed ticket carries the number. Without one, the customer has to read it from this sheet.
const PRINTED_DISMISS_DELAY_MS = 1500;
const SHOWN_DISMISS_DELAY_MS = 6000;

function getDismissDelayMs(printJob) {
  if (!printJob) return SHOWN_DISMISS_DELAY_MS;
  return printJob.status === "printed" ? PRINTED_DISMISS_DELAY_MS : null;
}

function describePosition({ waitingAheadCount, waitEstimate }) {
  const position = waitingAheadCount === 0 ? "First in line" : `${waitingAheadCount} ahead`;
  return waitEstimate ? `${position} · ${formatWaitEstimate(waitEstimate)}` : position;
}

/** Shows the number just issued. It closes by itself, unless the ticket is printing or failed to print. */
export default function IssuedTokenSheet({ ticket, isLocked, onClose }) {
  const { printJobs, printToken } = useTicketPrinting();
  const printJob = printJobs[ticket.tokenId];
  const dismissDelayMs = getDismissDelayMs(printJob);

  const dismissSheet = useEffectEvent(onClose);
  useEffect(() => {
    if (dismissDelayMs === null) return undefined;
    const timer = setTimeout(() => dismissSheet(), dismissDelayMs);
    return () => clearTimeout(timer);
  }, [dismissDelayMs]);

  // The second tap of a double tap lands on this sheet, and must not close it.
  const footer = <Button variant="secondary" label="Done" disabled={isLocked} onPress={onClose} />;
  return (
    <Sheet isVisible onClose={() => isLocked || onClose()} footer={footer}>
      <View style={styles.summary}>
        <Badge tone="success" icon="checkmark-circle" label="Token issued" isCentered />
        <TokenLabel label={ticket.label} aria-label={`Issued token ${ticket.label}`} />
        <Text variant="heading" isCentered>
          {ticket.departmentName}
        </Text>
        <Text tone="muted" isCentered>
          {describePosition(ticket)}
        </Text>
      </View>
      {printJob && <PrintStatus job={printJob} onPrintAgain={() => printToken(ticket)} />}
    </Sheet>
  );
}
