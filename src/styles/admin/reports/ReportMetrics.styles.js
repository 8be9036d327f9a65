import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  counts: { flexDirection: "row", flexWrap: "wrap", columnGap: 0 },
  countPair: { flexDirection: "row", flexGrow: 1 },
  tileRow: { flexDirection: "row", gap: spacing.md },
});
