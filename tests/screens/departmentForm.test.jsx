import { fireEvent } from "@testing-library/react-native";
import { expireProPlan } from "../support/accountFixtures.js";
import { renderDepartments } from "../support/departmentScreens";
import {
  BILLING_DEPARTMENT,
  callNextToken,
  issueTokens,
  PHARMACY_DEPARTMENT,
  readDocuments,
} from "../support/fixtures.js";

async function fillNewDepartment(app, { name = "Pharmacy", prefix = "P" } = {}) {
  await app.pressButton("Add department");
  await app.typeText("Department name", name);
  await app.typeText("Prefix", prefix);
}

async function saveDepartment(app) {
  await app.pressButton("Save department");
  await app.findByRole("heading", { name: "Departments" });
}

test("a new department with a lowercase prefix is listed with its counters and first label", async () => {
  const { app } = await renderDepartments({ departments: [] });
  await fillNewDepartment(app, { prefix: " ph" });
  await app.typeText("Start number", "100");
  await app.pressButton("Add counter");

  await saveDepartment(app);

  expect(await app.findByText("2 counters · starts at PH100")).toBeOnTheScreen();
});

test("a double tap on Save sends one request", async () => {
  const { app } = await renderDepartments({ departments: [] });
  await fillNewDepartment(app);
  const saveButton = app.getByRole("button", { name: "Save department" });
  const fetchSpy = jest.spyOn(globalThis, "fetch");

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await app.findByText("1 counter · starts at P001");
  expect(fetchSpy.mock.calls.filter(([, options]) => options?.body?.includes?.("createDepartment"))).toHaveLength(1);
  fetchSpy.mockRestore();
});

test("a refusal that arrives after the form was left is shown in a toast", async () => {
  const { app } = await renderDepartments();
  await fillNewDepartment(app, { prefix: "B" });
  const backButton = app.getByRole("button", { name: "Back" });

  fireEvent.press(app.getByRole("button", { name: "Save department" }));
  fireEvent.press(backButton);

  expect(await app.findByText("Not saved. Billing already uses this prefix.")).toBeOnTheScreen();
});

test("each invalid field gets its own message", async () => {
  const { app } = await renderDepartments();
  await fillNewDepartment(app, { name: " ", prefix: "P1" });
  await app.typeText("Start number", "1000");
  await app.typeText("Name of counter 1", "x".repeat(21));

  await app.pressButton("Save department");

  expect(await app.findByText("Enter a department name.")).toBeOnTheScreen();
  expect(app.getByText("Use 1 to 3 letters, A to Z.")).toBeOnTheScreen();
  expect(app.getByText("Enter a whole number from 1 to 999.")).toBeOnTheScreen();
  expect(app.getByText("Use at most 20 characters.")).toBeOnTheScreen();
});

test("a duplicate prefix names the other department and keeps the typed text", async () => {
  const { app } = await renderDepartments();
  await fillNewDepartment(app, { name: "Blood tests", prefix: "b" });

  await app.pressButton("Save department");

  expect(await app.findByText("Billing already uses this prefix.")).toBeOnTheScreen();
  expect(app.getByLabelText("Department name")).toHaveDisplayValue("Blood tests");
});

test("editing stores the active, priority and target wait settings", async () => {
  const { app, company } = await renderDepartments();
  await app.pressButton(/^Billing/);
  await app.pressElement("switch", "Active");
  await app.pressElement("switch", "Priority tokens");
  await app.typeText("Head start in minutes", "20");
  await app.typeText("Target wait in minutes", "10");

  await saveDepartment(app);

  expect(await readDocuments(company.refs.departments)).toMatchObject([
    { active: false, isPriorityEnabled: true, priorityOffsetMinutes: 20, targetWaitMinutes: 10 },
  ]);
});

test("removing one counter and renaming another keeps the renamed counter's id", async () => {
  const { app, company } = await renderDepartments();
  await app.pressButton(/^Billing/);
  await app.typeText("Name of counter 2", "Window A");
  await app.pressButton("Remove counter 1");

  await saveDepartment(app);

  expect(await readDocuments(company.refs.counters)).toMatchObject([
    { id: company.departments[0].counterIds[1], name: "Window A" },
  ]);
});

test("removing a counter that holds a token is refused with the counter's name", async () => {
  const { app, company } = await renderDepartments();
  const [{ departmentId, counterIds }] = company.departments;
  await issueTokens(company.admin.client, departmentId, 1);
  await callNextToken(company.admin.client, counterIds[0]);
  await app.pressButton(/^Billing/);
  await app.pressButton("Remove counter 1");

  await app.pressButton("Save department");

  expect(await app.findByText("Counter 1 still has a token. Finish that token first.")).toBeOnTheScreen();
});

test("Keep editing cancels Back and keeps the typed text", async () => {
  const { app } = await renderDepartments();
  await fillNewDepartment(app);

  await app.pressButton("Back");
  await app.pressButton("Keep editing");

  expect(app.getByLabelText("Department name")).toHaveDisplayValue("Pharmacy");
});

test("Discard changes leaves the form", async () => {
  const { app } = await renderDepartments();
  await fillNewDepartment(app);

  await app.pressButton("Back");
  await app.pressButton("Discard changes");

  expect(await app.findByRole("heading", { name: "Departments" })).toBeOnTheScreen();
});

test("Back leaves an unchanged form without a question", async () => {
  const { app } = await renderDepartments();
  await app.pressButton(/^Billing/);
  await app.findByRole("heading", { name: "Edit department" });

  await app.pressButton("Back");

  expect(await app.findByRole("heading", { name: "Departments" })).toBeOnTheScreen();
});

test("a PLAN_LIMIT refusal of Save opens Plan", async () => {
  const { app, company } = await renderDepartments();
  await fillNewDepartment(app);
  await expireProPlan(company);

  await app.pressButton("Save department");

  expect(await app.findByRole("heading", { name: "Plan" })).toBeOnTheScreen();
});

test("a department beyond the Free limit is read-only", async () => {
  const { app, company } = await renderDepartments({ departments: [BILLING_DEPARTMENT, PHARMACY_DEPARTMENT] });
  await expireProPlan(company);

  await app.pressButton(/^Pharmacy/);

  expect(await app.findByText("Read-only on the Free plan")).toBeOnTheScreen();
  expect(app.queryByRole("button", { name: "Save department" })).toBeNull();
});
