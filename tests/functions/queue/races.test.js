import { randomUUID } from "node:crypto";
import { formatLabel } from "../../../domain/tokens.js";
import { addMember, callNextToken, issueTokens, readDocument, readDocuments } from "../../support/fixtures.js";
import { TEST_PROJECT_IDS } from "../../support/projects.js";
import {
  createTestQueue,
  createTokenWithStatus,
  getOutcomes,
  issueToken,
  readQueueStats,
  sendTokenAction,
  updateDepartment,
} from "../../support/queueFixtures.js";
import { expectQueueInvariants } from "../../support/queueInvariants.js";
import { synchronizeCommits } from "../../support/transactionControl.js";

const projectId = TEST_PROJECT_IDS.races;

afterEach(() => jest.restoreAllMocks());

test("field scenario 1: 50 simultaneous issues, one of them sent twice, get 50 consecutive numbers", async () => {
  const queue = await createTestQueue({ projectId });
  const requestIds = Array.from({ length: 50 }, () => randomUUID());

  const results = await Promise.all(
    [requestIds[0], ...requestIds].map((requestId) => issueToken(queue, { requestId })),
  );

  const [duplicateLabel, ...labels] = results.map(({ label }) => label);
  expect(duplicateLabel).toBe(labels[0]);
  expect(labels.sort()).toEqual(requestIds.map((_, index) => formatLabel("B", index + 1)));
});

test("issuedAt follows number order in a burst, even when the clock steps backward", async () => {
  const queue = await createTestQueue({ projectId });
  await issueToken(queue);
  queue.server.clock.advanceTime(-1000);

  await Promise.all(Array.from({ length: 5 }, () => issueToken(queue)));

  const tokens = await readDocuments(queue.refs.tokens.orderBy("issuedAt"));
  expect(tokens.map(({ number }) => number)).toEqual([1, 2, 3, 4, 5, 6]);
  expect(new Set(tokens.map(({ issuedAt }) => issuedAt)).size).toBe(6);
});

test("field scenario 2: of two counters that call the one waiting token, one gets an empty queue", async () => {
  const queue = await createTestQueue({ projectId });
  await issueToken(queue);
  synchronizeCommits(queue.server.db, 2);

  const results = await Promise.all([
    callNextToken(queue.staff.client, queue.counterId),
    callNextToken(queue.admin.client, queue.secondCounterId),
  ]);

  expect(results.map(({ label }) => label).sort()).toEqual(["B001", null]);
  await expectQueueInvariants(queue);
});

test.each([1, 2])("simultaneous calls with one requestId call one token, with %i waiting", async (waitingCount) => {
  const { server, staff, refs, departmentId, counterId } = await createTestQueue({ projectId });
  await issueTokens(staff.client, departmentId, waitingCount);
  const request = { requestId: randomUUID(), counterId };
  synchronizeCommits(server.db, 2);

  const results = await Promise.all([staff.client.callNextToken(request), staff.client.callNextToken(request)]);

  expect(results).toMatchObject([{ label: "B001" }, { label: "B001" }]);
  expect(await readDocuments(refs.tokens.where("status", "==", "called"))).toHaveLength(1);
});

test("simultaneous recalls with one requestId count once", async () => {
  const queue = await createTestQueue({ projectId });
  const request = { requestId: randomUUID(), tokenId: await createTokenWithStatus(queue, "called") };
  synchronizeCommits(queue.server.db, 2);

  await Promise.all([queue.staff.client.recallToken(request), queue.staff.client.recallToken(request)]);

  expect(await readDocuments(queue.refs.tokens)).toMatchObject([{ recallCount: 1 }]);
});

test("two calls at one counter leave it with one token", async () => {
  const queue = await createTestQueue({ projectId });
  const { server, staff, departmentId, counterId } = queue;
  const tokens = await issueTokens(staff.client, departmentId, 2);
  synchronizeCommits(server.db, 2);

  const requests = tokens.map(({ tokenId }) => sendTokenAction(staff, "callToken", tokenId, { counterId }));

  expect((await getOutcomes(requests)).sort()).toEqual(["COUNTER_BUSY", "ok"]);
  await expectQueueInvariants(queue);
});

test("a member who claims two counters at once holds one", async () => {
  const queue = await createTestQueue({ projectId });
  const { server, staff, counterId, secondCounterId } = queue;
  synchronizeCommits(server.db, 2);

  await Promise.all([counterId, secondCounterId].map((id) => staff.client.claimCounter({ counterId: id })));

  const { counters } = await expectQueueInvariants(queue);
  expect(counters.filter(({ staffUserId }) => staffUserId === staff.userId)).toHaveLength(1);
});

test("of two members who claim one counter at once, one is refused", async () => {
  const { server, staff, admin, counterId } = await createTestQueue({ projectId });
  synchronizeCommits(server.db, 2);

  const outcomes = await getOutcomes([staff, admin].map(({ client }) => client.claimCounter({ counterId })));

  expect(outcomes.sort()).toEqual(["COUNTER_OCCUPIED", "ok"]);
});

test("simultaneous completions both reach queueStats", async () => {
  const queue = await createTestQueue({ projectId });
  const colleagueQueue = { ...queue, staff: await addMember(queue), counterId: queue.secondCounterId };
  const tokenIds = [
    await createTokenWithStatus(queue, "serving"),
    await createTokenWithStatus(colleagueQueue, "serving"),
  ];
  synchronizeCommits(queue.server.db, 2);

  await Promise.all(tokenIds.map((tokenId) => sendTokenAction(queue.admin, "completeToken", tokenId)));

  expect((await readQueueStats(queue)).recentServiceSecs).toHaveLength(2);
});

test.each([
  ["issued", (queue, departmentId) => issueToken({ staff: queue.admin, departmentId })],
  [
    "transferred",
    (queue, targetDepartmentId, tokenId) =>
      sendTokenAction(queue.admin, "transferToken", tokenId, { targetDepartmentId }),
  ],
])("a department is never archived while a token is %s into it", async (_, addToken) => {
  const queue = await createTestQueue({ projectId });
  const { tokenId } = await issueToken(queue);
  const { departmentId } = queue.pharmacy;
  synchronizeCommits(queue.server.db, 2);

  const outcomes = await getOutcomes([
    addToken(queue, departmentId, tokenId),
    queue.admin.client.archiveDepartment({ departmentId }),
  ]);

  const { archived } = await readDocument(queue.refs.departments.doc(departmentId));
  expect(outcomes).toEqual(archived ? ["NOT_FOUND", "ok"] : ["ok", "QUEUE_NOT_EMPTY"]);
});

test("a counter is never deleted while a token is called to it", async () => {
  const queue = await createTestQueue({ projectId });
  await issueToken(queue);
  synchronizeCommits(queue.server.db, 2);

  const outcomes = await getOutcomes([
    callNextToken(queue.staff.client, queue.counterId),
    updateDepartment(queue, queue.departmentId, { counters: [] }),
  ]);

  expect(outcomes).toEqual(outcomes[0] === "ok" ? ["ok", "COUNTER_BUSY"] : ["NOT_FOUND", "ok"]);
  await expectQueueInvariants(queue);
});
