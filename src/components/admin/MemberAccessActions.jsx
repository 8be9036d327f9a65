import { useToast } from "react-native-toast-notifications";
import { useAction } from "../../hooks/useAction";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useRuntime } from "../../hooks/useRuntime";
import DestructiveRow from "../DestructiveRow";
import IconTile from "../IconTile";
import ListCard from "../ListCard";
import ListRow from "../ListRow";

export default function MemberAccessActions({ member }) {
  const closeScreen = useCloseScreen();
  const { api } = useRuntime();
  const toast = useToast();
  const { id: userId, displayName } = member;

  const { run: enableMember, isPending: isEnabling } = useAction(async () => {
    await api.company.updateMember({ userId, status: "active" });
    toast.show(`${displayName} can sign in again.`, { type: "success" });
  });

  async function removeMember() {
    await api.company.removeMember({ userId });
    toast.show(`${displayName} was removed.`, { type: "success" });
    closeScreen();
  }

  return (
    <ListCard>
      {member.status === "disabled" ? (
        <ListRow
          aria-label="Enable member"
          title="Enable member"
          subtitle="Let them sign in again"
          leading={<IconTile icon="checkmark-circle-outline" tone="success" />}
          hasChevron={false}
          isDisabled={isEnabling}
          onPress={enableMember}
        />
      ) : (
        <DestructiveRow
          label="Disable member"
          description="Pause their access until you enable it"
          icon="ban-outline"
          confirmation={{
            title: `Disable ${displayName}?`,
            message: "They are signed out right away and their counter is freed. You can enable them again later.",
            confirmLabel: "Disable",
            onConfirm: () => api.company.updateMember({ userId, status: "disabled" }),
          }}
        />
      )}
      <DestructiveRow
        label="Remove member"
        description="They need a new invite to come back"
        icon="person-remove-outline"
        confirmation={{
          title: `Remove ${displayName}?`,
          message: "They are signed out right away and their counter is freed. Their name stays in your reports.",
          confirmLabel: "Remove",
          onConfirm: removeMember,
        }}
      />
    </ListCard>
  );
}
