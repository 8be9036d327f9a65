import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "./theme";

export const styles = StyleSheet.create({
  target: {
    maxWidth: "100%",
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: 40,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: 20,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.ink, backgroundColor: colors.ink },
  disabled: { opacity: 0.6 },
  label: { flexShrink: 1 },
});
