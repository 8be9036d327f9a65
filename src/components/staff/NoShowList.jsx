import { useState } from "react";
import { useConnection } from "../../hooks/useConnection";
import { useSession } from "../../hooks/useSession";
import { useRecentNoShows } from "../../hooks/useTokens";
import { formatTime } from "../../lib/format";
import ActionMenu from "../ActionMenu";
import ListCard from "../ListCard";
import Section from "../Section";
import Text from "../Text";
import TokenRow from "./TokenRow";

/** Today's latest no-shows, each of which can go back into the queue. */
export default function NoShowList({ departmentId, isLocked, onRequeue }) {
  const { timeZone } = useSession().company;
  const { isOnline } = useConnection();
  const { tokens } = useRecentNoShows(departmentId);
  const [menuToken, setMenuToken] = useState(null);
  if (tokens.length === 0) return null;

  const requeueAction = {
    label: "Put back in the queue",
    description: "It keeps its number and its original position.",
    icon: "arrow-undo-outline",
    isDisabled: isLocked || !isOnline,
    onPress: () => onRequeue(menuToken),
  };
  return (
    <Section title="Recent no-shows">
      <ListCard>
        {tokens.map((token) => (
          <TokenRow
            key={token.id}
            token={token}
            title={token.customerName}
            trailing={
              <Text variant="caption" tone="muted">
                Called at {formatTime(token.calledAt, timeZone)}
              </Text>
            }
            onOpenMenu={setMenuToken}
          />
        ))}
      </ListCard>
      <ActionMenu
        isVisible={Boolean(menuToken)}
        title={menuToken?.label}
        actions={[requeueAction]}
        onClose={() => setMenuToken(null)}
      />
    </Section>
  );
}
