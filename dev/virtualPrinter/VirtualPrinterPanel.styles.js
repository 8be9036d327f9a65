import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../src/styles/theme";

export const styles = StyleSheet.create({
  tab: {
    position: "absolute",
    top: "45%",
    right: 0,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderTopLeftRadius: radii.sm,
    borderBottomLeftRadius: radii.sm,
    backgroundColor: colors.backdrop,
  },
  panel: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    width: 340,
    maxWidth: "100%",
    backgroundColor: colors.border,
    boxShadow: `0 0 24px ${colors.backdrop}`,
  },
  header: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", paddingLeft: spacing.lg },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
  ticket: { width: "100%" },
});
