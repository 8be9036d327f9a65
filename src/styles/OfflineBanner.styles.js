import { StyleSheet } from "react-native";
import { spacing, tones } from "./theme";

export const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: tones.warning.background,
  },
  message: { flex: 1 },
});
