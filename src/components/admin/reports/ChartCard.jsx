import { useState } from "react";
import { View } from "react-native";
import { findPeak } from "../../../lib/reports/chartData";
import { styles } from "../../../styles/admin/reports/ChartCard.styles";
import Card from "../../Card";
import IconButton from "../../IconButton";
import Text from "../../Text";
import ValueListSheet from "./ValueListSheet";

/**
 * Frames a chart of `points`, each `{ key, value, label, valueText }`. It states the selected point, which is the
 * peak until another is tapped, and offers all of them as a list. `children` is `({ selectedKey, onSelect }) => chart`.
 */
export default function ChartCard({ title, peakLabel, points, children }) {
  const [selectedKey, setSelectedKey] = useState(null);
  const [isListVisible, setIsListVisible] = useState(false);
  const peak = findPeak(points);
  const selectedPoint = points.find(({ key }) => key === selectedKey) ?? peak;
  const isPeakSelected = selectedPoint === peak && peak.value > 0;

  return (
    <Card>
      <View style={styles.header}>
        <Text variant="subheading" role="heading" style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" tone="muted" aria-live="polite">
          {`${isPeakSelected ? `${peakLabel}: ` : ""}${selectedPoint.label} · `}
          <Text variant="caption" tone="accent" style={styles.value}>
            {selectedPoint.valueText}
          </Text>
        </Text>
      </View>
      <View style={styles.listButton}>
        <IconButton icon="list" label={`${title}, as a list`} onPress={() => setIsListVisible(true)} />
      </View>
      {children({ selectedKey: selectedPoint.key, onSelect: setSelectedKey })}
      <ValueListSheet isVisible={isListVisible} title={title} points={points} onClose={() => setIsListVisible(false)} />
    </Card>
  );
}
