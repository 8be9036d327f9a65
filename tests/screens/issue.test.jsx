import { fireEvent, waitFor } from "@testing-library/react-native";
import {
  addMember,
  BILLING_DEPARTMENT,
  createTestCompany,
  issueTokens,
  PHARMACY_DEPARTMENT,
  readDocument,
  readDocuments,
} from "../support/fixtures.js";
import { DAY_MS } from "../support/queueFixtures.js";
import { issueOnScreen, renderIssueScreen } from "../support/queueScreens";
import { renderApp } from "../support/renderApp";
import { createTestServer } from "../support/server.js";

async function renderNewCompany(companyOptions) {
  const company = await createTestCompany(companyOptions);
  return { company, app: await renderIssueScreen(company.admin) };
}

test("acceptance check 2: three tokens are B001, B002 and B003, and 3 are waiting", async () => {
  const { app } = await renderNewCompany();

  const labels = [await issueOnScreen(app), await issueOnScreen(app), await issueOnScreen(app)];

  expect(labels).toEqual(["B001", "B002", "B003"]);
  expect(await app.findByText("3 waiting")).toBeOnTheScreen();
});

test("acceptance check 3: two devices that issue at once get distinct consecutive numbers", async () => {
  const { company, app: firstApp } = await renderNewCompany();
  const apps = [firstApp, await renderIssueScreen(await addMember(company))];
  const buttons = [];
  for (const app of apps)
    buttons.push(await app.findByRole("button", { name: "Issue Billing token", disabled: false }));

  buttons.forEach((button) => fireEvent.press(button));

  const labels = new Map();
  await waitFor(() => {
    for (const app of apps) labels.set(app, app.queryByLabelText(/^Issued token/)?.props.children ?? labels.get(app));
    expect([...labels.values()].sort()).toEqual(["B001", "B002"]);
  });
});

test("acceptance check 10: the reset cancels a waiting token as day closed, and numbers restart", async () => {
  const server = createTestServer({ nowMs: Date.now() - DAY_MS });
  const company = await createTestCompany({ server, departments: [{ ...BILLING_DEPARTMENT, startNumber: 100 }] });
  const [{ tokenId }] = await issueTokens(company.admin.client, company.departments[0].departmentId, 2);
  const app = await renderIssueScreen(company.admin);
  await app.findByText("2 waiting");

  const label = await issueOnScreen(app);

  expect(label).toBe("B100");
  await app.findByText("1 waiting");
  expect(await readDocument(company.refs.tokens.doc(tokenId))).toMatchObject({
    status: "cancelled",
    cancelReason: "day closed",
  });
});

test("a double tap issues one token", async () => {
  const { app, company } = await renderNewCompany();
  const button = await app.findByRole("button", { name: "Issue Billing token", disabled: false });

  fireEvent.press(button);
  fireEvent.press(button);

  await app.pressButton("Done");
  expect(await readDocuments(company.refs.tokens)).toHaveLength(1);
});

test("a tap that follows the closing of the issued number at once issues nothing", async () => {
  const { app } = await renderNewCompany();

  await issueOnScreen(app);

  expect(app.getByRole("button", { name: "Issue Billing token" })).toBeDisabled();
});

test("the name and note go with one token only", async () => {
  const { app, company } = await renderNewCompany();
  await app.typeText("Customer name", "  Maria   López ");
  await app.typeText("Note", "Insurance claim");

  await issueOnScreen(app);
  await issueOnScreen(app);

  expect(await readDocuments(company.refs.tokens.orderBy("number"))).toMatchObject([
    { customerName: "Maria López", note: "Insurance claim" },
    { customerName: null, note: null },
  ]);
});

test("an over-long name is refused beside its field and kept", async () => {
  const { app, company } = await renderNewCompany();
  await app.typeText("Customer name", "N".repeat(41));

  await app.pressButton("Issue Billing token");

  await app.findByText("Use at most 40 characters.");
  expect(app.getByLabelText("Customer name")).toHaveDisplayValue("N".repeat(41));
  expect(await readDocuments(company.refs.tokens)).toEqual([]);
});

test("the issued number closes by itself", async () => {
  const { app } = await renderNewCompany();

  await app.pressButton("Issue Billing token");
  await app.findByText("Token issued");

  await waitFor(() => expect(app.queryByText("Token issued")).not.toBeOnTheScreen());
});

test("an inactive department has no button", async () => {
  const { app } = await renderNewCompany({
    departments: [BILLING_DEPARTMENT, { ...PHARMACY_DEPARTMENT, active: false }],
  });

  await app.findByRole("button", { name: "Issue Billing token" });

  expect(app.queryByRole("button", { name: "Issue Pharmacy token" })).not.toBeOnTheScreen();
});

test("a receptionist cancels a recent token without a counter", async () => {
  const { app } = await renderNewCompany();
  await issueOnScreen(app);

  await app.pressButton("Options for B001");
  await app.pressButton("Cancel token");
  await app.findByText("Cancel B001?");
  await app.pressButton("Cancel token");

  expect(await app.findByText("Cancelled")).toBeOnTheScreen();
});

test("the priority switch is absent until a department enables priority", async () => {
  const { app } = await renderNewCompany();

  await app.findByRole("button", { name: "Issue Billing token" });

  expect(app.queryByRole("switch", { name: "Priority" })).not.toBeOnTheScreen();
});

test("the priority switch applies to one token only", async () => {
  const { app, company } = await renderNewCompany({
    departments: [{ ...BILLING_DEPARTMENT, isPriorityEnabled: true }],
  });

  await app.pressElement("switch", "Priority");
  await issueOnScreen(app);
  await issueOnScreen(app);

  expect(await readDocuments(company.refs.tokens.orderBy("number"))).toMatchObject([
    { isPriority: true },
    { isPriority: false },
  ]);
});

test("a department's button shows the wait estimate once there is enough data", async () => {
  const { app, company } = await renderNewCompany();
  const [{ departmentId, counterIds }] = company.departments;
  await issueTokens(company.admin.client, departmentId, 2);
  await app.findByText("2 waiting");

  await company.refs.queueStats
    .doc(departmentId)
    .update({ openCounterIds: [counterIds[0]], recentServiceSecs: Array(20).fill(300) });

  expect(await app.findByText(/^2 waiting · \d+–\d+ min$/)).toBeOnTheScreen();
});

test("a token issued as soon as the screen opens has a wait estimate", async () => {
  const company = await createTestCompany();
  const [{ departmentId, counterIds }] = company.departments;
  await issueTokens(company.admin.client, departmentId, 2);
  await company.refs.queueStats
    .doc(departmentId)
    .update({ openCounterIds: [counterIds[0]], recentServiceSecs: Array(20).fill(300) });
  const app = await renderApp({ userId: company.admin.userId });
  await app.findByText("Billing");

  await app.openTab("Issue");
  await app.pressButton("Issue Billing token");

  expect(await app.findByText(/^2 ahead · \d+–\d+ min$/)).toBeOnTheScreen();
});

test("after Pro expires, a department over the limit leads to Plan", async () => {
  const { app, company } = await renderNewCompany({ departments: [BILLING_DEPARTMENT, PHARMACY_DEPARTMENT] });
  await company.refs.company.update({ planExpiresAt: new Date(0) });
  await app.findByText("Read-only");

  await app.pressButton("Issue Pharmacy token");

  expect(await app.findByRole("heading", { name: "Plan" })).toBeOnTheScreen();
});
