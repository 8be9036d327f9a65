import { StyleSheet } from "react-native";
import { radii, sizes } from "./theme";

export const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.md,
  },
});
