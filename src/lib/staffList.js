import { isAdmin } from "../../domain/members";
import { formatCount } from "./format";
import { searchOptions } from "./search";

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

/** The rows of Staff that match `query`, each with a `member` or an `invite`: the user, then invites, then the rest. */
export function listStaffRows({ members, invites, ownUserId, query }) {
  const memberRows = members
    .map((member) => ({ id: member.id, label: member.displayName, description: member.email, member }))
    .sort((a, b) => a.label.localeCompare(b.label));
  const inviteRows = invites
    .map((invite) => ({ id: invite.id, label: invite.email, invite }))
    .sort((a, b) => b.invite.invitedAt - a.invite.invitedAt);
  const isOwnRow = ({ id }) => id === ownUserId;
  const rows = [...memberRows.filter(isOwnRow), ...inviteRows, ...memberRows.filter((row) => !isOwnRow(row))];
  return searchOptions(rows, query);
}
