import { DomainError } from "./DomainError.js";

/** An archived department is kept for its history. To every action it is a deleted one. */
export function assertNotArchived({ id, archived }) {
  if (archived) throw new DomainError("NOT_FOUND", `departmentId ${id} is archived`, { resource: "departments" });
}

export function assertAcceptsTokens(department) {
  assertNotArchived(department);
  if (!department.active) {
    throw new DomainError("DEPARTMENT_INACTIVE", `active is false for departmentId ${department.id}`);
  }
}
