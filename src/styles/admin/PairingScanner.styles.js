import { StyleSheet } from "react-native";
import { colors, radii } from "../theme";

export const styles = StyleSheet.create({
  viewfinder: {
    alignItems: "center",
    justifyContent: "center",
    height: 280,
    overflow: "hidden",
    borderRadius: radii.lg,
    backgroundColor: colors.ink,
  },
  camera: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0 },
  target: { width: 190, height: 190, borderWidth: 3, borderRadius: radii.lg, borderColor: colors.white },
});
