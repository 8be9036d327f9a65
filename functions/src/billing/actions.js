import { randomUUID } from "node:crypto";
import { DomainError } from "../../../domain/DomainError.js";
import { preparePurchaseSchema, verifyReceiptSchema } from "../../../domain/schemas/billing.js";
import { readAdminMembership, runAdminTransaction } from "../core/membership.js";
import { syncPurchase } from "./purchases.js";
import { getReceiptVerifier } from "./receiptVerifiers.js";

/**
 * Returns the UUID that the app attaches to a purchase, which binds the purchase to this company. It refuses an
 * unconfigured store, so that nobody pays for a purchase that the server cannot verify.
 */
function preparePurchase(context, { companyId, store }) {
  return runAdminTransaction(context, companyId, ({ transaction, refs, company }) => {
    getReceiptVerifier(context, store);
    if (company.accountToken) return { accountToken: company.accountToken };
    const accountToken = randomUUID();
    transaction.update(refs.company, { accountToken });
    return { accountToken };
  });
}

async function verifyReceipt(context, { companyId, store, purchaseToken }) {
  await readAdminMembership(context, context.db, companyId);
  const result = await syncPurchase(context, { store, purchaseToken, claimantId: companyId });
  if (!result) throw new DomainError("RECEIPT_INVALID", `store "${store}" has no Pro subscription for purchaseToken`);
  if (result.status === "unpaid") throw new DomainError("PURCHASE_UNPAID", 'subscription.status is "unpaid"');
  if (!result.isEntitled) throw new DomainError("PURCHASE_ENDED", "the subscription has expired or was refunded");
}

export const billingActions = {
  preparePurchase: { schema: preparePurchaseSchema, run: preparePurchase },
  verifyReceipt: { schema: verifyReceiptSchema, run: verifyReceipt },
};
