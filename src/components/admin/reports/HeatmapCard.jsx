import { View } from "react-native";
import { findPeak } from "../../../lib/reports/chartData";
import { formatHourSpan, formatNumber, formatTokenCount } from "../../../lib/reports/formatReport";
import { HEAT_COLORS, styles } from "../../../styles/admin/reports/HeatmapCard.styles";
import Touchable from "../../Touchable";
import AxisText from "./AxisText";
import ChartCard from "./ChartCard";
import ColumnAxis from "./ColumnAxis";

const WEEKDAY_NAMES = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"];

// Averages, since a range can hold five Mondays and four Tuesdays.
function createRow({ dayCount, issuedCountByHour }, weekdayName, hours) {
  const points = hours.map((hour) => {
    const value = issuedCountByHour[hour] / dayCount;
    const label = `${weekdayName} ${formatHourSpan(hour)}`;
    return { key: label, value, label, valueText: formatTokenCount(value) };
  });
  return { weekdayName, points };
}

function Heatmap({ rows, hours, maxValue, selectedKey, onSelect }) {
  function renderCell({ key, value, label, valueText }) {
    const backgroundColor = HEAT_COLORS[Math.ceil((value / maxValue) * (HEAT_COLORS.length - 1))];
    return (
      <Touchable key={key} aria-label={`${label}: ${valueText}`} onPress={() => onSelect(key)} style={styles.target}>
        <View style={[styles.cell, { backgroundColor }, key === selectedKey && styles.selectedCell]} />
      </Touchable>
    );
  }

  return (
    <View>
      {rows.map(({ weekdayName, points }) => (
        <View key={weekdayName} style={styles.row}>
          <AxisText style={styles.weekday}>{weekdayName}</AxisText>
          {points.map(renderCell)}
        </View>
      ))}
      <View style={styles.hourAxis}>
        <ColumnAxis labels={hours} maxLabelCount={12} />
      </View>
      <View style={styles.legend}>
        <AxisText style={styles.legendTitle}>Average tokens</AxisText>
        <AxisText>0</AxisText>
        {HEAT_COLORS.map((backgroundColor) => (
          <View key={backgroundColor} style={[styles.swatch, { backgroundColor }]} />
        ))}
        <AxisText>{formatNumber(maxValue)}</AxisText>
      </View>
    </View>
  );
}

export default function HeatmapCard({ hours, weekdays }) {
  const rows = weekdays.flatMap((weekday, index) =>
    weekday.dayCount > 0 ? createRow(weekday, WEEKDAY_NAMES[index], hours) : [],
  );
  const points = rows.flatMap((row) => row.points);

  return (
    <ChartCard title="Rush hours by weekday" peakLabel="Busiest" points={points}>
      {(selection) => <Heatmap rows={rows} hours={hours} maxValue={findPeak(points).value} {...selection} />}
    </ChartCard>
  );
}
