import { StyleSheet } from "react-native";

export function createStyles({ scale }) {
  return StyleSheet.create({
    counterRow: { flexDirection: "row", alignItems: "center", gap: 24 * scale },
  });
}
