import { styles } from "../../../styles/admin/reports/AxisText.styles";
import Text from "../../Text";

/** Axis labels have fixed space, so they barely scale. A chart's selected value and its list scale fully. */
export default function AxisText({ style, ...textProps }) {
  return (
    <Text
      aria-hidden
      variant="badge"
      tone="muted"
      maxFontSizeMultiplier={1.2}
      style={[styles.text, style]}
      {...textProps}
    />
  );
}
