import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../theme";

export function createStyles(scale) {
  return StyleSheet.create({
    card: {
      alignItems: "center",
      justifyContent: "center",
      width: 320 * scale,
      minHeight: 400 * scale,
      gap: spacing.sm * scale,
      padding: spacing.lg * scale,
      borderRadius: radii.xl * scale,
      backgroundColor: colors.surface,
    },
    code: { marginTop: spacing.md * scale, fontSize: 48 * scale, lineHeight: 58 * scale, letterSpacing: 4 * scale },
    title: { fontSize: 26 * scale, lineHeight: 32 * scale },
    caption: { fontSize: 17 * scale, lineHeight: 23 * scale, fontVariant: ["tabular-nums"] },
  });
}
