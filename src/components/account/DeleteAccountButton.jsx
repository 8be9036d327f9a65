import { useState } from "react";
import { useDeleteAccount } from "../../hooks/useDeleteAccount";
import Button from "../Button";
import ConfirmModal from "../ConfirmModal";

/** For a signed-in user who has no company. */
export default function DeleteAccountButton() {
  const deleteAccount = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button variant="dangerText" size="compact" label="Delete account" onPress={() => setIsConfirming(true)} />
      <ConfirmModal
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Delete your account?"
        message="Your email address is removed from Callboard and you are signed out."
        confirmLabel="Delete my account"
        onConfirm={() => deleteAccount()}
      />
    </>
  );
}
