import { useAction } from "../../hooks/useAction";
import { useConnection } from "../../hooks/useConnection";
import Button from "../Button";

/** Claims a counter that was left with a token, or offers to take over one that another member holds. */
export default function ClaimCounterButton({ counter, onClaim, onTakeOver }) {
  const { isOnline } = useConnection();
  const { run: claimCounter, isPending } = useAction(() => onClaim(counter));
  return (
    <Button
      variant="accent"
      size="large"
      label={counter.staffUserId ? "Take over counter" : "Open counter"}
      isLoading={isPending}
      isDisabled={!isOnline}
      onPress={counter.staffUserId ? () => onTakeOver(counter) : claimCounter}
    />
  );
}
