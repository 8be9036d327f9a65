import { randomBytes, randomInt, randomUUID } from "node:crypto";
import { Query } from "firebase-admin/firestore";
import { SIZE_LIMITS } from "../../domain/limits.js";
import { getRangeEndingAt, listDates } from "../../domain/reports/dateRange.js";
import { addToken, createSummary } from "../../domain/reports/summary.js";
import { encodeDailyReport, storeDailyReport } from "../../functions/src/reports/dailyReports.js";
import { callNextToken, createTestCompany, issueTokens } from "../support/fixtures.js";
import { countOperations } from "../support/operationCounter.js";
import { TEST_PROJECT_IDS } from "../support/projects.js";
import { buildToken, seedTokens } from "../support/reportFixtures.js";
import { createTestServer } from "../support/server.js";

const CURRENT_DATE = "2027-01-12";
const WEEK = getRangeEndingAt(CURRENT_DATE, 7);
const LONGEST_RANGE = getRangeEndingAt(CURRENT_DATE, 92);

// The company, the member, and the query for the current date's tokens when it has none.
const BASE_READ_COUNT = 3;

function createCompany() {
  const nowMs = Date.parse(`${CURRENT_DATE}T15:00Z`);
  return createTestCompany({ server: createTestServer({ nowMs, projectId: TEST_PROJECT_IDS.dailyReports }) });
}

function seedDates(company, dates) {
  return seedTokens(
    company,
    dates.map((date) => ({ issuedAt: `${date}T09:00Z` })),
  );
}

async function countReportReads({ server, admin }, range) {
  return (await countOperations(server.db, () => admin.client.getReport(range))).readCount;
}

async function countRepeatedReportReads(company, range) {
  await company.admin.client.getReport(range);
  return countReportReads(company, range);
}

afterEach(() => jest.restoreAllMocks());

describe("reads", () => {
  test("a 92-day report reads one document for each closed date of both periods, and the current date's tokens", async () => {
    const company = await createCompany();
    const dates = listDates(getRangeEndingAt(CURRENT_DATE, 200));
    await seedDates(company, [...dates, ...dates]);

    expect(await countRepeatedReportReads(company, LONGEST_RANGE)).toBe(2 + (92 + 91) + 2);
  });

  test("the dates before a company's first token cost two reads in all, and store nothing", async () => {
    const company = await createCompany();

    expect(await countReportReads(company, LONGEST_RANGE)).toBe(BASE_READ_COUNT + 2);
    expect(await company.refs.dailyReports.listDocuments()).toEqual([]);
  });

  test("a date without tokens is not queried again", async () => {
    const company = await createCompany();
    await seedDates(company, ["2026-06-01"]);

    expect(await countRepeatedReportReads(company, WEEK)).toBe(BASE_READ_COUNT + 13);
  });
});

describe("rebuilding", () => {
  test("a report whose rebuild was interrupted is rebuilt", async () => {
    const company = await createCompany();
    await seedDates(company, ["2027-01-08"]);
    await company.refs.dailyReports.doc("2027-01-08").set({ businessDate: "2027-01-08", payload: null });

    expect(await company.admin.client.getReport(WEEK)).toMatchObject({ issuedCount: 1 });
  });

  test("the current date and later ones are not stored", async () => {
    const company = await createCompany();
    await seedDates(company, ["2027-01-11", CURRENT_DATE]);

    await company.admin.client.getReport({ startDate: "2027-01-11", endDate: "2027-01-14" });

    expect(await company.refs.dailyReports.listDocuments()).toMatchObject([{ id: "2027-01-11" }]);
  });

  test("simultaneous reports of a missing date agree", async () => {
    const company = await createCompany();
    await seedDates(company, ["2027-01-08"]);

    const reports = await Promise.all([1, 2, 3].map(() => company.admin.client.getReport(WEEK)));

    expect(reports.map(({ issuedCount }) => issuedCount)).toEqual([1, 1, 1]);
  });

  test("a rebuild does not store figures that a token change made stale while it ran", async () => {
    const { server, companyId, admin, departments } = await createCompany();
    const [{ departmentId, counterIds }] = departments;
    const [{ tokenId }] = await issueTokens(admin.client, departmentId, 1);
    await callNextToken(admin.client, counterIds[0]);
    await admin.client.serveToken({ requestId: randomUUID(), tokenId });
    server.clock.setTime(Date.parse("2027-01-13T00:05Z"));
    await admin.client.getReport(WEEK);
    const { stream } = Query.prototype;
    jest.spyOn(Query.prototype, "stream").mockImplementationOnce(async function* () {
      yield* stream.call(this);
      await admin.client.completeToken({ requestId: randomUUID(), tokenId });
    });

    await storeDailyReport(server, companyId, CURRENT_DATE);

    expect(await admin.client.getReport(WEEK)).toMatchObject({ servedCount: 1 });
  });
});

test("a daily report at the size limits, with incompressible names and times, fits in a document", () => {
  const dayStartMs = Date.parse("2027-01-11");
  const members = Array.from({ length: SIZE_LIMITS.membersPerCompany }, () => ({
    staffUserId: randomBytes(21).toString("base64url"),
    staffName: String.fromCodePoint(...Array.from({ length: 40 }, () => randomInt(0x20000, 0x2a6df))),
  }));
  const template = buildToken({ issuedAt: dayStartMs });
  const dailyReport = {};
  for (let index = 0; index < SIZE_LIMITS.departmentsPerCompany; index += 1) {
    const summary = createSummary();
    // One token by each member already fills every slot, bucket and staff entry; more would only add digits.
    for (const member of members) {
      const issuedAt = dayStartMs + randomInt(86_400_000);
      const calledAt = issuedAt + 86_400_000 ** Math.random();
      addToken(summary, { ...template, ...member, issuedAt, calledAt, doneAt: template.servingAt + randomInt(1e9) });
    }
    dailyReport[randomUUID()] = summary;
  }

  expect(encodeDailyReport(dailyReport).length).toBeLessThan(0.8 * 2 ** 20);
});
