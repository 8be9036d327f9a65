import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../theme";

const SAMPLE_SIZE = 28;
const SWATCH_SIZE = 38;

export const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  sample: {
    width: SAMPLE_SIZE,
    height: SAMPLE_SIZE,
    marginRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.sm,
  },
  swatches: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xxs },
  swatchTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  selectedTarget: { borderWidth: 2, borderColor: colors.ink },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: radii.pill },
});
