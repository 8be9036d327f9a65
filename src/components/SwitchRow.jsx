import { Switch, View } from "react-native";
import { styles } from "../styles/SwitchRow.styles";
import { colors, tones } from "../styles/theme";
import ListRow from "./ListRow";

const TRACK_COLORS = { false: colors.borderStrong, true: tones.success.text };

/** The whole row is the control, so the Switch only shows the state. */
export default function SwitchRow({ label, hint, value, onChange, isCompact, isDisabled }) {
  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      title={label}
      subtitle={hint}
      hasChevron={false}
      isCompact={isCompact}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch value={value} focusable={false} trackColor={TRACK_COLORS} thumbColor={colors.white} />
        </View>
      }
    />
  );
}
