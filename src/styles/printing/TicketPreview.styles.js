import { Platform, StyleSheet } from "react-native";
import { colors, spacing } from "../theme";

export const styles = StyleSheet.create({
  container: { alignSelf: "stretch", alignItems: "center" },
  paper: {
    alignItems: "center",
    paddingVertical: spacing.lg,
    backgroundColor: colors.white,
    boxShadow: `0 0 0 1px ${colors.border}, 0 4px 12px ${colors.border}`,
  },
  text: { alignSelf: "stretch", color: colors.black, textAlign: "center" },
  printerFont: { fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }) },
  boldText: { fontWeight: "700" },
  unsavedLogo: { filter: "grayscale(1)" },
});
