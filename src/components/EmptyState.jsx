import { View } from "react-native";
import { styles } from "../styles/EmptyState.styles";
import { colors } from "../styles/theme";
import Button from "./Button";
import Icon from "./Icon";
import Text from "./Text";

export default function EmptyState({
  icon,
  title,
  message,
  actionLabel,
  actionIcon,
  actionVariant = "accent",
  onAction,
}) {
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={34} color={colors.inkSoft} />
      </View>
      <Text variant="heading" role="heading" isCentered>
        {title}
      </Text>
      {Boolean(message) && (
        <Text tone="muted" isCentered style={styles.message}>
          {message}
        </Text>
      )}
      {Boolean(actionLabel) && (
        <Button
          variant={actionVariant}
          label={actionLabel}
          icon={actionIcon}
          onPress={onAction}
          style={styles.action}
        />
      )}
    </View>
  );
}
