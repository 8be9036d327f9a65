import { countOperations } from "../../support/operationCounter.js";
import { createTestQueue, issueToken, seedWaitingTokens, serveNextToken } from "../../support/queueFixtures.js";

// The emulator locks a collection name across a project, so another test's transaction could force a retry here.
const projectId = "demo-callboard-operation-counts";

test.each([0, 200])("issue, call, serve and done cost 12 writes and 21 reads with %i waiting", async (waitingCount) => {
  const queue = await createTestQueue({ projectId });
  const runTokenLifecycle = () => issueToken(queue).then(() => serveNextToken(queue));
  // The first token also claims the counter and sets hasIssuedToken.
  await runTokenLifecycle();
  await seedWaitingTokens(queue, waitingCount);

  expect(await countOperations(queue.server.db, runTokenLifecycle)).toEqual({ writeCount: 12, readCount: 21 });
});
