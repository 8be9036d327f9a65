import { inviteMember } from "../support/accountFixtures.js";
import { pairTestDisplay } from "../support/displayFixtures.js";
import { addMember, BILLING_DEPARTMENT, createTestCompany, PHARMACY_DEPARTMENT } from "../support/fixtures.js";
import { renderApp } from "../support/renderApp";

async function renderManage() {
  const company = await createTestCompany();
  const app = await renderApp({ userId: company.admin.userId });
  await app.openTab("Manage");
  return { app, company };
}

async function renderSettings() {
  const company = await createTestCompany({ departments: [BILLING_DEPARTMENT, PHARMACY_DEPARTMENT] });
  const { userId } = await addMember(company, { departmentIds: [company.departments[0].departmentId] });
  const app = await renderApp({ userId });
  await app.openTab("Settings");
  return app;
}

test("Manage summarizes departments, staff and displays as they change", async () => {
  const { app, company } = await renderManage();
  await app.findByText("1 department · 2 counters");

  await company.admin.client.createDepartment({ ...PHARMACY_DEPARTMENT, startNumber: 1, active: true });
  await inviteMember(company);
  await pairTestDisplay(company);

  expect(await app.findByText("2 departments · 3 counters")).toBeOnTheScreen();
  expect(await app.findByText("1 active · 1 invited")).toBeOnTheScreen();
  expect(await app.findByText("Waiting room is online")).toBeOnTheScreen();
});

test("Manage gives the date on which Pro ended", async () => {
  const { app, company } = await renderManage();

  await company.refs.company.update({ planExpiresAt: new Date("2020-02-12T12:00:00Z") });

  expect(await app.findByText("Pro ended on 12 February 2020")).toBeOnTheScreen();
});

test("Settings lists only the member's own departments", async () => {
  const app = await renderSettings();

  expect(await app.findByText("Staff · Billing")).toBeOnTheScreen();
});

test("Sign out on Settings returns to Welcome", async () => {
  const app = await renderSettings();

  await app.pressButton("Sign out");

  expect(await app.findByLabelText("Work email")).toBeOnTheScreen();
});
