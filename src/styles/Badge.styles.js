import { StyleSheet } from "react-native";
import { radii, spacing } from "./theme";

export const styles = StyleSheet.create({
  // The container keeps the badge at its content width in both row and column parents.
  container: { flexDirection: "row", alignItems: "center", maxWidth: "100%" },
  centered: { justifyContent: "center" },
  badge: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
