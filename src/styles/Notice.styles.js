import { StyleSheet } from "react-native";
import { radii, sizes, spacing } from "./theme";

export const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: 10, padding: spacing.md, borderWidth: 1, borderRadius: radii.md },
  content: { flex: 1 },
  title: { fontWeight: "800" },
  message: { fontSize: 14, lineHeight: 20 },
  action: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  actionLabel: { flexShrink: 1 },
});
