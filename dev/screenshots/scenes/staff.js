import { DAY_MS, expireProPlan, inviteMember } from "../../../tests/support/accountFixtures.js";
import { addMember } from "../../../tests/support/fixtures.js";

const LONGEST_EMAIL = "bartholomew.montgomery-wolfeschlegelstein@northwestern-metropolitan-health.example";

async function openStaff(openDevice, { admin }) {
  const page = await openDevice({ user: admin });
  await page.getByRole("tab", { name: "Manage" }).click();
  await page.getByRole("button", { name: /^Staff/ }).click();
  await page.getByRole("button", { name: "Invite someone" }).waitFor();
  return page;
}

export const scenes = {
  async list({ createCompany, openDevice, capture, isLongest }) {
    const company = await createCompany({ hasActivity: false });
    await inviteMember(company, { email: isLongest ? LONGEST_EMAIL : "sam@riverside.example" });
    company.server.clock.advanceTime(-9 * DAY_MS);
    await inviteMember(company, { email: "noor@riverside.example", role: "admin" });
    company.server.clock.setTime(undefined);
    await company.admin.client.updateMember({ userId: company.staff[2].userId, status: "disabled" });
    const page = await openStaff(openDevice, company);
    await capture(page);

    await page.getByRole("button", { name: "More actions" }).first().click();
    await capture(page, "invite-menu");

    await page.getByRole("button", { name: "Revoke invite" }).click();
    await capture(page, "revoke");

    await page.getByRole("button", { name: "Cancel" }).click();
    await addMember(company, { displayName: "Ana Costa" });
    await addMember(company, { displayName: "Ben Adler" });
    await expireProPlan(company);
    await page.getByText("On the Free plan").waitFor();
    await capture(page, "read-only");

    await page.getByLabel("Search by name or email").fill("zzz");
    await capture(page, "no-match");
  },

  async invite({ createCompany, openDevice, capture }) {
    const company = await createCompany({ hasActivity: false });
    for (const { userId } of company.staff) await company.admin.client.removeMember({ userId });
    const page = await openStaff(openDevice, company);
    await capture(page, "empty");

    await page.getByRole("button", { name: "Invite someone" }).click();
    await capture(page);

    await page.getByLabel("Email", { exact: true }).fill("sam@riverside");
    await page.getByRole("checkbox").first().click();
    await page.getByRole("button", { name: "Send invite" }).click();
    await capture(page, "invalid");
  },

  async member({ createCompany, openDevice, capture, profile }) {
    const company = await createCompany({ hasActivity: false });
    const page = await openStaff(openDevice, company);
    await page.getByRole("button", { name: "(you)" }).click();
    await capture(page, "last-admin");

    await page.getByRole("button", { name: "Back" }).last().click();
    await page.getByRole("button", { name: profile.staffNames[1] }).click();
    await capture(page);

    await page.getByRole("button", { name: "Disable member" }).click();
    await capture(page, "disable");

    await page.getByRole("button", { name: "Disable", exact: true }).click();
    await page.getByRole("button", { name: "Enable member" }).waitFor();
    await expireProPlan(company);
    await page.getByText("Read-only on the Free plan").waitFor();
    await capture(page, "read-only");
  },
};
