import { DomainError } from "./DomainError.js";

export const FREE_PLAN_LIMITS = { departments: 1, members: 2, displays: 1, reportDays: 7 };

/** Computed at each check, so that expiry needs no write. A null `planExpiresAt` never expires. */
export function isProPlan({ plan, planExpiresAt }, nowMs) {
  return plan === "pro" && (planExpiresAt ?? Infinity) > nowMs;
}

/** `limitName` is a key of FREE_PLAN_LIMITS, "branding" or "export". The Plan screen names it to the user. */
export function createPlanLimitError(limitName, message) {
  return new DomainError("PLAN_LIMIT", message, { limit: limitName });
}

/** Throws PLAN_LIMIT if the plan is Free and `count`, the count after the requested change, exceeds its limit. */
export function assertWithinPlanLimit(company, limitName, count, nowMs) {
  const maximum = FREE_PLAN_LIMITS[limitName];
  if (count > maximum && !isProPlan(company, nowMs)) {
    throw createPlanLimitError(limitName, `${limitName} would be ${count}; the Free plan allows ${maximum}`);
  }
}

export function assertProPlan(company, limitName, nowMs) {
  if (!isProPlan(company, nowMs)) throw createPlanLimitError(limitName, `${limitName} requires the Pro plan`);
}

/**
 * Whether the document `id` of `resourceName` ("departments", "members" or "displays") is usable on the current
 * plan. A scope with spare capacity excludes nothing.
 */
export function isCoveredByPlan(company, resourceName, id, nowMs) {
  const scopeIds = company.freePlanScope[resourceName];
  return isProPlan(company, nowMs) || scopeIds.includes(id) || scopeIds.length < FREE_PLAN_LIMITS[resourceName];
}

export function assertCoveredByPlan(company, resourceName, id, nowMs) {
  if (!isCoveredByPlan(company, resourceName, id, nowMs)) {
    throw createPlanLimitError(resourceName, `${resourceName}/${id} is outside freePlanScope and is read-only`);
  }
}

/** The value of `freePlanScope.departments`: the first departments in sort order. */
export function selectFreePlanDepartmentIds(departments) {
  const candidates = departments.filter(({ archived }) => !archived).sort((a, b) => a.sortOrder - b.sortOrder);
  return candidates.slice(0, FREE_PLAN_LIMITS.departments).map(({ id }) => id);
}

/** The value of `freePlanScope.members`: the earliest active admin, then the earliest other active members. */
export function selectFreePlanMemberIds(members) {
  const activeMembers = members.filter(({ status }) => status === "active").sort((a, b) => a.invitedAt - b.invitedAt);
  const earliestAdmin = activeMembers.find(({ role }) => role === "admin");
  const candidates = [earliestAdmin, ...activeMembers.filter((member) => member !== earliestAdmin)];
  return candidates.slice(0, FREE_PLAN_LIMITS.members).map(({ id }) => id);
}

/** The value of `freePlanScope.displays`: the earliest displays. */
export function selectFreePlanDisplayIds(displays) {
  const candidates = [...displays].sort((a, b) => a.createdAt - b.createdAt);
  return candidates.slice(0, FREE_PLAN_LIMITS.displays).map(({ id }) => id);
}
