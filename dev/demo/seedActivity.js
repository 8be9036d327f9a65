import { randomUUID } from "node:crypto";
import { callNextToken } from "../../tests/support/fixtures.js";

const SECOND_MS = 1000;

// In each round a department issues `arrivalCounts[departmentIndex]` tokens and serves one for `serviceSec`.
const ROUNDS = [
  { arrivalCounts: [2, 3, 1], serviceSec: 250 },
  { arrivalCounts: [1, 2, 1], serviceSec: 310 },
  { arrivalCounts: [2, 2, 1], serviceSec: 190 },
  { arrivalCounts: [1, 2, 1], serviceSec: 340 },
  { arrivalCounts: [2, 1, 2], serviceSec: 220 },
  { arrivalCounts: [3, 2, 2], serviceSec: 0 },
];
const CALL_DELAY_MS = 45 * SECOND_MS;
const WALK_DURATION_MS = 20 * SECOND_MS;

export const ACTIVITY_DURATION_MS = ROUNDS.reduce(
  (totalMs, { serviceSec }) => totalMs + CALL_DELAY_MS + WALK_DURATION_MS + serviceSec * SECOND_MS,
  0,
);

/**
 * Plays ACTIVITY_DURATION_MS of queue actions on the server's clock. Each department ends with tokens waiting and
 * one at its first counter: called in the first department, serving in the others.
 */
export async function seedActivity({ server, departments, staff }, customers) {
  const counters = departments.map(({ departmentId, counterIds }, index) => ({
    departmentId,
    counterId: counterIds[0],
    client: staff[index].client,
  }));
  const runAtCounters = (action, selectedCounters = counters) => Promise.all(selectedCounters.map(action));
  let issuedCount = 0;

  for (const round of ROUNDS) {
    await runAtCounters(async ({ client, departmentId }, index) => {
      for (let arrivalIndex = 0; arrivalIndex < round.arrivalCounts[index]; arrivalIndex += 1) {
        const customer = customers[issuedCount++ % customers.length];
        await client.issueToken({ requestId: randomUUID(), departmentId, ...customer });
      }
    });
    server.clock.advanceTime(CALL_DELAY_MS);
    await runAtCounters(async (counter) => {
      counter.tokenId = (await callNextToken(counter.client, counter.counterId)).tokenId;
    });
    server.clock.advanceTime(WALK_DURATION_MS);

    const isLastRound = round === ROUNDS.at(-1);
    const serveToken = ({ client, tokenId }) => client.serveToken({ requestId: randomUUID(), tokenId });
    await runAtCounters(serveToken, isLastRound ? counters.slice(1) : counters);
    if (isLastRound) return;
    server.clock.advanceTime(round.serviceSec * SECOND_MS);
    await runAtCounters(({ client, tokenId }) => client.completeToken({ requestId: randomUUID(), tokenId }));
  }
}
