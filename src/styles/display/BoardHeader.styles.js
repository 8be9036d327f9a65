import { StyleSheet } from "react-native";
import { colors as themeColors } from "../theme";
import { boardSizes } from "./boardMetrics";

export function createStyles({ scale, colors }) {
  return StyleSheet.create({
    header: { flexDirection: "row", alignItems: "center", height: boardSizes.headerHeight * scale, gap: 26 * scale },
    logoTile: {
      alignItems: "center",
      justifyContent: "center",
      width: boardSizes.headerHeight * scale,
      height: boardSizes.headerHeight * scale,
      borderRadius: 22 * scale,
      backgroundColor: themeColors.white,
    },
    defaultLogoTile: { backgroundColor: colors.accent },
    logo: { width: 72 * scale, height: 72 * scale },
    name: { flex: 1 },
  });
}
