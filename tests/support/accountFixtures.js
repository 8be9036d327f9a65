import { createTestUser, createUniqueEmail } from "./fixtures.js";

export const DAY_MS = 24 * 60 * 60 * 1000;

/** Invites a new address to a test company as staff of every department. Returns `{ inviteId, email }`. */
export async function inviteMember({ admin, departments }, fields = {}) {
  const departmentIds = departments.map(({ departmentId }) => departmentId);
  const parameters = { email: createUniqueEmail(), role: "staff", departmentIds, ...fields };
  const { inviteId } = await admin.client.inviteMember(parameters);
  return { inviteId, email: parameters.email };
}

/** Creates an account with no company and invites it. Returns the user with its `inviteId`. */
export async function createInvitedUser(company, fields = {}) {
  const user = await createTestUser(company.server);
  const { inviteId } = await inviteMember(company, { email: user.email, ...fields });
  return { ...user, inviteId };
}

export function expireProPlan({ server, refs }) {
  return refs.company.update({ planExpiresAt: new Date(server.clock.getCurrentTime() - 1) });
}

/** Waits for parallel requests and counts their outcomes: "OK", or the refusal's reason. */
export async function countOutcomes(requests) {
  const counts = {};
  for (const { status, reason: error } of await Promise.allSettled(requests)) {
    const outcome = status === "fulfilled" ? "OK" : (error.reason ?? error.message);
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
