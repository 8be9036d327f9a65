import { DomainError } from "../../../domain/DomainError.js";
import { matchesCompanyName } from "../../../domain/schemas/company.js";
import { deleteAccountIfExists, getUserRef } from "../auth/accounts.js";
import { getCompanyRefs, parseRequiredSnapshot } from "../core/documents.js";
import { getCallerId, runAdminTransaction } from "../core/membership.js";
import { scheduleCompanyPurge, startCompanyPurge } from "./companyPurge.js";
import { deleteMember, readInvites, readMembers } from "./memberRecords.js";
import { detachMember } from "./members.js";

/** Deletes, in one commit, the documents that give people access to the company, and schedules the rest. */
async function beginCompanyDeletion(context, { transaction, refs, company, userId, confirmationName }) {
  if (!matchesCompanyName(confirmationName ?? "", company.name)) {
    throw new DomainError("CONFIRMATION_MISMATCH", "confirmationName is not company.name", {
      field: "confirmationName",
    });
  }
  const invites = await readInvites(refs);
  for (const { id } of invites) transaction.delete(context.db.collection("invites").doc(id));
  deleteMember(transaction, refs, userId);
  transaction.delete(refs.company);
  scheduleCompanyPurge(context, transaction, company.id);
}

export async function deleteCompany(context, { companyId, confirmationName }) {
  await runAdminTransaction(context, companyId, async ({ transaction, refs, company, member }) => {
    const memberCount = (await readMembers(refs)).length;
    if (memberCount > 1) {
      throw new DomainError("COMPANY_HAS_MEMBERS", `memberCount is ${memberCount}; only a sole member can delete`);
    }
    await beginCompanyDeletion(context, { transaction, refs, company, userId: member.id, confirmationName });
  });
  await startCompanyPurge(context, companyId);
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
  if (deletedCompanyId) await startCompanyPurge(context, deletedCompanyId);
}
