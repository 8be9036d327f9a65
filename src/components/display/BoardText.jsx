import { Text } from "react-native";
import { useBoardTheme } from "../../hooks/useBoardStyles";
import { styles } from "../../styles/display/BoardText.styles";

const LINE_HEIGHT_EM = 1.25;

/** `size` is in board units and ignores the system font scale. `weight` is "regular", "bold" or "black". */
export default function BoardText({ size, weight = "bold", color, style, ...textProps }) {
  const { scale, colors } = useBoardTheme();
  const fontSize = size * scale;
  const sizeStyle = { fontSize, lineHeight: fontSize * LINE_HEIGHT_EM, color: color ?? colors.onGradient };
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      {...textProps}
      style={[styles.text, styles[weight], sizeStyle, style]}
    />
  );
}
