import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../theme";

export const styles = StyleSheet.create({
  ticketBackdrop: { padding: spacing.lg, backgroundColor: colors.surfaceMuted, borderRadius: radii.md },
});
