import { StyleSheet } from "react-native";
import { sizes } from "../theme";

export const styles = StyleSheet.create({
  corner: { position: "absolute", width: 2 * sizes.touchTarget, height: 2 * sizes.touchTarget },
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0 },
  bottomLeft: { bottom: 0, left: 0 },
  bottomRight: { bottom: 0, right: 0 },
});
