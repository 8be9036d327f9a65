import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  list: { flexGrow: 0, maxHeight: 480 },
  // A fixed height keeps the search field still while the result count changes.
  searchableList: { flexGrow: 0, height: 480 },
});
