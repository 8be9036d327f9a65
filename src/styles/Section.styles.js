import { StyleSheet } from "react-native";
import { spacing } from "./theme";

export const styles = StyleSheet.create({
  section: { gap: spacing.md },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
});
