import { GoogleAuth } from "google-auth-library";
import { createStoreUnavailableError, PRO_PRODUCT_ID, STORE_TIMEOUT_MS } from "./storeApi.js";

// A canceled subscription only stops renewing; it is paid until its expiryTime. A revoked one is reported as expired.
const STATUS_BY_STATE = {
  SUBSCRIPTION_STATE_ACTIVE: "active",
  SUBSCRIPTION_STATE_CANCELED: "active",
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: "active",
  SUBSCRIPTION_STATE_EXPIRED: "ended",
  SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: "ended",
};

// 400 is a malformed token or another app's, 404 an unknown one, and 410 one that expired over 60 days ago.
const UNKNOWN_TOKEN_STATUS_CODES = [400, 404, 410];

function parseSubscription(purchaseToken, purchase) {
  const lineItem = purchase.lineItems?.find(({ productId }) => productId === PRO_PRODUCT_ID);
  if (!lineItem) return null;
  return {
    purchaseToken,
    status: STATUS_BY_STATE[purchase.subscriptionState] ?? "unpaid",
    expiresAt: lineItem.expiryTime ? Date.parse(lineItem.expiryTime) : null,
    isAutoRenewing: lineItem.autoRenewingPlan?.autoRenewEnabled === true,
    accountToken: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
    replacedPurchaseToken: purchase.linkedPurchaseToken ?? null,
    needsAcknowledgement: purchase.acknowledgementState === "ACKNOWLEDGEMENT_STATE_PENDING",
  };
}

/**
 * A verifier over the Google Play Developer API. `authClient` is a google-auth-library client, which determines the
 * token endpoint; the default is the service account that the function runs as.
 */
export function createGooglePlayVerifier({
  packageName,
  baseUrl = "https://androidpublisher.googleapis.com",
  authClient = new GoogleAuth({ scopes: "https://www.googleapis.com/auth/androidpublisher" }),
}) {
  const purchasesUrl = `${baseUrl}/androidpublisher/v3/applications/${packageName}/purchases`;

  // The library's own error contains the URL, and with it the purchase token.
  function sendRequest(options) {
    return authClient.request({ ...options, timeout: STORE_TIMEOUT_MS }).catch((error) => {
      throw createStoreUnavailableError("Google Play", error.status ?? error.code ?? error.name);
    });
  }

  async function fetchSubscription(purchaseToken) {
    const response = await sendRequest({
      url: `${purchasesUrl}/subscriptionsv2/tokens/${purchaseToken}`,
      validateStatus: (statusCode) => statusCode === 200 || UNKNOWN_TOKEN_STATUS_CODES.includes(statusCode),
    });
    return response.status === 200 ? parseSubscription(purchaseToken, response.data) : null;
  }

  async function acknowledgePurchase(purchaseToken) {
    const url = `${purchasesUrl}/subscriptions/${PRO_PRODUCT_ID}/tokens/${purchaseToken}:acknowledge`;
    await sendRequest({ url, method: "POST", data: {} });
  }

  return { fetchSubscription, acknowledgePurchase };
}
