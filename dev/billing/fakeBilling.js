import { DomainError } from "../../domain/DomainError";

const STORE = "fake";
const STORAGE_KEY = "fakeStoreReceipts";

export const DIALOG_TITLE = "Fake store (development only)";

/** The results that a developer can choose for a purchase. Dismissing the dialog cancels it. */
export const PURCHASE_OUTCOMES = {
  succeed: { label: "Pay for 30 days", durationMs: 30 * 24 * 60 * 60 * 1000 },
  expire: { label: "Pay, expire in 30 seconds", durationMs: 30 * 1000 },
  fail: { label: "Decline the payment", isDeclined: true },
};

/**
 * A billing adapter whose receipts dev/functions/fakeStore.js verifies. `chooseOutcome()` resolves to one of
 * PURCHASE_OUTCOMES, or to null to cancel. `storage` has AsyncStorage's `getItem` and `setItem`.
 */
export function createFakeStoreBilling({ chooseOutcome, storage }) {
  async function listReceipts() {
    return JSON.parse(await storage.getItem(STORAGE_KEY)) ?? [];
  }

  async function purchasePro({ accountToken }) {
    const outcome = await chooseOutcome();
    if (!outcome) return null;
    if (outcome.isDeclined) throw new DomainError("PURCHASE_FAILED", "the fake store declined the payment");
    const receipt = { store: STORE, purchaseToken: `${accountToken}.${Date.now() + outcome.durationMs}` };
    await storage.setItem(STORAGE_KEY, JSON.stringify([receipt, ...(await listReceipts())]));
    return receipt;
  }

  return { getProduct: async () => ({ store: STORE, price: "$19.99", period: "month" }), purchasePro, listReceipts };
}
