import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  shortcut: { flexGrow: 1, flexBasis: "30%", alignItems: "center", gap: spacing.xs, paddingHorizontal: spacing.xs },
});
