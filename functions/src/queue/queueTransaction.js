import { getCompanyRefs } from "../core/documents.js";
import { getCallerId, readMembership } from "../core/membership.js";
import { runOptimisticTransaction } from "./contention.js";
import { closeDayIfDue, isDayCloseDue } from "./dayClose.js";

/**
 * Runs a member's queue action as an optimistic transaction, closing the day first if the reset has passed.
 *
 * `selectRefs(refs, userId)` returns `{ locked, contended }`: the documents to read inside and outside the
 * transaction, all in one round trip. `applyChange` receives their snapshots under the same names, together with
 * `transaction`, `refs`, `company`, `member` and `nowMs`.
 */
export async function runQueueTransaction(context, companyId, selectRefs, applyChange) {
  const { db, getCurrentTime } = context;
  const refs = getCompanyRefs(db, companyId);
  const { locked: lockedRefs = [], contended: contendedRefs = [] } = selectRefs(refs, getCallerId(context));

  const { dueCompany, result } = await runOptimisticTransaction(db, async (transaction) => {
    const [{ company, member, extraSnapshots: locked }, contended] = await Promise.all([
      readMembership(context, transaction, companyId, lockedRefs),
      contendedRefs.length > 0 ? db.getAll(...contendedRefs) : [],
    ]);
    const nowMs = getCurrentTime();
    if (isDayCloseDue(company, nowMs)) return { dueCompany: company };
    return { result: await applyChange({ transaction, refs, company, member, nowMs, locked, contended }) };
  });
  if (!dueCompany) return result;

  // The day close writes the company document, so it cannot run while this action's transaction has it locked.
  await closeDayIfDue(context, dueCompany);
  return runQueueTransaction(context, companyId, selectRefs, applyChange);
}
