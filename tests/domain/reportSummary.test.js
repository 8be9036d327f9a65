import fc from "fast-check";
import { getBusinessDate } from "../../domain/businessDate.js";
import { buildReport } from "../../domain/reports/report.js";
import { addToken, createSummary, limitStaffCount, mergeSummaries } from "../../domain/reports/summary.js";
import { getBucketSec } from "../../domain/reports/waitHistogram.js";
import { buildToken } from "../support/reportFixtures.js";

const DAY_MS = 24 * 60 * 60 * 1000;

// Three dates from each start include a DST transition, except in Kathmandu, whose offset is +05:45.
const PERIODS = [
  { timeZone: "America/Vancouver", startMs: Date.parse("2025-03-08T00:00Z") },
  { timeZone: "Europe/Berlin", startMs: Date.parse("2025-10-25T00:00Z") },
  { timeZone: "Australia/Lord_Howe", startMs: Date.parse("2025-04-04T00:00Z") },
  { timeZone: "Asia/Kathmandu", startMs: Date.parse("2025-12-30T00:00Z") },
];

// Durations of up to a day carry many tokens past the reset.
const durationSecArbitrary = fc.oneof(fc.nat(120), fc.nat(3600), fc.nat(86_400));
const visitArbitrary = fc.record({
  offsetMs: fc.noBias(fc.nat(3 * DAY_MS)),
  status: fc.constantFrom("waiting", "called", "serving", "done", "done", "no_show", "cancelled"),
  waitSec: durationSecArbitrary,
  serviceSec: durationSecArbitrary,
  departmentId: fc.constantFrom("billing", "pharmacy"),
  transferredFrom: fc.constantFrom(null, "laboratory"),
  staffUserId: fc.constantFrom("priya", "tom", "lena"),
});
const scenarioArbitrary = fc
  .tuple(fc.constantFrom(...PERIODS), fc.nat(23), fc.array(visitArbitrary, { maxLength: 120, size: "max" }))
  .map(([{ timeZone, startMs }, resetHour, visits]) => ({
    timeZone,
    tokens: visits.map(({ offsetMs, ...visit }) => {
      const issuedAt = startMs + offsetMs;
      return buildToken({ ...visit, issuedAt, businessDate: getBusinessDate(issuedAt, { timeZone, resetHour }) });
    }),
  }));

function summarizeTokens(tokens) {
  const summary = createSummary();
  for (const token of tokens) addToken(summary, token);
  return summary;
}

// As the server does: one summary per date and department, through JSON, and then merged.
function buildMergedReport({ tokens, timeZone }) {
  const dates = [...new Set(tokens.map(({ businessDate }) => businessDate))].sort();
  const days = dates.map((date) => {
    const summaries = ["billing", "pharmacy"].map((id) =>
      summarizeTokens(tokens.filter(({ businessDate, departmentId }) => businessDate === date && departmentId === id)),
    );
    return { date, summary: mergeSummaries(JSON.parse(JSON.stringify(summaries))) };
  });
  return buildReport(days, timeZone);
}

function assertForEveryScenario(assertReport) {
  const property = fc.property(scenarioArbitrary, (scenario) => assertReport(buildMergedReport(scenario), scenario));
  fc.assert(property, { seed: 20270112, numRuns: 200 });
}

const filterByStatus = (tokens, status) => tokens.filter((token) => token.status === status);
const listWaitSecs = (tokens) => tokens.filter((t) => t.calledAt).map((t) => (t.calledAt - t.issuedAt) / 1000);
const listServiceSecs = (tokens) => filterByStatus(tokens, "done").map((t) => (t.doneAt - t.servingAt) / 1000);
const getMean = (values) => (values.length ? values.reduce((sum, value) => sum + value) / values.length : null);

