import { addMember } from "../../support/fixtures.js";
import {
  createTestQueue,
  createTokenWithStatus,
  readCounter,
  readQueueStats,
  readToken,
  sendTokenAction,
} from "../../support/queueFixtures.js";
import { expectQueueInvariants } from "../../support/queueInvariants.js";

const RELEASED_FIELDS = { staffUserId: null, staffName: null };

test("claimCounter moves the member from their previous counter", async () => {
  const queue = await createTestQueue();
  const { staff, counterId, secondCounterId } = queue;
  await staff.client.claimCounter({ counterId });

  await staff.client.claimCounter({ counterId: secondCounterId });

  expect(await readCounter(queue, counterId)).toMatchObject(RELEASED_FIELDS);
  expect(await readCounter(queue, secondCounterId)).toMatchObject({ staffUserId: staff.userId });
  expect(await readQueueStats(queue)).toMatchObject({ openCounterIds: [secondCounterId] });
});

test("claimCounter succeeds for the counter that the member holds, with its token", async () => {
  const queue = await createTestQueue();
  const tokenId = await createTokenWithStatus(queue, "called");

  await queue.staff.client.claimCounter({ counterId: queue.counterId });

  expect(await readCounter(queue, queue.counterId)).toMatchObject({ currentTokenId: tokenId, staffName: "Tom Becker" });
});

test("claimCounter refuses to leave a counter that holds a token", async () => {
  const queue = await createTestQueue();
  await createTokenWithStatus(queue, "called");

  const request = queue.staff.client.claimCounter({ counterId: queue.secondCounterId });

  await expect(request).rejects.toMatchObject({ reason: "COUNTER_BUSY" });
});

test("claimCounter refuses staff of another department", async () => {
  const queue = await createTestQueue();
  const outsider = await addMember(queue, { departmentIds: [queue.pharmacy.departmentId] });

  const request = outsider.client.claimCounter({ counterId: queue.counterId, forceTakeover: true });

  await expect(request).rejects.toMatchObject({ reason: "DEPARTMENT_FORBIDDEN" });
});

test("field scenario 3: claiming an occupied counter is refused with its holder's name", async () => {
  const queue = await createTestQueue();
  const { staff, admin, counterId } = queue;
  await staff.client.claimCounter({ counterId });

  await expect(admin.client.claimCounter({ counterId })).rejects.toMatchObject({
    details: { reason: "COUNTER_OCCUPIED", staffName: "Tom Becker" },
  });
});

test("field scenario 3: a takeover passes the counter and its token to the new member", async () => {
  const queue = await createTestQueue();
  const tokenId = await createTokenWithStatus(queue, "called");
  const colleague = await addMember(queue, { displayName: "Ana Costa" });

  await colleague.client.claimCounter({ counterId: queue.counterId, forceTakeover: true });

  await expect(sendTokenAction(queue.staff, "serveToken", tokenId)).rejects.toMatchObject({ reason: "NOT_AT_COUNTER" });
  await sendTokenAction(colleague, "serveToken", tokenId);
  expect(await readToken(queue, tokenId)).toMatchObject({ status: "serving", staffName: "Ana Costa" });
  await expectQueueInvariants(queue);
});

test("field scenario 3: an admin frees another member's counter, and its token stays", async () => {
  const queue = await createTestQueue();
  const tokenId = await createTokenWithStatus(queue, "serving");

  await queue.admin.client.releaseCounter({ counterId: queue.counterId });

  expect(await readCounter(queue, queue.counterId)).toMatchObject({ ...RELEASED_FIELDS, currentTokenId: tokenId });
});

test("releaseCounter closes the member's own counter, and can be repeated", async () => {
  const queue = await createTestQueue();
  const { staff, counterId } = queue;
  await staff.client.claimCounter({ counterId });

  await staff.client.releaseCounter({ counterId });
  await staff.client.releaseCounter({ counterId });

  expect(await readCounter(queue, counterId)).toMatchObject(RELEASED_FIELDS);
  expect(await readQueueStats(queue)).toMatchObject({ openCounterIds: [] });
});

test("releaseCounter refuses the member's own counter while it holds a token", async () => {
  const queue = await createTestQueue();
  await createTokenWithStatus(queue, "called");

  const request = queue.staff.client.releaseCounter({ counterId: queue.counterId });

  await expect(request).rejects.toMatchObject({ reason: "COUNTER_BUSY" });
});

test("releaseCounter refuses staff who free another member's counter", async () => {
  const { admin, staff, counterId } = await createTestQueue();
  await admin.client.claimCounter({ counterId });

  await expect(staff.client.releaseCounter({ counterId })).rejects.toMatchObject({ reason: "ADMIN_REQUIRED" });
});

test("releaseOwnCounter releases only the caller's counter, and leaves its token for the next member", async () => {
  const queue = await createTestQueue();
  const tokenId = await createTokenWithStatus(queue, "serving");
  await queue.admin.client.claimCounter({ counterId: queue.secondCounterId });

  await queue.staff.client.releaseOwnCounter();

  expect(await readCounter(queue, queue.counterId)).toMatchObject({ ...RELEASED_FIELDS, currentTokenId: tokenId });
  expect(await readQueueStats(queue)).toMatchObject({ openCounterIds: [queue.secondCounterId] });
});
