import { Children } from "react";
import { View } from "react-native";
import { styles } from "../styles/ListCard.styles";

/** A card of a few rows. Use VirtualizedListCard when the row count depends on data. */
export default function ListCard({ children }) {
  return (
    <View style={[styles.sides, styles.top, styles.bottom]}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </View>
  );
}
