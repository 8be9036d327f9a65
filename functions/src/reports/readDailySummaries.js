import { listDates } from "../../../domain/reports/dateRange.js";
import { createSummary, mergeSummaries } from "../../../domain/reports/summary.js";
import { computeDailyReports, decodeDailyReport, MAX_DATES_PER_QUERY, rebuildDailyReports } from "./dailyReports.js";

async function* readStoredReports(refs, dates) {
  const query = refs.dailyReports.where("businessDate", ">=", dates[0]).where("businessDate", "<=", dates.at(-1));
  for await (const snapshot of query.stream()) {
    const payload = snapshot.get("payload");
    if (payload) yield [snapshot.id, decodeDailyReport(payload)];
  }
}

// Dates before the company's first token are empty, which one read establishes for all of them. A later date without
// tokens is stored as an empty report, so that it is queried only once.
async function* rebuildMissingReports(refs, missingDates) {
  const [firstToken] = (await refs.tokens.orderBy("businessDate").select("businessDate").limit(1).get()).docs;
  if (!firstToken) return;
  const dates = missingDates.filter((date) => date >= firstToken.get("businessDate"));
  for (let index = 0; index < dates.length; index += MAX_DATES_PER_QUERY) {
    yield* await rebuildDailyReports(refs, dates.slice(index, index + MAX_DATES_PER_QUERY));
  }
}

async function* readClosedReports(refs, closedDates) {
  if (closedDates.length === 0) return;
  const missingDates = new Set(closedDates);
  for await (const [date, dailyReport] of readStoredReports(refs, closedDates)) {
    missingDates.delete(date);
    yield [date, dailyReport];
  }
  if (missingDates.size > 0) yield* rebuildMissingReports(refs, [...missingDates]);
}

/**
 * Returns `{ date, summary }` for each date of `range`, for one department or, without `departmentId`, for all.
 * Closed dates come from `dailyReports`, and the current business date from its tokens.
 */
export async function readDailySummaries({ refs, company, tokenQuery }, range, departmentId) {
  const dates = listDates(range);
  const summaryByDate = new Map();
  // Each daily report is reduced as it arrives, so that only one is held in full.
  const collectSummaries = async (dailyReports) => {
    for await (const [date, dailyReport] of await dailyReports) {
      summaryByDate.set(date, departmentId ? dailyReport[departmentId] : mergeSummaries(Object.values(dailyReport)));
    }
  };

  const closedDates = dates.filter((date) => date < company.businessDate);
  await Promise.all([
    collectSummaries(readClosedReports(refs, closedDates)),
    dates.includes(company.businessDate) && collectSummaries(computeDailyReports(tokenQuery, [company.businessDate])),
  ]);
  return dates.map((date) => ({ date, summary: summaryByDate.get(date) ?? createSummary() }));
}
