import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "./theme";

export const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.header,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  backButton: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  logoTile: {
    width: sizes.tile,
    height: sizes.tile,
    padding: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.white,
  },
  logo: { width: "100%", height: "100%", borderRadius: radii.sm },
  titles: { flex: 1 },
  subtitle: { fontSize: 14, lineHeight: 19 },
});
