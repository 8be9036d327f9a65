import { styles } from "../styles/IconButton.styles";
import { colors } from "../styles/theme";
import Icon from "./Icon";
import Touchable from "./Touchable";

export default function IconButton({ icon, label, onPress, color = colors.textSecondary, isDisabled = false, style }) {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={[styles.button, style]}>
      <Icon name={icon} size={22} color={isDisabled ? colors.borderStrong : color} />
    </Touchable>
  );
}
