import { View } from "react-native";
import { styles } from "../styles/Stat.styles";
import Text from "./Text";

/** One of several figures in a row of a Card. */
export default function Stat({ label, value, tone, children }) {
  return (
    <View style={styles.stat}>
      <View accessible aria-label={`${label}: ${value}`}>
        <Text variant="number" tone={tone}>
          {value}
        </Text>
        <Text variant="caption" tone="muted">
          {label}
        </Text>
      </View>
      {children}
    </View>
  );
}
