import { Text as NativeText } from "react-native";
import { styles } from "../styles/Text.styles";
import { typography } from "../styles/theme";

// Body text follows the system font scale without limit. These variants are large already.
const PROPS_BY_VARIANT = {
  hero: { maxFontSizeMultiplier: 1, numberOfLines: 1, adjustsFontSizeToFit: true },
  display: { maxFontSizeMultiplier: 1.3 },
  stat: { maxFontSizeMultiplier: 1.5 },
  title: { maxFontSizeMultiplier: 1.5 },
};

/** `variant` is a key of `typography`; `tone` is a color of Text.styles.js. */
export default function Text({ variant = "body", tone = "default", isCentered = false, style, ...textProps }) {
  return (
    <NativeText
      {...PROPS_BY_VARIANT[variant]}
      {...textProps}
      style={[styles.text, typography[variant], styles[tone], isCentered && styles.centered, style]}
    />
  );
}
