import { RENEWAL_MARGIN_MS } from "../../functions/src/billing/entitlement.js";
import { createReceiptVerifiers } from "../../functions/src/billing/receiptVerifiers.js";
import {
  buyPro,
  createFreeCompany,
  DAY_MS,
  payForPro,
  readIsPro,
  startBillingServer,
  STORE_NAMES,
} from "../support/billingFixtures.js";
import { addMember, readDocument } from "../support/fixtures.js";
import { createTestServer } from "../support/server.js";

let server;
let company;

beforeEach(async () => {
  server = await startBillingServer();
  company = await createFreeCompany(server);
});

afterEach(() => server.stop());

async function expectRefusal(claimant, receipt, reason) {
  await expect(claimant.admin.client.verifyReceipt(receipt)).rejects.toMatchObject({ reason });
  expect(await readDocument(claimant.refs.company)).toMatchObject({ plan: "free", planExpiresAt: null });
}

describe.each(STORE_NAMES)("%s", (store) => {
  test.each([
    ["active", RENEWAL_MARGIN_MS],
    ["gracePeriod", RENEWAL_MARGIN_MS],
    ["canceled", 0],
  ])("a subscription in state %s grants Pro until its expiry plus %i ms", async (state, marginMs) => {
    const expiresAt = server.clock.getCurrentTime() + 5 * DAY_MS;

    await buyPro(company, store, { state, expiresAt });

    expect(await readDocument(company.refs.company)).toMatchObject({
      plan: "pro",
      planExpiresAt: expiresAt + marginMs,
    });
  });

  test.each(["forged.token", "2000000000000001"])("the forged receipt %s grants nothing", async (purchaseToken) => {
    await expectRefusal(company, { store, purchaseToken }, "RECEIPT_INVALID");
  });

  test.each([
    ["an expired", { state: "expired", expiresAt: 1 }, "PURCHASE_ENDED"],
    ["a canceled and lapsed", { state: "canceled", expiresAt: 1 }, "PURCHASE_ENDED"],
    ["a refunded", { state: "refunded" }, "PURCHASE_ENDED"],
    ["an unpaid", { state: "paymentFailed" }, "PURCHASE_UNPAID"],
    ["another product's", { productId: "another_product" }, "RECEIPT_INVALID"],
  ])("%s receipt grants nothing", async (_, fields, reason) => {
    await expectRefusal(company, await payForPro(company, store, fields), reason);
  });

  test("another company's receipt grants nothing, even before that company presents it", async () => {
    const receipt = await payForPro(await createFreeCompany(server), store);

    await expectRefusal(company, receipt, "PURCHASE_OTHER_COMPANY");
  });

  test("a purchase without an account token goes to one of two companies that present it at once", async () => {
    const companies = [company, await createFreeCompany(server)];
    const receipt = await payForPro(company, store, { accountToken: undefined });

    await Promise.allSettled(companies.map(({ admin }) => admin.client.verifyReceipt(receipt)));

    expect((await Promise.all(companies.map(readIsPro))).sort()).toEqual([false, true]);
  });

  test("a deleted company's purchase can be restored into one new company", async () => {
    const receipt = await buyPro(company, store);
    await server.db.recursiveDelete(company.refs.company);
    const newCompany = await createFreeCompany(server);

    await newCompany.admin.client.verifyReceipt(receipt);

    expect(await readIsPro(newCompany)).toBe(true);
    await expectRefusal(await createFreeCompany(server), receipt, "PURCHASE_OTHER_COMPANY");
  });

  test("a repeated verifyReceipt changes nothing", async () => {
    const receipt = await buyPro(company, store);
    const expectedCompany = await readDocument(company.refs.company);

    await company.admin.client.verifyReceipt(receipt);

    expect(await readDocument(company.refs.company)).toEqual(expectedCompany);
  });

  test.each([401, 429, 503])("status code %i is reported as an outage", async (statusCode) => {
    const receipt = await payForPro(company, store);
    server.stores[store].setOutage(statusCode);

    await expectRefusal(company, receipt, "STORE_UNAVAILABLE");
  });

  test("a refused connection is reported as an outage, without the purchase token", async () => {
    const receipt = await payForPro(company, store);
    server.stop();

    await expect(company.admin.client.verifyReceipt(receipt)).rejects.toMatchObject({
      reason: "STORE_UNAVAILABLE",
      message: expect.not.stringContaining(receipt.purchaseToken),
    });
  });

  test("an unconfigured store refuses both payment and verification", async () => {
    const receiptVerifiers = createReceiptVerifiers({
      googlePlay: { ...server.stores.googlePlay.config, packageName: "" },
      appStore: { ...server.stores.appStore.config, keyId: "" },
    });
    const claimant = await createFreeCompany(createTestServer({ receiptVerifiers }));

    await expect(claimant.admin.client.preparePurchase({ store })).rejects.toMatchObject({
      reason: "STORE_UNCONFIGURED",
    });
    await expectRefusal(claimant, await payForPro(company, store), "STORE_UNCONFIGURED");
  });
});

