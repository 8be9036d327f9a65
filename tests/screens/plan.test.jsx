import { randomUUID } from "node:crypto";
import { act, waitFor } from "@testing-library/react-native";
import { PURCHASE_OUTCOMES } from "../../dev/billing/fakeBilling";
import { createBillingAdapter } from "../../src/platform/billing";
import { inviteMember } from "../support/accountFixtures.js";
import { BILLING_DEPARTMENT, createTestCompany, PHARMACY_DEPARTMENT, readDocument } from "../support/fixtures.js";
import { createFakeBilling } from "../support/platform/billing";
import { renderApp } from "../support/renderApp";

const BUY_LABEL = "Get Pro for $19.99 a month";
const RENEW_LABEL = "Renew Pro for $19.99 a month";

async function renderPlan(company, billing = createFakeBilling()) {
  const app = await renderApp({ userId: company.admin.userId, platform: { billing } });
  await app.openTab("Manage");
  await app.pressButton(/^Plan/);
  await app.findByText("Compare plans");
  return app;
}

function createFreeCompany() {
  return createTestCompany({ plan: "free" });
}

/** A store account that has paid for `company`, whose receipt the server has not seen. */
async function createPaidBilling(company, outcome = PURCHASE_OUTCOMES.succeed) {
  const billing = createFakeBilling();
  const accountToken = randomUUID();
  await company.refs.company.update({ accountToken });
  billing.setOutcome(outcome);
  await billing.purchasePro({ accountToken });
  return billing;
}

async function expectFreePlan(app, company) {
  expect(app.getByText("Free plan")).toBeOnTheScreen();
  expect(await readDocument(company.refs.company)).toMatchObject({ plan: "free" });
}

test("usage is shown against each Free limit, with an invite counted as a member", async () => {
  const company = await createFreeCompany();
  await inviteMember(company);

  const app = await renderPlan(company);

  for (const name of ["Departments: 1 of 1", "Members: 2 of 2", "Displays: 0 of 1"]) {
    expect(await app.findByRole("progressbar", { name })).toBeOnTheScreen();
  }
});

test("buying turns on Pro", async () => {
  const app = await renderPlan(await createFreeCompany());

  await app.pressButton(BUY_LABEL);

  expect(await app.findByText("Callboard Pro")).toBeOnTheScreen();
  expect(app.queryByText(BUY_LABEL)).toBeNull();
});

test("cancelling the payment shows no error and grants nothing", async () => {
  const company = await createFreeCompany();
  const billing = createFakeBilling();
  billing.setOutcome(null);
  jest.spyOn(billing, "purchasePro");
  const app = await renderPlan(company, billing);

  await app.pressButton(BUY_LABEL);
  await waitFor(() => expect(billing.purchasePro).toHaveBeenCalled());
  await app.findByRole("button", { name: BUY_LABEL, disabled: false });

  expect(app.queryByRole("alert")).toBeNull();
  await expectFreePlan(app, company);
});

test("a declined payment is explained and grants nothing", async () => {
  const company = await createFreeCompany();
  const app = await renderPlan(company);
  app.platform.billing.setOutcome(PURCHASE_OUTCOMES.fail);

  await app.pressButton(BUY_LABEL);

  expect(await app.findByText(/The payment didn't go through/)).toBeOnTheScreen();
  await expectFreePlan(app, company);
});

test("a connection lost after the payment leads to Restore purchase, not to a second payment", async () => {
  const billing = createFakeBilling();
  const fetchSpy = jest.spyOn(globalThis, "fetch");
  async function purchasePro(parameters) {
    fetchSpy.mockRejectedValue(new TypeError("Network request failed"));
    return billing.purchasePro(parameters);
  }
  const app = await renderPlan(await createFreeCompany(), { ...billing, purchasePro });

  await app.pressButton(BUY_LABEL);
  await app.findByText(/You have paid, but the connection dropped/);
  fetchSpy.mockRestore();
  await app.pressButton("Restore purchase");

  expect(await app.findByText("Callboard Pro")).toBeOnTheScreen();
});

test("nobody is asked to pay in a store that the server cannot verify", async () => {
  const getProduct = async () => ({ store: "googlePlay", price: "$19.99", period: "month" });
  const billing = { getProduct, purchasePro: jest.fn() };
  const app = await renderPlan(await createFreeCompany(), billing);

  await app.pressButton(BUY_LABEL);

  expect(await app.findByText(/Purchases from this store aren't set up yet/)).toBeOnTheScreen();
  expect(billing.purchasePro).not.toHaveBeenCalled();
});

test("Restore purchase turns on Pro from a valid receipt, although a newer one has expired", async () => {
  const company = await createFreeCompany();
  const billing = await createPaidBilling(company);
  billing.setOutcome({ durationMs: -1 });
  await billing.purchasePro(await readDocument(company.refs.company));
  const app = await renderPlan(company, billing);

  await app.pressButton("Restore purchase");

  expect(await app.findByText("Callboard Pro")).toBeOnTheScreen();
});

test.each([
  ["no receipt", () => createFakeBilling(), /No Pro purchase was found/],
  ["an expired receipt", (company) => createPaidBilling(company, { durationMs: -1 }), /has expired or was refunded/],
  ["another company's receipt", async () => createPaidBilling(await createFreeCompany()), /belongs to another company/],
])("Restore purchase with %s says so and grants nothing", async (_, createBilling, expectedMessage) => {
  const company = await createFreeCompany();
  const app = await renderPlan(company, await createBilling(company));

  await app.pressButton("Restore purchase");

  expect(await app.findByText(expectedMessage)).toBeOnTheScreen();
  await expectFreePlan(app, company);
});

test("the production adapter says that purchases are unavailable and offers none", async () => {
  const app = await renderPlan(await createFreeCompany(), createBillingAdapter());

  expect(await app.findByText("Purchases aren't available in this version of Callboard.")).toBeOnTheScreen();
  expect(app.queryByRole("button", { name: /Get Pro|Restore purchase/ })).toBeNull();
});

test("buying and restoring are disabled offline", async () => {
  const app = await renderPlan(await createFreeCompany());

  await act(async () => app.platform.network.setConnected(false));

  expect(await app.findByRole("button", { name: BUY_LABEL, disabled: true })).toBeOnTheScreen();
  expect(app.getByRole("button", { name: "Restore purchase" })).toBeDisabled();
});

test("Pro expires and is renewed on the open screen, without a restart", async () => {
  const company = await createTestCompany({ departments: [BILLING_DEPARTMENT, PHARMACY_DEPARTMENT] });
  const app = await renderPlan(company);
  expect(app.getByText("Callboard Pro")).toBeOnTheScreen();

  await company.refs.company.update({ planExpiresAt: new Date(Date.now() + 2000) });
  expect(await app.findByText(/Nothing was deleted/)).toBeOnTheScreen();
  expect(app.getByRole("progressbar", { name: "Departments: 2 of 1" })).toBeOnTheScreen();
  await app.pressButton(RENEW_LABEL);

  expect(await app.findByText("Callboard Pro")).toBeOnTheScreen();
  expect(app.queryByText(/Nothing was deleted/)).toBeNull();
});
