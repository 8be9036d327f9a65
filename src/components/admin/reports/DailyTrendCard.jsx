import { useState } from "react";
import { formatDay, formatDuration, formatTokenCount } from "../../../lib/reports/formatReport";
import ChipGroup from "../../ChipGroup";
import BarChart from "./BarChart";
import ChartCard from "./ChartCard";

const SERIES_BY_NAME = {
  tokens: {
    label: "Tokens",
    title: "Tokens per day",
    peakLabel: "Busiest",
    getValues: ({ issuedCount }) => ({ value: issuedCount, valueText: formatTokenCount(issuedCount) }),
  },
  wait: {
    label: "Average wait",
    title: "Average wait per day",
    peakLabel: "Longest",
    unitSuffix: " min",
    getValues: ({ averageWaitSec }) => ({
      value: (averageWaitSec ?? 0) / 60,
      valueText: averageWaitSec === null ? "No calls" : formatDuration(averageWaitSec),
    }),
  },
};
const SERIES_OPTIONS = Object.entries(SERIES_BY_NAME).map(([value, { label }]) => ({ value, label }));

const WEEK_AXIS = { pattern: "ddd", maxLabelCount: 7 };
const DATE_AXIS = { pattern: "D MMM", maxLabelCount: 4 };

export default function DailyTrendCard({ days }) {
  const [seriesName, setSeriesName] = useState("tokens");
  const { title, peakLabel, unitSuffix, getValues } = SERIES_BY_NAME[seriesName];
  const { pattern, maxLabelCount } = days.length <= WEEK_AXIS.maxLabelCount ? WEEK_AXIS : DATE_AXIS;
  const points = days.map((day) => ({
    key: day.date,
    label: formatDay(day.date, "ddd D MMM"),
    axisLabel: formatDay(day.date, pattern),
    ...getValues(day),
  }));

  return (
    <ChartCard title={title} peakLabel={peakLabel} points={points}>
      {(selection) => (
        <>
          <BarChart points={points} maxLabelCount={maxLabelCount} unitSuffix={unitSuffix} {...selection} />
          <ChipGroup
            label="Daily figure"
            isLabelHidden
            options={SERIES_OPTIONS}
            value={seriesName}
            onChange={setSeriesName}
          />
        </>
      )}
    </ChartCard>
  );
}
