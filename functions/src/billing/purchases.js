import * as logger from "firebase-functions/logger";
import { parseQuerySnapshot, parseSnapshot } from "../../../domain/documents.js";
import { DomainError } from "../../../domain/DomainError.js";
import { getCompanyRefs, serializeFields } from "../core/documents.js";
import { getHashedId } from "../core/hashedId.js";
import { getEntitlementExpiry, getNextCheckAt, getPlanFields } from "./entitlement.js";
import { getReceiptVerifier } from "./receiptVerifiers.js";

// Google Play can report a superseded token as valid. This record has no company and is never due.
const REPLACED_PURCHASE = { isReplaced: true, companyId: null, nextCheckAt: null };

// Hashed, because a purchase token can exceed the length of a document id and should not appear in logs.
function getPurchaseRef(db, store, purchaseToken) {
  return db.collection("purchases").doc(`${store}-${getHashedId(purchaseToken)}`);
}

async function findCompanyIdByAccountToken(db, accountToken) {
  if (!accountToken) return null;
  const { docs } = await db.collection("companies").where("accountToken", "==", accountToken).limit(1).get();
  return docs[0]?.id ?? null;
}

/** The companies of `companyIds` that exist, in the same order. */
async function readCompanies(db, transaction, companyIds) {
  const companyRefs = [...new Set(companyIds.filter(Boolean))].map((id) => getCompanyRefs(db, id).company);
  const snapshots = await Promise.all(companyRefs.map((companyRef) => transaction.get(companyRef)));
  return snapshots.map(parseSnapshot).filter(Boolean);
}

// Needs no lock of its own: every change to a company's entitlements locks and writes the company document.
async function readCompanyPurchases(db, companyId) {
  return parseQuerySnapshot(await db.collection("purchases").where("companyId", "==", companyId).get());
}

/**
 * Stores the state of a subscription and updates the plan of every company that it affects.
 *
 * Its owner is the first of these companies that exists: the one whose account token the store reports, the recorded
 * owner, the owner of the subscription that it replaces, and `claimantId`. A purchase whose company was deleted can
 * therefore be restored into a new one, and no other purchase can.
 */
async function recordSubscription({ db }, transaction, { store, subscription, checkedAt, claimantId }) {
  const { purchaseToken, replacedPurchaseToken, accountToken, status } = subscription;
  const purchaseRef = getPurchaseRef(db, store, purchaseToken);
  const replacedRef = replacedPurchaseToken && getPurchaseRef(db, store, replacedPurchaseToken);
  const recorded = parseSnapshot(await transaction.get(purchaseRef));
  const replaced = replacedRef && parseSnapshot(await transaction.get(replacedRef));
  if (recorded?.isReplaced) throw new DomainError("PURCHASE_ENDED", `${purchaseRef.path} was replaced`);

  const buyerId = await findCompanyIdByAccountToken(db, accountToken);
  const companyIds = [buyerId, recorded?.companyId, replaced?.companyId, claimantId];
  const companies = await readCompanies(db, transaction, companyIds);
  const ownerId = companies[0]?.id;
  if (claimantId && ownerId !== claimantId) {
    throw new DomainError("PURCHASE_OTHER_COMPANY", `${purchaseRef.path} does not belong to companyId ${claimantId}`);
  }
  // Schedules overlap each other and the app's requests; the later answer from the store wins.
  if (recorded?.checkedAt > checkedAt) return recorded;

  const purchase = {
    store,
    purchaseToken,
    companyId: ownerId,
    entitlementExpiresAt: ownerId ? getEntitlementExpiry(subscription, checkedAt) : null,
    checkedAt,
    nextCheckAt: getNextCheckAt(subscription, checkedAt),
  };
  // A replacement that is still unpaid can be abandoned, which leaves the earlier subscription running.
  const retiredRef = status === "active" ? replacedRef : null;
  const purchaseLists = await Promise.all(companies.map(({ id }) => readCompanyPurchases(db, id)));

  companies.forEach((company, index) => {
    const purchases = purchaseLists[index].filter(({ id }) => id !== purchaseRef.id && id !== retiredRef?.id);
    const planFields = getPlanFields(company, company.id === ownerId ? [...purchases, purchase] : purchases, checkedAt);
    transaction.update(getCompanyRefs(db, company.id).company, serializeFields(planFields));
  });
  if (retiredRef) transaction.set(retiredRef, REPLACED_PURCHASE);
  if (ownerId && status !== "ended") transaction.set(purchaseRef, serializeFields(purchase));
  else transaction.delete(purchaseRef);
  return purchase;
}

/**
 * Queries the store for a purchase and applies its answer. `claimantId` is the company that presents the receipt, if
 * any. Returns `{ status, isEntitled }`, or null if the store knows no such subscription.
 */
export async function syncPurchase(context, { store, purchaseToken, claimantId }) {
  const verifier = getReceiptVerifier(context, store);
  const checkedAt = context.getCurrentTime();
  const subscription = await verifier.fetchSubscription(purchaseToken);
  if (!subscription) return null;

  const purchase = await context.db.runTransaction((transaction) =>
    recordSubscription(context, transaction, { store, subscription, checkedAt, claimantId }),
  );
  const isEntitled = purchase.entitlementExpiresAt !== null;
  if (isEntitled && subscription.needsAcknowledgement) {
    // Pro is granted by now, and nextCheckAt makes the next scheduled run repeat a failed acknowledgement.
    await verifier.acknowledgePurchase(subscription.purchaseToken).catch(({ message }) => {
      logger.warn("Purchase acknowledgement failed", { companyId: purchase.companyId, cause: message });
    });
  }
  return { status: subscription.status, isEntitled };
}
