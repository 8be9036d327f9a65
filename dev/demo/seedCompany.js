import { moment } from "../../domain/moment.js";
import { getCompanyRefs } from "../../functions/src/core/documents.js";
import { createTestUser } from "../../tests/support/fixtures.js";
import { createTestServer } from "../../tests/support/server.js";
import { ACTIVITY_DURATION_MS, seedActivity } from "./seedActivity.js";

async function createAdmin(server, { profile, email, timeZone }) {
  // The seeded activity lasts under an hour, and must not span a day close.
  const resetHour = moment.tz(timeZone).hour() === 0 ? 4 : 0;
  const user = await createTestUser(server, { email });
  const settings = { name: profile.name, timeZone, resetHour, displayName: profile.adminName };
  const { companyId } = await user.client.createCompany(settings);
  return { companyId, admin: { ...user, client: server.createClient({ ...user, companyId }) } };
}

async function addStaffMember({ server, companyId, admin }, { email, displayName, departmentIds }) {
  const user = await createTestUser(server, { email, companyId });
  const { inviteId } = await admin.client.inviteMember({ email: user.email, role: "staff", departmentIds });
  await user.client.acceptInvite({ inviteId, displayName });
  return user;
}

/**
 * Creates a company from `profile` by running the server's actions in this process. The result is that of
 * createTestCompany, plus `staff`. `createEmail(displayName)` gives each member's address, which is otherwise unique.
 */
export async function seedCompany({
  profile,
  timeZone,
  createEmail,
  plan = "pro",
  departmentCount = plan === "pro" ? profile.departments.length : 1,
  hasActivity = true,
}) {
  const server = createTestServer({ nowMs: Date.now() - ACTIVITY_DURATION_MS });
  const { companyId, admin } = await createAdmin(server, {
    profile,
    timeZone,
    email: createEmail?.(profile.adminName),
  });
  const refs = getCompanyRefs(server.db, companyId);
  // No action grants Pro without a purchase; an operator sets this field in the same way.
  await refs.company.update({ plan });

  const company = { server, companyId, refs, admin, departments: [], staff: [] };
  for (const [index, settings] of profile.departments.slice(0, departmentCount).entries()) {
    server.clock.advanceTime(1);
    const department = { ...settings, ...(await admin.client.createDepartment({ ...settings, active: true })) };
    const displayName = profile.staffNames[index];
    const member = { email: createEmail?.(displayName), displayName, departmentIds: [department.departmentId] };
    company.departments.push(department);
    company.staff.push(await addStaffMember(company, member));
  }

  if (hasActivity) await seedActivity(company, profile.customers);
  server.clock.setTime(undefined);
  return company;
}

/** Pairs a new display with a seeded company, and returns `{ displayId, customToken }`. */
export async function pairDisplay({ server, admin, departments }, settings) {
  const device = server.createClient();
  const { pairingId, pairingSecret, pairingCode } = await device.createPairingCode();
  const departmentIds = departments.map(({ departmentId }) => departmentId);
  const { displayId } = await admin.client.addDisplay({ pairingCode, departmentIds, layout: "split", ...settings });
  const { customToken } = await device.pairDisplay({ pairingId, pairingSecret });
  return { displayId, customToken };
}
