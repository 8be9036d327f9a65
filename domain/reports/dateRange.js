import { addDays, DATE_FORMAT } from "../businessDate.js";
import { DomainError } from "../DomainError.js";
import { moment } from "../moment.js";
import { createPlanLimitError, FREE_PLAN_LIMITS, isProPlan } from "../plan.js";

// A range is `{ startDate, endDate }`: business dates, both inclusive.

export const MAX_RANGE_DAY_COUNT = 92;

export function countDays({ startDate, endDate }) {
  return moment.utc(endDate, DATE_FORMAT).diff(moment.utc(startDate, DATE_FORMAT), "days") + 1;
}

export function listDates(range) {
  return Array.from({ length: countDays(range) }, (_, index) => addDays(range.startDate, index));
}

export function getRangeEndingAt(endDate, dayCount) {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

/** The range of the same length that ends the day before `range` starts. */
export function getPreviousRange(range) {
  return getRangeEndingAt(addDays(range.startDate, -1), countDays(range));
}

/** 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(date) {
  return moment.utc(date, DATE_FORMAT).isoWeekday() - 1;
}

/** The DomainError that refuses `range` on every plan, or null if the range is valid. */
export function findRangeError(range) {
  const dayCount = countDays(range);
  if (dayCount < 1) {
    return new DomainError("RANGE_REVERSED", `startDate ${range.startDate} is after endDate ${range.endDate}`);
  }
  if (dayCount > MAX_RANGE_DAY_COUNT) {
    const message = `the range has ${dayCount} dates; the maximum is ${MAX_RANGE_DAY_COUNT}`;
    return new DomainError("RANGE_TOO_LONG", message, { dayCount, maximum: MAX_RANGE_DAY_COUNT });
  }
  return null;
}

export function assertValidRange(range) {
  const error = findRangeError(range);
  if (error) throw error;
}

export function isRangeCoveredByPlan(company, { startDate }, nowMs) {
  const earliestFreeDate = getRangeEndingAt(company.businessDate, FREE_PLAN_LIMITS.reportDays).startDate;
  return startDate >= earliestFreeDate || isProPlan(company, nowMs);
}

export function assertRangeCoveredByPlan(company, range, nowMs) {
  if (!isRangeCoveredByPlan(company, range, nowMs)) {
    const message = `startDate ${range.startDate} is outside the Free plan's last ${FREE_PLAN_LIMITS.reportDays} dates`;
    throw createPlanLimitError("reportDays", message);
  }
}
