import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  text: { includeFontPadding: false, fontVariant: ["tabular-nums"] },
  regular: { fontWeight: "500" },
  bold: { fontWeight: "800" },
  black: { fontWeight: "900" },
});
