import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../theme";

export const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
  pinnedControls: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  columns: { flex: 1, flexDirection: "row" },
  column: { flex: 1 },
  counterColumn: { gap: spacing.md, padding: spacing.lg, paddingRight: 0 },
  idleCard: {
    minHeight: 220,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
});
