import { colord } from "colord";
import { StyleSheet } from "react-native";
import { colors as themeColors } from "../theme";
import { boardSizes } from "./boardMetrics";

const FLASH_ALPHA = 0.6;
const MAX_TINTABLE_BRIGHTNESS = 0.8;

/** Differs visibly from any accent, and keeps a contrast of 4.5:1 with the text on it. */
function getFlashColor({ accent, onAccent }) {
  if (colord(accent).brightness() > MAX_TINTABLE_BRIGHTNESS) return themeColors.accent;
  const tintColor = onAccent === themeColors.white ? themeColors.black : themeColors.white;
  return colord(tintColor).alpha(FLASH_ALPHA).toRgbString();
}

export function createStyles({ scale, colors }) {
  const borderRadius = boardSizes.cardRadius * scale;
  return StyleSheet.create({
    card: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius, backgroundColor: themeColors.white },
    // The outline separates an accent that resembles the background.
    accentCard: {
      backgroundColor: colors.accent,
      outlineWidth: 3 * scale,
      outlineStyle: "solid",
      outlineColor: colors.overlay,
    },
    flash: {
      position: "absolute",
      top: 0,
      right: 0,
      bottom: 0,
      left: 0,
      borderRadius,
      borderWidth: 12 * scale,
      borderColor: themeColors.white,
      backgroundColor: getFlashColor(colors),
    },
  });
}
