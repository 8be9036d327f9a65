import { View } from "react-native";
import { useDepartments } from "../../hooks/useDepartments";
import { usePlan } from "../../hooks/usePlan";
import EmptyState from "../EmptyState";
import ListRow from "../ListRow";
import PrefixBadge from "../PrefixBadge";
import Sheet from "../Sheet";
import Text from "../Text";

/** Asks where to transfer `token`, or shows nothing if it is null. */
export default function TransferSheet({ token, onTransfer, onClose }) {
  const { departments } = useDepartments();
  const { isCovered } = usePlan();
  const targets = departments.filter(
    ({ id, active }) => active && id !== token?.departmentId && isCovered("departments", id),
  );

  function selectTarget(department) {
    onClose();
    onTransfer(token, department);
  }

  return (
    <Sheet isVisible={Boolean(token)} title={`Transfer ${token?.label}`} onClose={onClose}>
      {targets.length === 0 ? (
        <EmptyState
          icon="business-outline"
          title="No other department"
          message="A token can move to any other department that is taking tokens."
        />
      ) : (
        <View>
          <Text tone="muted">It keeps its number and the time it has waited.</Text>
          {targets.map((department) => (
            <ListRow
              key={department.id}
              aria-label={`Transfer to ${department.name}`}
              leading={<PrefixBadge prefix={department.prefix} />}
              title={department.name}
              isCompact
              onPress={() => selectTarget(department)}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
