import { StyleSheet } from "react-native";
import { boardSizes } from "./boardMetrics";

export function createStyles({ scale }) {
  return StyleSheet.create({
    titleRow: {
      flexDirection: "row",
      alignItems: "flex-start",
      justifyContent: "space-between",
      height: boardSizes.titleHeight * scale,
    },
    title: { textTransform: "uppercase", letterSpacing: 3 * scale },
    content: { flex: 1, gap: boardSizes.gap * scale },
  });
}
