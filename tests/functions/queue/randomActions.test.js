import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { UNSERVED_STATUSES } from "../../../domain/tokens.js";
import { addMember, readDocument } from "../../support/fixtures.js";
import { createTestQueue, DAY_MS, MINUTE_MS } from "../../support/queueFixtures.js";
import { expectQueueInvariants } from "../../support/queueInvariants.js";

// A step picks its token among those with this status, if there is one, so that most steps are legal moves.
const ACTIONS = [
  { name: "issueToken", weight: 7 },
  { name: "callNextToken", weight: 5 },
  { name: "callToken", weight: 2, status: "waiting" },
  { name: "recallToken", weight: 1, status: "called" },
  { name: "serveToken", weight: 3, status: "called" },
  { name: "completeToken", weight: 3, status: "serving" },
  { name: "markNoShow", weight: 3, status: "called" },
  { name: "requeueToken", weight: 3, status: "no_show" },
  { name: "cancelToken", weight: 1, status: "waiting" },
  { name: "transferToken", weight: 2, status: "called" },
  { name: "claimCounter", weight: 2 },
  { name: "releaseCounter", weight: 1 },
  { name: "releaseOwnCounter", weight: 1 },
  { name: "closeQueue", weight: 1 },
];

const indexArbitrary = fc.nat(59);

const stepArbitrary = fc.record({
  action: fc.oneof(...ACTIONS.map((action) => ({ arbitrary: fc.constant(action), weight: action.weight }))),
  userIndex: indexArbitrary,
  departmentIndex: indexArbitrary,
  counterIndex: indexArbitrary,
  tokenIndex: indexArbitrary,
  isFlagSet: fc.boolean(),
  isSentTwice: fc.boolean(),
});

// The steps of a round run at the same time.
const roundArbitrary = fc.record({
  steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 3 }),
  elapsedMs: fc.oneof({ arbitrary: fc.nat(10 * MINUTE_MS), weight: 19 }, { arbitrary: fc.constant(DAY_MS), weight: 1 }),
});

const pickItem = (items, index) => items[index % items.length];

/** Sends a step, and returns the id of the token if it issued one. A refusal is a valid outcome; an error is not. */
async function runStep({ users, departments, departmentId: priorityDepartmentId }, tokens, step) {
  const { action, isFlagSet } = step;
  const { departmentId, counterIds } = pickItem(departments, step.departmentIndex);
  const matchingTokens = tokens.filter(({ status }) => status === action.status);
  const parameters = {
    requestId: randomUUID(),
    departmentId,
    targetDepartmentId: departmentId,
    counterId: pickItem(counterIds, step.counterIndex),
    tokenId: pickItem(matchingTokens.length > 0 ? matchingTokens : tokens, step.tokenIndex)?.id,
    isPriority: isFlagSet && departmentId === priorityDepartmentId,
    forceTakeover: isFlagSet,
  };
  const sendAction = () =>
    pickItem(users, step.userIndex)
      .client[action.name](parameters)
      .catch((error) => (error.reason ? null : Promise.reject(error)));

  const [result] = await Promise.all(step.isSentTwice ? [sendAction(), sendAction()] : [sendAction()]);
  return action.name === "issueToken" ? [result.tokenId] : [];
}

async function runRounds(rounds, seenStatuses) {
  const queue = await createTestQueue({ billingSettings: { isPriorityEnabled: true } });
  const users = [queue.admin, queue.staff, await addMember(queue, { role: "admin" })];
  const issuedTokenIds = [];
  let tokens = [];

  for (const { steps, elapsedMs } of rounds) {
    queue.server.clock.advanceTime(elapsedMs);
    issuedTokenIds.push(...(await Promise.all(steps.map((step) => runStep({ ...queue, users }, tokens, step)))).flat());

    ({ tokens } = await expectQueueInvariants(queue));
    const { businessDate } = await readDocument(queue.refs.company);
    const unservedTokens = tokens.filter(({ status }) => UNSERVED_STATUSES.includes(status));
    expect(unservedTokens.filter((token) => token.businessDate !== businessDate)).toEqual([]);
    expect(tokens.map(({ id }) => id).sort()).toEqual(issuedTokenIds.sort());
    tokens.sort((a, b) => a.issuedAt - b.issuedAt || a.label.localeCompare(b.label));
    tokens.forEach(({ status }) => seenStatuses.add(status));
  }
}

test("random concurrent actions keep numbers consecutive, one token per counter and projections current", async () => {
  const seenStatuses = new Set();
  const roundsArbitrary = fc.array(roundArbitrary, { minLength: 30, maxLength: 30 });

  // Concurrent steps interleave differently on each run, so a failure is reported without shrinking.
  const options = { seed: 20400305, numRuns: 6, unbiased: true, endOnFailure: true };
  await fc.assert(
    fc.asyncProperty(roundsArbitrary, (rounds) => runRounds(rounds, seenStatuses)),
    options,
  );

  expect([...seenStatuses].sort()).toEqual(["called", "cancelled", "done", "no_show", "serving", "waiting"]);
}, 300_000);
