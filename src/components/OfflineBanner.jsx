import { View } from "react-native";
import { useConnection } from "../hooks/useConnection";
import { styles } from "../styles/OfflineBanner.styles";
import { tones } from "../styles/theme";
import Icon from "./Icon";
import Text from "./Text";

export default function OfflineBanner() {
  const { isOnline } = useConnection();
  if (isOnline) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline" color={tones.warning.text} />
      <Text variant="label" tone="warning" style={styles.message}>
        {"You're offline. Reconnecting…"}
      </Text>
    </View>
  );
}
