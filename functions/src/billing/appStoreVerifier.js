import jwt from "jsonwebtoken";
import { createStoreUnavailableError, PRO_PRODUCT_ID, STORE_TIMEOUT_MS } from "./storeApi.js";

// The API's codes: 1 active, 2 expired, 3 billing retry, 4 billing grace period, 5 revoked.
const STATUS_BY_CODE = { 1: "active", 2: "ended", 3: "unpaid", 4: "active", 5: "ended" };
const GRACE_PERIOD_CODE = 4;

// 400 is a malformed transaction id, and 404 an unknown one.
const UNKNOWN_TRANSACTION_STATUS_CODES = [400, 404];

// These payloads come from Apple over TLS and never from the client, so their signatures need no second check.
function decodeTransaction({ status, signedTransactionInfo, signedRenewalInfo }) {
  return { code: status, transaction: jwt.decode(signedTransactionInfo), renewal: jwt.decode(signedRenewalInfo) };
}

function parseSubscription({ code, transaction, renewal }) {
  return {
    purchaseToken: transaction.originalTransactionId,
    status: transaction.revocationDate ? "ended" : (STATUS_BY_CODE[code] ?? "unpaid"),
    expiresAt: code === GRACE_PERIOD_CODE ? renewal.gracePeriodExpiresDate : transaction.expiresDate,
    isAutoRenewing: renewal.autoRenewStatus === 1,
    accountToken: transaction.appAccountToken?.toLowerCase() ?? null,
    replacedPurchaseToken: null,
    needsAcknowledgement: false,
  };
}

/** A verifier over the App Store Server API. `privateKey` is the PEM text of an In-App Purchase key. */
export function createAppStoreVerifier({
  bundleId,
  issuerId,
  keyId,
  privateKey,
  productionUrl = "https://api.storekit.apple.com",
  sandboxUrl = "https://api.storekit-sandbox.apple.com",
}) {
  async function requestStatuses(baseUrl, transactionId) {
    const bearerToken = jwt.sign({ bid: bundleId }, privateKey, {
      algorithm: "ES256",
      keyid: keyId,
      issuer: issuerId,
      audience: "appstoreconnect-v1",
      expiresIn: "5m",
    });
    try {
      const response = await fetch(`${baseUrl}/inApps/v1/subscriptions/${transactionId}`, {
        headers: { Authorization: `Bearer ${bearerToken}` },
        signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
      });
      return { statusCode: response.status, groups: response.ok ? (await response.json()).data : null };
    } catch (error) {
      throw createStoreUnavailableError("App Store", error.cause?.code ?? error.name);
    }
  }

  // App Review buys in the sandbox, and production answers 401 until the app's first release.
  async function fetchSubscriptionGroups(transactionId) {
    const responses = [await requestStatuses(productionUrl, transactionId)];
    if ([401, 404].includes(responses[0].statusCode)) responses.push(await requestStatuses(sandboxUrl, transactionId));

    const { groups } = responses.at(-1);
    if (groups) return groups;
    const failure = responses.find(({ statusCode }) => !UNKNOWN_TRANSACTION_STATUS_CODES.includes(statusCode));
    if (failure) throw createStoreUnavailableError("App Store", failure.statusCode);
    return [];
  }

  async function fetchSubscription(transactionId) {
    const groups = await fetchSubscriptionGroups(transactionId);
    const proTransaction = groups
      .flatMap(({ lastTransactions }) => lastTransactions.map(decodeTransaction))
      .find(({ transaction }) => transaction.bundleId === bundleId && transaction.productId === PRO_PRODUCT_ID);
    return proTransaction ? parseSubscription(proTransaction) : null;
  }

  return { fetchSubscription };
}
