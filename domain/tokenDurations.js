function getElapsedSec(startMs, endMs) {
  if (startMs === null || endMs === null) return null;
  // Server instances have separate clocks, so two timestamps of one token can be a few milliseconds out of order.
  return Math.max(0, Math.round((endMs - startMs) / 1000));
}

/** Whole seconds from issue to the first call, or null if the token has not been called. No-shows have a wait. */
export function getWaitSec({ issuedAt, calledAt }) {
  return getElapsedSec(issuedAt, calledAt);
}

/** Whole seconds from Serve to Done, or null unless the token's status is "done". */
export function getServiceSec({ status, servingAt, doneAt }) {
  return status === "done" ? getElapsedSec(servingAt, doneAt) : null;
}
