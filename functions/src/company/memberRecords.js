import { DomainError } from "../../../domain/DomainError.js";
import { getDefaultDisplayName } from "../../../domain/schemas/member.js";
import { getUserRef } from "../auth/accounts.js";
import { serializeFields } from "../core/documents.js";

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
