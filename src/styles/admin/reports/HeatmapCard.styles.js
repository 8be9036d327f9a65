import { StyleSheet } from "react-native";
import { colors, spacing, tones } from "../../theme";

const WEEKDAY_WIDTH = 36;
const CELL_RADIUS = 4;

/** The first color is for no tokens. The others darken with the count. */
export const HEAT_COLORS = [
  colors.surfaceMuted,
  tones.accent.border,
  colors.accentLight,
  colors.accent,
  colors.accentText,
];

export const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  weekday: { width: WEEKDAY_WIDTH },
  target: { flex: 1, height: 30, padding: 1 },
  cell: { flex: 1, borderRadius: CELL_RADIUS },
  selectedCell: { borderWidth: 2, borderColor: colors.ink },
  hourAxis: { marginLeft: WEEKDAY_WIDTH },
  legend: { flexDirection: "row", alignItems: "center", gap: spacing.xs, marginTop: spacing.sm },
  legendTitle: { flex: 1 },
  swatch: { width: 14, height: 14, borderRadius: CELL_RADIUS },
});
