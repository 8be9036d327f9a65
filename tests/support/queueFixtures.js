import { randomUUID } from "node:crypto";
import { createToken, projectToken } from "../../domain/tokens.js";
import { serializeFields } from "../../functions/src/core/documents.js";
import {
  addMember,
  BILLING_DEPARTMENT,
  callNextToken,
  createTestCompany,
  issueTokens,
  PHARMACY_DEPARTMENT,
  readDocument,
  readDocuments,
} from "./fixtures.js";
import { createTestServer } from "./server.js";

export const MINUTE_MS = 60 * 1000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
export const START_DATE = "2040-03-05";
export const START_TIME_MS = Date.parse(`${START_DATE}T09:00:00Z`);

/**
 * A company whose clock stands still, with Billing (two counters), Pharmacy (one) and a staff member of both.
 * `departmentId`, `counterId` and `secondCounterId` are Billing's; `billingSettings` overrides its settings.
 */
export async function createTestQueue({ nowMs = START_TIME_MS, projectId, billingSettings, ...settings } = {}) {
  const server = createTestServer({ nowMs, projectId });
  const departments = [{ ...BILLING_DEPARTMENT, ...billingSettings }, PHARMACY_DEPARTMENT];
  const company = await createTestCompany({ server, departments, ...settings });
  const [{ departmentId, counterIds }, pharmacy] = company.departments;
  const staff = await addMember(company);
  return { ...company, staff, departmentId, counterId: counterIds[0], secondCounterId: counterIds[1], pharmacy };
}

export function sendTokenAction({ client }, actionName, tokenId, parameters = {}) {
  return client[actionName]({ requestId: randomUUID(), tokenId, ...parameters });
}

export async function issueToken({ staff, departmentId }, fields) {
  const [result] = await issueTokens(staff.client, departmentId, 1, fields);
  return result;
}

const ACTIONS_BY_STATUS = {
  waiting: [],
  called: ["callToken"],
  serving: ["callToken", "serveToken"],
  done: ["callToken", "serveToken", "completeToken"],
  no_show: ["callToken", "markNoShow"],
  cancelled: ["cancelToken"],
};

/** Issues a Billing token and has the staff member bring it to `status` at the first counter. Returns its id. */
export async function createTokenWithStatus(queue, status) {
  const { tokenId } = await issueToken(queue);
  for (const actionName of ACTIONS_BY_STATUS[status]) {
    await sendTokenAction(queue.staff, actionName, tokenId, { counterId: queue.counterId });
  }
  return tokenId;
}

/** Calls, serves and completes the next token at the first counter. Returns its label. */
export async function serveNextToken({ server, staff, counterId }, serviceDurationMs) {
  const { tokenId, label } = await callNextToken(staff.client, counterId);
  await sendTokenAction(staff, "serveToken", tokenId);
  if (serviceDurationMs) server.clock.advanceTime(serviceDurationMs);
  await sendTokenAction(staff, "completeToken", tokenId);
  return label;
}

/** Calls updateDepartment with the stored settings and counters, except for `changes`. */
export async function updateDepartment({ admin, refs }, departmentId, changes) {
  const department = await readDocument(refs.departments.doc(departmentId));
  const counters = (await readDocuments(refs.counters.where("departmentId", "==", departmentId)))
    .sort((a, b) => a.sortOrder - b.sortOrder)
    .map(({ id, name }) => ({ counterId: id, name }));
  return admin.client.updateDepartment({ ...department, departmentId, counters, ...changes });
}

/** Writes `count` waiting Billing tokens of START_DATE directly, which is much faster than issuing them. */
export async function seedWaitingTokens({ server, refs, departmentId, staff }, count) {
  const department = await readDocument(refs.departments.doc(departmentId));
  const fields = { department, businessDate: START_DATE, issuedBy: staff.userId, customerName: null, note: null };
  const batch = server.db.batch();
  for (let number = 1; number <= count; number++) {
    const issuedAt = START_TIME_MS + number;
    const token = createToken({ ...fields, id: randomUUID(), number, issuedAt, isPriority: false });
    batch.create(refs.tokens.doc(token.id), serializeFields(token));
    batch.create(refs.displayTokens.doc(token.id), serializeFields(projectToken(token)));
  }
  await batch.commit();
}

export const readToken = ({ refs }, tokenId) => readDocument(refs.tokens.doc(tokenId));
export const readCounter = ({ refs }, counterId) => readDocument(refs.counters.doc(counterId));
export const readQueueStats = ({ refs, departmentId }) => readDocument(refs.queueStats.doc(departmentId));

/** Waits for every request, and returns "ok" or the refusal's reason for each. */
export async function getOutcomes(requests) {
  const results = await Promise.allSettled(requests);
  return results.map(({ status, reason: error }) => (status === "fulfilled" ? "ok" : (error.reason ?? error.message)));
}
