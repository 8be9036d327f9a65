import { collection, collectionGroup, getDocs, query, where } from "firebase/firestore";
import { SIZE_LIMITS } from "../../domain/limits.js";
import { createAppQueries } from "../support/appQueries.js";
import { pairTestDisplay } from "../support/displayFixtures.js";
import { addMember } from "../support/fixtures.js";
import { START_DATE } from "../support/queueFixtures.js";
import { ADMINS, BILLING_MEMBERS, checkIsAllowed, createRulesFixture, MEMBERS } from "../support/rulesFixtures.js";

let fixture;
beforeAll(async () => (fixture = await createRulesFixture()));
afterAll(() => fixture.environment.cleanup());

function runAppQuery(db, queryName, options) {
  const { companyId, departmentId } = fixture;
  return getDocs(createAppQueries(db, { companyId, departmentId, businessDate: START_DATE, ...options })[queryName]);
}

const listCallers = (queryName, options) => fixture.listAllowedCallers((db) => runAppQuery(db, queryName, options));

test.each([
  ["departments", MEMBERS],
  ["queueStats", MEMBERS],
  ["counters", ADMINS],
  ["waitingTokens", ADMINS],
  ["recentTokens", ADMINS],
  ["allTokensAtCounters", ADMINS],
  ["todayTokens", ADMINS],
  ["members", ADMINS],
  ["invites", ADMINS],
  ["displays", ADMINS],
  ["boardWaitingTokens", []],
  ["boardCalls", []],
])("the %s query over every department is allowed for %j", async (queryName, expectedCallers) => {
  expect(await listCallers(queryName)).toEqual(expectedCallers);
});

test.each([
  ["counters", BILLING_MEMBERS],
  ["waitingTokens", BILLING_MEMBERS],
  ["recentTokens", BILLING_MEMBERS],
  ["recentNoShows", BILLING_MEMBERS],
  ["departmentTokensAtCounters", BILLING_MEMBERS],
  ["boardDepartments", [...MEMBERS, "display"]],
  ["boardQueueStats", [...MEMBERS, "display"]],
  ["boardWaitingTokens", ["display"]],
  ["boardCalls", ["display"]],
])("the %s query over Billing is allowed for %j", async (queryName, expectedCallers) => {
  expect(await listCallers(queryName, { departmentIds: [fixture.departmentId] })).toEqual(expectedCallers);
});

test.each([
  ["waitingTokens", ADMINS],
  ["boardDepartments", MEMBERS],
  ["boardCalls", []],
])("the %s query over Billing and Pharmacy is allowed for %j", async (queryName, expectedCallers) => {
  const departmentIds = [fixture.departmentId, fixture.pharmacy.departmentId];

  expect(await listCallers(queryName, { departmentIds })).toEqual(expectedCallers);
});

test("nobody lists the tokens of an earlier business date", async () => {
  expect(await listCallers("todayTokens", { businessDate: "2040-03-04" })).toEqual([]);
});

test.each([
  ["tokens of every date", (db, { companyPath }) => collection(db, companyPath, "tokens")],
  ["tokens across companies", (db) => query(collectionGroup(db, "tokens"), where("status", "==", "waiting"))],
  ["companies", (db) => collection(db, "companies")],
  ["users", (db) => collection(db, "users")],
  ["invites of every company", (db) => collection(db, "invites")],
])("nobody lists %s", async (_, createQuery) => {
  expect(await fixture.listAllowedCallers((db) => getDocs(createQuery(db, fixture)))).toEqual([]);
});

// The rules are evaluated once per value of an `in` filter, and one request may evaluate only 1,000 expressions.
describe("with 30 departments in one filter", () => {
  let departmentIds;
  let clients;

  beforeAll(async () => {
    const { companyId, refs } = fixture;
    const extraIds = Array.from({ length: SIZE_LIMITS.departmentsPerDisplay - 1 }, (_, index) => `department-${index}`);
    departmentIds = [...extraIds, fixture.departmentId];
    const { displayId } = await pairTestDisplay(fixture);
    await refs.displays.doc(displayId).update({ departmentIds });
    clients = {
      staff: fixture.createClient(await addMember(fixture, { departmentIds })),
      display: fixture.createClient({ userId: displayId, claims: { companyId, displayId } }),
    };
  });

  test.each([
    ["staff", "counters"],
    ["staff", "waitingTokens"],
    ["staff", "recentTokens"],
    ["display", "boardDepartments"],
    ["display", "boardQueueStats"],
    ["display", "boardWaitingTokens"],
    ["display", "boardCalls"],
  ])("%s may run the %s query", async (callerName, queryName) => {
    expect(await checkIsAllowed(runAppQuery(clients[callerName], queryName, { departmentIds }))).toBe(true);
  });
});
