import * as logger from "firebase-functions/logger";
import { getCompanyRefs, serializeFields } from "../core/documents.js";

/** Firestore deletes about 500 documents a second, so a longer history would outlast the app's request timeout. */
export const MAX_IMMEDIATE_PURGE_TOKEN_COUNT = 500;

function getCompanyDeletions(db) {
  return db.collection("companyDeletions");
}

/** Records, in the commit that deletes the company document, that the company's other data is still to be deleted. */
export function scheduleCompanyPurge({ db, getCurrentTime }, transaction, companyId) {
  transaction.create(getCompanyDeletions(db).doc(companyId), serializeFields({ requestedAt: getCurrentTime() }));
}

// The accounts go first, because the display documents are the only record of their ids. They are deleted in one
// request, because Firebase Auth allows only 10 single deletions a second.
async function deleteDisplays({ db, auth }, refs) {
  const displayRefs = await refs.displays.listDocuments();
  const { errors } = await auth.deleteUsers(displayRefs.map(({ id }) => id));
  if (errors.length > 0) throw errors[0].error;
  await db.recursiveDelete(refs.displays);
}

async function purgeCompany(services, refs) {
  const { db } = services;
  await deleteDisplays(services, refs);
  for (const collectionName of ["pairingRequests", "purchases"]) {
    const { docs } = await db.collection(collectionName).where("companyId", "==", refs.company.id).get();
    await Promise.all(docs.map(({ ref }) => ref.delete()));
  }
  await db.recursiveDelete(refs.company);
  await getCompanyDeletions(db).doc(refs.company.id).delete();
}

// A purge is idempotent and stays scheduled until it succeeds, so its failure fails neither a request nor another purge.
function logPurgeFailure(companyId, error) {
  logger.error("Company purge failed", { companyId, cause: error.message });
}

/** Unpairs the displays of a deleted company. It deletes a short history too, and leaves a long one to the schedule. */
export async function startCompanyPurge(services, companyId) {
  const refs = getCompanyRefs(services.db, companyId);
  try {
    const countQuery = refs.tokens.limit(MAX_IMMEDIATE_PURGE_TOKEN_COUNT + 1).count();
    const { count: tokenCount } = (await countQuery.get()).data();
    if (tokenCount > MAX_IMMEDIATE_PURGE_TOKEN_COUNT) await deleteDisplays(services, refs);
    else await purgeCompany(services, refs);
  } catch (error) {
    logPurgeFailure(companyId, error);
  }
}

/** Run on a schedule, to finish each purge that was deferred or interrupted. */
export async function resumeCompanyDeletions(services) {
  for (const { id } of await getCompanyDeletions(services.db).listDocuments()) {
    await purgeCompany(services, getCompanyRefs(services.db, id)).catch((error) => logPurgeFailure(id, error));
  }
}
