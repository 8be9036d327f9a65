import { useWindowDimensions, View } from "react-native";
import { getChangePercent } from "../../../lib/reports/chartData";
import { formatDuration, formatNumber, formatRange } from "../../../lib/reports/formatReport";
import { styles } from "../../../styles/admin/reports/ReportMetrics.styles";
import Card from "../../Card";
import Stat from "../../Stat";
import StatTile from "../../StatTile";
import Text from "../../Text";
import MetricChange from "./MetricChange";

// The second pair of counts wraps to its own row when the two do not fit at the current font scale.
const COUNT_PAIR_WIDTH = 140;

const COUNT_METRIC_PAIRS = [
  [
    { name: "issuedCount", label: "Issued" },
    { name: "servedCount", label: "Served", tone: "success" },
  ],
  [
    { name: "noShowCount", label: "No-show" },
    { name: "cancelledCount", label: "Cancelled" },
  ],
];
const DURATION_METRIC_PAIRS = [
  [
    { name: "averageWaitSec", label: "Average wait", isLowerBetter: true },
    { name: "averageServiceSec", label: "Average service" },
  ],
  [
    { name: "medianWaitSec", label: "Median wait", isLowerBetter: true },
    { name: "p90WaitSec", label: "90% called within", isLowerBetter: true },
  ],
];

function describeComparison({ previous, endDate }, currentDate) {
  if (!previous) return "Pro compares these figures with the period before.";
  const rangeText = formatRange(previous, currentDate);
  if (previous.issuedCount === 0) return `Nothing to compare with: no tokens in ${rangeText}.`;
  return `Compared with ${rangeText}.${endDate >= currentDate ? " Today is still in progress." : ""}`;
}

export default function ReportMetrics({ report, currentDate }) {
  const { fontScale } = useWindowDimensions();

  function renderChange({ name, isLowerBetter }) {
    const percent = getChangePercent(report[name], report.previous?.[name]);
    return percent !== null && <MetricChange percent={percent} isLowerBetter={isLowerBetter} />;
  }

  function renderCount(metric) {
    return (
      <Stat key={metric.name} label={metric.label} value={formatNumber(report[metric.name])} tone={metric.tone}>
        {renderChange(metric)}
      </Stat>
    );
  }

  function renderDuration(metric) {
    return (
      <StatTile key={metric.name} label={metric.label} value={formatDuration(report[metric.name])}>
        {renderChange(metric)}
      </StatTile>
    );
  }

  return (
    <>
      <Card style={styles.counts}>
        {COUNT_METRIC_PAIRS.map((metrics) => (
          <View key={metrics[0].name} style={[styles.countPair, { flexBasis: COUNT_PAIR_WIDTH * fontScale }]}>
            {metrics.map(renderCount)}
          </View>
        ))}
      </Card>
      {DURATION_METRIC_PAIRS.map((metrics) => (
        <View key={metrics[0].name} style={styles.tileRow}>
          {metrics.map(renderDuration)}
        </View>
      ))}
      <Text variant="caption" tone="muted">
        {describeComparison(report, currentDate)}
      </Text>
    </>
  );
}
