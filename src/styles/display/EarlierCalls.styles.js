import { StyleSheet } from "react-native";
import { boardSizes } from "./boardMetrics";

export function createStyles({ scale, colors }) {
  return StyleSheet.create({
    horizontalList: { flexDirection: "row", height: boardSizes.tileHeight * scale, gap: boardSizes.cellGap * scale },
    verticalList: { flex: 1, gap: boardSizes.cellGap * scale },
    row: { flexDirection: "row", justifyContent: "space-between" },
    emptySlot: { flex: 1, borderRadius: boardSizes.cardRadius * scale, backgroundColor: colors.overlay, opacity: 0.6 },
  });
}
