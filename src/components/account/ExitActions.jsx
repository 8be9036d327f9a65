import { useRuntime } from "../../hooks/useRuntime";
import { useEndMembership, useSession } from "../../hooks/useSession";
import DestructiveRow from "../DestructiveRow";
import ListCard from "../ListCard";
import DeleteAccountRow from "./DeleteAccountRow";

/** Leaving and account deletion, for a member whose company has other members. */
export default function ExitActions({ isDisabled = false }) {
  const { api } = useRuntime();
  const { company } = useSession();
  const endMembership = useEndMembership();

  return (
    <ListCard>
      <DestructiveRow
        label="Leave company"
        description="Keep your account to join or create another"
        icon="exit-outline"
        isDisabled={isDisabled}
        confirmation={{
          title: `Leave ${company.name}?`,
          message: "You lose access right away. To come back you need a new invite.",
          confirmLabel: "Leave",
          onConfirm: () => endMembership(() => api.company.leaveCompany()),
        }}
      />
      <DeleteAccountRow isDisabled={isDisabled} />
    </ListCard>
  );
}
