import { randomUUID } from "node:crypto";
import { getErrorMessage } from "../../src/lib/errorMessages";
import {
  addMember,
  BILLING_DEPARTMENT,
  callNextToken,
  createTestCompany,
  issueTokens,
  PHARMACY_DEPARTMENT,
} from "../support/fixtures.js";
import { seedTokens } from "../support/reportFixtures.js";
import { createTestServer } from "../support/server.js";

const WEEK = { startDate: "2027-01-06", endDate: "2027-01-12" };

function createCompany(options) {
  const server = createTestServer({ nowMs: Date.parse("2027-01-12T15:00Z") });
  return createTestCompany({ server, ...options });
}

function applyAction(client, actionName, tokenId, parameters) {
  return client[actionName]({ requestId: randomUUID(), tokenId, ...parameters });
}

describe("figures", () => {
  test("a no-show counts toward the wait but not the service time", async () => {
    const company = await createCompany();
    await seedTokens(company, [
      { issuedAt: "2027-01-06T09:00Z", waitSec: 60, serviceSec: 100 },
      { issuedAt: "2027-01-12T09:30Z", waitSec: 30, serviceSec: 300 },
      { issuedAt: "2027-01-07T10:00Z", status: "no_show", waitSec: 600 },
      { issuedAt: "2027-01-07T10:05Z", status: "cancelled" },
      { issuedAt: "2027-01-12T14:00Z", status: "waiting" },
    ]);

    expect(await company.admin.client.getReport(WEEK)).toMatchObject({
      issuedCount: 5,
      servedCount: 2,
      noShowCount: 1,
      cancelledCount: 1,
      averageWaitSec: 230,
      averageServiceSec: 200,
      medianWaitSec: 60,
      days: [1, 2, 0, 0, 0, 0, 2].map((issuedCount) => ({ issuedCount })),
      staff: [{ staffName: "Tom Becker", servedCount: 2, noShowCount: 1, averageServiceSec: 200 }],
    });
  });

  test("a range with no tokens has zero counts and null durations", async () => {
    const { admin } = await createCompany();

    expect(await admin.client.getReport(WEEK)).toMatchObject({
      issuedCount: 0,
      averageWaitSec: null,
      averageServiceSec: null,
      medianWaitSec: null,
      p90WaitSec: null,
      staff: [],
    });
  });

  test("previous covers the period of the same length before the range", async () => {
    const company = await createCompany();
    const dates = ["2026-12-29", "2026-12-30", "2027-01-05", "2027-01-06"];
    await seedTokens(
      company,
      dates.map((date) => ({ issuedAt: `${date}T09:00Z` })),
    );

    expect(await company.admin.client.getReport(WEEK)).toMatchObject({
      issuedCount: 1,
      previous: { startDate: "2026-12-30", endDate: "2027-01-05", issuedCount: 2 },
    });
  });

  test("hours of stored dates follow a change of the company's time zone", async () => {
    const company = await createCompany();
    await seedTokens(company, [{ issuedAt: "2027-01-06T04:20Z" }]);
    expect((await company.admin.client.getReport(WEEK)).issuedCountByHour[4]).toBe(1);

    await company.refs.company.update({ timeZone: "Asia/Kathmandu" });

    expect((await company.admin.client.getReport(WEEK)).issuedCountByHour[10]).toBe(1);
  });

  test("a transferred token counts once, under its final department", async () => {
    const { admin, departments } = await createCompany({ departments: [BILLING_DEPARTMENT, PHARMACY_DEPARTMENT] });
    const [billingId, pharmacyId] = departments.map(({ departmentId }) => departmentId);
    const [{ tokenId }] = await issueTokens(admin.client, billingId, 1);
    await applyAction(admin.client, "transferToken", tokenId, { targetDepartmentId: pharmacyId });

    const reports = await Promise.all(
      [billingId, pharmacyId, null].map((departmentId) => admin.client.getReport({ ...WEEK, departmentId })),
    );

    expect(reports.map(({ issuedCount }) => issuedCount)).toEqual([0, 1, 1]);
  });

  test("an archived department keeps its history", async () => {
    const company = await createCompany({ departments: [BILLING_DEPARTMENT, PHARMACY_DEPARTMENT] });
    const { departmentId } = company.departments[1];
    await seedTokens(company, [{ issuedAt: "2027-01-06T09:00Z" }, { issuedAt: "2027-01-06T09:00Z", departmentId }]);
    await company.admin.client.archiveDepartment({ departmentId });

    expect(await company.admin.client.getReport({ ...WEEK, departmentId })).toMatchObject({ issuedCount: 1 });
  });

  test("field scenario 14: a requeued no-show counts once, as served", async () => {
    const { admin, departments } = await createCompany();
    const [{ departmentId, counterIds }] = departments;
    const [{ tokenId }] = await issueTokens(admin.client, departmentId, 1);
    await callNextToken(admin.client, counterIds[0]);
    for (const actionName of ["markNoShow", "requeueToken"]) await applyAction(admin.client, actionName, tokenId);
    await callNextToken(admin.client, counterIds[0]);
    for (const actionName of ["serveToken", "completeToken"]) await applyAction(admin.client, actionName, tokenId);

    expect(await admin.client.getReport(WEEK)).toMatchObject({ issuedCount: 1, servedCount: 1, noShowCount: 0 });
  });

  test("a removed member keeps their name in the totals", async () => {
    const company = await createCompany();
    const [{ departmentId, counterIds }] = company.departments;
    const { client, userId } = await addMember(company, { displayName: "Lena Okafor" });
    const [{ tokenId }] = await issueTokens(client, departmentId, 1);
    await callNextToken(client, counterIds[0]);
    for (const actionName of ["serveToken", "completeToken"]) await applyAction(client, actionName, tokenId);
    await company.admin.client.removeMember({ userId });

    const { staff } = await company.admin.client.getReport(WEEK);

    expect(staff).toMatchObject([{ staffName: "Lena Okafor", servedCount: 1 }]);
  });

  test("a token completed after the reset changes the stored report of its own date", async () => {
    const { server, admin, departments } = await createCompany();
    const [{ departmentId, counterIds }] = departments;
    const [{ tokenId }] = await issueTokens(admin.client, departmentId, 2);
    await callNextToken(admin.client, counterIds[0]);
    await applyAction(admin.client, "serveToken", tokenId);
    server.clock.setTime(Date.parse("2027-01-13T00:05Z"));
    expect(await admin.client.getReport(WEEK)).toMatchObject({ servedCount: 0, cancelledCount: 1 });

    await applyAction(admin.client, "completeToken", tokenId);

    expect(await admin.client.getReport(WEEK)).toMatchObject({ servedCount: 1, averageServiceSec: 32_700 });
  });
});

