import { LinearGradient } from "expo-linear-gradient";

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** `colors` is the result of deriveBrandColors. */
export default function BrandGradient({ colors, ...viewProps }) {
  return <LinearGradient colors={colors.gradient} start={TOP_LEFT} end={BOTTOM_RIGHT} {...viewProps} />;
}
