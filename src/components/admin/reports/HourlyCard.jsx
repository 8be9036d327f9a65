import { formatHourSpan, formatTokenCount } from "../../../lib/reports/formatReport";
import BarChart from "./BarChart";
import ChartCard from "./ChartCard";

export default function HourlyCard({ hours, issuedCountByHour }) {
  const points = hours.map((hour) => ({
    key: String(hour),
    value: issuedCountByHour[hour],
    label: formatHourSpan(hour),
    axisLabel: hour,
    valueText: formatTokenCount(issuedCountByHour[hour]),
  }));

  return (
    <ChartCard title="Tokens per hour" peakLabel="Busiest" points={points}>
      {(selection) => <BarChart points={points} maxLabelCount={12} {...selection} />}
    </ChartCard>
  );
}
