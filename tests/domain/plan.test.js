import {
  assertProPlan,
  assertWithinPlanLimit,
  isCoveredByPlan,
  isProPlan,
  selectFreePlanDepartmentIds,
  selectFreePlanDisplayIds,
  selectFreePlanMemberIds,
} from "../../domain/plan.js";

const NOW_MS = 1000;
const freePlanScope = { departments: ["billing"], members: ["priya"], displays: [] };
const PRO_COMPANY = { plan: "pro", planExpiresAt: NOW_MS + 1, freePlanScope };
const EXPIRED_COMPANY = { ...PRO_COMPANY, planExpiresAt: NOW_MS };

const createLimitMatcher = (limit) => expect.objectContaining({ reason: "PLAN_LIMIT", details: { limit } });

test.each([
  ["pro", null, true],
  ["pro", NOW_MS + 1, true],
  ["pro", NOW_MS, false],
  ["free", NOW_MS + 1, false],
])("isProPlan for plan %s with planExpiresAt %s is %s", (plan, planExpiresAt, isPro) => {
  expect(isProPlan({ plan, planExpiresAt }, NOW_MS)).toBe(isPro);
});

test.each([
  ["departments", 1],
  ["members", 2],
  ["displays", 1],
  ["reportDays", 7],
])("only Pro allows more %s than %i", (limitName, maximum) => {
  expect(() => assertWithinPlanLimit(EXPIRED_COMPANY, limitName, maximum, NOW_MS)).not.toThrow();
  expect(() => assertWithinPlanLimit(PRO_COMPANY, limitName, maximum + 1, NOW_MS)).not.toThrow();
  expect(() => assertWithinPlanLimit(EXPIRED_COMPANY, limitName, maximum + 1, NOW_MS)).toThrow(
    createLimitMatcher(limitName),
  );
});

test("assertProPlan names the feature that needs Pro", () => {
  expect(() => assertProPlan(EXPIRED_COMPANY, "export", NOW_MS)).toThrow(createLimitMatcher("export"));
});

test.each([
  ["Pro covers an id outside the scope", PRO_COMPANY, "departments", "pharmacy", true],
  ["Free covers an id in the scope", EXPIRED_COMPANY, "departments", "billing", true],
  ["Free excludes an id outside a full scope", EXPIRED_COMPANY, "departments", "pharmacy", false],
  ["Free covers any id while the scope has capacity", EXPIRED_COMPANY, "members", "tom", true],
])("%s", (_, company, resourceName, id, isCovered) => {
  expect(isCoveredByPlan(company, resourceName, id, NOW_MS)).toBe(isCovered);
});

test("the Free plan keeps the first department in sort order that is not archived", () => {
  const departments = [
    { id: "pharmacy", sortOrder: 2, archived: false },
    { id: "lab", sortOrder: 0, archived: true },
    { id: "billing", sortOrder: 1, archived: false },
  ];

  expect(selectFreePlanDepartmentIds(departments)).toEqual(["billing"]);
});

test("the Free plan keeps the earliest active admin and the earliest other active member", () => {
  const members = [
    { id: "laterAdmin", role: "admin", status: "active", invitedAt: 5 },
    { id: "admin", role: "admin", status: "active", invitedAt: 4 },
    { id: "laterStaff", role: "staff", status: "active", invitedAt: 3 },
    { id: "staff", role: "staff", status: "active", invitedAt: 2 },
    { id: "disabledAdmin", role: "admin", status: "disabled", invitedAt: 1 },
  ];

  expect(selectFreePlanMemberIds(members)).toEqual(["admin", "staff"]);
});

test("the Free plan keeps the earliest display", () => {
  const displays = [
    { id: "hall", createdAt: 2 },
    { id: "lobby", createdAt: 1 },
  ];

  expect(selectFreePlanDisplayIds(displays)).toEqual(["lobby"]);
});
