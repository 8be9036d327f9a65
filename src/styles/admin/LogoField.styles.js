import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../theme";

const TILE_SIZE = 72;

export const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.lg,
  },
  emptyTile: { borderStyle: "dashed", backgroundColor: colors.page },
  logo: { width: "100%", height: "100%", borderRadius: radii.md },
  buttons: { flex: 1, flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xs },
});
