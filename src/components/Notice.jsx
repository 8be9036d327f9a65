import { View } from "react-native";
import { styles } from "../styles/Notice.styles";
import { tones } from "../styles/theme";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

const NOTICE_TONES = {
  info: { ...tones.info, icon: "information-circle" },
  success: { ...tones.success, icon: "checkmark-circle" },
  warning: { ...tones.warning, icon: "warning" },
  failure: { ...tones.failure, icon: "alert-circle" },
  readOnly: { ...tones.neutral, icon: "lock-closed" },
};

export default function Notice({
  tone = "info",
  icon = NOTICE_TONES[tone].icon,
  title,
  message,
  actionLabel,
  onAction,
}) {
  const { text: color, background: backgroundColor, border: borderColor } = NOTICE_TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor, borderColor }]}>
      <Icon name={icon} color={color} />
      <View style={styles.content}>
        <View accessible role={tone === "failure" ? "alert" : undefined} aria-live="polite">
          {Boolean(title) && <Text style={[styles.title, { color }]}>{title}</Text>}
          {Boolean(message) && <Text style={[styles.message, { color }]}>{message}</Text>}
        </View>
        {Boolean(actionLabel) && (
          <Touchable aria-label={actionLabel} onPress={onAction} style={styles.action}>
            <Text variant="label" style={[styles.actionLabel, { color }]}>
              {actionLabel}
            </Text>
            <Icon name="arrow-forward" size={16} color={color} />
          </Touchable>
        )}
      </View>
    </View>
  );
}
