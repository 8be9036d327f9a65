import { StyleSheet } from "react-native";
import { radii, spacing } from "../theme";

// The window sizes, in dp, at which `scale` is 1.
const LANDSCAPE_SIZE = { width: 960, height: 540 };
const PORTRAIT_SIZE = { width: 390, height: 844 };
// Keeps the smallest text at 12 dp. A smaller window scrolls.
const MIN_SCALE = 0.72;

export function getPairingLayout({ width, height }) {
  const isLandscape = width > height;
  const reference = isLandscape ? LANDSCAPE_SIZE : PORTRAIT_SIZE;
  return { isLandscape, scale: Math.max(MIN_SCALE, Math.min(width / reference.width, height / reference.height)) };
}

export function createStyles({ scale, isLandscape }) {
  const stepFontSize = (isLandscape ? 20 : 17) * scale;
  return StyleSheet.create({
    fill: { flex: 1 },
    content: {
      flexGrow: 1,
      flexDirection: isLandscape ? "row-reverse" : "column",
      alignItems: "center",
      justifyContent: "center",
      gap: (isLandscape ? 48 : spacing.xl) * scale,
      padding: spacing.xl * scale,
    },
    instructions: { width: (isLandscape ? 470 : 320) * scale, gap: (isLandscape ? 18 : spacing.md) * scale },
    title: { fontSize: (isLandscape ? 48 : 30) * scale, lineHeight: (isLandscape ? 58 : 38) * scale },
    step: { flexDirection: "row", alignItems: "center", gap: 14 * scale },
    stepMarker: {
      alignItems: "center",
      justifyContent: "center",
      width: 34 * scale,
      height: 34 * scale,
      borderRadius: radii.pill,
    },
    stepNumber: { fontSize: 17 * scale, lineHeight: 22 * scale, fontWeight: "800" },
    stepText: { flex: 1, fontSize: stepFontSize, lineHeight: 1.3 * stepFontSize },
    cancel: { alignSelf: isLandscape ? "flex-start" : "stretch", minWidth: 140, marginTop: spacing.sm * scale },
  });
}
