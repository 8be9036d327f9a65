import { createInvitedUser } from "../../../tests/support/accountFixtures.js";
import { createUniqueEmail } from "../../../tests/support/fixtures.js";

export const scenes = {
  async welcome({ openDevice, capture }) {
    const page = await openDevice();
    await page.getByLabel("Work email").waitFor();
    await capture(page);

    await page.getByLabel("Work email").fill(createUniqueEmail());
    await page.getByRole("button", { name: "Email me a code" }).click();
    await page.getByLabel("6-digit code").fill("000 000");
    await page.getByText("That code is not right").waitFor();
    await capture(page, "wrong-code");
  },

  async signedOut({ createCompany, openDevice, capture }) {
    const { admin, staff } = await createCompany({ departmentCount: 1, hasActivity: false });
    const page = await openDevice({ user: staff[0] });
    await page.getByRole("tab", { name: "Settings" }).waitFor();
    await admin.client.updateMember({ userId: staff[0].userId, status: "disabled" });
    await page.getByText("You were signed out").waitFor();
    await capture(page);
  },

  async createCompany({ profile, createUser, openDevice, capture }) {
    const page = await openDevice({ user: await createUser() });
    await page.getByLabel("Company name").fill(profile.name);
    await capture(page);

    await page.getByRole("button", { name: "Time zone" }).click();
    await page.getByLabel("Search by city").fill("san");
    await capture(page, "time-zone");
  },

  async joinCompany({ createCompany, openDevice, capture }) {
    const company = await createCompany({ departmentCount: 1, hasActivity: false });
    const user = await createInvitedUser(company);
    const page = await openDevice({ user });
    await page.getByRole("button", { name: "Join" }).waitFor();
    await capture(page);

    await company.server.db.doc(`invites/${user.inviteId}`).update({ expiresAt: new Date(0) });
    await page.reload();
    await page.getByText("This invite has expired").waitFor();
    await capture(page, "expired");
  },
};
