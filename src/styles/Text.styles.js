import { StyleSheet } from "react-native";
import { colors, tones } from "./theme";

export const styles = StyleSheet.create({
  text: { fontVariant: ["tabular-nums"] },
  centered: { textAlign: "center" },
  default: { color: colors.ink },
  secondary: { color: colors.textSecondary },
  muted: { color: colors.textMuted },
  inverse: { color: colors.white },
  accent: { color: tones.accent.text },
  success: { color: tones.success.text },
  warning: { color: tones.warning.text },
  failure: { color: tones.failure.text },
  info: { color: tones.info.text },
});
