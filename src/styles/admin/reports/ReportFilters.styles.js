import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  filters: { flexDirection: "row", flexWrap: "wrap", columnGap: 6, marginVertical: -spacing.xs },
});
