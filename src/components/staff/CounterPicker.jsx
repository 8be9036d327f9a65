import { useState } from "react";
import { ActivityIndicator } from "react-native";
import { useAction } from "../../hooks/useAction";
import { useConnection } from "../../hooks/useConnection";
import { useSession } from "../../hooks/useSession";
import { colors } from "../../styles/theme";
import Badge from "../Badge";
import ListCard from "../ListCard";
import ListRow from "../ListRow";
import Notice from "../Notice";
import Section from "../Section";

function describeCounter({ staffUserId, staffName, currentTokenId }, member) {
  if (staffUserId === member.id)
    return { subtitle: "You're at this counter", badge: { label: "Open", tone: "success" } };
  if (staffUserId) return { subtitle: `${staffName} is using it`, badge: { label: "In use", tone: "warning" } };
  return { subtitle: currentTokenId ? "Free, with an unfinished token" : "Free" };
}

/** Lists the counters of `groups`. Choosing a free one claims it; choosing an occupied one offers a takeover. */
export default function CounterPicker({ groups, onClaim, onTakeOver }) {
  const { member } = useSession();
  const { isOnline } = useConnection();
  const [selectedCounterId, setSelectedCounterId] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);
  const { run: claimCounter, isPending } = useAction(onClaim, { showError: setErrorMessage });

  function selectCounter(counter) {
    setErrorMessage(null);
    setSelectedCounterId(counter.id);
    if (counter.staffUserId && counter.staffUserId !== member.id) onTakeOver(counter);
    else claimCounter(counter);
  }

  function renderCounter(counter, department) {
    const { subtitle, badge } = describeCounter(counter, member);
    const isClaiming = isPending && counter.id === selectedCounterId;
    return (
      <ListRow
        key={counter.id}
        aria-label={`${counter.name}, ${department.name}. ${subtitle}`}
        icon="megaphone-outline"
        title={counter.name}
        subtitle={subtitle}
        trailing={isClaiming ? <ActivityIndicator color={colors.ink} /> : badge && <Badge {...badge} />}
        isDisabled={!isOnline}
        onPress={() => selectCounter(counter)}
      />
    );
  }

  return (
    <>
      {errorMessage && <Notice tone="failure" message={errorMessage} />}
      {groups.map(({ department, counters }) => (
        <Section key={department.id} title={department.name}>
          <ListCard>{counters.map((counter) => renderCounter(counter, department))}</ListCard>
        </Section>
      ))}
    </>
  );
}
