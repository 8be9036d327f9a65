import { View } from "react-native";
import { styles } from "../styles/Chip.styles";
import { colors } from "../styles/theme";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

export default function Chip({ label, icon, isSelected = false, isDisabled = false, onPress, role = "radio" }) {
  const color = isSelected ? colors.white : colors.inkSoft;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" style={[styles.label, { color }]}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
