import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "./theme";

export const styles = StyleSheet.create({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    width: "92%",
    maxWidth: sizes.sheetWidth,
    marginBottom: spacing.sm,
    padding: 14,
    borderRadius: radii.lg,
    backgroundColor: colors.ink,
  },
  message: { flex: 1, fontWeight: "600" },
});
