import { View } from "react-native";
import { styles } from "../../../styles/admin/reports/ColumnAxis.styles";
import AxisText from "./AxisText";

/** Labels equal-width columns, and skips labels evenly so that at most `maxLabelCount` are drawn. */
export default function ColumnAxis({ labels, maxLabelCount }) {
  const step = Math.ceil(labels.length / maxLabelCount);
  // Starting half a step in keeps a label that is wider than its column inside the chart.
  const firstIndex = Math.floor((step - 1) / 2);

  function renderLabel(label, index) {
    if (index % step !== firstIndex) return null;
    return (
      <AxisText key={index} isCentered style={[styles.label, { left: `${((index + 0.5) / labels.length) * 100}%` }]}>
        {label}
      </AxisText>
    );
  }

  return <View style={styles.axis}>{labels.map(renderLabel)}</View>;
}
