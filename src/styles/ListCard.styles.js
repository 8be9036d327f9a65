import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "./theme";

export const styles = StyleSheet.create({
  sides: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  bottom: { borderBottomWidth: 1, borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
  divider: { borderTopWidth: 1, borderTopColor: colors.divider },
  listContent: { flexGrow: 1, padding: spacing.lg },
  listHeader: { gap: spacing.md, marginBottom: spacing.md },
  listFooter: { gap: spacing.md, marginTop: spacing.md },
});
