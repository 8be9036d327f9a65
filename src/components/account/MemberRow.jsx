import { ROLE_BADGES } from "../../lib/staffList";
import Avatar from "../Avatar";
import BadgeRow from "../BadgeRow";
import ListRow from "../ListRow";
import Text from "../Text";

function getStatusBadge({ status }, isReadOnly) {
  if (status === "disabled") return { label: "Disabled", icon: "ban", tone: "failure" };
  return isReadOnly
    ? { label: "Read-only", icon: "lock-closed", tone: "warning" }
    : { label: "Active", tone: "success" };
}

/** `detail` is a line under the email address. */
export default function MemberRow({ member, detail, isSelf = false, isReadOnly, onPress }) {
  return (
    <ListRow
      leading={<Avatar name={member.displayName} />}
      title={isSelf ? `${member.displayName} (you)` : member.displayName}
      subtitle={member.email}
      onPress={onPress}
    >
      {Boolean(detail) && (
        <Text variant="caption" tone="secondary">
          {detail}
        </Text>
      )}
      <BadgeRow badges={[ROLE_BADGES[member.role], getStatusBadge(member, isReadOnly)]} />
    </ListRow>
  );
}
