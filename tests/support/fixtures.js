import { randomUUID } from "node:crypto";
import { parseQuerySnapshot, parseSnapshot } from "../../domain/documents.js";
import { selectFreePlanMemberIds } from "../../domain/plan.js";
import { getCompanyRefs, serializeFields } from "../../functions/src/core/documents.js";
import { createTestServer } from "./server.js";

export const BILLING_DEPARTMENT = { name: "Billing", prefix: "B", counterNames: ["Counter 1", "Counter 2"] };
export const PHARMACY_DEPARTMENT = { name: "Pharmacy", prefix: "P", counterNames: ["Window A"] };

export function createUniqueEmail() {
  return `user-${randomUUID().slice(0, 13)}@example.com`;
}

export async function readDocument(documentRef) {
  return parseSnapshot(await documentRef.get());
}

export async function readDocuments(query) {
  return parseQuerySnapshot(await query.get());
}

/** Creates an account with a verified email. Its `client` sends `companyId`, if given, with every action. */
export async function createTestUser(server, { email = createUniqueEmail(), companyId } = {}) {
  const { uid: userId } = await server.auth.createUser({ email, emailVerified: true });
  const claims = { email, email_verified: true };
  return { userId, email, claims, client: server.createClient({ userId, claims, companyId }) };
}

/**
 * Creates a company through the public actions, with one admin and the given departments.
 * Returns `{ server, companyId, refs, admin, departments }`; each department is `{ departmentId, counterIds }`.
 */
export async function createTestCompany({
  server = createTestServer(),
  name = "Test Clinic",
  timeZone = "UTC",
  resetHour = 0,
  plan = "pro",
  departments = [BILLING_DEPARTMENT],
} = {}) {
  const user = await createTestUser(server);
  const { companyId } = await user.client.createCompany({ name, timeZone, resetHour, displayName: "Priya Nair" });
  const admin = { ...user, client: server.createClient({ ...user, companyId }) };
  const refs = getCompanyRefs(server.db, companyId);
  await refs.company.update({ plan });

  const createdDepartments = [];
  for (const department of departments) {
    createdDepartments.push(await admin.client.createDepartment({ startNumber: 1, active: true, ...department }));
  }
  return { server, companyId, refs, admin, departments: createdDepartments };
}

/** Adds a member to a test company with the Admin SDK: by default active staff of every department. */
export async function addMember({ server, companyId, refs, departments }, fields = {}) {
  const user = await createTestUser(server, { companyId });
  const member = {
    userId: user.userId,
    companyId,
    email: user.email,
    displayName: "Tom Becker",
    role: "staff",
    departmentIds: departments.map(({ departmentId }) => departmentId),
    status: "active",
    invitedAt: server.clock.getCurrentTime() + 1,
    ...fields,
  };
  await refs.members.doc(user.userId).set(serializeFields(member));
  await server.db.doc(`users/${user.userId}`).set({ companyId });
  await refs.company.update({ "freePlanScope.members": selectFreePlanMemberIds(await readDocuments(refs.members)) });
  return user;
}

/** Issues `count` tokens one after another and returns their results. */
export async function issueTokens(client, departmentId, count, fields = {}) {
  const results = [];
  while (results.length < count) {
    results.push(await client.issueToken({ requestId: randomUUID(), departmentId, ...fields }));
  }
  return results;
}

export function callNextToken(client, counterId) {
  return client.callNextToken({ requestId: randomUUID(), counterId });
}
