import { StyleSheet } from "react-native";
import { spacing } from "./theme";

export const styles = StyleSheet.create({
  tile: { flex: 1, gap: 0, padding: spacing.md },
});
