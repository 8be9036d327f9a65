import { waitFor } from "@testing-library/react-native";
import { renderManageRow, renderStaffAccount } from "../support/accountScreens";
import { addMember, createTestCompany, createTestUser, readDocument } from "../support/fixtures.js";
import { renderApp } from "../support/renderApp";
import { createTestServer } from "../support/server.js";

async function expectAccountDeleted(app, server, { userId }) {
  expect(await app.findByRole("button", { name: "Email me a code" })).toBeOnTheScreen();
  expect(app.queryByText("You were signed out")).toBeNull();
  await expect(server.auth.getUser(userId)).rejects.toMatchObject({ code: "auth/user-not-found" });
}

test("a member changes their own name", async () => {
  const company = await createTestCompany();
  const staff = await addMember(company);
  const app = await renderStaffAccount(staff);

  await app.typeText("Your name", "  Thomas   Bäcker ");
  await app.pressButton("Save name");

  await app.findByText("Your name was saved.");
  expect(await readDocument(company.refs.members.doc(staff.userId))).toMatchObject({ displayName: "Thomas Bäcker" });
});

test("the security rules accept the longest name that the form accepts", async () => {
  const app = await renderStaffAccount(await addMember(await createTestCompany()));

  await app.typeText("Your name", "𠮷".repeat(40));
  await app.pressButton("Save name");

  expect(await app.findByText("Your name was saved.")).toBeOnTheScreen();
});

test("a 41-character name gets a message beside the field", async () => {
  const app = await renderStaffAccount(await addMember(await createTestCompany()));

  await app.typeText("Your name", "A".repeat(41));
  await app.pressButton("Save name");

  expect(await app.findByText("Use at most 40 characters.")).toBeOnTheScreen();
});

test("Sign out returns to Welcome", async () => {
  const app = await renderManageRow((await createTestCompany()).admin, "Account");

  await app.pressButton("Sign out");

  expect(await app.findByRole("button", { name: "Email me a code" })).toBeOnTheScreen();
});

test("a member who leaves stays signed in and can create a company", async () => {
  const app = await renderStaffAccount(await addMember(await createTestCompany()));

  await app.pressButton("Leave company");
  await app.pressButton("Leave");

  expect(await app.findByRole("button", { name: "Create company" })).toBeOnTheScreen();
});

test("the last admin can leave only once there is another admin", async () => {
  const company = await createTestCompany();
  const { userId } = await addMember(company);
  const app = await renderManageRow(company.admin, "Account");
  await app.findByText("You are the only admin");
  expect(app.getByRole("button", { name: "Leave company" })).toBeDisabled();

  await company.admin.client.updateMember({ userId, role: "admin" });

  await waitFor(() => expect(app.getByRole("button", { name: "Leave company" })).toBeEnabled());
});

test("a member deletes their account", async () => {
  const company = await createTestCompany();
  const staff = await addMember(company);
  const app = await renderStaffAccount(staff);

  await app.pressButton("Delete account");
  await app.pressButton("Delete my account");

  await expectAccountDeleted(app, company.server, staff);
});

test("a sole member deletes their account and company after typing its name", async () => {
  const { server, admin, refs } = await createTestCompany();
  const app = await renderManageRow(admin, "Account");
  await app.pressButton("Delete account");
  expect(await app.findByRole("button", { name: "Delete my account" })).toBeDisabled();

  await app.typeText(/to confirm$/, "test clinic");
  await app.pressButton("Delete my account");

  await expectAccountDeleted(app, server, admin);
  expect(await readDocument(refs.company)).toBeNull();
});

test("a user with no company deletes their account", async () => {
  const server = createTestServer();
  const user = await createTestUser(server);
  const app = await renderApp(user);

  await app.pressButton("Delete account");
  await app.pressButton("Delete my account");

  await expectAccountDeleted(app, server, user);
});
