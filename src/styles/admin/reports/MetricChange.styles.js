import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  change: { flexDirection: "row", alignItems: "center", gap: spacing.xxs, marginTop: spacing.xxs },
});
