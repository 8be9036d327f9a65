import { closeDayIfDue } from "../../../functions/src/queue/dayClose.js";
import { BATCH_SIZE } from "../../../functions/src/queue/tokenWriter.js";
import { callNextToken, readDocument, readDocuments } from "../../support/fixtures.js";
import { TEST_PROJECT_IDS } from "../../support/projects.js";
import {
  createTestQueue,
  createTokenWithStatus,
  DAY_MS,
  issueToken,
  readCounter,
  readQueueStats,
  readToken,
  seedWaitingTokens,
  sendTokenAction,
  START_DATE,
  updateDepartment,
} from "../../support/queueFixtures.js";
import { expectQueueInvariants } from "../../support/queueInvariants.js";
import { interceptTransaction, synchronizeCommits } from "../../support/transactionControl.js";

const RESET_TIME_MS = Date.parse("2040-03-06T00:00:00Z");
const NEXT_DAY_FIELDS = { businessDate: "2040-03-06", nextResetAt: RESET_TIME_MS + DAY_MS };
const CLOSED_FIELDS = { status: "cancelled", cancelReason: "day closed" };

afterEach(() => jest.restoreAllMocks());

async function closeDayAt({ server, refs }, nowMs) {
  server.clock.setTime(nowMs);
  return closeDayIfDue({ db: server.db, getCurrentTime: () => nowMs }, await readDocument(refs.company));
}

test("nothing closes one millisecond before the reset", async () => {
  const queue = await createTestQueue();
  const { tokenId } = await issueToken(queue);

  expect(await closeDayAt(queue, RESET_TIME_MS - 1)).toMatchObject({ businessDate: START_DATE });
  expect(await readToken(queue, tokenId)).toMatchObject({ status: "waiting" });
});

test("the close cancels waiting and called tokens, releases counters and stores the day's report", async () => {
  const queue = await createTestQueue();
  await createTokenWithStatus(queue, "called");
  await createTokenWithStatus(queue, "waiting");

  expect(await closeDayAt(queue, RESET_TIME_MS)).toMatchObject(NEXT_DAY_FIELDS);

  const { tokens, counterClaims } = await expectQueueInvariants(queue);
  expect(tokens).toMatchObject([CLOSED_FIELDS, CLOSED_FIELDS]);
  expect(counterClaims).toEqual([]);
  expect(await readDocuments(queue.refs.dailyReports)).toMatchObject([{ id: START_DATE }]);
});

test("an action after the reset closes the day first, and numbering restarts at the new startNumber", async () => {
  const queue = await createTestQueue();
  const { tokenId } = await issueToken(queue);
  await updateDepartment(queue, queue.departmentId, { startNumber: 100 });
  queue.server.clock.setTime(RESET_TIME_MS);

  expect(await issueToken(queue)).toMatchObject({ label: "B100", waitingAheadCount: 0 });
  expect(await readToken(queue, tokenId)).toMatchObject(CLOSED_FIELDS);
});

test("a close that is days late moves to the current date and reports the last open one", async () => {
  const queue = await createTestQueue();
  await issueToken(queue);

  expect(await closeDayAt(queue, RESET_TIME_MS + 3 * DAY_MS)).toMatchObject({ businessDate: "2040-03-09" });
  expect(await readDocuments(queue.refs.dailyReports)).toMatchObject([{ id: START_DATE }]);
});

test("field scenario 5: numbers continue across UTC midnight in Vancouver", async () => {
  const queue = await createTestQueue({ timeZone: "America/Vancouver", nowMs: Date.parse("2040-07-10T16:59-07:00") });
  await issueToken(queue);
  queue.server.clock.setTime(Date.parse("2040-07-10T17:01-07:00"));

  await issueToken(queue);

  expect(await readDocuments(queue.refs.tokens.orderBy("issuedAt"))).toMatchObject([
    { label: "B001", businessDate: "2040-07-10", status: "waiting" },
    { label: "B002", businessDate: "2040-07-10", status: "waiting" },
  ]);
});

test("a no-show of the closed date cannot be requeued", async () => {
  const queue = await createTestQueue();
  const tokenId = await createTokenWithStatus(queue, "no_show");
  queue.server.clock.setTime(RESET_TIME_MS);

  await expect(sendTokenAction(queue.staff, "requeueToken", tokenId)).rejects.toMatchObject({ reason: "DAY_CLOSED" });
});

