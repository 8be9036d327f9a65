import { pairTestDisplay } from "../../support/displayFixtures.js";
import { createUniqueEmail, readDocument } from "../../support/fixtures.js";
import {
  createTestQueue,
  createTokenWithStatus,
  DAY_MS,
  issueToken,
  readToken,
  updateDepartment,
} from "../../support/queueFixtures.js";
import { expectQueueInvariants } from "../../support/queueInvariants.js";

const archiveBilling = ({ admin, departmentId }) => admin.client.archiveDepartment({ departmentId });

test("archiveDepartment keeps the department and its tokens, and deletes its counters and claims", async () => {
  const queue = await createTestQueue();
  await createTokenWithStatus(queue, "done");

  await archiveBilling(queue);

  expect(await readDocument(queue.refs.departments.doc(queue.departmentId))).toMatchObject({ archived: true });
  expect(await expectQueueInvariants(queue)).toMatchObject({
    tokens: [{ status: "done" }],
    counters: [{ name: "Window A" }],
    counterClaims: [],
  });
});

test("archiveDepartment removes the department from members, displays and invites", async () => {
  const queue = await createTestQueue();
  const { server, admin, staff, refs, departmentId, pharmacy } = queue;
  const { displayId } = await pairTestDisplay(queue);
  const invite = { email: createUniqueEmail(), role: "staff", departmentIds: [departmentId, pharmacy.departmentId] };
  const { inviteId } = await admin.client.inviteMember(invite);

  await archiveBilling(queue);

  const documentRefs = [
    refs.members.doc(staff.userId),
    refs.displays.doc(displayId),
    server.db.doc(`invites/${inviteId}`),
  ];
  const documents = await Promise.all(documentRefs.map(readDocument));
  expect(documents).toMatchObject(Array(3).fill({ departmentIds: [pharmacy.departmentId] }));
});

test.each([
  ["waiting", "QUEUE_NOT_EMPTY"],
  ["called", "QUEUE_NOT_EMPTY"],
  ["serving", "COUNTER_BUSY"],
])("archiveDepartment refuses a department with a %s token", async (status, reason) => {
  const queue = await createTestQueue();
  await createTokenWithStatus(queue, status);

  await expect(archiveBilling(queue)).rejects.toMatchObject({ reason });
});

test("a waiting token from before the reset does not block archiveDepartment", async () => {
  const queue = await createTestQueue();
  const { tokenId } = await issueToken(queue);
  queue.server.clock.advanceTime(DAY_MS);

  await archiveBilling(queue);

  expect(await readToken(queue, tokenId)).toMatchObject({ cancelReason: "day closed" });
});

test.each([
  ["archived again", archiveBilling],
  ["updated", (queue) => updateDepartment(queue, queue.departmentId, { active: true })],
  ["issued a token", (queue) => issueToken({ ...queue, staff: queue.admin })],
])("an archived department cannot be %s", async (_, sendRequest) => {
  const queue = await createTestQueue();
  await archiveBilling(queue);

  await expect(sendRequest(queue)).rejects.toMatchObject({ details: { reason: "NOT_FOUND", resource: "departments" } });
});
