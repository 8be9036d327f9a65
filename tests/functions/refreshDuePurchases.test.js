import { RENEWAL_MARGIN_MS } from "../../functions/src/billing/entitlement.js";
import { serializeFields } from "../../functions/src/core/documents.js";
import {
  buyPro,
  createFreeCompany,
  DAY_MS,
  payForPro,
  readIsPro,
  startBillingServer,
  STORE_NAMES,
} from "../support/billingFixtures.js";
import { readDocument, readDocuments } from "../support/fixtures.js";
import { TEST_PROJECT_IDS } from "../support/projects.js";

const SCHEDULE_PERIOD_MS = 15 * 60 * 1000;

let server;
let company;

beforeEach(async () => {
  server = await startBillingServer({ projectId: TEST_PROJECT_IDS.billingSchedule });
  company = await createFreeCompany(server);
});

// The schedule sweeps the whole project, which only this file uses.
afterEach(async () => {
  server.stop();
  await Promise.all(["purchases", "companies"].map((name) => server.db.recursiveDelete(server.db.collection(name))));
});

async function runScheduleAfter(durationMs) {
  server.clock.advanceTime(durationMs);
  await server.functions.closeDay.run();
}

function updateSubscription({ store, purchaseToken }, fields) {
  server.stores[store].updateSubscription(purchaseToken, fields);
}

function getTimeAfter(durationMs) {
  return server.clock.getCurrentTime() + durationMs;
}

function grantProInConsole(planExpiresAt) {
  return company.refs.company.update(serializeFields({ plan: "pro", planExpiresAt }));
}

async function readPlanExpiry() {
  return (await readDocument(company.refs.company)).planExpiresAt;
}

function readPurchases() {
  return readDocuments(server.db.collection("purchases"));
}

describe.each(STORE_NAMES)("%s", (store) => {
  test("a renewal that the store reports late extends Pro with no gap", async () => {
    const receipt = await buyPro(company, store);
    await runScheduleAfter(30 * DAY_MS);
    expect(await readIsPro(company)).toBe(true);
    const expiresAt = getTimeAfter(30 * DAY_MS);
    updateSubscription(receipt, { expiresAt });

    await runScheduleAfter(SCHEDULE_PERIOD_MS);

    expect(await readPlanExpiry()).toBe(expiresAt + RENEWAL_MARGIN_MS);
  });

  test("a refund ends Pro within a day, and the purchase is not checked again", async () => {
    updateSubscription(await buyPro(company, store), { state: "refunded" });

    await runScheduleAfter(DAY_MS);

    expect(await readIsPro(company)).toBe(false);
    expect(await readPurchases()).toEqual([]);
  });

  test("a failed payment ends Pro until the store recovers it", async () => {
    const receipt = await buyPro(company, store);
    updateSubscription(receipt, { state: "paymentFailed" });
    await runScheduleAfter(30 * DAY_MS);
    expect(await readIsPro(company)).toBe(false);
    updateSubscription(receipt, { state: "active", expiresAt: getTimeAfter(30 * DAY_MS) });

    await runScheduleAfter(DAY_MS);

    expect(await readIsPro(company)).toBe(true);
  });

  test("an outage leaves the paid period unchanged", async () => {
    await buyPro(company, store);
    const expectedExpiry = await readPlanExpiry();
    server.stores[store].setOutage(503);

    await runScheduleAfter(DAY_MS);

    expect(await readPlanExpiry()).toBe(expectedExpiry);
  });

  test("the first run after an outage applies the renewal that it hid", async () => {
    updateSubscription(await buyPro(company, store), { expiresAt: getTimeAfter(60 * DAY_MS) });
    server.stores[store].setOutage(503);
    await runScheduleAfter(31 * DAY_MS);
    expect(await readIsPro(company)).toBe(false);
    server.stores[store].setOutage(null);

    await runScheduleAfter(SCHEDULE_PERIOD_MS);

    expect(await readIsPro(company)).toBe(true);
  });

  test("a token that the store no longer knows keeps its paid period and is then dropped", async () => {
    const { purchaseToken } = await buyPro(company, store);
    server.stores[store].deleteSubscription(purchaseToken);

    await runScheduleAfter(DAY_MS);
    expect(await readIsPro(company)).toBe(true);
    await runScheduleAfter(30 * DAY_MS);

    expect(await readPurchases()).toEqual([]);
  });
});

test("a purchase that is not due causes no store request", async () => {
  await buyPro(company, "appStore");

  await runScheduleAfter(DAY_MS - 1);

  expect(server.stores.appStore.requestUrls).toHaveLength(1);
});

