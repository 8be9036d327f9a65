import { StyleSheet } from "react-native";
import { boardSizes } from "./boardMetrics";

export function createStyles({ scale, colors }) {
  return StyleSheet.create({
    columns: { flex: 1, flexDirection: "row", justifyContent: "space-between" },
    messageLine: {
      alignItems: "center",
      justifyContent: "center",
      height: boardSizes.messageHeight * scale,
      borderRadius: 20 * scale,
      backgroundColor: colors.overlay,
    },
  });
}
