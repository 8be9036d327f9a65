import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export const styles = StyleSheet.create({
  numbering: { flexDirection: "row", gap: spacing.md },
  numberingField: { flex: 1 },
});
