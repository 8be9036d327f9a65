import { StyleSheet } from "react-native";
import { colors } from "./theme";

export const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  focused: { outlineColor: colors.focus, outlineStyle: "solid", outlineWidth: 3, outlineOffset: 2 },
});
