import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { addMember, BILLING_DEPARTMENT, createTestCompany, PHARMACY_DEPARTMENT } from "../../support/fixtures.js";
import { TEST_PROJECT_IDS } from "../../support/projects.js";
import { START_TIME_MS } from "../../support/queueFixtures.js";
import { expectQueueInvariants } from "../../support/queueInvariants.js";
import { createTestServer } from "../../support/server.js";

const SEED = 20270110;
const ACTION_COUNT = 5000;
const COUNTER_NAMES = ["1", "2", "3", "4", "5"];
const LOSS_RATE = 0.1;
const OPEN_TOKEN_TARGET = 20;
const TIMEOUT_MS = 10 * 60 * 1000;

// What a counter does with a called token. Each list ends with the counter free.
const OUTCOMES = [
  ["serveToken", "completeToken"],
  ["recallToken", "serveToken", "completeToken"],
  ["recallToken", "markNoShow"],
  ["transferToken"],
];

function createRandomSource(seed) {
  const values = fc.sample(fc.noBias(fc.nat(999)), { seed, numRuns: 4 * ACTION_COUNT });
  return () => values.pop() / 1000;
}

/** One staff member at one counter. `log` is what all of them were told, and what the tokens are compared with. */
function createOperator({ client, departmentId, otherDepartmentId, counterId, getRandom, log }) {
  /** As the app does, repeats the request after each lost response. Every repetition must return the same token. */
  async function sendAction(actionName, parameters) {
    const request = { requestId: randomUUID(), ...parameters };
    log.actionCount += 1;
    const result = await client[actionName](request);
    while (getRandom() < LOSS_RATE) {
      log.lostResponseCount += 1;
      expect((await client[actionName](request)).tokenId).toBe(result.tokenId);
    }
    return result;
  }

  async function issueToken() {
    log.issuedIds.push((await sendAction("issueToken", { departmentId })).tokenId);
  }

  /** Resolves to false if the queue was empty. */
  async function handleNextToken() {
    const { tokenId } = await sendAction("callNextToken", { counterId });
    if (!tokenId) return false;
    const actionNames = OUTCOMES[Math.floor(getRandom() * OUTCOMES.length)];
    const parameters = { tokenId, targetDepartmentId: otherDepartmentId };
    for (const actionName of actionNames) await sendAction(actionName, parameters);
    if (actionNames.at(-1) !== "transferToken") {
      const status = actionNames.at(-1) === "completeToken" ? "done" : "no_show";
      log.finishedTokens.push({ id: tokenId, status, recallCount: Number(actionNames.includes("recallToken")) });
    }
    return true;
  }

  return { issueToken, handleNextToken };
}

async function createOperators(company, log) {
  const operators = [];
  for (const [index, { departmentId, counterIds }] of company.departments.entries()) {
    const otherDepartmentId = company.departments[1 - index].departmentId;
    for (const counterId of counterIds) {
      const { client } = await addMember(company);
      const getRandom = createRandomSource(SEED + operators.length);
      operators.push(createOperator({ client, departmentId, otherDepartmentId, counterId, getRandom, log }));
    }
  }
  return operators;
}

async function runOperator({ issueToken, handleNextToken }, log) {
  while (log.actionCount < ACTION_COUNT) {
    const hasCalledToken = await handleNextToken();
    const openTokenCount = log.issuedIds.length - log.finishedTokens.length;
    if (!hasCalledToken || openTokenCount < OPEN_TOKEN_TARGET) await issueToken();
  }
}

test(
  "5,000 actions from 10 counters with 10% of responses lost leave no token lost, duplicated or stranded",
  async () => {
    const company = await createTestCompany({
      server: createTestServer({ nowMs: START_TIME_MS, projectId: TEST_PROJECT_IDS.faults }),
      departments: [BILLING_DEPARTMENT, PHARMACY_DEPARTMENT].map((fields) => ({
        ...fields,
        counterNames: COUNTER_NAMES,
      })),
    });
    const log = { actionCount: 0, lostResponseCount: 0, issuedIds: [], finishedTokens: [] };
    const operators = await createOperators(company, log);

    await Promise.all(operators.map((operator) => runOperator(operator, log)));
    let hasCalledToken = true;
    while (hasCalledToken) {
      hasCalledToken = (await Promise.all(operators.map(({ handleNextToken }) => handleNextToken()))).includes(true);
    }

    const { tokens } = await expectQueueInvariants(company);
    const compareIds = (a, b) => (a.id < b.id ? -1 : 1);
    expect(log.lostResponseCount).toBeGreaterThan(0.8 * LOSS_RATE * ACTION_COUNT);
    expect(tokens.map(({ id }) => id)).toEqual(log.issuedIds.sort());
    expect(tokens).toMatchObject(log.finishedTokens.sort(compareIds));
  },
  TIMEOUT_MS,
);