describe("Google Play", () => {
  test("a granted purchase is acknowledged", async () => {
    const { purchaseToken } = await buyPro(company, "googlePlay");

    expect(server.stores.googlePlay.getSubscription(purchaseToken).isAcknowledged).toBe(true);
  });

  test("a failure of the token endpoint is an outage, not an invalid receipt", async () => {
    server.stores.googlePlay.tokenServer.setOutage(400);

    await expectRefusal(company, await payForPro(company, "googlePlay"), "STORE_UNAVAILABLE");
  });

  test("a replacement retires its linkedPurchaseToken, although the store still reports that as active", async () => {
    const oldReceipt = await buyPro(company, "googlePlay");
    const expiresAt = server.clock.getCurrentTime() + DAY_MS;

    await buyPro(company, "googlePlay", { linkedPurchaseToken: oldReceipt.purchaseToken, expiresAt });

    await expect(company.admin.client.verifyReceipt(oldReceipt)).rejects.toMatchObject({ reason: "PURCHASE_ENDED" });
    expect((await readDocument(company.refs.company)).planExpiresAt).toBe(expiresAt + RENEWAL_MARGIN_MS);
  });

  test("a pending replacement leaves the earlier subscription running", async () => {
    const { purchaseToken } = await buyPro(company, "googlePlay");

    await expect(
      buyPro(company, "googlePlay", { linkedPurchaseToken: purchaseToken, state: "pending" }),
    ).rejects.toMatchObject({ reason: "PURCHASE_UNPAID" });

    expect(await readIsPro(company)).toBe(true);
  });

  test("a replacement without an account token belongs to the owner of the subscription that it replaces", async () => {
    const { purchaseToken } = await buyPro(company, "googlePlay");
    const fields = { linkedPurchaseToken: purchaseToken, accountToken: undefined };
    const receipt = await payForPro(company, "googlePlay", fields);

    await expectRefusal(await createFreeCompany(server), receipt, "PURCHASE_OTHER_COMPANY");
  });
});

describe("App Store", () => {
  test.each([true, false])("a sandbox purchase grants Pro when isReleased is %s", async (isReleased) => {
    server.stores.appStore.setReleased(isReleased);

    await buyPro(company, "appStore", { environment: "sandbox" });

    expect(server.stores.appStore.requestUrls.map((url) => url.split("/")[1])).toEqual(["production", "sandbox"]);
    expect(await readIsPro(company)).toBe(true);
  });

  test("401 from production and 404 from the sandbox is an outage, not an invalid receipt", async () => {
    server.stores.appStore.setReleased(false);

    await expectRefusal(company, await payForPro(company, "appStore"), "STORE_UNAVAILABLE");
  });

  test("another app's transaction grants nothing", async () => {
    const receipt = await payForPro(company, "appStore", { bundleId: "com.example.other" });

    await expectRefusal(company, receipt, "RECEIPT_INVALID");
  });

  test("a subscription bought again for another company moves to it and ends for the first", async () => {
    const { purchaseToken } = await buyPro(company, "appStore");
    const otherCompany = await createFreeCompany(server);

    await buyPro(otherCompany, "appStore", { originalTransactionId: purchaseToken });

    expect([await readIsPro(company), await readIsPro(otherCompany)]).toEqual([false, true]);
  });
});

test("concurrent preparePurchase requests return one UUID", async () => {
  const preparePurchase = () => company.admin.client.preparePurchase({ store: "appStore" });

  const [first, second] = await Promise.all([preparePurchase(), preparePurchase()]);

  expect(first.accountToken).toMatch(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
  expect(second).toEqual(first);
});

test.each(["preparePurchase", "verifyReceipt"])("staff cannot call %s", async (actionName) => {
  const staff = await addMember(company);
  const receipt = await payForPro(company, "googlePlay");

  await expect(staff.client[actionName](receipt)).rejects.toMatchObject({ reason: "ADMIN_REQUIRED" });
});

test.each(["fake", "constructor"])("the real verifiers have no store named %s", async (store) => {
  await expectRefusal(company, { store, purchaseToken: "token" }, "STORE_UNCONFIGURED");
});

test.each(["", "..", "a/b", "a?b"])("purchaseToken %j is refused before any store request", async (purchaseToken) => {
  await expectRefusal(company, { store: "googlePlay", purchaseToken }, "INVALID_INPUT");

  expect(server.stores.googlePlay.requestUrls).toEqual([]);
});
