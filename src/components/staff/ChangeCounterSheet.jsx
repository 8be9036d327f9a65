import { useState } from "react";
import { useAction } from "../../hooks/useAction";
import { useConnection } from "../../hooks/useConnection";
import { useRuntime } from "../../hooks/useRuntime";
import { useSession } from "../../hooks/useSession";
import Button from "../Button";
import Notice from "../Notice";
import Sheet from "../Sheet";
import CounterPicker from "./CounterPicker";

/** Moves the member to another counter, or closes theirs for a break. */
export default function ChangeCounterSheet({ counter, groups, onClaim, onTakeOver, onClose }) {
  const { api } = useRuntime();
  const { member } = useSession();
  const { isOnline } = useConnection();
  const [errorMessage, setErrorMessage] = useState(null);
  const { run: closeCounter, isPending } = useAction(
    async () => {
      await api.queue.releaseCounter({ counterId: counter.id });
      onClose();
    },
    { showError: setErrorMessage },
  );

  async function claimAndClose(freeCounter) {
    await onClaim(freeCounter);
    onClose();
  }

  function closeAndTakeOver(occupiedCounter) {
    onClose();
    onTakeOver(occupiedCounter);
  }

  const isOwnCounter = counter.staffUserId === member.id;
  const isBusy = isOwnCounter && Boolean(counter.currentTokenId);
  const closeButton = (
    <Button
      variant="secondary"
      icon="pause"
      label="Close counter"
      isLoading={isPending}
      isDisabled={isBusy || !isOnline}
      onPress={closeCounter}
    />
  );
  return (
    <Sheet isVisible title="Change counter" footer={isOwnCounter && closeButton} onClose={onClose}>
      {isBusy && <Notice message="Finish the current token before you leave this counter." />}
      {errorMessage && <Notice tone="failure" message={errorMessage} />}
      <CounterPicker groups={groups} onClaim={claimAndClose} onTakeOver={closeAndTakeOver} />
    </Sheet>
  );
}
