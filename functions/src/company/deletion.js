import { DomainError } from "../../../domain/DomainError.js";
import { matchesCompanyName } from "../../../domain/schemas/company.js";
import { deleteAccountIfExists, getUserRef } from "../auth/accounts.js";
import { getCompanyRefs, parseRequiredSnapshot, serializeFields } from "../core/documents.js";
import { getCallerId, runAdminTransaction } from "../core/membership.js";
import { deleteMember, readInvites, readMembers } from "./memberRecords.js";
import { detachMember } from "./members.js";

function getCompanyDeletions(db) {
  return db.collection("companyDeletions");
}

/**
 * Deletes, in one commit, the documents that give people access to the company. A long history cannot be deleted in
 * one commit, so the same commit records the company in `companyDeletions` until purgeCompany has finished.
 */
async function beginCompanyDeletion({ db, getCurrentTime }, { transaction, refs, company, userId, confirmationName }) {
  if (!matchesCompanyName(confirmationName ?? "", company.name)) {
    throw new DomainError("CONFIRMATION_MISMATCH", "confirmationName is not company.name", {
      field: "confirmationName",
    });
  }
  const invites = await readInvites(refs);
  for (const { id } of invites) transaction.delete(db.collection("invites").doc(id));
  deleteMember(transaction, refs, userId);
  transaction.delete(refs.company);
  transaction.create(getCompanyDeletions(db).doc(company.id), serializeFields({ requestedAt: getCurrentTime() }));
}

/** Idempotent. Display accounts go first, because the display documents are the only record of their ids. */
async function purgeCompany({ db, auth }, companyId) {
  const refs = getCompanyRefs(db, companyId);
  const displayRefs = await refs.displays.listDocuments();
  await Promise.all(displayRefs.map(({ id }) => deleteAccountIfExists(auth, id)));
  await db.recursiveDelete(refs.displays);

  for (const collectionName of ["pairingRequests", "purchases"]) {
    const { docs } = await db.collection(collectionName).where("companyId", "==", companyId).get();
    await Promise.all(docs.map(({ ref }) => ref.delete()));
  }
  await db.recursiveDelete(refs.company);
  await getCompanyDeletions(db).doc(companyId).delete();
}

/** Run on a schedule, to finish each deletion that a timeout or crash interrupted. */
export async function resumeCompanyDeletions(services) {
  const deletionRefs = await getCompanyDeletions(services.db).listDocuments();
  for (const { id } of deletionRefs) await purgeCompany(services, id);
}

export async function deleteCompany(context, { companyId, confirmationName }) {
  await runAdminTransaction(context, companyId, async ({ transaction, refs, company, member }) => {
    const memberCount = (await readMembers(refs)).length;
    if (memberCount > 1) {
      throw new DomainError("COMPANY_HAS_MEMBERS", `memberCount is ${memberCount}; only a sole member can delete`);
    }
    await beginCompanyDeletion(context, { transaction, refs, company, userId: member.id, confirmationName });
  });
  await purgeCompany(context, companyId);
}

/** Deletes the caller's account, and their company if they are its sole member. */
export async function deleteAccount(context, { confirmationName }) {
  const { db, auth } = context;
  const userId = getCallerId(context);

  const deletedCompanyId = await db.runTransaction(async (transaction) => {
    const companyId = (await transaction.get(getUserRef(db, userId))).get("companyId");
    if (!companyId) return null;
    const refs = getCompanyRefs(db, companyId);
    const company = parseRequiredSnapshot(await transaction.get(refs.company));
    const members = await readMembers(refs);
    if (members.length > 1) {
      await detachMember(transaction, refs, members, userId);
      return null;
    }
    await beginCompanyDeletion(context, { transaction, refs, company, userId, confirmationName });
    return companyId;
  });

  await deleteAccountIfExists(auth, userId);
  if (deletedCompanyId) await purgeCompany(context, deletedCompanyId);
}
