import { StyleSheet } from "react-native";
import { radii, sizes, spacing } from "./theme";

export const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: "center", borderRadius: radii.pill },
  disabled: { opacity: 0.5 },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
  },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
});
