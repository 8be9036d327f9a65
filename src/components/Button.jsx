import { ActivityIndicator } from "react-native";
import { styles } from "../styles/Button.styles";
import { colors, tones } from "../styles/theme";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

const CONTENT_COLOR_BY_VARIANT = {
  accent: colors.ink,
  primary: colors.white,
  secondary: colors.ink,
  danger: colors.white,
  text: colors.accentText,
  dangerText: tones.failure.text,
};
const TEXT_VARIANT_BY_SIZE = { compact: "label", regular: "subheading", large: "number" };

/** Use the "accent" variant once per screen, for the next step. `isLocked` ignores presses but keeps the color. */
export default function Button({
  label,
  icon,
  variant = "primary",
  size = "regular",
  isLoading = false,
  isDisabled = false,
  isLocked = false,
  style,
  ...touchableProps
}) {
  const color = isDisabled ? colors.textDisabled : CONTENT_COLOR_BY_VARIANT[variant];
  const hasBackground = variant !== "text" && variant !== "dangerText";
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading || isLocked}
      style={[styles.button, styles[size], styles[variant], isDisabled && hasBackground && styles.disabled, style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={color} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} size={size === "compact" ? 16 : 20} color={color} />}
      <Text variant={TEXT_VARIANT_BY_SIZE[size]} isCentered style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}
