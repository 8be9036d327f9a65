import { StyleSheet } from "react-native";
import { colors, sizes, spacing, tones } from "../theme";

export const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 0, paddingVertical: spacing.sm },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: sizes.tile,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  featureRow: { borderTopWidth: 1, borderTopColor: colors.divider },
  highlightedRow: { backgroundColor: tones.warning.background },
  label: { flex: 2 },
  cell: { flex: 1, alignItems: "center" },
});
