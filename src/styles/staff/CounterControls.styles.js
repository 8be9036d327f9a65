import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export const styles = StyleSheet.create({
  secondary: { paddingHorizontal: spacing.xxs },
  mainRow: { flexDirection: "row", gap: spacing.sm },
  callNext: { flex: 1, minWidth: 104, paddingHorizontal: spacing.xs },
  nextStep: { flex: 2 },
});
