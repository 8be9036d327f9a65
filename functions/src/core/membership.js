import { parseSnapshot } from "../../../domain/documents.js";
import { DomainError } from "../../../domain/DomainError.js";
import { assertAdmin } from "../../../domain/members.js";
import { getCompanyRefs } from "./documents.js";

/** The caller's Firebase Auth id. Throws UNAUTHENTICATED for a signed-out caller. */
export function getCallerId({ caller }) {
  if (!caller) throw new DomainError("UNAUTHENTICATED", "request.auth is missing");
  return caller.uid;
}

/**
 * Reads the company and the caller's member document, and throws unless the member is active. Authorization uses
 * these documents because ID token claims go stale.
 *
 * `reader` is a transaction or the database. `extraRefs` are read in the same round trip, into `extraSnapshots`.
 */
export async function readMembership(context, reader, companyId, extraRefs = []) {
  const userId = getCallerId(context);
  const refs = getCompanyRefs(context.db, companyId);
  const [companySnapshot, memberSnapshot, ...extraSnapshots] = await reader.getAll(
    refs.company,
    refs.members.doc(userId),
    ...extraRefs,
  );
  const company = parseSnapshot(companySnapshot);
  const member = parseSnapshot(memberSnapshot);
  if (!company || !member) throw new DomainError("NOT_A_MEMBER", `userId ${userId} is not in companyId ${companyId}`);
  if (member.status !== "active") throw new DomainError("MEMBER_DISABLED", `member.status is "${member.status}"`);
  return { refs, company, member, extraSnapshots };
}

export async function readAdminMembership(context, reader, companyId) {
  const membership = await readMembership(context, reader, companyId);
  assertAdmin(membership.member);
  return membership;
}

/**
 * Runs `applyChange({ transaction, refs, company, member, nowMs })` for an active admin. A change that checks a
 * count must also write the company document, which serializes it with every concurrent change of that count.
 */
export function runAdminTransaction(context, companyId, applyChange) {
  return context.db.runTransaction(async (transaction) => {
    const { refs, company, member } = await readAdminMembership(context, transaction, companyId);
    return applyChange({ transaction, refs, company, member, nowMs: context.getCurrentTime() });
  });
}
