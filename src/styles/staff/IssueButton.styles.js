import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../theme";

export const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", minHeight: 100 },
  text: { flex: 1, gap: spacing.xxs },
  addCircle: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  unavailableCircle: { backgroundColor: colors.border },
});
