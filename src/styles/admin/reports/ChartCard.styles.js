import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  title: { marginRight: spacing.xxl },
  value: { fontWeight: "800" },
  listButton: { position: "absolute", top: spacing.xxs, right: spacing.xs },
});
