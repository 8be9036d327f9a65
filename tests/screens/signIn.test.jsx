import { within } from "@testing-library/react-native";
import { RESEND_COOLDOWN_SEC } from "../../domain/signIn.js";
import { getHashedId } from "../../functions/src/core/hashedId.js";
import { createUniqueEmail } from "../support/fixtures.js";
import { listEmails, waitForSignInCode } from "../support/mailbox.js";
import { renderApp } from "../support/renderApp";
import { createTestServer } from "../support/server.js";

async function requestCode(email = createUniqueEmail()) {
  const app = await renderApp();
  await app.typeText("Work email", email);
  await app.pressButton("Email me a code");
  await app.findByRole("heading", { name: "Check your email" });
  return { app, email };
}

/** Advances the app's monotonic clock and backdates the stored code, which spares the test a real wait. */
async function skipResendCooldown(email) {
  await createTestServer()
    .db.doc(`signInCodes/${getHashedId(email)}`)
    .update({ requestedAt: new Date(0) });
  const monotonicOffsetMs = performance.now() - Date.now() + RESEND_COOLDOWN_SEC * 1000;
  jest.replaceProperty(globalThis, "performance", { ...performance, now: () => Date.now() + monotonicOffsetMs });
}

afterEach(() => jest.restoreAllMocks());

test("acceptance check 1: a new account creates Test Clinic and Billing, and the Dashboard shows 0 waiting", async () => {
  const { app, email } = await requestCode();
  await app.typeText("6-digit code", await waitForSignInCode(email));
  await app.typeText("Company name", "Test Clinic");
  await app.pressButton("Create company");
  await app.findByRole("heading", { name: "Test Clinic" });

  await app.pressButton("Add a department");
  await app.typeText("Department name", "Billing");
  await app.typeText("Prefix", "B");
  await app.pressButton("Save department");

  const departmentCard = await app.findByRole("button", { name: "Billing" });
  expect(within(departmentCard).getByLabelText("Waiting: 0")).toBeOnTheScreen();
});

test("a malformed email gets a message beside the field, which keeps its text", async () => {
  const app = await renderApp();

  await app.typeText("Work email", "priya@clinic");
  await app.pressButton("Email me a code");

  expect(await app.findByText("Enter an email address, like name@company.com.")).toBeOnTheScreen();
  expect(app.getByLabelText("Work email")).toHaveDisplayValue("priya@clinic");
});

test("an email typed in capitals and a code pasted with spaces sign in", async () => {
  const email = createUniqueEmail();
  const { app } = await requestCode(` ${email.toUpperCase()} `);
  const code = await waitForSignInCode(email);

  await app.typeText("6-digit code", ` ${code.slice(0, 3)} ${code.slice(3)}\n`);

  expect(await app.findByRole("button", { name: "Create company" })).toBeOnTheScreen();
});

test("a wrong code says how many tries are left", async () => {
  const { app, email } = await requestCode();
  const wrongCode = (await waitForSignInCode(email)) === "000000" ? "111111" : "000000";

  await app.typeText("6-digit code", wrongCode);

  expect(await app.findByText("That code is not right. You have 4 tries left.")).toBeOnTheScreen();
});

test("a connection lost after the code was accepted needs no new code", async () => {
  const { app, email } = await requestCode();
  const code = await waitForSignInCode(email);
  const sendRequest = globalThis.fetch;
  jest.spyOn(console, "error").mockImplementation(() => {});
  const fetchSpy = jest.spyOn(globalThis, "fetch").mockImplementation(async (url, options) => {
    if (String(url).includes("signInWithCustomToken")) throw new TypeError("Network request failed");
    return sendRequest(url, options);
  });
  await app.typeText("6-digit code", code);
  await app.findByRole("alert");
  fetchSpy.mockRestore();

  await app.pressButton("Sign in");

  expect(await app.findByRole("button", { name: "Create company" })).toBeOnTheScreen();
});

test("requesting a code again during the cooldown returns to code entry without a second email", async () => {
  const { app, email } = await requestCode();

  await app.pressButton("Back");
  await app.pressButton("Email me a code");

  expect(await app.findByLabelText("6-digit code")).toBeOnTheScreen();
  expect(await listEmails(email)).toHaveLength(1);
});

test("a new code is offered only after the cooldown, and signs in", async () => {
  const { app, email } = await requestCode();
  expect(app.queryByRole("button", { name: "Send a new code" })).toBeNull();

  await skipResendCooldown(email);
  await app.findByText("Send a new code", {}, { timeout: 2 * RESEND_COOLDOWN_SEC * 1000, interval: 500 });
  await app.pressButton("Send a new code");
  await app.findByText(/A new code is on its way/);
  await app.typeText("6-digit code", await waitForSignInCode(email, 1));

  expect(await app.findByRole("button", { name: "Create company" })).toBeOnTheScreen();
});
