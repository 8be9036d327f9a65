import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "./theme";

export const styles = StyleSheet.create({
  bottomBar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  bottomTabs: { flexDirection: "row" },
  bottomTab: { flex: 1, minHeight: 56, alignItems: "center", justifyContent: "center", gap: spacing.xxs },
  label: { flexShrink: 1, fontWeight: "700" },
  sidebar: { backgroundColor: colors.ink },
  brand: { flexDirection: "row", alignItems: "center", gap: spacing.sm, padding: spacing.xl },
  sidebarTabs: { width: 196, gap: spacing.xs, paddingHorizontal: spacing.md },
  sidebarTab: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
  },
  selectedSidebarTab: { backgroundColor: colors.accent },
});
