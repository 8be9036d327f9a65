import { addMember, createTestCompany, issueTokens, PHARMACY_DEPARTMENT } from "../support/fixtures.js";
import { renderCounter, renderIssueScreen } from "../support/queueScreens";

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

test("saved data does not grow with each business date", async () => {
  const { app, company, staff, departmentId } = await renderCounter();
  const firstDayApp = await app.restartApp();
  await firstDayApp.findByText("B001");
  const keyCount = app.platform.storage.values.size;

  company.server.clock.advanceTime(24 * 60 * 60 * 1000);
  await issueTokens(staff.client, departmentId, 2);
  await staff.client.claimCounter({ counterId: company.departments[0].counterIds[0] });
  await firstDayApp.findByText("B002");
  await firstDayApp.stopApp();

  expect(app.platform.storage.values.size).toBe(keyCount);
});
