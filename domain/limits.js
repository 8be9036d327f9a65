import { DomainError } from "./DomainError.js";

/** Maximum counts that protect the service. They apply on every plan. */
export const SIZE_LIMITS = {
  departmentsPerCompany: 200,
  membersPerCompany: 1000,
  displaysPerCompany: 200,
  countersPerDepartment: 50,
  departmentsPerDisplay: 30,
  tokensPerBusinessDate: 20000,
};

/** Throws SIZE_LIMIT if `count`, the count after the requested change, exceeds SIZE_LIMITS[limitName]. */
export function assertWithinSizeLimit(limitName, count) {
  const maximum = SIZE_LIMITS[limitName];
  if (count > maximum) {
    throw new DomainError("SIZE_LIMIT", `${limitName} would be ${count}; the maximum is ${maximum}`, {
      limit: limitName,
      maximum,
    });
  }
}
