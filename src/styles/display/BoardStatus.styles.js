import { StyleSheet } from "react-native";
import { radii, tones } from "../theme";

export function createStyles({ scale }) {
  return StyleSheet.create({
    notice: { flexDirection: "row", alignItems: "center", gap: 14 * scale },
    lostNotice: {
      paddingHorizontal: 28 * scale,
      paddingVertical: 12 * scale,
      borderRadius: radii.pill,
      backgroundColor: tones.failure.background,
    },
    dot: { width: 20 * scale, height: 20 * scale, borderRadius: radii.pill, backgroundColor: tones.warning.border },
  });
}
