import { getWaitSec } from "./tokenDurations.js";

/** The running totals of one business date. `averageWaitSec` is null until a token has been called. */
export function summarizeDay(tokens) {
  const servedTokens = tokens.filter(({ status }) => status === "done");
  const servedCountByDepartmentId = {};
  for (const { departmentId } of servedTokens) {
    servedCountByDepartmentId[departmentId] = (servedCountByDepartmentId[departmentId] ?? 0) + 1;
  }
  const waitSecs = tokens.map(getWaitSec).filter((waitSec) => waitSec !== null);
  const totalWaitSec = waitSecs.reduce((sum, waitSec) => sum + waitSec, 0);
  return {
    servedCount: servedTokens.length,
    servedCountByDepartmentId,
    averageWaitSec: waitSecs.length > 0 ? totalWaitSec / waitSecs.length : null,
  };
}

/** The longest real wait so far, or null for an empty queue. With priority tokens it need not be the first token's. */
export function getLongestWaitMs(waitingTokens, nowMs) {
  if (waitingTokens.length === 0) return null;
  return nowMs - waitingTokens.reduce((earliestMs, { issuedAt }) => Math.min(earliestMs, issuedAt), nowMs);
}
