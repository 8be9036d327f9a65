import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export const styles = StyleSheet.create({
  meter: { gap: spacing.xs },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  label: { flex: 1 },
  stats: { flexDirection: "row", gap: spacing.sm },
});
