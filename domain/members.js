import { DomainError } from "./DomainError.js";

export function isAdmin(member) {
  return member.role === "admin";
}

export function canServeDepartment(member, departmentId) {
  return isAdmin(member) || member.departmentIds.includes(departmentId);
}

export function assertAdmin(member) {
  if (!isAdmin(member)) throw new DomainError("ADMIN_REQUIRED", `role is "${member.role}"; "admin" is required`);
}

export function assertCanServeDepartment(member, departmentId) {
  if (!canServeDepartment(member, departmentId)) {
    throw new DomainError("DEPARTMENT_FORBIDDEN", `departmentId ${departmentId} is not in member.departmentIds`);
  }
}

function hasActiveAdmin(members) {
  return members.some((member) => isAdmin(member) && member.status === "active");
}

export function assertHasActiveAdmin(members) {
  if (!hasActiveAdmin(members)) throw new DomainError("LAST_ADMIN", "the change would leave no active admin");
}

/** Whether `members` would have no active admin without the member `userId`. */
export function isLastAdmin(members, userId) {
  return !hasActiveAdmin(members.filter(({ id }) => id !== userId));
}
