import { expireProPlan, inviteMember } from "../support/accountFixtures.js";
import { renderManageRow } from "../support/accountScreens";
import { addMember, BILLING_DEPARTMENT, createTestCompany, PHARMACY_DEPARTMENT } from "../support/fixtures.js";
import { renderApp } from "../support/renderApp";

async function renderMemberForm({ admin }, rowTitle = "Tom Becker") {
  const app = await renderManageRow(admin, "Staff");
  await app.pressButton(rowTitle);
  await app.findByRole("heading", { name: "Edit member" });
  return app;
}

async function renderStaffDevice({ userId }, tabName = "Counter") {
  const app = await renderApp({ userId });
  await app.openTab(tabName);
  return app;
}

test("changed departments take effect on the member's open screen", async () => {
  const company = await createTestCompany({ departments: [BILLING_DEPARTMENT, PHARMACY_DEPARTMENT] });
  const staff = await addMember(company, { departmentIds: [company.departments[0].departmentId] });
  const staffApp = await renderStaffDevice(staff, "Issue");
  await staffApp.findByRole("button", { name: /Billing/ });
  const adminApp = await renderMemberForm(company);

  await adminApp.pressElement("checkbox", "Billing");
  await adminApp.pressElement("checkbox", "Pharmacy");
  await adminApp.pressButton("Save changes");

  expect(await staffApp.findByRole("button", { name: /Pharmacy/ })).toBeOnTheScreen();
  expect(staffApp.queryByRole("button", { name: /Billing/ })).toBeNull();
});

test("a member who is made an admin gets the admin tabs at once", async () => {
  const company = await createTestCompany();
  const staffApp = await renderStaffDevice(await addMember(company));
  const adminApp = await renderMemberForm(company);

  await adminApp.pressElement("radio", "Admin");
  await adminApp.pressButton("Save changes");

  expect(await staffApp.findByRole("tab", { name: "Manage" })).toBeOnTheScreen();
});

test("a disabled member is signed out at once and told why", async () => {
  const company = await createTestCompany();
  const staffApp = await renderStaffDevice(await addMember(company));
  const adminApp = await renderMemberForm(company);

  await adminApp.pressButton("Disable member");
  await adminApp.pressButton("Disable");

  expect(await staffApp.findByText(/An admin has disabled your account/)).toBeOnTheScreen();
  expect(await adminApp.findByRole("button", { name: "Enable member" })).toBeOnTheScreen();
});

test("a removed member is signed out at once and told why", async () => {
  const company = await createTestCompany();
  const staffApp = await renderStaffDevice(await addMember(company));
  const adminApp = await renderMemberForm(company);

  await adminApp.pressButton("Remove member");
  await adminApp.pressButton("Remove");

  expect(await staffApp.findByText(/no longer a member of this company/)).toBeOnTheScreen();
  expect(await adminApp.findByText("It's just you so far")).toBeOnTheScreen();
});

test("Enable member makes a disabled member active", async () => {
  const company = await createTestCompany();
  await addMember(company, { status: "disabled" });
  const app = await renderMemberForm(company);

  await app.pressButton("Enable member");

  expect(await app.findByRole("button", { name: "Disable member" })).toBeOnTheScreen();
});

test("enabling a member past the Free limit opens Plan", async () => {
  const company = await createTestCompany({ plan: "free" });
  await addMember(company, { status: "disabled" });
  await inviteMember(company);
  const app = await renderMemberForm(company);

  await app.pressButton("Enable member");

  expect(await app.findByText(/The Free plan includes 2 team members/)).toBeOnTheScreen();
});

test("a read-only member can be disabled but not edited", async () => {
  const company = await createTestCompany();
  await addMember(company);
  await addMember(company, { displayName: "Lena Okafor" });
  await expireProPlan(company);

  const app = await renderMemberForm(company, "Lena Okafor");

  expect(await app.findByText("Read-only on the Free plan")).toBeOnTheScreen();
  expect(app.queryByRole("button", { name: "Save changes" })).toBeNull();
  expect(app.getByRole("button", { name: "Disable member" })).toBeEnabled();
});

test("the last admin is told why their role cannot change", async () => {
  const app = await renderMemberForm(await createTestCompany(), "Priya Nair (you)");

  expect(await app.findByText("You are the only admin")).toBeOnTheScreen();
  expect(app.queryByRole("radio", { name: "Staff" })).toBeNull();
});

test("an admin who gives up the role returns to the staff tabs", async () => {
  const company = await createTestCompany();
  await addMember(company, { role: "admin" });
  const app = await renderMemberForm(company, "Priya Nair (you)");

  await app.pressElement("radio", "Staff");
  await app.pressButton("Save changes");

  expect(await app.findByRole("tab", { name: "Settings" })).toBeOnTheScreen();
});
