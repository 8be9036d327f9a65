import { Timestamp } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";
import { parseSnapshot } from "../../../domain/documents.js";
import { serializeFields } from "../core/documents.js";
import { CHECK_INTERVAL_MS, RETRY_DELAY_MS } from "./entitlement.js";
import { syncPurchase } from "./purchases.js";

// Also the number of concurrent store requests.
const PAGE_SIZE = 10;

async function refreshPurchase(context, snapshot) {
  const { store, purchaseToken, entitlementExpiresAt } = parseSnapshot(snapshot);
  const precondition = { lastUpdateTime: snapshot.updateTime };
  const postponeCheck = (delayMs) =>
    snapshot.ref.update(serializeFields({ nextCheckAt: context.getCurrentTime() + delayMs }), precondition);

  try {
    if (await syncPurchase(context, { store, purchaseToken })) return;
    // A wrong package name also makes a known token unknown, so this answer does not end a paid period.
    if (entitlementExpiresAt > context.getCurrentTime()) await postponeCheck(CHECK_INTERVAL_MS);
    else await snapshot.ref.delete(precondition);
  } catch (error) {
    logger.error("Purchase refresh failed", { purchaseId: snapshot.id, cause: error.message });
    await postponeCheck(RETRY_DELAY_MS);
  }
}

/**
 * Applies the renewals and refunds of the purchases whose `nextCheckAt` has passed, and reads no other purchase. A
 * failed check changes no plan, and is repeated on the next run.
 */
export async function refreshDuePurchases(context) {
  const dueQuery = context.db
    .collection("purchases")
    .where("nextCheckAt", "<=", Timestamp.fromMillis(context.getCurrentTime()))
    .orderBy("nextCheckAt")
    .limit(PAGE_SIZE);

  let page = await dueQuery.get();
  while (!page.empty) {
    // refreshPurchase logs its failures, and rejects only if a concurrent request already changed the purchase.
    await Promise.allSettled(page.docs.map((snapshot) => refreshPurchase(context, snapshot)));
    page = await dueQuery.startAfter(page.docs.at(-1)).get();
  }
}
