import { randomUUID } from "node:crypto";
import { RECENT_SERVICE_COUNT } from "../../../domain/waitEstimate.js";
import { addMember, callNextToken, issueTokens } from "../../support/fixtures.js";
import {
  createTestQueue,
  createTokenWithStatus,
  issueToken,
  MINUTE_MS,
  readCounter,
  readQueueStats,
  readToken,
  sendTokenAction,
  serveNextToken,
  START_DATE,
  START_TIME_MS,
} from "../../support/queueFixtures.js";

describe.each([
  { actionName: "recallToken", fromStatus: "called", toStatus: "called", invalidStatus: "serving" },
  { actionName: "serveToken", fromStatus: "called", toStatus: "serving", invalidStatus: "waiting" },
  { actionName: "completeToken", fromStatus: "serving", toStatus: "done", invalidStatus: "called" },
  { actionName: "markNoShow", fromStatus: "called", toStatus: "no_show", invalidStatus: "serving" },
  { actionName: "cancelToken", fromStatus: "waiting", toStatus: "cancelled", invalidStatus: "serving" },
  { actionName: "requeueToken", fromStatus: "no_show", toStatus: "waiting", invalidStatus: "done" },
  { actionName: "transferToken", fromStatus: "serving", toStatus: "waiting", invalidStatus: "cancelled" },
])("$actionName", ({ actionName, fromStatus, toStatus, invalidStatus }) => {
  async function setUpAction(status) {
    const queue = await createTestQueue();
    const tokenId = await createTokenWithStatus(queue, status);
    const request = { requestId: randomUUID(), tokenId, targetDepartmentId: queue.pharmacy.departmentId };
    return { queue, tokenId, request };
  }

  test(`moves a ${fromStatus} token to ${toStatus} once, however often the request is sent`, async () => {
    const { queue, tokenId, request } = await setUpAction(fromStatus);

    await queue.staff.client[actionName](request);
    const token = await readToken(queue, tokenId);
    await queue.staff.client[actionName](request);

    expect(token.status).toBe(toStatus);
    expect(await readToken(queue, tokenId)).toEqual(token);
  });

  test(`refuses a ${invalidStatus} token`, async () => {
    const { queue, request } = await setUpAction(invalidStatus);

    await expect(queue.staff.client[actionName](request)).rejects.toMatchObject({
      details: { reason: "INVALID_TRANSITION", status: invalidStatus },
    });
  });

  test("refuses staff of another department", async () => {
    const { queue, request } = await setUpAction(fromStatus);
    const outsider = await addMember(queue, { departmentIds: [queue.pharmacy.departmentId] });

    await expect(outsider.client[actionName](request)).rejects.toMatchObject({ reason: "DEPARTMENT_FORBIDDEN" });
  });
});

test("a token action refuses a tokenId of another company", async () => {
  const [queue, otherQueue] = await Promise.all([createTestQueue(), createTestQueue()]);
  const { tokenId } = await issueToken(otherQueue);

  await expect(sendTokenAction(queue.admin, "cancelToken", tokenId)).rejects.toMatchObject({ reason: "NOT_FOUND" });
});

test("a colleague cannot act on the token at another member's counter", async () => {
  const queue = await createTestQueue();
  const tokenId = await createTokenWithStatus(queue, "called");
  const colleague = await addMember(queue);

  await expect(sendTokenAction(colleague, "serveToken", tokenId)).rejects.toMatchObject({ reason: "NOT_AT_COUNTER" });
});

test("an admin completes the token at another member's counter, and that member keeps the credit", async () => {
  const queue = await createTestQueue();
  const tokenId = await createTokenWithStatus(queue, "serving");

  await sendTokenAction(queue.admin, "completeToken", tokenId);

  expect(await readToken(queue, tokenId)).toMatchObject({ status: "done", staffUserId: queue.staff.userId });
});

test("recallToken refuses a fourth recall", async () => {
  const queue = await createTestQueue();
  const tokenId = await createTokenWithStatus(queue, "called");
  for (let count = 0; count < 3; count++) await sendTokenAction(queue.staff, "recallToken", tokenId);

  await expect(sendTokenAction(queue.staff, "recallToken", tokenId)).rejects.toMatchObject({ reason: "RECALL_LIMIT" });
  expect(await readToken(queue, tokenId)).toMatchObject({ recallCount: 3 });
});

