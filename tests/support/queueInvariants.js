import { isAtCounter, projectToken } from "../../domain/tokens.js";
import { readDocuments } from "./fixtures.js";

const COLLECTION_NAMES = ["tokens", "displayTokens", "counters", "counterClaims", "queueStats"];

function expectConsecutiveNumbers({ tokens }) {
  const getSequenceKey = ({ issuingDepartmentId, businessDate }) => `${issuingDepartmentId} ${businessDate}`;
  for (const key of new Set(tokens.map(getSequenceKey))) {
    const sequence = tokens.filter((token) => getSequenceKey(token) === key).sort((a, b) => a.issuedAt - b.issuedAt);
    expect(sequence.map(({ number }) => number)).toEqual(sequence.map((_, index) => sequence[0].number + index));
  }
}

function expectOneTokenPerCounter({ tokens, counters }) {
  const pairsFromTokens = tokens.filter(isAtCounter).map(({ id, counterId }) => `${counterId} ${id}`);
  const busyCounters = counters.filter(({ currentTokenId }) => currentTokenId);
  const pairsFromCounters = busyCounters.map(({ id, currentTokenId }) => `${id} ${currentTokenId}`);
  expect(pairsFromTokens.sort()).toEqual(pairsFromCounters.sort());
}

function expectOneCounterPerMember({ counters, counterClaims, queueStats }) {
  const claimedCounters = counters.filter(({ staffUserId }) => staffUserId);
  const pairsFromClaims = counterClaims.map(({ id, counterId }) => `${id} ${counterId}`);
  expect(claimedCounters.map(({ id, staffUserId }) => `${staffUserId} ${id}`).sort()).toEqual(pairsFromClaims.sort());

  const openCounterIds = queueStats.flatMap((stats) => stats.openCounterIds);
  expect(openCounterIds.sort()).toEqual(claimedCounters.map(({ id }) => id).sort());
}

/** Checks what must hold after any sequence of actions, and returns the documents by collection name. */
export async function expectQueueInvariants({ refs }) {
  const entries = await Promise.all(COLLECTION_NAMES.map(async (name) => [name, await readDocuments(refs[name])]));
  const state = Object.fromEntries(entries);
  expectConsecutiveNumbers(state);
  expectOneTokenPerCounter(state);
  expectOneCounterPerMember(state);
  expect(state.displayTokens).toEqual(state.tokens.map((token) => ({ id: token.id, ...projectToken(token) })));
  return state;
}
