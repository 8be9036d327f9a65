import { waitFor } from "@testing-library/react-native";
import { DAY_MS, expireProPlan, inviteMember } from "../support/accountFixtures.js";
import { renderManageRow } from "../support/accountScreens";
import {
  addMember,
  BILLING_DEPARTMENT,
  createTestCompany,
  createTestUser,
  createUniqueEmail,
  PHARMACY_DEPARTMENT,
} from "../support/fixtures.js";
import { waitForEmail } from "../support/mailbox.js";
import { renderApp } from "../support/renderApp";

afterEach(() => jest.restoreAllMocks());

test("an invite is emailed and listed, and its recipient joins with one tap and lands on Counter", async () => {
  const company = await createTestCompany({ departments: [BILLING_DEPARTMENT, PHARMACY_DEPARTMENT] });
  const email = createUniqueEmail();
  const adminApp = await renderManageRow(company.admin, "Staff");
  await adminApp.pressButton("Invite someone");
  await adminApp.typeText("Email", ` ${email.toUpperCase()} `);
  await adminApp.pressElement("checkbox", "Pharmacy");

  await adminApp.pressButton("Send invite");

  expect(await adminApp.findByText("Invited")).toBeOnTheScreen();
  expect(await waitForEmail(email)).toMatchObject({ subject: "Join Test Clinic on Callboard" });

  const staffApp = await renderApp(await createTestUser(company.server, { email }));
  await staffApp.pressButton("Join Test Clinic");

  expect(await staffApp.findByRole("tab", { name: "Counter", selected: true })).toBeOnTheScreen();
  expect(await adminApp.findByRole("button", { name: email })).toHaveTextContent(/PharmacyStaffActive/);
});

test("an invite that is sent after the admin went back leaves Staff open", async () => {
  const email = createUniqueEmail();
  const app = await renderManageRow((await createTestCompany()).admin, "Staff");
  await app.pressButton("Invite someone");
  await app.typeText("Email", email);
  let releaseRequest;
  const releasePromise = new Promise((resolve) => (releaseRequest = resolve));
  const sendRequest = globalThis.fetch;
  jest.spyOn(globalThis, "fetch").mockImplementation(async (url, options) => {
    if (String(url).endsWith("handleCompanyAction")) await releasePromise;
    return sendRequest(url, options);
  });

  await app.pressButton("Send invite");
  await app.findByRole("button", { name: "Send invite", busy: true });
  await app.pressButton("Back");
  await app.waitUntilGone("New invite");
  releaseRequest();
  await app.findByText(`Invite sent to ${email}.`);

  expect(await app.findByText("Invited")).toBeOnTheScreen();
  expect(app.getByRole("heading", { name: "Staff" })).toBeOnTheScreen();
});

test("inviting a member's address gets a message beside the field, which keeps its text", async () => {
  const { admin } = await createTestCompany();
  const app = await renderManageRow(admin, "Staff");
  await app.pressButton("Invite someone");
  await app.typeText("Email", admin.email);

  await app.pressButton("Send invite");

  expect(await app.findByText("This person is already on your staff list.")).toBeOnTheScreen();
  expect(app.getByLabelText("Email")).toHaveDisplayValue(admin.email);
});

test("inviting past the Free limit opens Plan, which names the limit", async () => {
  const company = await createTestCompany({ plan: "free" });
  await inviteMember(company);
  const app = await renderManageRow(company.admin, "Staff");
  await app.findByText("Invited");

  await app.pressButton("Invite someone");

  expect(await app.findByText(/The Free plan includes 2 team members/)).toBeOnTheScreen();
});

test("Send again renews an expired invite, without its archived department", async () => {
  const company = await createTestCompany();
  company.server.clock.advanceTime(-8 * DAY_MS);
  const { email } = await inviteMember(company);
  await company.admin.client.archiveDepartment(company.departments[0]);
  const app = await renderManageRow(company.admin, "Staff");
  await app.findByText("Invite expired");

  await app.pressButton(`More actions for ${email}`);
  await app.pressButton("Send again");

  expect(await app.findByText("Invited")).toBeOnTheScreen();
  expect(await waitForEmail(email)).toMatchObject({ subject: "Join Test Clinic on Callboard" });
});

test("a revoked invite leaves the list after a confirmation", async () => {
  const company = await createTestCompany();
  const { email } = await inviteMember(company);
  const app = await renderManageRow(company.admin, "Staff");

  await app.pressButton(`More actions for ${email}`);
  await app.pressButton("Revoke invite");
  await app.pressButton("Revoke");

  expect(await app.findByText("It's just you so far")).toBeOnTheScreen();
});

test("after Pro expires, the members over the limit are marked read-only", async () => {
  const company = await createTestCompany();
  await addMember(company);
  await addMember(company, { displayName: "Lena Okafor" });
  const app = await renderManageRow(company.admin, "Staff");
  await app.findByText("Lena Okafor");

  await expireProPlan(company);

  expect(await app.findByRole("button", { name: "Read-only" })).toHaveTextContent(/Lena Okafor/);
});

test("a long list is searched by name, ignoring case and accents", async () => {
  const company = await createTestCompany();
  for (const displayName of ["Ana", "Ben", "Cy", "Dee", "Eli", "Fay", "José Núñez"]) {
    await addMember(company, { displayName });
  }
  const app = await renderManageRow(company.admin, "Staff");

  await app.typeText("Search by name or email", "NUNEZ");

  await waitFor(() => expect(app.getByRole("button", { name: "Active" })).toHaveTextContent(/José Núñez/));
});
