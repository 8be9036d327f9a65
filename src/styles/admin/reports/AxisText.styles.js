import { StyleSheet } from "react-native";

export const AXIS_LINE_HEIGHT = 16;

export const styles = StyleSheet.create({
  text: { fontWeight: "400", lineHeight: AXIS_LINE_HEIGHT },
});
