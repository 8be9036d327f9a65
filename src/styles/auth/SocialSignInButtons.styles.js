import { StyleSheet } from "react-native";
import { colors, spacing } from "../theme";

export const styles = StyleSheet.create({
  container: { gap: spacing.md },
  divider: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  dividerLine: { flex: 1, height: 1, backgroundColor: colors.border },
});
