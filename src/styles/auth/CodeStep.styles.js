import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  email: { fontWeight: "700" },
  codeInput: { fontSize: 30, fontWeight: "800", fontVariant: ["tabular-nums"], letterSpacing: 10, textAlign: "center" },
});
