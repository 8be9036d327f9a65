import { isDisplayOnline } from "../../../domain/displays";
import { formatCount, formatMinutes } from "../../lib/format";
import BadgeRow from "../BadgeRow";
import IconButton from "../IconButton";
import ListRow from "../ListRow";

const DAY_MS = 24 * 60 * 60 * 1000;
const MAX_NAME_LIST_LENGTH = 40;

function formatDepartments({ departmentIds }, departments) {
  const names = departments.filter(({ id }) => departmentIds.includes(id)).map(({ name }) => name);
  if (names.length === 0) return "No departments";
  const nameList = names.join(", ");
  return nameList.length > MAX_NAME_LIST_LENGTH ? formatCount(names.length, "department") : nameList;
}

function getStatusBadge(display, nowMs) {
  if (isDisplayOnline(display, nowMs)) return { label: "Online", tone: "success", icon: "wifi" };
  const durationMs = nowMs - display.lastSeenAt;
  const dayCount = Math.floor(durationMs / DAY_MS);
  const duration = dayCount > 0 ? formatCount(dayCount, "day") : formatMinutes(durationMs);
  return { label: `Offline for ${duration}`, tone: "failure", icon: "cloud-offline" };
}

export default function DisplayRow({ display, departments, nowMs, isStatusKnown, isReadOnly, onPress, onOpenMenu }) {
  const badges = [
    isStatusKnown ? getStatusBadge(display, nowMs) : { label: "Status unknown" },
    isReadOnly && { label: "Read-only", icon: "lock-closed", tone: "warning" },
  ];
  return (
    <ListRow
      title={display.name}
      subtitle={formatDepartments(display, departments)}
      icon="tv-outline"
      action={<IconButton icon="ellipsis-horizontal" label={`More actions for ${display.name}`} onPress={onOpenMenu} />}
      onPress={onPress}
    >
      <BadgeRow badges={badges} />
    </ListRow>
  );
}
