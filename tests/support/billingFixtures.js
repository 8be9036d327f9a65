import { isProPlan } from "../../domain/plan.js";
import { createReceiptVerifiers } from "../../functions/src/billing/receiptVerifiers.js";
import { createTestCompany, readDocument } from "./fixtures.js";
import { createTestServer } from "./server.js";
import { startAppStoreServer, startGooglePlayServer } from "./storeServers.js";

export const DAY_MS = 24 * 60 * 60 * 1000;
export const STORE_NAMES = ["googlePlay", "appStore"];

/** Starts both store stand-ins, and a test server with a stopped clock whose real verifiers query them. */
export async function startBillingServer({ projectId } = {}) {
  const stores = { googlePlay: await startGooglePlayServer(), appStore: await startAppStoreServer() };
  const receiptVerifiers = createReceiptVerifiers({
    googlePlay: stores.googlePlay.config,
    appStore: stores.appStore.config,
  });
  const server = createTestServer({ nowMs: Date.now(), projectId, receiptVerifiers });
  return { ...server, stores, receiptVerifiers, stop: () => Object.values(stores).forEach(({ stop }) => stop()) };
}

export function createFreeCompany(server) {
  return createTestCompany({ server, plan: "free", departments: [] });
}

/** Pays in the store as the company's admin, by default for 30 days, and returns the unverified receipt. */
export async function payForPro({ server, admin }, store, fields = {}) {
  const { accountToken } = await admin.client.preparePurchase({ store });
  const expiresAt = server.clock.getCurrentTime() + 30 * DAY_MS;
  return { store, purchaseToken: server.stores[store].sellSubscription({ accountToken, expiresAt, ...fields }) };
}

export async function buyPro(company, store, fields) {
  const receipt = await payForPro(company, store, fields);
  await company.admin.client.verifyReceipt(receipt);
  return receipt;
}

export async function readIsPro({ server, refs }) {
  return isProPlan(await readDocument(refs.company), server.clock.getCurrentTime());
}
