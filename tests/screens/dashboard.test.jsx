import { waitFor } from "@testing-library/react-native";
import { pairTestDisplay } from "../support/displayFixtures.js";
import { addMember, BILLING_DEPARTMENT, callNextToken, createTestCompany, issueTokens } from "../support/fixtures.js";
import { renderApp } from "../support/renderApp";

const MINUTE_MS = 60_000;

/** A reset hour 12 hours away keeps a token that was issued minutes ago in the current business date. */
async function renderDashboard(departmentFields) {
  const resetHour = (new Date().getUTCHours() + 12) % 24;
  const company = await createTestCompany({ resetHour, departments: [{ ...BILLING_DEPARTMENT, ...departmentFields }] });
  const app = await renderApp({ userId: company.admin.userId });
  await app.findByText("Billing");
  return { app, company, ...company.departments[0] };
}

function issueEarlierToken({ company, departmentId }, minuteCount) {
  company.server.clock.setTime(Date.now() - minuteCount * MINUTE_MS - 5000);
  return issueTokens(company.admin.client, departmentId, 1);
}

test("a department shows its longest wait", async () => {
  const dashboard = await renderDashboard();

  await issueEarlierToken(dashboard, 24);

  expect(await dashboard.app.findByLabelText("Longest wait: 24 min")).toBeOnTheScreen();
});

test("a department over its target wait is marked", async () => {
  const dashboard = await renderDashboard({ targetWaitMinutes: 15 });

  await issueEarlierToken(dashboard, 24);

  expect(await dashboard.app.findByText("Long wait")).toBeOnTheScreen();
});

test.each([30, null])("a wait of 24 minutes is not marked when targetWaitMinutes is %s", async (targetWaitMinutes) => {
  const dashboard = await renderDashboard({ targetWaitMinutes });

  await issueEarlierToken(dashboard, 24);

  await dashboard.app.findByLabelText("Longest wait: 24 min");
  expect(dashboard.app.queryByText("Long wait")).not.toBeOnTheScreen();
});

test("a called token appears with its counter", async () => {
  const { app, company, departmentId, counterIds } = await renderDashboard();
  await issueTokens(company.admin.client, departmentId, 1);

  await callNextToken(company.admin.client, counterIds[1]);

  await app.findByText("B001");
  expect(app.getByText("Counter 2")).toBeOnTheScreen();
});

test("field scenario 3: an admin frees a counter that a member holds", async () => {
  const { app, company, counterIds } = await renderDashboard();
  await (await addMember(company)).client.claimCounter({ counterId: counterIds[0] });

  await app.pressButton("1 of 2 counters open");
  await app.pressButton("Free up Counter 1");
  await app.pressButton("Free up counter");

  expect(await app.findByText("0 of 2 counters open")).toBeOnTheScreen();
});

test("the checklist disappears once a department, a display and a token exist", async () => {
  const { app, company, departmentId } = await renderDashboard();
  await app.findByText("1 of 3 done");

  await pairTestDisplay(company);
  await app.findByText("2 of 3 done");
  await issueTokens(company.admin.client, departmentId, 1);

  await waitFor(() => expect(app.queryByText("Get your queue running")).not.toBeOnTheScreen());
});

test.each(["Departments", "Staff", "Displays", "Printers", "Branding", "Plan"])(
  "the Dashboard leads to %s",
  async (name) => {
    const { app } = await renderDashboard();

    await app.pressElement("link", name);

    expect(await app.findByRole("heading", { name })).toBeOnTheScreen();
  },
);

test("the app reopens on the last tab", async () => {
  const { app } = await renderDashboard();
  await app.openTab("Issue");

  const restartedApp = await app.restartApp();

  expect(await restartedApp.findByRole("heading", { name: "Issue a token" })).toBeOnTheScreen();
});
