import { useEffect, useEffectEvent } from "react";
import { View } from "react-native";
import { formatWaitEstimate } from "../../../domain/waitEstimate";
import { useDoubleTapGuard } from "../../hooks/useDoubleTapGuard";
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
export default function IssuedTokenSheet({ ticket, printJob, onPrintAgain, onClose }) {
  const isGuarded = useDoubleTapGuard();
  const dismissDelayMs = getDismissDelayMs(printJob);

  const dismissSheet = useEffectEvent(onClose);
  useEffect(() => {
    if (dismissDelayMs === null) return undefined;
    const timer = setTimeout(() => dismissSheet(), dismissDelayMs);
    return () => clearTimeout(timer);
  }, [dismissDelayMs]);

  const footer = <Button variant="secondary" label="Done" isLocked={isGuarded} onPress={onClose} />;
  return (
    <Sheet isVisible onClose={onClose} footer={footer}>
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
      <PrintStatus job={printJob} onPrintAgain={onPrintAgain} />
    </Sheet>
  );
}
