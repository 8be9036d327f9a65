import { View } from "react-native";
import { styles } from "../styles/Field.styles";
import Text from "./Text";

/** The label above a control, and its error or hint below it. */
export default function Field({ label, isLabelHidden = false, hint, error, style, children }) {
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && !isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      {Boolean(error) && (
        <Text variant="caption" tone="failure" role="alert" aria-live="polite">
          {error}
        </Text>
      )}
      {!error && Boolean(hint) && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
