import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "./theme";

export const styles = StyleSheet.create({
  backdrop: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0, backgroundColor: colors.backdrop },
  layout: { flex: 1, justifyContent: "flex-end", paddingTop: spacing.lg, pointerEvents: "box-none" },
  centeredLayout: { alignItems: "center", justifyContent: "center" },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  centeredPanel: { width: sizes.sheetWidth, marginBottom: spacing.lg, borderRadius: radii.xl },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: spacing.md,
    paddingLeft: 20,
    paddingRight: spacing.sm,
  },
  title: { flex: 1, minWidth: 0, paddingVertical: spacing.sm },
  body: { flexGrow: 0, flexShrink: 1 },
  content: { gap: spacing.md, paddingHorizontal: 20, paddingTop: spacing.xs, paddingBottom: 20 },
  untitledContent: { paddingTop: spacing.xl },
  footer: { gap: spacing.sm, paddingHorizontal: 20, paddingBottom: 20 },
});
