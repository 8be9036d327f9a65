import { randomUUID } from "node:crypto";
import { addMember, callNextToken, issueTokens, readDocument } from "../../support/fixtures.js";
import {
  createTestQueue,
  createTokenWithStatus,
  issueToken,
  MINUTE_MS,
  readCounter,
  readToken,
  sendTokenAction,
  START_TIME_MS,
  updateDepartment,
} from "../../support/queueFixtures.js";

describe("callNextToken", () => {
  test("calls the oldest waiting token and claims the free counter", async () => {
    const queue = await createTestQueue();
    const { server, staff, departmentId, counterId } = queue;
    const [{ tokenId }] = await issueTokens(staff.client, departmentId, 2);
    server.clock.advanceTime(MINUTE_MS);

    expect(await callNextToken(staff.client, counterId)).toEqual({ tokenId, label: "B001" });

    const staffFields = { staffUserId: staff.userId, staffName: "Tom Becker" };
    const calledAt = START_TIME_MS + MINUTE_MS;
    expect(await readToken(queue, tokenId)).toMatchObject({ status: "called", calledAt, counterId, ...staffFields });
    expect(await readCounter(queue, counterId)).toMatchObject({ currentTokenId: tokenId, ...staffFields });
  });

  test("writes the call to the display projection", async () => {
    const queue = await createTestQueue();
    const { tokenId } = await issueToken(queue, { customerName: "Maria Lopez", note: "Insurance claim" });

    await callNextToken(queue.staff.client, queue.counterId);

    const projection = await readDocument(queue.refs.displayTokens.doc(tokenId));
    expect(projection).toMatchObject({ label: "B001", status: "called", counterName: "Counter 1" });
    expect(JSON.stringify(projection)).not.toMatch(new RegExp(`Maria|Insurance|Tom Becker|${queue.staff.userId}`));
  });

  test("returns nulls, and still claims the counter, when only another department has tokens", async () => {
    const queue = await createTestQueue();
    await issueToken(queue, { departmentId: queue.pharmacy.departmentId });

    expect(await callNextToken(queue.staff.client, queue.counterId)).toEqual({ tokenId: null, label: null });
    expect(await readCounter(queue, queue.counterId)).toMatchObject({ staffUserId: queue.staff.userId });
  });

  test("returns the same token for a repeated requestId, even after that token left the counter", async () => {
    const queue = await createTestQueue();
    const [first, second] = await issueTokens(queue.staff.client, queue.departmentId, 2);
    const request = { requestId: randomUUID(), counterId: queue.counterId };
    await queue.staff.client.callNextToken(request);
    await sendTokenAction(queue.staff, "markNoShow", first.tokenId);

    expect(await queue.staff.client.callNextToken(request)).toEqual({ tokenId: first.tokenId, label: "B001" });
    expect(await readToken(queue, second.tokenId)).toMatchObject({ status: "waiting" });
  });

  test("calls no token for a repeated requestId that found the queue empty", async () => {
    const queue = await createTestQueue();
    const request = { requestId: randomUUID(), counterId: queue.counterId };
    await queue.staff.client.callNextToken(request);
    const { tokenId } = await issueToken(queue);

    expect(await queue.staff.client.callNextToken(request)).toEqual({ tokenId: null, label: null });
    expect(await readToken(queue, tokenId)).toMatchObject({ status: "waiting" });
  });

  test("calls the waiting tokens of an inactive department", async () => {
    const queue = await createTestQueue();
    await issueToken(queue);
    await updateDepartment(queue, queue.departmentId, { active: false });

    expect(await callNextToken(queue.staff.client, queue.counterId)).toMatchObject({ label: "B001" });
  });
});

describe("callToken", () => {
  test("calls the chosen token ahead of an older one", async () => {
    const queue = await createTestQueue();
    const [first, { tokenId }] = await issueTokens(queue.staff.client, queue.departmentId, 2);

    const result = await sendTokenAction(queue.staff, "callToken", tokenId, { counterId: queue.counterId });

    expect(result).toEqual({ tokenId, label: "B002" });
    expect(await readCounter(queue, queue.counterId)).toMatchObject({ currentTokenId: tokenId });
    expect(await readToken(queue, first.tokenId)).toMatchObject({ status: "waiting" });
  });

  test("returns the same token for a repeated requestId", async () => {
    const queue = await createTestQueue();
    const { tokenId } = await issueToken(queue);
    const request = { requestId: randomUUID(), counterId: queue.counterId, tokenId };
    await queue.staff.client.callToken(request);

    expect(await queue.staff.client.callToken(request)).toEqual({ tokenId, label: "B001" });
  });

  test("refuses a token of another department", async () => {
    const queue = await createTestQueue();
    const { tokenId } = await issueToken(queue, { departmentId: queue.pharmacy.departmentId });

    const request = sendTokenAction(queue.staff, "callToken", tokenId, { counterId: queue.counterId });

    await expect(request).rejects.toMatchObject({ reason: "WRONG_DEPARTMENT" });
  });

  test("refuses a token that another counter has called", async () => {
    const queue = await createTestQueue();
    const tokenId = await createTokenWithStatus(queue, "called");

    const request = sendTokenAction(queue.admin, "callToken", tokenId, { counterId: queue.secondCounterId });

    await expect(request).rejects.toMatchObject({ details: { reason: "INVALID_TRANSITION", status: "called" } });
  });
});

describe.each(["callNextToken", "callToken"])("%s refuses", (actionName) => {
  let queue;
  let tokenId;
  beforeAll(async () => {
    queue = await createTestQueue();
    await createTokenWithStatus(queue, "serving");
    ({ tokenId } = await issueToken(queue));
  });
  const sendCall = (user, counterId) => sendTokenAction(user, actionName, tokenId, { counterId });

  test("a counter that holds a token", async () => {
    await expect(sendCall(queue.staff, queue.counterId)).rejects.toMatchObject({ reason: "COUNTER_BUSY" });
  });

  test("a second counter while the member's first holds a token", async () => {
    await expect(sendCall(queue.staff, queue.secondCounterId)).rejects.toMatchObject({
      details: { reason: "COUNTER_BUSY", counterName: "Counter 1" },
    });
  });

  test("a counter that another member holds, even for an admin", async () => {
    await expect(sendCall(queue.admin, queue.counterId)).rejects.toMatchObject({ reason: "COUNTER_OCCUPIED" });
  });

  test("staff of another department", async () => {
    const outsider = await addMember(queue, { departmentIds: [queue.pharmacy.departmentId] });

    await expect(sendCall(outsider, queue.secondCounterId)).rejects.toMatchObject({ reason: "DEPARTMENT_FORBIDDEN" });
  });

  test("an unknown counter", async () => {
    await expect(sendCall(queue.admin, "unknown")).rejects.toMatchObject({ reason: "NOT_FOUND" });
  });
});
