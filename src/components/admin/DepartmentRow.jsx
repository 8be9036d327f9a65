import { formatLabel } from "../../../domain/tokens";
import { formatCount } from "../../lib/format";
import BadgeRow from "../BadgeRow";
import IconButton from "../IconButton";
import ListRow from "../ListRow";
import PrefixBadge from "../PrefixBadge";

export default function DepartmentRow({ department, counterCount, isReadOnly, onPress, onOpenMenu }) {
  const { name, prefix, startNumber, active, isPriorityEnabled } = department;
  const badges = [
    isReadOnly && { label: "Read-only", icon: "lock-closed", tone: "warning" },
    !active && { label: "Inactive", icon: "pause" },
    isPriorityEnabled && { label: "Priority tokens", icon: "flash", tone: "info" },
  ];

  return (
    <ListRow
      title={name}
      subtitle={`${formatCount(counterCount, "counter")} · starts at ${formatLabel(prefix, startNumber)}`}
      leading={<PrefixBadge prefix={prefix} />}
      action={<IconButton icon="ellipsis-horizontal" label={`More actions for ${name}`} onPress={onOpenMenu} />}
      onPress={onPress}
    >
      <BadgeRow badges={badges} />
    </ListRow>
  );
}
