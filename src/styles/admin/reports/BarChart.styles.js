import { StyleSheet } from "react-native";
import { spacing } from "../../theme";
import { AXIS_LINE_HEIGHT } from "./AxisText.styles";

export const PLOT_HEIGHT = 136;

export const styles = StyleSheet.create({
  chart: { flexDirection: "row", gap: spacing.sm, marginTop: spacing.sm },
  // Extended by half a line at each end, which centers every label on its grid line.
  valueAxis: {
    flexDirection: "column-reverse",
    alignItems: "flex-end",
    justifyContent: "space-between",
    height: PLOT_HEIGHT + AXIS_LINE_HEIGHT,
    marginTop: -AXIS_LINE_HEIGHT / 2,
  },
  plot: { flex: 1 },
  targets: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0, flexDirection: "row" },
  target: { flex: 1 },
});
