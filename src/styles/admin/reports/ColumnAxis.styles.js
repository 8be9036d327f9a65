import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

const LABEL_WIDTH = 56;

export const styles = StyleSheet.create({
  axis: { height: 20, marginTop: spacing.xs },
  label: { position: "absolute", width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
});