describe("merged daily summaries equal a direct computation from the tokens", () => {
  test("in counts and averages, exactly", () => {
    assertForEveryScenario((report, { tokens }) => {
      expect(report).toMatchObject({
        issuedCount: tokens.length,
        servedCount: filterByStatus(tokens, "done").length,
        noShowCount: filterByStatus(tokens, "no_show").length,
        cancelledCount: filterByStatus(tokens, "cancelled").length,
        averageWaitSec: getMean(listWaitSecs(tokens)),
        averageServiceSec: getMean(listServiceSecs(tokens)),
      });
    });
  });

  test.each([
    ["medianWaitSec", 50],
    ["p90WaitSec", 90],
  ])("in %s, within 5 percent or 5 s", (metricName, percentile) => {
    assertForEveryScenario((report, { tokens }) => {
      const waitSecs = listWaitSecs(tokens).sort((a, b) => a - b);
      fc.pre(waitSecs.length > 0);
      const expectedSec = waitSecs[Math.ceil((waitSecs.length * percentile) / 100) - 1];

      expect(Math.abs(report[metricName] - expectedSec)).toBeLessThanOrEqual(Math.max(5, expectedSec * 0.05));
    });
  });

  test("in tokens per weekday and local hour, across DST transitions", () => {
    assertForEveryScenario((report, { tokens, timeZone }) => {
      const hourFormat = new Intl.DateTimeFormat("en-GB", { timeZone, hour: "numeric", hourCycle: "h23" });
      const expectedByHour = Array(24).fill(0);
      const expectedByWeekday = Array.from({ length: 7 }, () => Array(24).fill(0));
      for (const { issuedAt, businessDate } of tokens) {
        const hour = Number(hourFormat.format(issuedAt));
        expectedByHour[hour] += 1;
        expectedByWeekday[(new Date(businessDate).getUTCDay() + 6) % 7][hour] += 1;
      }

      expect(report.issuedCountByHour).toEqual(expectedByHour);
      expect(report.weekdays.map(({ issuedCountByHour }) => issuedCountByHour)).toEqual(expectedByWeekday);
    });
  });

  test("in totals per member", () => {
    assertForEveryScenario((report, { tokens }) => {
      const finishedTokens = [...filterByStatus(tokens, "done"), ...filterByStatus(tokens, "no_show")];

      expect(report.staff).toHaveLength(new Set(finishedTokens.map(({ staffUserId }) => staffUserId)).size);
      for (const staffTotals of report.staff) {
        const ownTokens = tokens.filter(({ staffUserId }) => staffUserId === staffTotals.userId);
        expect(staffTotals).toMatchObject({
          servedCount: filterByStatus(ownTokens, "done").length,
          noShowCount: filterByStatus(ownTokens, "no_show").length,
          averageServiceSec: getMean(listServiceSecs(ownTokens)),
        });
      }
    });
  });
});

test("getBucketSec is within 5 percent or 5 s of every wait of up to two days", () => {
  const waitSecs = Array.from({ length: 2 * 86_400 }, (_, waitSec) => waitSec);

  expect(waitSecs.filter((sec) => Math.abs(getBucketSec(sec) - sec) > Math.max(5, sec * 0.05))).toEqual([]);
});

test("mergeSummaries keeps the latest name of a renamed member, in either order", () => {
  const earlier = summarizeTokens([buildToken({ issuedAt: "2027-01-04T09:00Z", staffName: "Tom" })]);
  const later = summarizeTokens([buildToken({ issuedAt: "2027-01-05T09:00Z", staffName: "Tom Becker" })]);

  expect(mergeSummaries([earlier, later]).staffById.tom.staffName).toBe("Tom Becker");
  expect(mergeSummaries([later, earlier]).staffById.tom.staffName).toBe("Tom Becker");
});

test("limitStaffCount folds the least busy members into one unnamed entry", () => {
  const userIds = ["lena", "priya", "priya", "tom"];
  const summary = summarizeTokens(userIds.map((staffUserId) => buildToken({ issuedAt: 1, staffUserId })));

  const entries = Object.values(limitStaffCount(summary, 1).staffById);

  expect(entries).toMatchObject([{ totals: { servedCount: 2 } }, { staffName: null, totals: { servedCount: 2 } }]);
});
