import { StyleSheet } from "react-native";
import { colors, radii } from "../theme";

export const styles = StyleSheet.create({
  preview: {
    width: "100%",
    aspectRatio: 16 / 9,
    overflow: "hidden",
    borderRadius: radii.md,
    backgroundColor: colors.ink,
  },
  board: { position: "absolute" },
});
