const TOKEN_PATTERN = /^(?<accountToken>[\da-f-]{36})\.(?<expiresAt>\d+)$/;

// Function workers are separate processes, so the token itself carries the whole subscription.
async function fetchSubscription(purchaseToken) {
  const fields = TOKEN_PATTERN.exec(purchaseToken)?.groups;
  if (!fields) return null;
  const expiresAt = Number(fields.expiresAt);
  return {
    purchaseToken,
    status: expiresAt > Date.now() ? "active" : "ended",
    expiresAt,
    isAutoRenewing: false,
    accountToken: fields.accountToken,
    replacedPurchaseToken: null,
    needsAcknowledgement: false,
  };
}

/** Verifies the receipts of dev/billing/fakeBilling.js. The deployed functions have no store named "fake". */
export function createFakeReceiptVerifiers() {
  return { fake: { fetchSubscription } };
}
