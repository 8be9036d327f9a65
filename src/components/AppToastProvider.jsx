import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ToastProvider } from "react-native-toast-notifications";
import { styles } from "../styles/AppToastProvider.styles";
import { colors, spacing, tones } from "../styles/theme";
import Icon from "./Icon";
import Text from "./Text";

const TOAST_DURATION_MS = 4000;
const ICON_BY_TYPE = {
  normal: { name: "information-circle", color: colors.inkSoft },
  success: { name: "checkmark-circle", color: tones.success.text },
  danger: { name: "alert-circle", color: tones.failure.text },
};

function Toast({ message, type = "normal" }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View accessible role="alert" style={styles.toast}>
      <Icon size={22} {...ICON_BY_TYPE[type]} />
      <Text style={styles.message}>{message}</Text>
    </View>
  );
}

/** Toasts appear at the top, where they never cover the main action. */
export default function AppToastProvider({ children }) {
  const insets = useSafeAreaInsets();
  return (
    <ToastProvider
      placement="top"
      offsetTop={insets.top + spacing.sm}
      duration={TOAST_DURATION_MS}
      renderToast={({ message, type }) => <Toast message={message} type={type} />}
    >
      {children}
    </ToastProvider>
  );
}
