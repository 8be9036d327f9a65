import { parse } from "csv-parse/sync";
import { EXPORT_PAGE_SIZE } from "../../functions/src/reports/exportReport.js";
import { BILLING_DEPARTMENT, createTestCompany, PHARMACY_DEPARTMENT } from "../support/fixtures.js";
import { TEST_PROJECT_IDS } from "../support/projects.js";
import { seedTokens } from "../support/reportFixtures.js";
import { createTestServer } from "../support/server.js";

const WEEK = { startDate: "2026-03-06", endDate: "2026-03-12" };
const ISSUED_AT = "2026-03-07T17:00:00Z";
const BYTE_ORDER_MARK = "\uFEFF";
const HEADER_LINE = "label,department,status,issuedAt,calledAt,doneAt,waitSec,staff\r\n";

function createCompany({ projectId, ...options } = {}) {
  const server = createTestServer({ nowMs: Date.parse("2026-03-12T20:00Z"), projectId });
  return createTestCompany({ server, ...options });
}

function parseRows(csv) {
  return parse(csv, { bom: true, columns: true });
}

async function exportStaffName(staffName) {
  const company = await createCompany();
  await seedTokens(company, [{ issuedAt: ISSUED_AT, staffName }]);
  return (await company.admin.client.exportReport(WEEK)).csv;
}

test("rows are in issue order, with the company's offset on each side of a DST transition", async () => {
  const company = await createCompany({ timeZone: "America/New_York" });
  await seedTokens(company, [
    { label: "B003", issuedAt: "2026-03-09T17:05:00Z", status: "cancelled" },
    { label: "B002", issuedAt: "2026-03-09T17:00:00Z", status: "no_show", waitSec: 0 },
    { label: "B001", issuedAt: ISSUED_AT, waitSec: 90, serviceSec: 20 },
    { label: "B000", issuedAt: "2026-03-05T17:00:00Z" },
  ]);

  expect(await company.admin.client.exportReport(WEEK)).toEqual({
    csv: [
      BYTE_ORDER_MARK + HEADER_LINE,
      "B001,Billing,done,2026-03-07T12:00:00-05:00,2026-03-07T12:01:30-05:00,2026-03-07T12:02:00-05:00,90,Tom Becker\r\n",
      "B002,Billing,no_show,2026-03-09T13:00:00-04:00,2026-03-09T13:00:00-04:00,,0,Tom Becker\r\n",
      "B003,Billing,cancelled,2026-03-09T13:05:00-04:00,,,,\r\n",
    ].join(""),
    rowCount: 3,
    nextCursor: null,
  });
});

test("a range with no tokens exports the header alone", async () => {
  const { admin } = await createCompany();

  expect(await admin.client.exportReport(WEEK)).toMatchObject({ csv: BYTE_ORDER_MARK + HEADER_LINE, nextCursor: null });
});

test("departmentId exports only that department", async () => {
  const company = await createCompany({ departments: [BILLING_DEPARTMENT, PHARMACY_DEPARTMENT] });
  const { departmentId } = company.departments[1];
  await seedTokens(company, [{ issuedAt: ISSUED_AT }, { issuedAt: ISSUED_AT, departmentId }]);

  const { csv } = await company.admin.client.exportReport({ ...WEEK, departmentId });

  expect(parseRows(csv)).toMatchObject([{ department: "Pharmacy" }]);
});

test.each(["=SUM(A1,B1)", "+1", "-2", "@Tom"])("the cell %s is prefixed so that it stays text", async (staffName) => {
  expect(parseRows(await exportStaffName(staffName))).toMatchObject([{ staff: `'${staffName}` }]);
});

test.each(['Tom "T" Becker, Jr.', "Hòa Bình", "عيادة النور", "मुख्य 窓口 😀"])(
  "the cell %s parses back unchanged",
  async (staffName) => {
    expect(parseRows(await exportStaffName(staffName))).toMatchObject([{ staff: staffName }]);
  },
);

test.each(["Tom\nBecker", "Tom\rBecker", "Tom\r\nBecker"])("the cell %j is quoted", async (staffName) => {
  expect(await exportStaffName(staffName)).toContain(`,"${staffName}"\r\n`);
});

test("pages concatenate to one file, with each token, the header and the byte order mark once", async () => {
  const company = await createCompany({ projectId: TEST_PROJECT_IDS.exportPaging });
  const labels = Array.from({ length: EXPORT_PAGE_SIZE + 5 }, (_, index) => `B${index}`);
  // One issue time for all, so that the page boundary falls inside a tie.
  await seedTokens(
    company,
    labels.map((label) => ({ label, issuedAt: ISSUED_AT })),
  );

  const firstPage = await company.admin.client.exportReport(WEEK);
  const lastPage = await company.admin.client.exportReport({ ...WEEK, cursor: firstPage.nextCursor });

  const csv = firstPage.csv + lastPage.csv;
  const exportedLabels = parseRows(csv).map(({ label }) => label);
  expect(lastPage).toMatchObject({ rowCount: 5, nextCursor: null });
  expect(csv.lastIndexOf(BYTE_ORDER_MARK)).toBe(0);
  expect(exportedLabels.sort()).toEqual(labels.sort());
});

test.each([
  ["no token", "unknown"],
  ["a token outside the range", "earlier"],
])("a cursor that names %s is refused", async (_, cursor) => {
  const company = await createCompany();
  await seedTokens(company, [{ id: "earlier", issuedAt: "2026-03-05T17:00:00Z" }]);

  const request = company.admin.client.exportReport({ ...WEEK, cursor });

  await expect(request).rejects.toMatchObject({ reason: "INVALID_CURSOR" });
});

test("the Free plan has no export", async () => {
  const { admin } = await createCompany({ plan: "free" });

  await expect(admin.client.exportReport(WEEK)).rejects.toMatchObject({
    reason: "PLAN_LIMIT",
    details: { limit: "export" },
  });
});