describe.each(["getReport", "exportReport"])("%s refuses", (actionName) => {
  test.each([
    ["a reversed range", "2027-01-12", "2027-01-11", "The start date is after the end date."],
    ["a range of 93 dates", "2026-10-12", "2027-01-12", "That's 93 days. A report covers up to 92."],
    ["an impossible date", "2026-02-30", "2026-03-02", "That date does not exist."],
    ["a date in another format", "12/01/2027", "2027-01-12", "That date does not exist."],
  ])("%s with its own message", async (_, startDate, endDate, expectedMessage) => {
    const { admin } = await createCompany();

    const message = await admin.client[actionName]({ startDate, endDate }).catch(getErrorMessage);

    expect(message).toContain(expectedMessage);
  });

  test("an unknown department", async () => {
    const { admin } = await createCompany();

    const request = admin.client[actionName]({ ...WEEK, departmentId: "unknown" });

    await expect(request).rejects.toMatchObject({ reason: "NOT_FOUND" });
  });

  test("a staff member", async () => {
    const { client } = await addMember(await createCompany());

    await expect(client[actionName](WEEK)).rejects.toMatchObject({ reason: "ADMIN_REQUIRED" });
  });

  test("the admin of another company", async () => {
    const [{ companyId }, { admin }] = await Promise.all([createCompany(), createCompany()]);

    await expect(admin.client[actionName]({ ...WEEK, companyId })).rejects.toMatchObject({ reason: "NOT_A_MEMBER" });
  });
});

describe("the Free plan", () => {
  const planLimit = { reason: "PLAN_LIMIT", details: { limit: "reportDays" } };

  test("covers the last 7 business dates, without the period before them", async () => {
    const { admin } = await createCompany({ plan: "free" });

    expect(await admin.client.getReport(WEEK)).toMatchObject({ ...WEEK, previous: null });
  });

  test("includes a previous period that lies within the last 7 business dates", async () => {
    const { admin } = await createCompany({ plan: "free" });

    const { previous } = await admin.client.getReport({ startDate: "2027-01-10", endDate: "2027-01-12" });

    expect(previous).toMatchObject({ startDate: "2027-01-07", endDate: "2027-01-09" });
  });

  test("refuses the eighth date, even alone", async () => {
    const { admin } = await createCompany({ plan: "free" });

    const request = admin.client.getReport({ startDate: "2027-01-05", endDate: "2027-01-05" });

    await expect(request).rejects.toMatchObject(planLimit);
  });

  test("counts from the new business date when the scheduler is late", async () => {
    const { server, admin } = await createCompany({ plan: "free" });
    server.clock.setTime(Date.parse("2027-01-13T00:05Z"));

    await expect(admin.client.getReport(WEEK)).rejects.toMatchObject(planLimit);
  });

  test("applies once Pro has expired", async () => {
    const { admin, refs } = await createCompany();
    await refs.company.update({ planExpiresAt: new Date("2027-01-12T14:59Z") });

    await expect(admin.client.getReport({ ...WEEK, startDate: "2027-01-01" })).rejects.toMatchObject(planLimit);
  });
});
