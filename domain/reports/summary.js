import { getServiceSec, getWaitSec } from "../tokenDurations.js";
import { getBucketSec } from "./waitHistogram.js";

/**
 * Issue times are counted in UTC quarter hours, each of which lies within one local hour of every time zone. A stored
 * summary therefore stays valid when the company's time zone changes.
 */
export const SLOT_MS = 15 * 60 * 1000;

/** The `userId` of the entry into which limitStaffCount folds the least busy members. */
const OTHER_STAFF_ID = "(other)";

/** The fields of a token that addToken reads. */
export const SUMMARY_TOKEN_FIELDS = [
  "status",
  "issuedAt",
  "calledAt",
  "servingAt",
  "doneAt",
  "staffUserId",
  "staffName",
];

const COUNT_NAME_BY_STATUS = { done: "servedCount", no_show: "noShowCount", cancelled: "cancelledCount" };

/** An empty summary. It holds only sums, so summaries of any disjoint sets of tokens merge without loss. */
export function createSummary() {
  return {
    totals: {
      issuedCount: 0,
      servedCount: 0,
      noShowCount: 0,
      cancelledCount: 0,
      waitCount: 0,
      waitSec: 0,
      serviceSec: 0,
    },
    waitHistogram: {},
    issuedCountBySlot: {},
    staffById: {},
  };
}

function addCounts(target, counts) {
  for (const [key, count] of Object.entries(counts)) target[key] = (target[key] ?? 0) + count;
}

function addStaffEntry({ staffById }, userId, { staffName, lastCalledAt, totals }) {
  staffById[userId] ??= { staffName, lastCalledAt, totals: {} };
  const entry = staffById[userId];
  // The name comes from the tokens, so it outlives the member. After a rename, the latest one is kept.
  if (lastCalledAt > entry.lastCalledAt) Object.assign(entry, { staffName, lastCalledAt });
  addCounts(entry.totals, totals);
}

/** Adds `token` to `summary`, in place. */
export function addToken(summary, token) {
  const { status, issuedAt, calledAt, staffUserId, staffName } = token;
  const waitSec = getWaitSec(token);
  const serviceSec = getServiceSec(token) ?? 0;

  addCounts(summary.totals, { issuedCount: 1, serviceSec });
  addCounts(summary.issuedCountBySlot, { [Math.floor(issuedAt / SLOT_MS)]: 1 });
  if (status in COUNT_NAME_BY_STATUS) summary.totals[COUNT_NAME_BY_STATUS[status]] += 1;
  if (waitSec !== null) {
    addCounts(summary.totals, { waitCount: 1, waitSec });
    addCounts(summary.waitHistogram, { [getBucketSec(waitSec)]: 1 });
  }
  if (status === "done" || status === "no_show") {
    const totals = { servedCount: Number(status === "done"), noShowCount: Number(status === "no_show"), serviceSec };
    addStaffEntry(summary, staffUserId, { staffName, lastCalledAt: calledAt, totals });
  }
}

export function mergeSummaries(summaries) {
  const merged = createSummary();
  for (const { totals, waitHistogram, issuedCountBySlot, staffById } of summaries) {
    addCounts(merged.totals, totals);
    addCounts(merged.waitHistogram, waitHistogram);
    addCounts(merged.issuedCountBySlot, issuedCountBySlot);
    for (const [userId, entry] of Object.entries(staffById)) addStaffEntry(merged, userId, entry);
  }
  return merged;
}

/** A copy of `summary` that keeps the `maxCount` busiest members and folds the rest into OTHER_STAFF_ID. */
export function limitStaffCount(summary, maxCount) {
  const entries = Object.entries(summary.staffById).sort(([, a], [, b]) => b.totals.servedCount - a.totals.servedCount);
  const limited = { ...summary, staffById: Object.fromEntries(entries.slice(0, maxCount)) };
  for (const [, entry] of entries.slice(maxCount))
    addStaffEntry(limited, OTHER_STAFF_ID, { ...entry, staffName: null });
  return limited;
}
