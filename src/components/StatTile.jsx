import { View } from "react-native";
import { styles } from "../styles/StatTile.styles";
import Card from "./Card";
import Text from "./Text";

/** In a `value` such as "9 min 12 s", the units are drawn smaller than the numbers. */
export default function StatTile({ label, value, children }) {
  // Splitting on a capture group puts the units at the odd indexes.
  const parts = String(value).split(/( [a-z]+ ?)/);
  return (
    <Card style={styles.tile}>
      <View accessible aria-label={`${label}: ${value}`}>
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <Text variant="stat">
          {parts.map((part, index) =>
            index % 2 === 0 ? (
              part
            ) : (
              <Text key={index} variant="label" tone="muted">
                {part}
              </Text>
            ),
          )}
        </Text>
      </View>
      {children}
    </Card>
  );
}
