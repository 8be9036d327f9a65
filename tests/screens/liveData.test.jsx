import { addMember, createTestCompany, issueTokens, PHARMACY_DEPARTMENT } from "../support/fixtures.js";
import { renderIssueScreen } from "../support/queueScreens";

test("staff of more than 30 departments see the tokens of all of them, newest first", async () => {
  const company = await createTestCompany();
  const { departmentId: pharmacyId } = await company.admin.client.createDepartment({
    ...PHARMACY_DEPARTMENT,
    startNumber: 1,
    active: true,
  });
  const [{ departmentId: billingId }] = company.departments;
  const otherIds = Array.from({ length: 30 }, (_, index) => `department-${index}`);
  const staff = await addMember(company, { departmentIds: [billingId, ...otherIds, pharmacyId] });
  for (const departmentId of [billingId, pharmacyId, billingId]) await issueTokens(staff.client, departmentId, 1);

  const app = await renderIssueScreen(staff);

  await app.findByText("Recent tokens");
  expect(app.getAllByText(/^[BP]\d+$/).map(({ props }) => props.children)).toEqual(["B002", "P001", "B001"]);
});

test("staff of no department are told to ask an admin", async () => {
  const staff = await addMember(await createTestCompany(), { departmentIds: [] });

  const app = await renderIssueScreen(staff);

  expect(await app.findByText(/^Ask an admin/)).toBeOnTheScreen();
});