describe("a token that is being served at the reset", () => {
  async function createOvernightToken() {
    const queue = await createTestQueue();
    const tokenId = await createTokenWithStatus(queue, "serving");
    await closeDayAt(queue, RESET_TIME_MS);
    await queue.staff.client.claimCounter({ counterId: queue.counterId });
    return { queue, tokenId };
  }

  test("can be completed, which deletes its date's cached report and leaves the wait estimate alone", async () => {
    const { queue, tokenId } = await createOvernightToken();

    await sendTokenAction(queue.staff, "completeToken", tokenId);

    expect(await readToken(queue, tokenId)).toMatchObject({ status: "done", businessDate: START_DATE });
    expect(await readDocuments(queue.refs.dailyReports)).toEqual([]);
    expect(await readQueueStats(queue)).toMatchObject({ recentServiceSecs: [] });
  });

  test('can be cancelled as "day closed", which frees the counter', async () => {
    const { queue, tokenId } = await createOvernightToken();

    await sendTokenAction(queue.staff, "cancelToken", tokenId);

    expect(await readToken(queue, tokenId)).toMatchObject(CLOSED_FIELDS);
    expect(await readCounter(queue, queue.counterId)).toMatchObject({ currentTokenId: null });
  });

  test("cannot be transferred", async () => {
    const { queue, tokenId } = await createOvernightToken();
    const targetDepartmentId = queue.pharmacy.departmentId;

    const request = sendTokenAction(queue.staff, "transferToken", tokenId, { targetDepartmentId });

    await expect(request).rejects.toMatchObject({ reason: "DAY_CLOSED" });
  });
});

describe("a changed time zone", () => {
  test("to the east applies from the next reset", async () => {
    const queue = await createTestQueue();
    await queue.admin.client.updateCompany({ timeZone: "Asia/Kathmandu" });

    expect(await closeDayAt(queue, RESET_TIME_MS - 1)).toMatchObject({ businessDate: START_DATE });
    expect(await closeDayAt(queue, RESET_TIME_MS)).toMatchObject({
      businessDate: "2040-03-06",
      nextResetAt: Date.parse("2040-03-07T00:00+05:45"),
    });
  });

  test("to the west extends the business date and never moves it backward", async () => {
    const queue = await createTestQueue();
    const { tokenId } = await issueToken(queue);
    await queue.admin.client.updateCompany({ timeZone: "Pacific/Pago_Pago", resetHour: 23 });

    expect(await closeDayAt(queue, RESET_TIME_MS)).toMatchObject({
      businessDate: START_DATE,
      nextResetAt: Date.parse("2040-03-06T23:00-11:00"),
    });
    expect(await readToken(queue, tokenId)).toMatchObject({ status: "waiting" });
  });
});

test.each([
  ["before the first batch of tokens", 1],
  ["between two batches of tokens", 2],
  ["before the counters are released", 3],
  ["before nextResetAt is written", 4],
])("a close that is interrupted %s is finished by the next run", async (_, transactionIndex) => {
  const queue = await createTestQueue({ projectId: TEST_PROJECT_IDS.bulkCancellation });
  await seedWaitingTokens(queue, BATCH_SIZE + 1);
  await callNextToken(queue.staff.client, queue.counterId);
  interceptTransaction(queue.server.db, transactionIndex, () => Promise.reject(new Error("instance stopped")));
  await expect(closeDayAt(queue, RESET_TIME_MS)).rejects.toThrow("instance stopped");

  expect(await closeDayAt(queue, RESET_TIME_MS)).toMatchObject(NEXT_DAY_FIELDS);

  const { tokens, counterClaims } = await expectQueueInvariants(queue);
  expect(tokens).toMatchObject(Array(BATCH_SIZE + 1).fill(CLOSED_FIELDS));
  expect(counterClaims).toEqual([]);
  expect(await readDocuments(queue.refs.dailyReports)).toMatchObject([{ id: START_DATE }]);
});

test("two closes at once advance one date", async () => {
  const queue = await createTestQueue();
  await createTokenWithStatus(queue, "called");
  synchronizeCommits(queue.server.db, 2);

  const companies = await Promise.all([closeDayAt(queue, RESET_TIME_MS), closeDayAt(queue, RESET_TIME_MS)]);

  expect(companies).toMatchObject([NEXT_DAY_FIELDS, NEXT_DAY_FIELDS]);
  expect((await expectQueueInvariants(queue)).tokens).toMatchObject([CLOSED_FIELDS]);
});

test.each([0, 1, 2, 3])("a run that stalls at its transaction %i leaves the new day's work alone", async (index) => {
  const queue = await createTestQueue();
  await issueToken(queue);
  let tokenId;
  interceptTransaction(queue.server.db, index, async () => (tokenId = await createTokenWithStatus(queue, "called")));

  await closeDayAt(queue, RESET_TIME_MS);

  const counter = await readCounter(queue, queue.counterId);
  expect(counter).toMatchObject({ staffUserId: queue.staff.userId, currentTokenId: tokenId });
});

test("a token issued while the day closes is never left waiting in the closed date", async () => {
  const queue = await createTestQueue();
  const { server, refs } = queue;
  const company = await readDocument(refs.company);
  server.clock.setTime(RESET_TIME_MS - 1);
  synchronizeCommits(server.db, 2);

  const [{ tokenId }] = await Promise.all([
    issueToken(queue),
    closeDayIfDue({ db: server.db, getCurrentTime: () => RESET_TIME_MS }, company),
  ]);

  const { businessDate, status } = await readToken(queue, tokenId);
  expect(status).toBe(businessDate === START_DATE ? "cancelled" : "waiting");
});
