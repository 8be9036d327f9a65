import { useState } from "react";
import { useToast } from "react-native-toast-notifications";
import { INVITE_LIFETIME_DAYS, isInviteExpired } from "../../../domain/invites";
import { useAction } from "../../hooks/useAction";
import { useRuntime } from "../../hooks/useRuntime";
import { useSession } from "../../hooks/useSession";
import { formatDate } from "../../lib/format";
import { listAssignedDepartmentIds, ROLE_BADGES, summarizeAssignment } from "../../lib/staffList";
import ActionMenu from "../ActionMenu";
import BadgeRow from "../BadgeRow";
import ConfirmModal from "../ConfirmModal";
import IconButton from "../IconButton";
import ListRow from "../ListRow";
import Text from "../Text";

const PENDING_BADGE = { label: "Invited", tone: "accent" };
const EXPIRED_BADGE = { label: "Invite expired", icon: "time", tone: "warning" };

export default function InviteRow({ invite, departments, nowMs }) {
  const { api } = useRuntime();
  const { company } = useSession();
  const toast = useToast();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const { id: inviteId, email, role } = invite;
  const isExpired = isInviteExpired(invite, nowMs);

  const { run: resendInvite, isPending: isResending } = useAction(async () => {
    await api.company.inviteMember({ email, role, departmentIds: listAssignedDepartmentIds(invite, departments) });
    toast.show(`Invite sent to ${email}.`, { type: "success" });
  });

  const actions = [
    {
      label: "Send again",
      icon: "paper-plane-outline",
      description: `A new email, valid for ${INVITE_LIFETIME_DAYS} days`,
      onPress: resendInvite,
    },
    { label: "Revoke invite", icon: "close-circle-outline", isDestructive: true, onPress: () => setIsConfirming(true) },
  ];

  return (
    <>
      <ListRow
        icon="mail-outline"
        title={email}
        subtitle={`${isExpired ? "Expired" : "Expires"} ${formatDate(invite.expiresAt, company.timeZone)}`}
        action={
          <IconButton
            icon="ellipsis-horizontal"
            label={`More actions for ${email}`}
            isDisabled={isResending}
            onPress={() => setIsMenuVisible(true)}
          />
        }
      >
        <Text variant="caption" tone="secondary">
          {summarizeAssignment(invite, departments)}
        </Text>
        <BadgeRow badges={[ROLE_BADGES[role], isExpired ? EXPIRED_BADGE : PENDING_BADGE]} />
      </ListRow>
      <ActionMenu isVisible={isMenuVisible} onClose={() => setIsMenuVisible(false)} title={email} actions={actions} />
      <ConfirmModal
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Revoke this invite?"
        message={`${email} will not be able to join. You can invite them again later.`}
        confirmLabel="Revoke"
        onConfirm={() => api.company.revokeInvite({ inviteId })}
      />
    </>
  );
}
