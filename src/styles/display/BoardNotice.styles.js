import { StyleSheet } from "react-native";
import { boardSizes } from "./boardMetrics";

export function createStyles({ scale, colors }) {
  return StyleSheet.create({
    panel: {
      flex: 1,
      alignItems: "center",
      justifyContent: "center",
      gap: 16 * scale,
      padding: 48 * scale,
      borderRadius: boardSizes.cardRadius * scale,
      backgroundColor: colors.overlay,
    },
    iconTile: {
      alignItems: "center",
      justifyContent: "center",
      width: 168 * scale,
      height: 168 * scale,
      marginBottom: 16 * scale,
      borderRadius: 44 * scale,
      backgroundColor: colors.accent,
    },
    message: { maxWidth: 860 * scale, textAlign: "center" },
  });
}
