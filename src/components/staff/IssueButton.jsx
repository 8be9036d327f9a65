import { ActivityIndicator, View } from "react-native";
import { formatWaitEstimate } from "../../../domain/waitEstimate";
import { NO_VALUE } from "../../lib/format";
import { styles } from "../../styles/staff/IssueButton.styles";
import { colors } from "../../styles/theme";
import Badge from "../Badge";
import Card from "../Card";
import Icon from "../Icon";
import PrefixBadge from "../PrefixBadge";
import Text from "../Text";

function describeQueue(waitingCount, waitEstimate) {
  if (waitingCount === null) return NO_VALUE;
  if (waitingCount === 0) return "No one waiting";
  return [`${waitingCount} waiting`, waitEstimate && formatWaitEstimate(waitEstimate)].filter(Boolean).join(" · ");
}

/** `waitingCount` is null until it is known. `restriction` labels a reason why this token cannot be issued. */
export default function IssueButton({
  department,
  waitingCount,
  waitEstimate,
  restriction,
  isPending,
  isLocked,
  isDisabled,
  onPress,
}) {
  const isAvailable = !isDisabled && !restriction;
  return (
    <Card
      aria-label={`Issue ${department.name} token`}
      aria-busy={isPending}
      disabled={isDisabled || isLocked}
      onPress={onPress}
      style={styles.card}
    >
      <PrefixBadge prefix={department.prefix} size={60} />
      <View style={styles.text}>
        <Text variant="heading" tone={isAvailable ? "default" : "muted"}>
          {department.name}
        </Text>
        <Text tone="muted">{describeQueue(waitingCount, waitEstimate)}</Text>
        {restriction && <Badge icon="lock-closed" label={restriction} />}
      </View>
      <View style={[styles.addCircle, !isAvailable && styles.unavailableCircle]}>
        {isPending ? (
          <ActivityIndicator color={colors.ink} />
        ) : (
          <Icon name="add" size={26} color={isAvailable ? colors.ink : colors.textDisabled} />
        )}
      </View>
    </Card>
  );
}