test.each(["done", "no_show"])("a token that becomes %s frees the counter, which stays claimed", async (status) => {
  const queue = await createTestQueue();

  await createTokenWithStatus(queue, status);

  const counter = await readCounter(queue, queue.counterId);
  expect(counter).toMatchObject({ currentTokenId: null, staffUserId: queue.staff.userId });
});

test("completeToken appends the service time to queueStats and drops the oldest", async () => {
  const queue = await createTestQueue();
  const recentServiceSecs = Array.from({ length: RECENT_SERVICE_COUNT }, (_, index) => index);
  await queue.refs.queueStats.doc(queue.departmentId).update({ recentServiceSecs });
  await issueToken(queue);

  await serveNextToken(queue, 3 * MINUTE_MS);

  expect((await readQueueStats(queue)).recentServiceSecs).toEqual([...recentServiceSecs.slice(1), 180]);
});

test("a requeued no-show is called before tokens issued after it", async () => {
  const queue = await createTestQueue();
  const tokenId = await createTokenWithStatus(queue, "no_show");
  await issueToken(queue);

  await sendTokenAction(queue.staff, "requeueToken", tokenId);

  expect(await serveNextToken(queue)).toBe("B001");
});

test("field scenario 14: any counter can call a requeued no-show, and reports count it once", async () => {
  const queue = await createTestQueue();
  const { admin, secondCounterId } = queue;
  const tokenId = await createTokenWithStatus(queue, "no_show");

  await sendTokenAction(queue.staff, "requeueToken", tokenId);
  await serveNextToken({ ...queue, staff: admin, counterId: secondCounterId });

  const report = await admin.client.getReport({ startDate: START_DATE, endDate: START_DATE });
  expect(report).toMatchObject({ issuedCount: 1, servedCount: 1, noShowCount: 0 });
});

test("requeueToken refuses a no-show whose department was archived", async () => {
  const queue = await createTestQueue();
  const tokenId = await createTokenWithStatus(queue, "no_show");
  await queue.admin.client.archiveDepartment({ departmentId: queue.departmentId });

  await expect(sendTokenAction(queue.admin, "requeueToken", tokenId)).rejects.toMatchObject({ reason: "NOT_FOUND" });
});

describe("transferToken", () => {
  test("frees the counter and queues the token in the target by its issuedAt", async () => {
    const queue = await createTestQueue();
    const { server, staff, admin, pharmacy } = queue;
    const tokenId = await createTokenWithStatus(queue, "serving");
    server.clock.advanceTime(MINUTE_MS);
    await issueTokens(staff.client, pharmacy.departmentId, 1);

    await sendTokenAction(staff, "transferToken", tokenId, { targetDepartmentId: pharmacy.departmentId });

    expect(await readCounter(queue, queue.counterId)).toMatchObject({ currentTokenId: null });
    const transferredFields = { transferredFrom: queue.departmentId, issuedAt: START_TIME_MS, calledAt: null };
    expect(await readToken(queue, tokenId)).toMatchObject(transferredFields);
    expect(await callNextToken(admin.client, pharmacy.counterIds[0])).toEqual({ tokenId, label: "B001" });
  });

  test("accepts, and accepts again, a target that the member may not serve", async () => {
    const queue = await createTestQueue();
    const { tokenId } = await issueToken(queue);
    const billingStaff = await addMember(queue, { departmentIds: [queue.departmentId] });
    const request = { requestId: randomUUID(), tokenId, targetDepartmentId: queue.pharmacy.departmentId };

    await billingStaff.client.transferToken(request);
    await billingStaff.client.transferToken(request);

    expect(await readToken(queue, tokenId)).toMatchObject({ departmentId: queue.pharmacy.departmentId });
  });

  test.each([
    ["the token's own department", ({ pharmacy }) => pharmacy.departmentId, "SAME_DEPARTMENT"],
    ["an inactive department", ({ departmentId }) => departmentId, "DEPARTMENT_INACTIVE"],
    ["an unknown department", () => "unknown", "NOT_FOUND"],
  ])("refuses %s", async (_, getTargetId, reason) => {
    const queue = await createTestQueue({ billingSettings: { active: false } });
    const { tokenId } = await issueToken(queue, { departmentId: queue.pharmacy.departmentId });

    const request = sendTokenAction(queue.staff, "transferToken", tokenId, { targetDepartmentId: getTargetId(queue) });

    await expect(request).rejects.toMatchObject({ reason });
  });
});
