import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs, marginTop: spacing.xs },
});
