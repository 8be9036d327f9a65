import { colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";
import { colors } from "../styles/theme";

extend([a11yPlugin]);

const OVERLAY_ALPHA = 0.1;
const DARKEN_STEP = 0.01;
const MUTED_TEXT_COLOR = colors.borderStrong;

function compositeOverlay(color) {
  const { r, g, b } = color.toRgb();
  const blendChannel = (value) => value + (255 - value) * OVERLAY_ALPHA;
  return colord({ r: blendChannel(r), g: blendChannel(g), b: blendChannel(b) });
}

// Muted text on an overlay is the pair with the least contrast, so it bounds every other pair.
function deriveGradientEnd(primaryColor) {
  let color = colord(primaryColor);
  while (!compositeOverlay(color).isReadable(MUTED_TEXT_COLOR)) color = color.darken(DARKEN_STEP);
  return color.toHex();
}

/** Returns a text color with a contrast of at least 4.5:1. Mid-tone backgrounds reach that only with black. */
function selectTextColor(backgroundColor) {
  return [colors.ink, colors.white, colors.black].find((color) => colord(color).isReadable(backgroundColor));
}

/** The colors of the header and the display. The gradient keeps the hue of `primaryColor` and is always dark. */
export function deriveBrandColors({ primaryColor, accentColor }) {
  return {
    gradient: [colors.ink, deriveGradientEnd(primaryColor)],
    onGradient: colors.white,
    onGradientMuted: MUTED_TEXT_COLOR,
    overlay: colord(colors.white).alpha(OVERLAY_ALPHA).toRgbString(),
    accent: accentColor,
    onAccent: selectTextColor(accentColor),
  };
}
