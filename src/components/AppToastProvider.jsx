import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ToastProvider } from "react-native-toast-notifications";
import { styles } from "../styles/AppToastProvider.styles";
import { colors, sizes, spacing, tones } from "../styles/theme";
import Icon from "./Icon";
import Text from "./Text";

const TOAST_DURATION_MS = 4000;
const ICON_BY_TYPE = {
  normal: { name: "information-circle", color: tones.info.border },
  success: { name: "checkmark-circle", color: colors.live },
  danger: { name: "alert-circle", color: tones.failure.border },
};

function Toast({ message, type = "normal" }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View accessible role="alert" style={styles.toast}>
      <Icon size={22} {...ICON_BY_TYPE[type]} />
      <Text tone="inverse" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

/** Toasts appear under the header, where they cover neither Back nor the main action. */
export default function AppToastProvider({ children }) {
  const insets = useSafeAreaInsets();
  return (
    <ToastProvider
      placement="top"
      offsetTop={insets.top + sizes.header + spacing.sm}
      duration={TOAST_DURATION_MS}
      renderToast={({ message, type }) => <Toast message={message} type={type} />}
    >
      {children}
    </ToastProvider>
  );
}
