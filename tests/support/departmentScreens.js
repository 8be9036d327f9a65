import { createTestCompany } from "./fixtures.js";
import { renderApp } from "./renderApp";

/** Opens Departments as the admin of a new test company. `options` are those of createTestCompany. */
export async function renderDepartments(options) {
  const company = await createTestCompany(options);
  const app = await renderApp({ userId: company.admin.userId });
  await app.openTab("Manage");
  await app.pressButton(/^Departments/);
  await app.findByRole("button", { name: "Add department" });
  return { app, company };
}
