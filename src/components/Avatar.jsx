import { View } from "react-native";
import { styles } from "../styles/Avatar.styles";
import Text from "./Text";

function getInitials(name) {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(([firstCharacter]) => firstCharacter)
    .join("")
    .toUpperCase();
}

export default function Avatar({ name }) {
  return (
    <View aria-hidden style={styles.avatar}>
      <Text variant="subheading" tone="secondary" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
