import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing, tones } from "./theme";

export const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1 },
  compact: { minHeight: sizes.touchTarget, gap: spacing.xs, paddingHorizontal: spacing.sm },
  regular: { minHeight: sizes.control },
  large: { minHeight: 60, borderRadius: radii.lg },
  accent: { backgroundColor: colors.accent },
  primary: { backgroundColor: colors.ink },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.borderStrong },
  danger: { backgroundColor: tones.failure.text },
  text: { minHeight: sizes.touchTarget },
  dangerText: { minHeight: sizes.touchTarget },
  disabled: { backgroundColor: colors.border, borderColor: colors.border },
});
