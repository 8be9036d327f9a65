import { serializeFields } from "../../../functions/src/core/documents.js";
import { readDocument, readDocuments } from "../../support/fixtures.js";
import { TEST_PROJECT_IDS } from "../../support/projects.js";
import { createTestQueue, DAY_MS, issueToken, readToken, START_DATE } from "../../support/queueFixtures.js";
import { createTestServer } from "../../support/server.js";
import { interceptTransaction } from "../../support/transactionControl.js";

const projectId = TEST_PROJECT_IDS.dayCloseSchedule;
const RESET_TIME_MS = Date.parse("2040-03-06T00:00:00Z");
const { db } = createTestServer({ projectId });

// The schedule covers every company of the project, so each test starts with none.
beforeEach(() => db.recursiveDelete(db.collection("companies")));
afterEach(() => jest.restoreAllMocks());

function runCloseDay(nowMs) {
  return createTestServer({ projectId, nowMs }).functions.closeDay.run();
}

test("closeDay closes the companies whose reset has passed and no others", async () => {
  const dueQueue = await createTestQueue({ projectId, timeZone: "Asia/Kolkata" });
  const laterQueue = await createTestQueue({ projectId, timeZone: "Asia/Karachi" });
  const [dueToken, laterToken] = await Promise.all([issueToken(dueQueue), issueToken(laterQueue)]);

  await runCloseDay(Date.parse("2040-03-06T00:00+05:30"));

  expect(await readToken(dueQueue, dueToken.tokenId)).toMatchObject({
    status: "cancelled",
    cancelReason: "day closed",
  });
  expect(await readToken(laterQueue, laterToken.tokenId)).toMatchObject({ status: "waiting" });
});

test("closeDay closes more companies than one page holds", async () => {
  const fields = { timeZone: "UTC", resetHour: 0, businessDate: START_DATE, nextResetAt: RESET_TIME_MS };
  await Promise.all(Array.from({ length: 21 }, () => db.collection("companies").add(serializeFields(fields))));

  await runCloseDay(RESET_TIME_MS);

  const companies = await readDocuments(db.collection("companies"));
  expect(companies).toMatchObject(Array(21).fill({ nextResetAt: RESET_TIME_MS + DAY_MS }));
});

test("a day close that is still running does not delay the other scheduled jobs", async () => {
  await createTestQueue({ projectId });
  const deletionRef = db.doc("companyDeletions/deleted-company");
  await deletionRef.set({});
  const waitForDeletion = () =>
    new Promise((resolve) => {
      const unsubscribe = deletionRef.onSnapshot(({ exists }) => exists || resolve(unsubscribe()));
    });
  interceptTransaction(db, 0, waitForDeletion);

  await runCloseDay(RESET_TIME_MS);

  expect(await readDocument(deletionRef)).toBeNull();
});

test("closeDay closes the other companies when one fails, and then names that one", async () => {
  const failingQueue = await createTestQueue({ projectId });
  const { refs } = await createTestQueue({ projectId });
  // A called token without a counter is corrupt, and cannot be cancelled.
  await failingQueue.refs.tokens.doc((await issueToken(failingQueue)).tokenId).update({ status: "called" });

  await expect(runCloseDay(RESET_TIME_MS)).rejects.toThrow(failingQueue.companyId);

  expect(await readDocument(refs.company)).toMatchObject({ businessDate: "2040-03-06" });
});
