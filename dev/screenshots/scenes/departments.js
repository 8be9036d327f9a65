import { expireProPlan } from "../../../tests/support/accountFixtures.js";

async function openDepartments(openDevice, { admin }) {
  const page = await openDevice({ user: admin });
  await page.getByRole("tab", { name: "Manage" }).click();
  await page.getByRole("button", { name: /^Departments/ }).click();
  await page.getByRole("button", { name: "Add department" }).waitFor();
  return page;
}

export const scenes = {
  async list({ createCompany, openDevice, capture }) {
    const company = await createCompany({ hasActivity: false });
    const page = await openDepartments(openDevice, company);
    await capture(page);

    await page.getByRole("button", { name: "More actions" }).last().click();
    await capture(page, "menu");

    await page.getByRole("button", { name: "Delete department" }).click();
    await capture(page, "delete");

    await page.getByRole("button", { name: "Cancel" }).click();
    await expireProPlan(company);
    await page.getByRole("button", { name: "See plans" }).waitFor();
    await capture(page, "read-only");

    await page.getByRole("button", { name: "More actions" }).first().click();
    await page.getByRole("button", { name: "Close queue" }).click();
    await page.getByRole("heading", { name: "queue?" }).waitFor();
    await page.getByRole("button", { name: "Close queue" }).click();
    await page.getByText("queue was closed").waitFor();
    await capture(page, "closed");
  },

  async create({ createCompany, openDevice, capture }) {
    const page = await openDepartments(openDevice, await createCompany({ departmentCount: 0, hasActivity: false }));
    await capture(page, "empty");

    await page.getByRole("button", { name: "Add department" }).click();
    await capture(page);

    await page.getByLabel("Prefix").fill("B2");
    await page.getByRole("button", { name: "Save department" }).click();
    await capture(page, "invalid");
  },

  async edit({ createCompany, openDevice, capture }) {
    const company = await createCompany({ departmentCount: 1, hasActivity: false });
    const page = await openDepartments(openDevice, company);
    await page.getByRole("button", { name: "starts at" }).click();
    await capture(page);

    await page.getByRole("switch", { name: "Priority tokens" }).click();
    await page.getByLabel("Target wait in minutes").fill("15");
    await capture(page, "service");
  },
};
