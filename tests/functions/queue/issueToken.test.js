import { randomUUID } from "node:crypto";
import { SIZE_LIMITS } from "../../../domain/limits.js";
import { addMember, createTestUser, issueTokens, readDocument, readDocuments } from "../../support/fixtures.js";
import {
  createTestQueue,
  createTokenWithStatus,
  issueToken,
  readToken,
  START_DATE,
  START_TIME_MS,
  updateDepartment,
} from "../../support/queueFixtures.js";

test("issueToken numbers tokens in order and counts those waiting ahead", async () => {
  const { staff, departmentId } = await createTestQueue();

  expect(await issueTokens(staff.client, departmentId, 3)).toEqual([
    { tokenId: expect.any(String), label: "B001", waitingAheadCount: 0 },
    { tokenId: expect.any(String), label: "B002", waitingAheadCount: 1 },
    { tokenId: expect.any(String), label: "B003", waitingAheadCount: 2 },
  ]);
});

test("issueToken stores the token under its requestId, with normalized text", async () => {
  const queue = await createTestQueue();
  const requestId = randomUUID();

  await issueToken(queue, { requestId, customerName: "  Maria \n Lopez ", note: " " });

  expect(await readToken(queue, requestId)).toMatchObject({
    companyId: queue.companyId,
    departmentId: queue.departmentId,
    businessDate: START_DATE,
    number: 1,
    customerName: "Maria Lopez",
    note: null,
    status: "waiting",
    issuedBy: queue.staff.userId,
    issuedAt: START_TIME_MS,
  });
});

test("waitingAheadCount excludes called tokens and other departments", async () => {
  const queue = await createTestQueue();
  await createTokenWithStatus(queue, "called");
  await issueToken(queue, { departmentId: queue.pharmacy.departmentId });

  expect(await issueToken(queue)).toMatchObject({ label: "B002", waitingAheadCount: 0 });
});

test("labels begin at startNumber and grow past three digits", async () => {
  const { staff, departmentId } = await createTestQueue({ billingSettings: { startNumber: 999 } });

  expect(await issueTokens(staff.client, departmentId, 2)).toMatchObject([{ label: "B999" }, { label: "B1000" }]);
});

test("a repeated requestId returns the same token, even after the department became inactive", async () => {
  const queue = await createTestQueue();
  const requestId = randomUUID();
  const result = await issueToken(queue, { requestId });
  await updateDepartment(queue, queue.departmentId, { active: false });

  expect(await issueToken(queue, { requestId })).toEqual(result);
  expect(await readDocuments(queue.refs.tokens)).toHaveLength(1);
});

test("a changed prefix applies at once, and a changed startNumber does not", async () => {
  const queue = await createTestQueue();
  await issueToken(queue);

  await updateDepartment(queue, queue.departmentId, { prefix: "X", startNumber: 500 });

  expect(await issueToken(queue)).toMatchObject({ label: "X002" });
});

test("the first token sets company.hasIssuedToken", async () => {
  const queue = await createTestQueue();
  expect(await readDocument(queue.refs.company)).toMatchObject({ hasIssuedToken: false });

  await issueToken(queue);

  expect(await readDocument(queue.refs.company)).toMatchObject({ hasIssuedToken: true });
});

test("issueToken allows the last token within the daily size limit and names the limit after it", async () => {
  const queue = await createTestQueue({ billingSettings: { startNumber: 101 } });
  const maximum = SIZE_LIMITS.tokensPerBusinessDate;
  await issueToken(queue);
  await queue.refs.daySequences.doc(queue.departmentId).update({ last: 100 + maximum - 1 });

  expect(await issueToken(queue)).toMatchObject({ label: `B${100 + maximum}` });
  await expect(issueToken(queue)).rejects.toMatchObject({
    details: { reason: "SIZE_LIMIT", limit: "tokensPerBusinessDate", maximum },
  });
});

describe("issueToken refuses", () => {
  let queue;
  beforeAll(async () => (queue = await createTestQueue()));

  test.each([
    ["a 41-character customerName", { customerName: "a".repeat(41) }, "INVALID_INPUT"],
    ["a 121-character note", { note: "a".repeat(121) }, "INVALID_INPUT"],
    ["a requestId that is not a UUID", { requestId: "1" }, "INVALID_INPUT"],
    ["a departmentId with a slash", { departmentId: "a/b" }, "INVALID_INPUT"],
    ["isPriority where the department has not enabled it", { isPriority: true }, "PRIORITY_DISABLED"],
  ])("%s", async (_, fields, reason) => {
    await expect(issueToken(queue, fields)).rejects.toMatchObject({ reason });
  });

  test.each([
    ["staff of another department", () => addMember(queue, { departmentIds: [] }), "DEPARTMENT_FORBIDDEN"],
    ["a disabled member", () => addMember(queue, { status: "disabled" }), "MEMBER_DISABLED"],
    ["a user outside the company", () => createTestUser(queue.server, { companyId: queue.companyId }), "NOT_A_MEMBER"],
    ["a signed-out client", () => ({ client: queue.server.createClient(queue) }), "UNAUTHENTICATED"],
  ])("%s", async (_, createCaller, reason) => {
    await expect(issueToken({ ...queue, staff: await createCaller() })).rejects.toMatchObject({ reason });
  });

  test("an unknown department", async () => {
    await expect(issueTokens(queue.admin.client, "unknown", 1)).rejects.toMatchObject({ reason: "NOT_FOUND" });
  });

  test("an inactive department", async () => {
    const inactiveQueue = await createTestQueue({ billingSettings: { active: false } });

    await expect(issueToken(inactiveQueue)).rejects.toMatchObject({ reason: "DEPARTMENT_INACTIVE" });
  });
});
