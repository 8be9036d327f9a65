import { createInvitedUser, inviteMember } from "../support/accountFixtures.js";
import { createTestCompany, createTestUser, readDocument } from "../support/fixtures.js";
import { renderApp } from "../support/renderApp";
import { createTestServer } from "../support/server.js";

async function renderNewUser(server = createTestServer()) {
  const user = await createTestUser(server);
  const app = await renderApp({ userId: user.userId });
  await app.findByLabelText("Company name");
  return { app, server, user };
}

async function createCompany({ app, server, user }) {
  await app.typeText("Company name", "Test Clinic");
  await app.pressButton("Create company");
  await app.findByRole("heading", { name: "Test Clinic" });
  const { companyId } = await readDocument(server.db.doc(`users/${user.userId}`));
  return readDocument(server.db.doc(`companies/${companyId}`));
}

test("a company defaults to the device's time zone and a reset at midnight", async () => {
  const company = await createCompany(await renderNewUser());

  expect(company).toMatchObject({ timeZone: "Europe/London", resetHour: 0 });
});

test("a company stores the time zone found by search and the chosen reset hour", async () => {
  const { app, ...context } = await renderNewUser();

  await app.pressButton(/^Time zone/);
  await app.typeText("Search by city", "são  PAULO");
  await app.pressElement("radio", /Sao Paulo/);
  await app.pressButton(/^New day starts at/);
  await app.pressElement("radio", "04:00");

  expect(await createCompany({ app, ...context })).toMatchObject({ timeZone: "America/Sao_Paulo", resetHour: 4 });
});

test("a one-character company name gets a message beside the field", async () => {
  const { app } = await renderNewUser();

  await app.typeText("Company name", "A");
  await app.pressButton("Create company");

  expect(await app.findByText("Use at least 2 characters.")).toBeOnTheScreen();
});

test("an invited user joins with one tap and lands on Counter", async () => {
  const company = await createTestCompany();
  const { userId, email } = await createInvitedUser(company);
  const app = await renderApp({ userId });

  await app.pressButton("Join Test Clinic");

  expect(await app.findByRole("tab", { name: "Counter", selected: true })).toBeOnTheScreen();
  expect(await readDocument(company.refs.members.doc(userId))).toMatchObject({ displayName: email.split("@")[0] });
});

test("an invited user can create a company instead", async () => {
  const { userId } = await createInvitedUser(await createTestCompany());
  const app = await renderApp({ userId });

  await app.pressButton("Create my own company instead");

  expect(await app.findByLabelText("Company name")).toBeOnTheScreen();
});

test("an expired invite is explained and cannot be accepted", async () => {
  const company = await createTestCompany();
  const { userId, inviteId } = await createInvitedUser(company);
  await company.server.db.doc(`invites/${inviteId}`).update({ expiresAt: new Date(Date.now() - 60_000) });

  const app = await renderApp({ userId });

  expect(await app.findByText(/This invite has expired/)).toBeOnTheScreen();
  expect(app.queryByRole("button", { name: "Join Test Clinic" })).toBeNull();
});

test("Check for invites finds an invite sent after sign-in", async () => {
  const company = await createTestCompany();
  const { app, user } = await renderNewUser(company.server);
  await inviteMember(company, { email: user.email });

  await app.pressButton("Check for invites");

  expect(await app.findByRole("button", { name: "Join Test Clinic" })).toBeOnTheScreen();
});

test("Check for invites says that there is none, and keeps the typed company name", async () => {
  const { app } = await renderNewUser();
  await app.typeText("Company name", "Test Clinic");

  await app.pressButton("Check for invites");

  expect(await app.findByText("No new invite yet.")).toBeOnTheScreen();
  expect(app.getByLabelText("Company name")).toHaveDisplayValue("Test Clinic");
});

test("a user with no company can sign out", async () => {
  const { app } = await renderNewUser();

  await app.pressButton("Sign out");

  expect(await app.findByLabelText("Work email")).toBeOnTheScreen();
});
