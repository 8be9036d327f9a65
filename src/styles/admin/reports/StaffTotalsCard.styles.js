import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  heading: { flexDirection: "row", alignItems: "flex-end", gap: spacing.md },
  name: { flex: 1 },
  list: { flexGrow: 0 },
  listContent: { gap: spacing.md },
});
