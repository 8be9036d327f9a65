import { StyleSheet } from "react-native";
import { typography } from "../theme";

export const styles = StyleSheet.create({
  codeInput: { ...typography.title, letterSpacing: 6, textAlign: "center" },
});
