export const scenes = {
  async admin({ createCompany, pairDisplay, openDevice, capture }) {
    const company = await createCompany({ hasActivity: false });
    await pairDisplay(company);
    const page = await openDevice({ user: company.admin });
    await page.getByRole("tab", { name: "Manage" }).click();
    await page.getByText("is online").waitFor();
    await capture(page);
  },

  async staff({ createCompany, openDevice, capture }) {
    const { staff } = await createCompany({ departmentCount: 1, hasActivity: false });
    const page = await openDevice({ user: staff[0] });
    await page.getByRole("tab", { name: "Settings" }).click();
    await page.getByText("Staff · ").waitFor();
    await capture(page);
  },
};
