import { StyleSheet } from "react-native";
import { boardSizes, waitingSizes } from "./boardMetrics";

export function createStyles({ scale, colors }) {
  return StyleSheet.create({
    card: {
      flexGrow: 1,
      gap: boardSizes.cellGap * scale,
      paddingHorizontal: waitingSizes.cardPadding.horizontal * scale,
      paddingVertical: waitingSizes.cardPadding.vertical * scale,
      borderRadius: boardSizes.cardRadius * scale,
      backgroundColor: colors.overlay,
    },
    header: { justifyContent: "center", height: waitingSizes.headerHeight * scale },
    rowHeader: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
    row: { flexDirection: "row", gap: boardSizes.cellGap * scale },
    cell: {
      alignItems: "center",
      justifyContent: "center",
      width: waitingSizes.cellWidth * scale,
      height: waitingSizes.cellHeight * scale,
      borderRadius: 16 * scale,
      backgroundColor: colors.overlay,
    },
  });
}
