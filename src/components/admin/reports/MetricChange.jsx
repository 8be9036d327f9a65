import { View } from "react-native";
import { formatNumber } from "../../../lib/reports/formatReport";
import { styles } from "../../../styles/admin/reports/MetricChange.styles";
import { tones } from "../../../styles/theme";
import Icon from "../../Icon";
import Text from "../../Text";

function getTone(percent, isLowerBetter) {
  if (!isLowerBetter || percent === 0) return tones.neutral;
  return percent < 0 ? tones.success : tones.warning;
}

/** The change against the previous period. It is colored only where a direction is plainly better. */
export default function MetricChange({ percent, isLowerBetter = false }) {
  const color = getTone(percent, isLowerBetter).text;
  const direction = percent > 0 ? "up" : "down";
  const percentText = `${formatNumber(Math.abs(percent))}%`;
  return (
    <View style={styles.change}>
      {percent !== 0 && <Icon name={`arrow-${direction}`} size={13} color={color} />}
      <Text variant="badge" aria-label={percent === 0 ? "unchanged" : `${direction} ${percentText}`} style={{ color }}>
        {percent === 0 ? "Same" : percentText}
      </Text>
    </View>
  );
}
