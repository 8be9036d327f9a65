import { ActivityIndicator } from "react-native";
import BrandMark from "../../components/BrandMark";
import FullScreenMessage from "../../components/auth/FullScreenMessage";
import Text from "../../components/Text";
import { useConnection } from "../../hooks/useConnection";
import { colors } from "../../styles/theme";

/** Shown until the session is known. With saved data, that needs no connection. */
export default function StartupScreen() {
  const { isOnline } = useConnection();
  return (
    <FullScreenMessage>
      <BrandMark size={76} />
      <ActivityIndicator aria-label="Loading" color={colors.white} />
      {!isOnline && (
        <Text tone="inverse" isCentered>
          Callboard opens as soon as this device is online.
        </Text>
      )}
    </FullScreenMessage>
  );
}
