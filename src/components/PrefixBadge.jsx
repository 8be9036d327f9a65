import { View } from "react-native";
import { styles } from "../styles/PrefixBadge.styles";
import { colors, sizes } from "../styles/theme";
import Icon from "./Icon";
import Text from "./Text";

/** A dark tile that shows a department's `prefix`, or an `icon`. */
export default function PrefixBadge({ prefix, icon, size = sizes.tile }) {
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, borderRadius: size * 0.28 }]}>
      {icon ? (
        <Icon name={icon} size={size / 2} color={colors.accentLight} />
      ) : (
        <Text
          variant="stat"
          allowFontScaling={false}
          style={[styles.prefix, { fontSize: size * (0.56 - 0.09 * prefix.length) }]}
        >
          {prefix}
        </Text>
      )}
    </View>
  );
}
