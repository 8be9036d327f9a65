import { StyleSheet } from "react-native";
import { sizes, spacing } from "../theme";

export const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  label: { minWidth: 52 },
  details: { flex: 1, gap: spacing.xxs },
  menuButton: { marginRight: -spacing.md },
});
