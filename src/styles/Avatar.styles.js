import { StyleSheet } from "react-native";
import { colors, radii, sizes } from "./theme";

export const styles = StyleSheet.create({
  avatar: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
});
