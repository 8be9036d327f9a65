import { View } from "react-native";
import { styles } from "../styles/Badge.styles";
import { colors, tones } from "../styles/theme";
import Icon from "./Icon";
import Text from "./Text";

const BADGE_TONES = { ...tones, brand: { text: colors.ink, background: colors.accent } };

export default function Badge({ label, icon, tone = "neutral", isCentered = false }) {
  const { text: color, background: backgroundColor } = BADGE_TONES[tone];
  return (
    <View style={[styles.container, isCentered && styles.centered]}>
      <View style={[styles.badge, { backgroundColor }]}>
        {icon && <Icon name={icon} size={13} color={color} />}
        <Text variant="badge" style={[styles.label, { color }]}>
          {label}
        </Text>
      </View>
    </View>
  );
}
