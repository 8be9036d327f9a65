import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  titles: { flex: 1, gap: spacing.xxs },
  stats: { flexDirection: "row", gap: spacing.sm },
});
