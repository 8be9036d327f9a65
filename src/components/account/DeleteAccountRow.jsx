import { useDeleteAccount } from "../../hooks/useDeleteAccount";
import { useSession } from "../../hooks/useSession";
import DestructiveRow from "../DestructiveRow";
import { COMPANY_DELETION_WARNING } from "./DeleteCompanyRow";

/** A sole member's company is deleted with their account, so they must type its name. */
export default function DeleteAccountRow({ isSoleMember = false, isDisabled = false }) {
  const { company } = useSession();
  const deleteAccount = useDeleteAccount();
  const confirmationName = isSoleMember ? company.name : undefined;

  return (
    <DestructiveRow
      label="Delete account"
      description={isSoleMember ? "Also deletes the company and all its data" : "Remove your sign-in for good"}
      icon="person-remove-outline"
      isDisabled={isDisabled}
      confirmation={{
        title: isSoleMember ? "Delete your account and company?" : "Delete your account?",
        message: isSoleMember
          ? COMPANY_DELETION_WARNING
          : `You leave ${company.name} and are signed out. Your name stays in its reports. This cannot be undone.`,
        confirmLabel: "Delete my account",
        confirmationText: confirmationName,
        onConfirm: () => deleteAccount(confirmationName),
      }}
    />
  );
}
