import { View } from "react-native";
import { styles } from "../styles/BrandMark.styles";
import { colors } from "../styles/theme";
import Icon from "./Icon";

/** Callboard's own mark. */
export default function BrandMark({ size }) {
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.28 }]}>
      <Icon name="ticket" size={size * 0.58} color={colors.ink} />
    </View>
  );
}
