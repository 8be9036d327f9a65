import { useState } from "react";
import { useSession } from "../../hooks/useSession";
import { useTicketPrinting } from "../../hooks/useTicketPrinting";
import { useRecentTokens } from "../../hooks/useTokens";
import { formatTime } from "../../lib/format";
import ListCard from "../ListCard";
import Section from "../Section";
import TokenMenu from "./TokenMenu";
import TokenRow from "./TokenRow";
import TokenStatusBadge from "./TokenStatusBadge";

/** The latest tokens, so that a receptionist can cancel or reprint one without a counter. */
export default function RecentTokenList() {
  const { timeZone } = useSession().company;
  const { tokens } = useRecentTokens();
  const { printJobs } = useTicketPrinting();
  const [menuToken, setMenuToken] = useState(null);
  if (tokens.length === 0) return null;

  function renderToken(token) {
    const isWaiting = token.status === "waiting";
    return (
      <TokenRow
        key={token.id}
        token={token}
        title={token.customerName}
        subtitle={formatTime(token.issuedAt, timeZone)}
        trailing={!isWaiting && <TokenStatusBadge status={token.status} />}
        hasPrintFailed={isWaiting && printJobs[token.id]?.status === "failed"}
        onOpenMenu={isWaiting ? setMenuToken : undefined}
      />
    );
  }

  return (
    <Section title="Recent tokens">
      <ListCard>{tokens.map(renderToken)}</ListCard>
      <TokenMenu token={menuToken} onClose={() => setMenuToken(null)} />
    </Section>
  );
}
