import { useRuntime } from "../../hooks/useRuntime";
import { useEndMembership, useSession } from "../../hooks/useSession";
import DestructiveRow from "../DestructiveRow";

export const COMPANY_DELETION_WARNING =
  "All departments, tokens, reports and displays are deleted for good. A Pro subscription keeps billing until you cancel it in the store.";

export default function DeleteCompanyRow({ isDisabled = false }) {
  const { api } = useRuntime();
  const { company } = useSession();
  const endMembership = useEndMembership();

  return (
    <DestructiveRow
      label="Delete company"
      description="Erase all its data and keep your account"
      icon="trash-outline"
      isDisabled={isDisabled}
      confirmation={{
        title: "Delete this company?",
        message: COMPANY_DELETION_WARNING,
        confirmLabel: "Delete everything",
        confirmationText: company.name,
        onConfirm: () => endMembership(() => api.company.deleteCompany({ confirmationName: company.name })),
      }}
    />
  );
}
