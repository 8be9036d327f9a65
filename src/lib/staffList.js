import { isAdmin } from "../../domain/members";
import { formatCount } from "./format";
import { matchesSearch } from "./search";

const MAX_NAMED_DEPARTMENT_COUNT = 2;

export const ROLE_BADGES = { admin: { label: "Admin", tone: "info" }, staff: { label: "Staff", tone: "neutral" } };

/** Those of `departments` that a member or invite lists. Its `departmentIds` can also name archived ones. */
function listAssignedDepartments({ departmentIds }, departments) {
  return departments.filter(({ id }) => departmentIds.includes(id));
}

export function listAssignedDepartmentIds(memberOrInvite, departments) {
  return listAssignedDepartments(memberOrInvite, departments).map(({ id }) => id);
}

/** "All departments", "Billing, Lab", "5 departments" or "No departments", for a member or invite. */
export function summarizeAssignment(memberOrInvite, departments) {
  if (isAdmin(memberOrInvite)) return "All departments";
  const names = listAssignedDepartments(memberOrInvite, departments).map(({ name }) => name);
  if (names.length === 0) return "No departments";
  return names.length > MAX_NAMED_DEPARTMENT_COUNT ? formatCount(names.length, "department") : names.join(", ");
}

/** The rows of Staff that match `query`, each `{ id, member }` or `{ id, invite }`: own member, invites, the rest. */
export function listStaffRows({ members, invites, ownUserId, query }) {
  const memberRows = members.map((member) => ({ id: member.id, member }));
  const inviteRows = [...invites]
    .sort((a, b) => b.invitedAt - a.invitedAt)
    .map((invite) => ({ id: invite.id, invite }));
  const otherRows = memberRows
    .filter(({ id }) => id !== ownUserId)
    .sort((a, b) => a.member.displayName.localeCompare(b.member.displayName));

  return [...memberRows.filter(({ id }) => id === ownUserId), ...inviteRows, ...otherRows].filter(
    ({ member, invite }) => matchesSearch(member ? `${member.displayName} ${member.email}` : invite.email, query),
  );
}
