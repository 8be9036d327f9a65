import { useCurrentTime } from "../../hooks/useCurrentTime";
import { formatMinutes, formatStopwatch } from "../../lib/format";
import { styles } from "../../styles/staff/CurrentTokenCard.styles";
import Badge from "../Badge";
import Card from "../Card";
import Text from "../Text";
import TokenLabel from "./TokenLabel";

function ElapsedTimeBadge({ token }) {
  const nowMs = useCurrentTime(1000);
  return token.status === "called" ? (
    <Badge
      tone="accent"
      icon="megaphone"
      label={`Called ${formatStopwatch(nowMs - token.lastCalledAt)} ago`}
      isCentered
    />
  ) : (
    <Badge tone="success" icon="play" label={`Serving ${formatStopwatch(nowMs - token.servingAt)}`} isCentered />
  );
}

export default function CurrentTokenCard({ token }) {
  const details = [token.isPriority && "Priority", `Waited ${formatMinutes(token.calledAt - token.issuedAt)}`];
  return (
    <Card style={styles.card}>
      <ElapsedTimeBadge token={token} />
      <TokenLabel label={token.label} aria-label={`Current token ${token.label}`} />
      {token.customerName && (
        <Text variant="subheading" isCentered>
          {token.customerName}
        </Text>
      )}
      {token.note && (
        <Text tone="secondary" isCentered>
          {token.note}
        </Text>
      )}
      <Text tone="muted" isCentered>
        {details.filter(Boolean).join(" · ")}
      </Text>
    </Card>
  );
}
