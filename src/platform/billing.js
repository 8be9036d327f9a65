import { DomainError } from "../../domain/DomainError";

async function refusePurchase() {
  throw new DomainError("PURCHASES_UNAVAILABLE", "this build contains no store billing library");
}

/**
 * Store billing. This release has no billing library, so it offers no product. An adapter over one implements:
 * - `getProduct()`: `{ store, price, period }` for the Pro subscription, or null if purchases are unavailable
 * - `purchasePro({ accountToken })`: a receipt `{ store, purchaseToken }`, or null if the user cancels; it rejects
 *   with PURCHASE_FAILED if the payment fails
 * - `listReceipts()`: the receipts of the device's store account, newest first
 *
 * An adapter never decides the plan: only the server's verifyReceipt does.
 */
export function createBillingAdapter() {
  return { getProduct: async () => null, purchasePro: refusePurchase, listReceipts: refusePurchase };
}
