import { DomainError } from "../../../domain/DomainError.js";
import { createAppStoreVerifier } from "./appStoreVerifier.js";
import { createGooglePlayVerifier } from "./googlePlayVerifier.js";

/**
 * Maps the name of each fully configured store to its verifier.
 *
 * `fetchSubscription(purchaseToken)` resolves to null if the store knows no Pro subscription by that token, rejects
 * with STORE_UNAVAILABLE if the store gives no verdict, and otherwise resolves to:
 * - `purchaseToken`: the canonical token, which is the same for every receipt of one subscription
 * - `status`: "active", "unpaid" (pending, paused or on hold; it can become active) or "ended"
 * - `expiresAt`, `isAutoRenewing`
 * - `accountToken`: the company's token that the app attached to the purchase, or null
 * - `replacedPurchaseToken`: the token of the subscription that this one supersedes, or null
 * - `needsAcknowledgement`: whether the store expects `acknowledgePurchase(purchaseToken)`
 */
export function createReceiptVerifiers({ googlePlay, appStore }) {
  const verifiers = {};
  if (googlePlay.packageName) verifiers.googlePlay = createGooglePlayVerifier(googlePlay);
  if (appStore.bundleId && appStore.issuerId && appStore.keyId && appStore.privateKey) {
    verifiers.appStore = createAppStoreVerifier(appStore);
  }
  return verifiers;
}

export function getReceiptVerifier({ receiptVerifiers }, store) {
  if (!Object.hasOwn(receiptVerifiers, store)) {
    throw new DomainError("STORE_UNCONFIGURED", `store "${store}" has no receipt verifier`);
  }
  return receiptVerifiers[store];
}
