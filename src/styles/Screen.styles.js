import { StyleSheet } from "react-native";
import { colors, sizes, spacing } from "./theme";

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  column: { width: "100%", maxWidth: sizes.readableWidth, alignSelf: "center" },
  wideColumn: { maxWidth: sizes.wideWidth },
  scrollContent: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
