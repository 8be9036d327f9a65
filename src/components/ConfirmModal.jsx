import { useState } from "react";
import { matchesCompanyName } from "../../domain/schemas/company";
import { useAction } from "../hooks/useAction";
import { useDoubleTapGuard } from "../hooks/useDoubleTapGuard";
import Button from "./Button";
import Notice from "./Notice";
import Sheet from "./Sheet";
import Text from "./Text";
import TextField from "./TextField";

function ConfirmSheet({
  onClose,
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = true,
  confirmationText,
  onConfirm,
}) {
  const [typedText, setTypedText] = useState("");
  const [errorMessage, setErrorMessage] = useState(null);
  const { run: confirm, isPending } = useAction(
    async () => {
      setErrorMessage(null);
      await onConfirm();
      onClose();
    },
    { showError: setErrorMessage, onPlanLimit: onClose },
  );

  const isGuarded = useDoubleTapGuard();
  const isUnconfirmed = Boolean(confirmationText) && !matchesCompanyName(typedText, confirmationText);

  const footer = (
    <>
      <Button
        variant={isDestructive ? "danger" : "primary"}
        label={confirmLabel}
        isLoading={isPending}
        isDisabled={isUnconfirmed}
        isLocked={isGuarded}
        onPress={confirm}
      />
      <Button variant="secondary" label={cancelLabel} isDisabled={isPending} onPress={onClose} />
    </>
  );
  return (
    <Sheet isVisible onClose={() => isPending || onClose()} footer={footer}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      <Text tone="secondary">{message}</Text>
      {Boolean(confirmationText) && (
        <TextField
          label={`Type “${confirmationText}” to confirm`}
          value={typedText}
          onChange={setTypedText}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      {errorMessage && <Notice tone="failure" message={errorMessage} />}
    </Sheet>
  );
}

/**
 * Awaits `onConfirm`, then calls `onClose`; if it throws, the modal stays open with the error. With
 * `confirmationText`, the company's name, the user must type that name first.
 */
export default function ConfirmModal({ isVisible, ...sheetProps }) {
  return isVisible ? <ConfirmSheet {...sheetProps} /> : null;
}
