import { StyleSheet } from "react-native";
import { radii } from "../theme";

export function createStyles({ scale, colors }) {
  return StyleSheet.create({
    dots: { flexDirection: "row", gap: 10 * scale, marginTop: 12 * scale },
    dot: {
      width: 14 * scale,
      height: 14 * scale,
      borderRadius: radii.pill,
      backgroundColor: colors.onGradient,
      opacity: 0.35,
    },
    currentDot: { width: 36 * scale, opacity: 1 },
  });
}
