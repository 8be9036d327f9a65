import { View } from "react-native";
import { styles } from "../styles/ProgressBar.styles";
import { colors, tones } from "../styles/theme";

/** `fraction` is capped at 1. `label` is the accessible name. */
export default function ProgressBar({ fraction, label, tone }) {
  const percent = Math.round(Math.min(fraction, 1) * 100);
  const backgroundColor = tone ? tones[tone].text : colors.accent;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}
