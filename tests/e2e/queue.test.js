import { launchBrowser, openDevice, TV_VIEWPORT } from "../../dev/preview/devices.js";
import { PREVIEW_URL } from "../../dev/settings.js";
import { createTestCompany, createUniqueEmail } from "../support/fixtures.js";
import { waitForEmail, waitForSignInCode } from "../support/mailbox.js";

// The first page load waits for Metro to build the bundle.
jest.setTimeout(600_000);

let browser;

beforeAll(async () => {
  browser = await launchBrowser();
});

afterAll(() => browser?.close());

function pressButton(page, name) {
  return page.getByRole("button", { name, exact: true }).click();
}

function typeText(page, name, text) {
  return page.getByRole("textbox", { name, exact: true }).fill(text);
}

function openTab(page, name) {
  return page.getByRole("tab", { name }).click();
}

async function signIn(page, email, { emailIndex }) {
  await typeText(page, "Work email", email);
  await pressButton(page, "Email me a code");
  await typeText(page, "6-digit code", await waitForSignInCode(email, emailIndex));
}

async function createCompanyWithBilling(admin) {
  await typeText(admin, "Company name", "Test Clinic");
  await pressButton(admin, "Create company");
  await pressButton(admin, "Add a department");
  await typeText(admin, "Department name", "Billing");
  await typeText(admin, "Prefix", "b");
  await pressButton(admin, "Save department");
}

async function pairDisplay(admin, display) {
  await pressButton(display, "Set up as display");
  const pairingCode = await display.getByLabel(/^Pairing code/).textContent();
  await pressButton(admin, "Pair a display");
  await typeText(admin, "Pairing code", pairingCode);
  await typeText(admin, "Display name", "Waiting room");
  await pressButton(admin, "Pair display");
  await display.getByText("Test Clinic").first().waitFor();
}

async function issueToken(admin) {
  await openTab(admin, "Issue");
  await pressButton(admin, "Issue Billing token");
  await admin.getByLabel("Issued token B001").waitFor();
  await pressButton(admin, "Done");
}

async function inviteStaff(admin, email) {
  await openTab(admin, "Manage");
  await admin.getByRole("button", { name: /^Staff/ }).click();
  await pressButton(admin, "Invite someone");
  await typeText(admin, "Email", email);
  await pressButton(admin, "Send invite");
}

test("an admin, a counter and a display run a queue from sign-in to the flash", async () => {
  const pageErrors = [];
  const staffEmail = createUniqueEmail();
  // Printed, because an error that React's boundary catches otherwise shows only as a missing button.
  const onError = console.warn;
  const admin = await openDevice(browser, { onError });
  const counter = await openDevice(browser, { onError });
  const display = await openDevice(browser, { onError, viewport: TV_VIEWPORT });
  for (const page of [admin, counter, display]) page.on("pageerror", (error) => pageErrors.push(error));

  await signIn(admin, createUniqueEmail(), { emailIndex: 0 });
  await createCompanyWithBilling(admin);
  await pairDisplay(admin, display);
  await issueToken(admin);
  await inviteStaff(admin, staffEmail);
  await waitForEmail(staffEmail);
  await signIn(counter, staffEmail, { emailIndex: 1 });
  await pressButton(counter, "Join Test Clinic");
  await counter.getByRole("button", { name: /^Counter 1, Billing/ }).click();

  const call = display.getByLabel("B001 → Counter 1");
  await Promise.all([call.getByTestId("call-flash").waitFor(), pressButton(counter, "Call Next")]);

  expect(await call.textContent()).toContain("B001");
  expect(pageErrors).toEqual([]);
});

test("a tab with another ?device= does not share the first tab's sign-in", async () => {
  const { server, admin } = await createTestCompany();
  const firstTab = await openDevice(browser, { customToken: await server.auth.createCustomToken(admin.userId) });
  await firstTab.getByRole("tab", { name: "Dashboard" }).waitFor();

  const secondTab = await firstTab.context().newPage();
  await secondTab.goto(`${PREVIEW_URL}/?device=second`);

  expect(await secondTab.getByRole("textbox", { name: "Work email" }).inputValue()).toBe("");
});
