import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useDepartments } from "../../hooks/useDepartments";
import { useTicketPrinting } from "../../hooks/useTicketPrinting";
import { formatCount, formatElapsedTime } from "../../lib/format";
import EmptyState from "../EmptyState";
import Section from "../Section";
import Text from "../Text";
import VirtualizedListCard from "../VirtualizedListCard";
import TokenRow from "./TokenRow";

const TIME_UPDATE_INTERVAL_MS = 10_000;

/** A department's waiting tokens, in call order. `header` and `footer` scroll with the list. */
export default function WaitingList({ ref, department, tokens, header, footer, onOpenMenu }) {
  const nowMs = useCurrentTime(TIME_UPDATE_INTERVAL_MS);
  const { allDepartments } = useDepartments();
  const { printJobs } = useTicketPrinting();

  function renderToken({ item: token }) {
    const previousDepartment = allDepartments.find(({ id }) => id === token.transferredFrom);
    const origin = previousDepartment && `From ${previousDepartment.name}`;
    const [title, ...subtitleParts] = [token.customerName, origin, token.note].filter(Boolean);
    return (
      <TokenRow
        token={token}
        title={title}
        subtitle={subtitleParts.join(" · ")}
        trailing={
          <Text variant="caption" tone="muted">
            {formatElapsedTime(nowMs - token.issuedAt)}
          </Text>
        }
        hasPrintFailed={printJobs[token.id]?.status === "failed"}
        onOpenMenu={onOpenMenu}
      />
    );
  }

  return (
    <VirtualizedListCard
      ref={ref}
      data={tokens}
      renderItem={renderToken}
      header={
        <>
          {header}
          {tokens.length > 0 && <Section title="Waiting" detail={formatCount(tokens.length, "person", "people")} />}
        </>
      }
      footer={footer}
      emptyState={
        <EmptyState
          icon="cafe-outline"
          title="Queue empty"
          message={`New ${department.name} tokens appear here as soon as they are issued.`}
        />
      }
    />
  );
}
