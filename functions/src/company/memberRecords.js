import { parseQuerySnapshot } from "../../../domain/documents.js";
import { DomainError } from "../../../domain/DomainError.js";
import { assertHasActiveAdmin } from "../../../domain/members.js";
import { selectFreePlanMemberIds } from "../../../domain/plan.js";
import { getDefaultDisplayName } from "../../../domain/schemas/member.js";
import { getUserRef } from "../auth/accounts.js";
import { serializeFields } from "../core/documents.js";

// Every change to members or invites writes the company document, so a transaction that has read that document sees
// stable lists. They are queried outside the transaction, which spares a lock on each of up to 1,000 documents.

export async function readMembers(refs) {
  return parseQuerySnapshot(await refs.members.get());
}

export async function readInvites({ company }) {
  return parseQuerySnapshot(await company.firestore.collection("invites").where("companyId", "==", company.id).get());
}

/** Reading the user document in `transaction` also serializes parallel attempts to join or create a company. */
export async function assertHasNoCompany(transaction, db, userId) {
  if ((await transaction.get(getUserRef(db, userId))).exists) {
    throw new DomainError("ALREADY_IN_COMPANY", `userId ${userId} already belongs to a company`);
  }
}

/** Writes an active member and its user document, and returns the member. */
export function createMember(transaction, refs, { userId, email, displayName, role, departmentIds, invitedAt }) {
  const companyId = refs.company.id;
  const member = {
    id: userId,
    userId,
    companyId,
    email,
    displayName: displayName ?? getDefaultDisplayName(email),
    role,
    departmentIds,
    status: "active",
    invitedAt,
  };
  transaction.create(refs.members.doc(userId), serializeFields(member));
  transaction.create(getUserRef(refs.company.firestore, userId), { companyId });
  return member;
}

export function deleteMember(transaction, refs, userId) {
  transaction.delete(refs.members.doc(userId));
  transaction.delete(getUserRef(refs.company.firestore, userId));
}

/**
 * Ends every change to members or invites; `members` is the list after the change. Throws LAST_ADMIN if it has no
 * active admin. The write to the company document serializes these changes, so parallel ones cannot pass a limit.
 */
export function writeMemberScope(transaction, refs, members) {
  assertHasActiveAdmin(members);
  transaction.update(refs.company, { "freePlanScope.members": selectFreePlanMemberIds(members) });
}
