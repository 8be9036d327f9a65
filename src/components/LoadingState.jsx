import { ActivityIndicator, View } from "react-native";
import { styles } from "../styles/EmptyState.styles";
import { colors } from "../styles/theme";
import Text from "./Text";

export default function LoadingState({ label = "Loading…" }) {
  return (
    <View accessible aria-busy style={styles.container}>
      <ActivityIndicator size="large" color={colors.accent} aria-hidden />
      <Text tone="muted" isCentered>
        {label}
      </Text>
    </View>
  );
}
