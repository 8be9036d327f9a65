import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../theme";

export const styles = StyleSheet.create({
  saveButton: { width: "100%", maxWidth: sizes.sheetWidth, alignSelf: "center" },
  ticketBackdrop: { padding: spacing.lg, backgroundColor: colors.surfaceMuted, borderRadius: radii.md },
});
