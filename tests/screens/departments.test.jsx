import { waitFor } from "@testing-library/react-native";
import { expireProPlan } from "../support/accountFixtures.js";
import { renderDepartments } from "../support/departmentScreens";
import {
  BILLING_DEPARTMENT,
  issueTokens,
  PHARMACY_DEPARTMENT,
  readDocument,
  readDocuments,
} from "../support/fixtures.js";

const TWO_DEPARTMENTS = { departments: [BILLING_DEPARTMENT, PHARMACY_DEPARTMENT] };

async function selectMenuAction(app, departmentName, label) {
  await app.pressButton(`More actions for ${departmentName}`);
  await app.pressButton(label);
}

test("acceptance check 7: adding a second department on the Free plan opens Plan", async () => {
  const { app } = await renderDepartments({ plan: "free" });

  await app.pressButton("Add department");

  expect(await app.findByRole("heading", { name: "Plan" })).toBeOnTheScreen();
});

test("Move up changes the listed order", async () => {
  const { app } = await renderDepartments(TWO_DEPARTMENTS);

  await selectMenuAction(app, "Pharmacy", "Move up");

  await waitFor(() => expect(app.getAllByText(/^(Billing|Pharmacy)$/)[0]).toHaveTextContent("Pharmacy"));
});

test("after Pro expires, moving a read-only department to the top makes the other one read-only", async () => {
  const { app, company } = await renderDepartments(TWO_DEPARTMENTS);
  await expireProPlan(company);
  expect(await app.findByRole("button", { name: "Read-only" })).toHaveTextContent(/Pharmacy/);

  await selectMenuAction(app, "Pharmacy", "Move up");

  await waitFor(() => expect(app.getByRole("button", { name: "Read-only" })).toHaveTextContent(/Billing/));
});

test("Close queue cancels the waiting tokens after a confirmation", async () => {
  const { app, company } = await renderDepartments();
  await issueTokens(company.admin.client, company.departments[0].departmentId, 1);

  await selectMenuAction(app, "Billing", "Close queue");
  await app.findByRole("heading", { name: "Close the Billing queue?" });
  await app.pressButton("Close queue");

  await app.findByText("The Billing queue was closed.");
  expect(await readDocuments(company.refs.tokens)).toMatchObject([
    { status: "cancelled", cancelReason: "queue closed" },
  ]);
});

test("deleting a department archives it", async () => {
  const { app, company } = await renderDepartments();

  await selectMenuAction(app, "Billing", "Delete department");
  await app.findByRole("heading", { name: "Delete Billing?" });
  await app.pressButton("Delete department");

  await app.findByText("No departments yet");
  expect(await readDocuments(company.refs.departments)).toMatchObject([{ name: "Billing", archived: true }]);
});

test("deleting a department with a waiting token asks to close the queue first", async () => {
  const { app, company } = await renderDepartments();
  const [{ tokenId }] = await issueTokens(company.admin.client, company.departments[0].departmentId, 1);

  await selectMenuAction(app, "Billing", "Delete department");
  await app.findByRole("heading", { name: "Delete Billing?" });
  await app.pressButton("Delete department");
  await app.findByRole("heading", { name: "Close the queue first" });
  expect(await readDocument(company.refs.tokens.doc(tokenId))).toMatchObject({ status: "waiting" });
  await app.pressButton("Close queue and delete");

  expect(await app.findByText("No departments yet")).toBeOnTheScreen();
});
