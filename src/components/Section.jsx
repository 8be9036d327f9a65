import { View } from "react-native";
import { styles } from "../styles/Section.styles";
import Text from "./Text";

export default function Section({ title, detail, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text variant="subheading" role="heading" style={styles.title}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
