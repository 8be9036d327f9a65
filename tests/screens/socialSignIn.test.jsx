import { waitFor } from "@testing-library/react-native";
import jwt from "jsonwebtoken";
import { addMember, createTestCompany, createUniqueEmail } from "../support/fixtures.js";
import { createFakeSocialSignIn } from "../support/platform/socialSignIn";
import { renderApp } from "../support/renderApp";
import { createTestServer } from "../support/server.js";

async function signInWithProvider(providerName, email, options) {
  const app = await renderApp();
  app.platform.socialSignIn.chooseAccount(email, options);
  await app.pressButton(`Continue with ${providerName}`);
  return app;
}

describe.each(["Google", "Apple"])("%s", (providerName) => {
  test("signs in to the existing account of the same verified email", async () => {
    const { admin } = await createTestCompany();

    const app = await signInWithProvider(providerName, admin.email);

    await app.findByRole("tab", { name: "Manage" });
    expect(app.firebase.auth.currentUser.uid).toBe(admin.userId);
  });

  test("creates an account that an email code then signs in to", async () => {
    const server = createTestServer();
    const email = createUniqueEmail();
    const app = await signInWithProvider(providerName, email);
    await app.findByRole("button", { name: "Create company" });

    await server.createClient().requestCode({ email });
    const [code] = server.sentEmails[0].text.match(/\d{6}/);
    const { customToken } = await server.createClient().verifyCode({ email, code });

    expect(jwt.decode(customToken).uid).toBe(app.firebase.auth.currentUser.uid);
  });
});

test("a provider account with an unverified email cannot enter an existing account", async () => {
  const { admin } = await createTestCompany();

  const app = await signInWithProvider("Google", admin.email, { isEmailVerified: false });

  expect(await app.findByText(/Sign in to it with an email code/)).toBeOnTheScreen();
  expect(app.firebase.auth.currentUser).toBeNull();
});

test("a disabled member is signed out again and told why", async () => {
  const { email } = await addMember(await createTestCompany(), { status: "disabled" });

  const app = await signInWithProvider("Google", email);

  expect(await app.findByText(/An admin has disabled your account/)).toBeOnTheScreen();
});

test("cancelling shows no error", async () => {
  const app = await renderApp();
  const requestTokenSpy = jest.spyOn(app.platform.socialSignIn, "requestToken");

  await app.pressButton("Continue with Google");

  await waitFor(() => expect(requestTokenSpy).toHaveBeenCalledWith("google.com"));
  await app.findByRole("button", { name: "Continue with Google", busy: false });
  expect(app.queryByRole("alert")).toBeNull();
});

test("a provider's failure suggests the email code", async () => {
  const app = await renderApp();
  jest.spyOn(app.platform.socialSignIn, "requestToken").mockRejectedValue(new Error("invalid_grant"));

  await app.pressButton("Continue with Google");

  expect(await app.findByRole("alert")).toHaveTextContent(/Try again, or use an email code/);
});

test("a build with no provider shows neither a button nor the divider", async () => {
  const app = await renderApp({ platform: { socialSignIn: createFakeSocialSignIn({ providerIds: [] }) } });

  await app.findByRole("button", { name: "Email me a code" });

  expect(app.queryByText(/^(or|Continue with .*)$/)).toBeNull();
});
