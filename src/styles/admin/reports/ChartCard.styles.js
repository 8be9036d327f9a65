import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "flex-start" },
  titles: { flex: 1, gap: spacing.xxs },
  value: { fontWeight: "800" },
  listButton: { marginTop: -spacing.md, marginRight: -spacing.md },
});
