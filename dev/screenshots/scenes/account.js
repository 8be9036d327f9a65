async function openRow(openDevice, user, tabName, rowName) {
  const page = await openDevice({ user });
  await page.getByRole("tab", { name: tabName }).click();
  await page.getByRole("button", { name: rowName }).click();
  return page;
}

export const scenes = {
  async staff({ createCompany, openDevice, capture }) {
    const company = await createCompany({ departmentCount: 1, hasActivity: false });
    const page = await openRow(openDevice, company.staff[0], "Settings", /^Account/);
    await capture(page);

    await page.getByLabel("Your name").fill("");
    await page.getByRole("button", { name: "Save name" }).click();
    await capture(page, "invalid");

    await page.getByRole("button", { name: "Leave company" }).click();
    await capture(page, "leave");
  },

  async admin({ createCompany, openDevice, capture }) {
    const { admin, staff } = await createCompany({ departmentCount: 1, hasActivity: false });
    const page = await openRow(openDevice, admin, "Manage", /^Account/);
    await page.getByText("You are the only admin").waitFor();
    await capture(page, "last-admin");

    await admin.client.removeMember({ userId: staff[0].userId });
    await page.getByRole("button", { name: "Delete company" }).waitFor();
    await capture(page, "sole-member");

    await page.getByRole("button", { name: "Delete account" }).click();
    await capture(page, "delete");
  },

  async companySettings({ createCompany, openDevice, capture }) {
    const { admin, staff } = await createCompany({ departmentCount: 1, hasActivity: false });
    const page = await openRow(openDevice, admin, "Manage", /^Company settings/);
    await page.getByRole("button", { name: "Open Staff" }).waitFor();
    await capture(page);

    await admin.client.removeMember({ userId: staff[0].userId });
    await page.getByRole("button", { name: /^New day starts at/ }).click();
    await page.getByRole("radio", { name: "02:00" }).click();
    await capture(page, "changed");

    await page.getByRole("button", { name: "Delete company" }).click();
    await capture(page, "delete");
  },
};
