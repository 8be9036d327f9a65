import { generateKeyPairSync, randomInt, randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { OAuth2Client } from "google-auth-library";
import jwt from "jsonwebtoken";
import { PRO_PRODUCT_ID } from "../../functions/src/billing/storeApi.js";

const APPLICATION_ID = "com.example.callboard";

/** Serves `handleRequest(request)`, which returns `[statusCode, body]`, unless an outage is set. */
async function startJsonServer(handleRequest) {
  let outageStatusCode = null;
  const requestUrls = [];
  const server = createServer((request, response) => {
    requestUrls.push(request.url);
    const [statusCode, body = {}] = outageStatusCode ? [outageStatusCode] : handleRequest(request);
    response.writeHead(statusCode, { "Content-Type": "application/json" }).end(JSON.stringify(body));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requestUrls,
    setOutage: (statusCode) => (outageStatusCode = statusCode),
    stop: () => server.close().closeAllConnections(),
  };
}

/**
 * A stand-in for the Google Play Developer API and its OAuth token endpoint. Both stand-ins share one interface:
 * `sellSubscription(fields)` returns a purchase token, and `updateSubscription(purchaseToken, fields)` changes it.
 * `state` is one of the keys of the store's table of states.
 */
export async function startGooglePlayServer() {
  const STATES = {
    active: "ACTIVE",
    canceled: "CANCELED",
    expired: "EXPIRED",
    gracePeriod: "IN_GRACE_PERIOD",
    paymentFailed: "ON_HOLD",
    pending: "PENDING",
    refunded: "EXPIRED",
  };
  const accessToken = randomUUID();
  const subscriptions = new Map();
  const purchasesPath = `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;

  function serializeSubscription({ state, expiresAt, productId, accountToken, linkedPurchaseToken, isAcknowledged }) {
    const expiryTime = state === "pending" ? undefined : new Date(expiresAt).toISOString();
    return {
      subscriptionState: `SUBSCRIPTION_STATE_${STATES[state]}`,
      acknowledgementState: `ACKNOWLEDGEMENT_STATE_${isAcknowledged ? "ACKNOWLEDGED" : "PENDING"}`,
      lineItems: [{ productId, expiryTime, autoRenewingPlan: state === "canceled" ? {} : { autoRenewEnabled: true } }],
      externalAccountIdentifiers: accountToken && { obfuscatedExternalAccountId: accountToken },
      linkedPurchaseToken,
    };
  }

  const tokenServer = await startJsonServer(() => [200, { access_token: accessToken, expires_in: 3600 }]);
  const server = await startJsonServer(({ method, url, headers }) => {
    if (headers.authorization !== `Bearer ${accessToken}`) return [401];
    const purchaseToken = url.split("/").at(-1).replace(":acknowledge", "");
    const subscription = subscriptions.get(purchaseToken);
    if (!subscription) return [400, { error: { code: 400, message: "Invalid Value" } }];

    const route = `${method} ${url}`;
    if (route === `GET ${purchasesPath}/subscriptionsv2/tokens/${purchaseToken}`) {
      return [200, serializeSubscription(subscription)];
    }
    if (route !== `POST ${purchasesPath}/subscriptions/${PRO_PRODUCT_ID}/tokens/${purchaseToken}:acknowledge`) {
      return [404];
    }
    if (subscription.failsAcknowledgement) return [500];
    subscription.isAcknowledged = true;
    return [200];
  });

  const authClient = new OAuth2Client({
    endpoints: { oauth2TokenUrl: tokenServer.url },
    // The library's default loads node-fetch with import(), which Jest's module system does not support.
    transporterOptions: { fetchImplementation: fetch },
  });
  authClient.setCredentials({ refresh_token: randomUUID() });

  return {
    ...server,
    ...createSubscriptionMethods(subscriptions, () => `${randomUUID()}.AO-J1Oy_token`),
    config: { packageName: APPLICATION_ID, baseUrl: server.url, authClient },
    tokenServer,
    stop: () => [server, tokenServer].forEach(({ stop }) => stop()),
  };
}

/** A stand-in for both environments of the App Store Server API. It verifies each request's bearer token. */
export async function startAppStoreServer() {
  const STATES = { active: 1, canceled: 1, expired: 2, paymentFailed: 3, gracePeriod: 4, refunded: 5 };
  const { privateKey, publicKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const credentials = { bundleId: APPLICATION_ID, issuerId: randomUUID(), keyId: "2X9R4HXF34" };
  const subscriptions = new Map();
  let isReleased = true;

  function isAuthorized(authorization) {
    const options = { algorithms: ["ES256"], audience: "appstoreconnect-v1", issuer: credentials.issuerId };
    try {
      const token = jwt.verify(authorization.replace("Bearer ", ""), publicKey, { ...options, complete: true });
      return token.header.kid === credentials.keyId && token.payload.bid === APPLICATION_ID;
    } catch {
      return false;
    }
  }

  function serializeSubscription(transactionId, subscription) {
    const { state, expiresAt, productId, accountToken, bundleId = APPLICATION_ID } = subscription;
    const { originalTransactionId = transactionId } = subscription;
    const signPayload = (payload) => jwt.sign(payload, privateKey, { algorithm: "ES256" });
    return {
      originalTransactionId,
      status: STATES[state],
      signedTransactionInfo: signPayload({
        originalTransactionId,
        bundleId,
        productId,
        appAccountToken: accountToken,
        expiresDate: state === "gracePeriod" ? 1 : expiresAt,
        revocationDate: state === "refunded" ? 1 : undefined,
      }),
      signedRenewalInfo: signPayload({
        autoRenewStatus: state === "canceled" ? 0 : 1,
        gracePeriodExpiresDate: state === "gracePeriod" ? expiresAt : undefined,
      }),
    };
  }

  const server = await startJsonServer(({ url, headers }) => {
    const [, environment, transactionId] = /^\/(\w+)\/inApps\/v1\/subscriptions\/(.+)$/.exec(url);
    if (!isAuthorized(headers.authorization) || (environment === "production" && !isReleased)) return [401];
    if (!/^\d+$/.test(transactionId)) return [400, { errorCode: 4000006 }];
    const subscription = subscriptions.get(transactionId);
    if (!subscription || (subscription.environment ?? "production") !== environment) {
      return [404, { errorCode: 4040010 }];
    }
    return [200, { data: [{ lastTransactions: [serializeSubscription(transactionId, subscription)] }] }];
  });

  return {
    ...server,
    ...createSubscriptionMethods(subscriptions, () => `2000${randomInt(1e12)}`),
    config: {
      ...credentials,
      privateKey: privateKey.export({ type: "pkcs8", format: "pem" }),
      productionUrl: `${server.url}/production`,
      sandboxUrl: `${server.url}/sandbox`,
    },
    setReleased: (value) => (isReleased = value),
  };
}

function createSubscriptionMethods(subscriptions, createPurchaseToken) {
  function sellSubscription(fields) {
    const purchaseToken = createPurchaseToken();
    subscriptions.set(purchaseToken, { state: "active", productId: PRO_PRODUCT_ID, ...fields });
    return purchaseToken;
  }

  return {
    sellSubscription,
    getSubscription: (purchaseToken) => subscriptions.get(purchaseToken),
    updateSubscription: (purchaseToken, fields) => Object.assign(subscriptions.get(purchaseToken), fields),
    deleteSubscription: (purchaseToken) => subscriptions.delete(purchaseToken),
  };
}
