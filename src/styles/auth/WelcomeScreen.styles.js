import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export const styles = StyleSheet.create({
  displaySetup: { marginTop: "auto", paddingTop: spacing.md },
});
