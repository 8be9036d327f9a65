import { assertRangeCoveredByPlan, getPreviousRange, isRangeCoveredByPlan } from "../../../domain/reports/dateRange.js";
import { buildReport, getMetrics } from "../../../domain/reports/report.js";
import { mergeSummaries } from "../../../domain/reports/summary.js";
import { readDailySummaries } from "./readDailySummaries.js";
import { readReportScope } from "./reportScope.js";

/** Returns the report of a range. `previous` has the metrics of the period before it, or is null beyond the plan. */
export async function getReport(context, parameters) {
  const { startDate, endDate, departmentId } = parameters;
  const range = { startDate, endDate };
  const scope = await readReportScope(context, parameters);
  const nowMs = context.getCurrentTime();
  assertRangeCoveredByPlan(scope.company, range, nowMs);

  const previousRange = getPreviousRange(range);
  const hasPrevious = isRangeCoveredByPlan(scope.company, previousRange, nowMs);
  const readRange = { startDate: hasPrevious ? previousRange.startDate : startDate, endDate };
  const allDays = await readDailySummaries(scope, readRange, departmentId);
  const days = allDays.filter(({ date }) => date >= startDate);
  const previousSummaries = allDays.filter(({ date }) => date < startDate).map(({ summary }) => summary);

  return {
    ...range,
    ...buildReport(days, scope.company.timeZone),
    previous: hasPrevious ? { ...previousRange, ...getMetrics(mergeSummaries(previousSummaries)) } : null,
  };
}
