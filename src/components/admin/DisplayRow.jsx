import { View } from "react-native";
import { isDisplayOnline } from "../../../domain/displays";
import { formatCount, formatDate, formatMinutes } from "../../lib/format";
import { styles } from "../../styles/admin/DisplayRow.styles";
import Badge from "../Badge";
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

function getStatusBadge(display, nowMs, timeZone) {
  if (isDisplayOnline(display, nowMs)) return { label: "Online", tone: "success", icon: "wifi" };
  const durationMs = nowMs - display.lastSeenAt;
  const period =
    durationMs < DAY_MS ? `for ${formatMinutes(durationMs)}` : `since ${formatDate(display.lastSeenAt, timeZone)}`;
  return { label: `Offline ${period}`, tone: "failure", icon: "cloud-offline" };
}

export default function DisplayRow({ display, departments, nowMs, timeZone, isReadOnly, onPress, onOpenMenu }) {
  return (
    <ListRow
      title={display.name}
      subtitle={formatDepartments(display, departments)}
      icon="tv-outline"
      action={<IconButton icon="ellipsis-horizontal" label={`More actions for ${display.name}`} onPress={onOpenMenu} />}
      onPress={onPress}
    >
      <View style={styles.badges}>
        <Badge {...getStatusBadge(display, nowMs, timeZone)} />
        {isReadOnly && <Badge label="Read-only" icon="lock-closed" tone="warning" />}
      </View>
    </ListRow>
  );
}
