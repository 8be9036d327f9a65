import { StyleSheet } from "react-native";
import { radii, sizes, spacing } from "./theme";

export const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: 14,
    borderRadius: radii.sm,
  },
  compact: { paddingVertical: spacing.sm },
  // Not applied to the text, because the subtitle of a disabled row says why.
  disabled: { opacity: 0.45 },
  text: { flex: 1, gap: spacing.xxs },
  action: { flexDirection: "row", alignItems: "center", marginRight: -spacing.md },
});
