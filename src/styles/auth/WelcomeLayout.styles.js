import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../theme";

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  background: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0 },
  // Extends behind the rounded corners of the panel.
  heroBackground: { bottom: -radii.xl },
  content: { flexGrow: 1 },
  wideContent: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxl,
    padding: spacing.xxl,
  },
  hero: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.sm, padding: spacing.xl },
  wideHero: { flex: 1, maxWidth: sizes.sheetWidth },
  tagline: { fontSize: 16, lineHeight: 22 },
  panel: {
    flexGrow: 0.6,
    overflow: "hidden",
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.page,
  },
  widePanel: { flexGrow: 0, width: 400, borderRadius: radii.xl },
  panelContent: { flexGrow: 1, gap: spacing.md, padding: spacing.xl },
  widePanelContent: { padding: spacing.xxl },
});