test("one run checks every page of due purchases, although one store is down", async () => {
  const expiresAt = getTimeAfter(60 * DAY_MS);
  const renewedCompanies = [];
  await buyPro(company, "googlePlay");
  while (renewedCompanies.length < 11) {
    renewedCompanies.push(await createFreeCompany(server));
    updateSubscription(await buyPro(renewedCompanies.at(-1), "appStore"), { expiresAt });
  }
  server.stores.googlePlay.setOutage(503);

  await runScheduleAfter(31 * DAY_MS);

  expect(await Promise.all(renewedCompanies.map(readIsPro))).toEqual(Array(11).fill(true));
});

test("a refund of one purchase leaves the period that another purchase paid for", async () => {
  const expiresAt = getTimeAfter(10 * DAY_MS);
  await buyPro(company, "appStore", { expiresAt });
  updateSubscription(await buyPro(company, "googlePlay"), { state: "refunded" });

  await runScheduleAfter(DAY_MS);

  expect(await readPlanExpiry()).toBe(expiresAt + RENEWAL_MARGIN_MS);
});

test("two refunds of one company that are applied concurrently end Pro", async () => {
  updateSubscription(await buyPro(company, "appStore", { expiresAt: getTimeAfter(10 * DAY_MS) }), {
    state: "refunded",
  });
  updateSubscription(await buyPro(company, "appStore"), { state: "refunded" });

  await runScheduleAfter(DAY_MS);

  expect(await readIsPro(company)).toBe(false);
});

test("a failed acknowledgement grants Pro and is repeated on the next run", async () => {
  const receipt = await buyPro(company, "googlePlay", { failsAcknowledgement: true });
  expect(await readIsPro(company)).toBe(true);
  updateSubscription(receipt, { failsAcknowledgement: false });

  await runScheduleAfter(SCHEDULE_PERIOD_MS);

  expect(server.stores.googlePlay.getSubscription(receipt.purchaseToken).isAcknowledged).toBe(true);
});

test("a pending payment grants Pro once it completes, without the app", async () => {
  const receipt = await payForPro(company, "googlePlay", { state: "pending" });
  await expect(company.admin.client.verifyReceipt(receipt)).rejects.toMatchObject({ reason: "PURCHASE_UNPAID" });
  updateSubscription(receipt, { state: "active" });

  await runScheduleAfter(DAY_MS);

  expect(await readIsPro(company)).toBe(true);
});

test("the purchase of a deleted company is dropped, and the company is not recreated", async () => {
  await buyPro(company, "appStore");
  await server.db.recursiveDelete(company.refs.company);

  await runScheduleAfter(DAY_MS);

  expect(await readPurchases()).toEqual([]);
  expect(await readDocument(company.refs.company)).toBeNull();
});

test("a delayed answer from the store does not undo a later one", async () => {
  const receipt = await buyPro(company, "appStore");
  updateSubscription(receipt, { state: "expired" });
  const verifier = server.receiptVerifiers.appStore;
  const { fetchSubscription } = verifier;
  jest.spyOn(verifier, "fetchSubscription").mockImplementationOnce(async (purchaseToken) => {
    const staleSubscription = await fetchSubscription(purchaseToken);
    server.clock.advanceTime(1000);
    updateSubscription(receipt, { state: "active", expiresAt: getTimeAfter(30 * DAY_MS) });
    await company.admin.client.verifyReceipt(receipt);
    return staleSubscription;
  });

  await runScheduleAfter(30 * DAY_MS);

  expect(await readIsPro(company)).toBe(true);
  expect(await readPurchases()).toHaveLength(1);
});

describe("an operator's grant", () => {
  test("without an expiry survives a refund", async () => {
    updateSubscription(await buyPro(company, "appStore"), { state: "refunded" });
    await grantProInConsole(null);

    await runScheduleAfter(DAY_MS);

    expect(await readDocument(company.refs.company)).toMatchObject({ plan: "pro", planExpiresAt: null });
  });

  test("is not shortened by a purchase that expires earlier", async () => {
    const grantExpiresAt = getTimeAfter(365 * DAY_MS);
    await buyPro(company, "appStore");
    await grantProInConsole(grantExpiresAt);

    await runScheduleAfter(DAY_MS);

    expect(await readPlanExpiry()).toBe(grantExpiresAt);
  });

  test("applies again when the purchase that extended it is refunded", async () => {
    const grantExpiresAt = getTimeAfter(10 * DAY_MS);
    await grantProInConsole(grantExpiresAt);
    const receipt = await buyPro(company, "appStore");
    expect(await readPlanExpiry()).toBeGreaterThan(grantExpiresAt);
    updateSubscription(receipt, { state: "refunded" });

    await runScheduleAfter(DAY_MS);

    expect(await readPlanExpiry()).toBe(grantExpiresAt);
  });
});
