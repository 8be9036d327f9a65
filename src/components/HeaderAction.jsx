import { View } from "react-native";
import { useBrand } from "../hooks/useBrand";
import { styles } from "../styles/HeaderAction.styles";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

/** The pill in a Screen's header. Without `onPress` it shows a status. */
export default function HeaderAction({
  label,
  icon,
  trailingIcon,
  dotColor,
  onPress,
  isDisabled = false,
  ...accessibilityProps
}) {
  const { colors } = useBrand();
  const Container = onPress ? Touchable : View;
  const pressProps = onPress && { onPress, disabled: isDisabled, "aria-label": label };
  return (
    <Container style={[styles.target, isDisabled && styles.disabled]} {...pressProps} {...accessibilityProps}>
      <View style={[styles.pill, { backgroundColor: colors.overlay }]}>
        {dotColor && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
        {icon && <Icon name={icon} size={16} color={colors.onGradient} />}
        <Text variant="label" maxFontSizeMultiplier={1.3} style={{ color: colors.onGradient }}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={colors.onGradient} />}
      </View>
    </Container>
  );
}
