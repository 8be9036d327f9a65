export const RECENT_CALL_COUNT = 6;

const DIGIT_WORDS = ["zero", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine"];

/** Identifies one call of a token. A recall changes `lastCalledAt`, so it has a key of its own. */
export function getCallKey({ id, lastCalledAt }) {
  return `${id}@${lastCalledAt}`;
}

export function formatCall({ label, counterName }) {
  return `${label} → ${counterName}`;
}

/** Spells the label, as in "B, zero five one, Counter 1". A speech engine would read "B051" as a word or a number. */
export function formatSpokenCall({ label, counterName }) {
  const letters = [...label.replace(/\d/g, "")];
  const digitWords = [...label.replace(/\D/g, "")].map((digit) => DIGIT_WORDS[digit]);
  return `${letters.join(" ")}, ${digitWords.join(" ")}, ${counterName}`;
}

/**
 * The calls made between two consecutive server snapshots, oldest first. A snapshot is
 * `{ calls, departmentIds, displayUpdatedAt }`, with the last RECENT_CALL_COUNT calls newest first. A call need not
 * be later than the newest previous one, because calls at different counters can commit out of timestamp order.
 */
export function findNewCalls(previous, current) {
  const previousKeys = previous.calls.map(getCallKey);
  const oldestListedAt = previous.calls.length === RECENT_CALL_COUNT ? previous.calls.at(-1).lastCalledAt : -Infinity;

  function isNewCall(call) {
    // An added department brings its earlier calls into the list.
    if (!previous.departmentIds.includes(call.departmentId)) return call.lastCalledAt > current.displayUpdatedAt;
    // A transfer removes a call from a full list, which lets an older one back in.
    return call.lastCalledAt > oldestListedAt && !previousKeys.includes(getCallKey(call));
  }

  return current.calls.filter(isNewCall).reverse();
}
