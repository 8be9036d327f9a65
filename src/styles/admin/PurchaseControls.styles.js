import { StyleSheet } from "react-native";
import { sizes, spacing } from "../theme";

export const styles = StyleSheet.create({
  controls: { width: "100%", maxWidth: sizes.sheetWidth, alignSelf: "center", gap: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  terms: { flex: 1 },
});
