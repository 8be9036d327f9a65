import { StyleSheet } from "react-native";
import { colors, radii } from "./theme";

export const styles = StyleSheet.create({
  track: { height: 10, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted, overflow: "hidden" },
  fill: { height: "100%", borderRadius: radii.pill },
});
