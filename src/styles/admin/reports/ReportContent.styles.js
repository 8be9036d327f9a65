import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  columns: { flexDirection: "row", gap: spacing.md },
  column: { flex: 1, gap: spacing.md },
});
