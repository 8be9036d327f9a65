import Ionicons from "@expo/vector-icons/Ionicons";
import { colors } from "../styles/theme";

/** Decorative: the control or text beside it carries the accessible name. */
export default function Icon({ name, size = 20, color = colors.ink, style }) {
  return <Ionicons name={name} size={size} color={color} style={style} aria-hidden />;
}
