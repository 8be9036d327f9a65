import { moment } from "../moment.js";
import { getWeekdayIndex } from "./dateRange.js";
import { mergeSummaries, SLOT_MS } from "./summary.js";
import { getPercentileSec } from "./waitHistogram.js";

function getAverage(sum, count) {
  return count === 0 ? null : sum / count;
}

/** The headline figures of a summary. A duration is null when no token contributes to it. */
export function getMetrics({ totals, waitHistogram }) {
  const { issuedCount, servedCount, noShowCount, cancelledCount } = totals;
  return {
    issuedCount,
    servedCount,
    noShowCount,
    cancelledCount,
    averageWaitSec: getAverage(totals.waitSec, totals.waitCount),
    averageServiceSec: getAverage(totals.serviceSec, servedCount),
    medianWaitSec: getPercentileSec(waitHistogram, 50),
    p90WaitSec: getPercentileSec(waitHistogram, 90),
  };
}

function countIssuedByHour(summaries, timeZone) {
  const issuedCounts = Array(24).fill(0);
  for (const [slotIndex, count] of summaries.flatMap(({ issuedCountBySlot }) => Object.entries(issuedCountBySlot))) {
    issuedCounts[moment.tz(slotIndex * SLOT_MS, timeZone).hour()] += count;
  }
  return issuedCounts;
}

function listStaffTotals({ staffById }) {
  return Object.entries(staffById)
    .map(([userId, { staffName, totals }]) => ({
      userId,
      staffName,
      servedCount: totals.servedCount,
      noShowCount: totals.noShowCount,
      averageServiceSec: getAverage(totals.serviceSec, totals.servedCount),
    }))
    .sort((a, b) => b.servedCount - a.servedCount);
}

/**
 * Builds a report from `days`, the `{ date, summary }` of each business date in order. Hours are wall-clock hours in
 * `timeZone`. A token counts under the weekday of its business date, even when it was issued after midnight.
 * A weekday's `dayCount` omits dates without tokens, such as holidays, which would lower its average per date.
 */
export function buildReport(days, timeZone) {
  const merged = mergeSummaries(days.map(({ summary }) => summary));
  const summariesByWeekday = Array.from({ length: 7 }, () => []);
  for (const { date, summary } of days) summariesByWeekday[getWeekdayIndex(date)].push(summary);

  return {
    ...getMetrics(merged),
    issuedCountByHour: countIssuedByHour([merged], timeZone),
    weekdays: summariesByWeekday.map((summaries) => ({
      dayCount: summaries.filter(({ totals }) => totals.issuedCount > 0).length,
      issuedCountByHour: countIssuedByHour(summaries, timeZone),
    })),
    days: days.map(({ date, summary }) => ({ date, ...getMetrics(summary) })),
    staff: listStaffTotals(merged),
  };
}
