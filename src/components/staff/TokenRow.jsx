import { View } from "react-native";
import { styles } from "../../styles/staff/TokenRow.styles";
import Badge from "../Badge";
import IconButton from "../IconButton";
import Text from "../Text";

/** One token in a list. `onOpenMenu` adds the button of its menu. */
export default function TokenRow({ token, title, subtitle, trailing, hasPrintFailed = false, onOpenMenu }) {
  return (
    <View style={styles.row}>
      <View accessible style={styles.content}>
        <Text variant="number" style={styles.label}>
          {token.label}
        </Text>
        <View style={styles.details}>
          {Boolean(title) && (
            <Text tone="secondary" numberOfLines={1}>
              {title}
            </Text>
          )}
          {Boolean(subtitle) && (
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
          {token.isPriority && <Badge tone="info" icon="flash" label="Priority" />}
          {hasPrintFailed && <Badge tone="failure" icon="print" label="Not printed" />}
        </View>
        <View>{trailing}</View>
      </View>
      {onOpenMenu && (
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for ${token.label}`}
          onPress={() => onOpenMenu(token)}
          style={styles.menuButton}
        />
      )}
    </View>
  );
}
