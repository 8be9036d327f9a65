import { View } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";
import { findPeak, listAxisTicks } from "../../../lib/reports/chartData";
import { formatNumber } from "../../../lib/reports/formatReport";
import { PLOT_HEIGHT, styles } from "../../../styles/admin/reports/BarChart.styles";
import { colors } from "../../../styles/theme";
import Touchable from "../../Touchable";
import AxisText from "./AxisText";
import ColumnAxis from "./ColumnAxis";

const BAR_WIDTH_RATIO = 0.76;
const BAR_RADIUS = 4;
const MIN_BAR_HEIGHT = 2;

/** Draws the `points` of a ChartCard, each with an `axisLabel`. `unitSuffix` follows each number of the value axis. */
export default function BarChart({ points, maxLabelCount, unitSuffix = "", selectedKey, onSelect }) {
  const ticks = listAxisTicks(findPeak(points).value);
  const getY = (value) => (PLOT_HEIGHT - 1) * (1 - value / ticks.at(-1)) + 0.5;
  const columnPercent = 100 / points.length;

  function renderBar({ key, value }, index) {
    const y = Math.min(getY(value), PLOT_HEIGHT - MIN_BAR_HEIGHT);
    const barColor = value > 0 ? colors.inkSoft : colors.borderStrong;
    return (
      <Rect
        key={key}
        x={`${(index + (1 - BAR_WIDTH_RATIO) / 2) * columnPercent}%`}
        y={y}
        width={`${BAR_WIDTH_RATIO * columnPercent}%`}
        // The corners below the baseline are clipped, which rounds only the top.
        height={PLOT_HEIGHT - y + BAR_RADIUS}
        rx={BAR_RADIUS}
        fill={key === selectedKey ? colors.accent : barColor}
      />
    );
  }

  return (
    <View style={styles.chart}>
      <View style={styles.valueAxis}>
        {ticks.map((tick) => (
          <AxisText key={tick}>{`${formatNumber(tick)}${tick > 0 ? unitSuffix : ""}`}</AxisText>
        ))}
      </View>
      <View style={styles.plot}>
        <Svg width="100%" height={PLOT_HEIGHT}>
          {ticks.map((tick) => (
            <Line key={tick} x1="0" x2="100%" y1={getY(tick)} y2={getY(tick)} stroke={colors.border} />
          ))}
          {points.map(renderBar)}
        </Svg>
        <ColumnAxis labels={points.map(({ axisLabel }) => axisLabel)} maxLabelCount={maxLabelCount} />
        <View style={styles.targets}>
          {points.map(({ key, label, valueText }) => (
            <Touchable
              key={key}
              aria-label={`${label}: ${valueText}`}
              onPress={() => onSelect(key)}
              style={styles.target}
            />
          ))}
        </View>
      </View>
    </View>
  );
}
