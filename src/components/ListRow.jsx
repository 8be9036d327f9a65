import { View } from "react-native";
import { styles } from "../styles/ListRow.styles";
import { colors } from "../styles/theme";
import Icon from "./Icon";
import IconTile from "./IconTile";
import Text from "./Text";
import Touchable from "./Touchable";

/**
 * `leading`, `trailing` and `children` are inside the pressable area. `action` is beside it, because a screen
 * reader cannot reach a button that is nested in another.
 */
export default function ListRow({
  title,
  titleTone,
  subtitle,
  icon,
  leading = icon && <IconTile icon={icon} />,
  trailing,
  action,
  onPress,
  hasChevron = Boolean(onPress) && !action,
  isCompact = false,
  isDisabled = false,
  children,
  ...accessibilityProps
}) {
  const Content = onPress ? Touchable : View;
  const pressProps = onPress && { onPress, disabled: isDisabled };
  return (
    <View style={styles.row}>
      <Content style={[styles.content, isCompact && styles.compact]} {...pressProps} {...accessibilityProps}>
        {leading && <View style={isDisabled && styles.disabled}>{leading}</View>}
        <View style={styles.text}>
          <Text variant="subheading" tone={isDisabled ? "muted" : titleTone}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          )}
          {children}
        </View>
        {trailing && <View style={isDisabled && styles.disabled}>{trailing}</View>}
        {hasChevron && <Icon name="chevron-forward" size={18} color={colors.textMuted} />}
      </Content>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}
