import { useState } from "react";
import { useConnection } from "../../hooks/useConnection";
import { useRuntime } from "../../hooks/useRuntime";
import Button from "../Button";
import ConfirmModal from "../ConfirmModal";
import ListCard from "../ListCard";
import ListRow from "../ListRow";
import Sheet from "../Sheet";
import Text from "../Text";

/** Who is at each counter of a department. An admin can free any of them. */
export default function DepartmentCountersSheet({ department, counters, onClose }) {
  const { api } = useRuntime();
  const { isOnline } = useConnection();
  const [counterToFree, setCounterToFree] = useState(null);

  function renderCounter(counter) {
    const freeButton = (
      <Button
        variant="text"
        label="Free up"
        aria-label={`Free up ${counter.name}`}
        isDisabled={!isOnline}
        onPress={() => setCounterToFree(counter)}
      />
    );
    return (
      <ListRow
        key={counter.id}
        title={counter.name}
        subtitle={counter.staffName ?? "Closed"}
        action={counter.staffUserId && freeButton}
      />
    );
  }

  return (
    <>
      <Sheet isVisible={!counterToFree} title={department.name} onClose={onClose}>
        {counters.length > 0 ? (
          <ListCard>{counters.map(renderCounter)}</ListCard>
        ) : (
          <Text tone="muted">This department has no counters. Add one in Departments.</Text>
        )}
      </Sheet>
      <ConfirmModal
        isVisible={Boolean(counterToFree)}
        title={`Free up ${counterToFree?.name}?`}
        message={`${counterToFree?.staffName} leaves this counter. A token at the counter stays for whoever opens it next.`}
        confirmLabel="Free up counter"
        onConfirm={() => api.queue.releaseCounter({ counterId: counterToFree.id })}
        onClose={() => setCounterToFree(null)}
      />
    </>
  );
}
