import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  stat: { flex: 1 },
});
