import { BATCH_SIZE } from "../../../functions/src/queue/tokenWriter.js";
import { readDocuments } from "../../support/fixtures.js";
import { TEST_PROJECT_IDS } from "../../support/projects.js";
import {
  createTestQueue,
  createTokenWithStatus,
  issueToken,
  readCounter,
  readToken,
  seedWaitingTokens,
} from "../../support/queueFixtures.js";

const CLOSED_FIELDS = { status: "cancelled", cancelReason: "queue closed" };

test("closeQueue cancels the waiting and called tokens and frees their counters", async () => {
  const queue = await createTestQueue();
  await createTokenWithStatus(queue, "called");
  await createTokenWithStatus(queue, "waiting");

  await queue.admin.client.closeQueue({ departmentId: queue.departmentId });

  expect(await readDocuments(queue.refs.tokens)).toMatchObject([CLOSED_FIELDS, CLOSED_FIELDS]);
  expect(await readCounter(queue, queue.counterId)).toMatchObject({ currentTokenId: null });
});

test("closeQueue leaves a serving token and other departments' tokens", async () => {
  const queue = await createTestQueue();
  const servingTokenId = await createTokenWithStatus(queue, "serving");
  const { tokenId: pharmacyTokenId } = await issueToken(queue, { departmentId: queue.pharmacy.departmentId });

  await queue.admin.client.closeQueue({ departmentId: queue.departmentId });

  expect(await readToken(queue, servingTokenId)).toMatchObject({ status: "serving" });
  expect(await readToken(queue, pharmacyTokenId)).toMatchObject({ status: "waiting" });
});

test("closeQueue cancels more tokens than one batch holds", async () => {
  const queue = await createTestQueue({ projectId: TEST_PROJECT_IDS.bulkCancellation });
  await seedWaitingTokens(queue, BATCH_SIZE + 1);

  await queue.admin.client.closeQueue({ departmentId: queue.departmentId });

  expect(await readDocuments(queue.refs.tokens)).toMatchObject(Array(BATCH_SIZE + 1).fill(CLOSED_FIELDS));
});

test("closeQueue refuses staff", async () => {
  const { staff, departmentId } = await createTestQueue();

  await expect(staff.client.closeQueue({ departmentId })).rejects.toMatchObject({ reason: "ADMIN_REQUIRED" });
});

test("closeQueue refuses an unknown department", async () => {
  const { admin } = await createTestQueue();

  await expect(admin.client.closeQueue({ departmentId: "unknown" })).rejects.toMatchObject({ reason: "NOT_FOUND" });
});
