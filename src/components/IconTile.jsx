import { View } from "react-native";
import { styles } from "../styles/IconTile.styles";
import { colors, tones } from "../styles/theme";
import Icon from "./Icon";

export default function IconTile({ icon, tone = "neutral" }) {
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].background }]}>
      <Icon name={icon} size={22} color={tone === "neutral" ? colors.ink : tones[tone].text} />
    </View>
  );
}
