import { parseSnapshot } from "../../../domain/documents.js";
import { DomainError } from "../../../domain/DomainError.js";
import { writeIfUnchanged } from "./contention.js";
import { removeOpenCounter } from "./queueStats.js";

export function assertCounterIdle({ id, name, currentTokenId }) {
  if (currentTokenId) {
    throw new DomainError("COUNTER_BUSY", `counterId ${id} holds tokenId ${currentTokenId}`, { counterName: name });
  }
}

/** Removes the member from a claimed counter. A token that the counter holds stays for whoever claims it next. */
export function vacateCounter(queue, counterSnapshot) {
  writeIfUnchanged(queue.transaction, counterSnapshot, { staffUserId: null, staffName: null });
  removeOpenCounter(queue, parseSnapshot(counterSnapshot));
}

/** Vacates a claimed counter and deletes its member's claim. */
export function writeCounterRelease(queue, counterSnapshot) {
  vacateCounter(queue, counterSnapshot);
  queue.transaction.delete(queue.refs.counterClaims.doc(counterSnapshot.get("staffUserId")));
}

/**
 * Reads the counter that `userId` holds, and returns a function that releases it. The two steps are separate because
 * a transaction makes every read before its first write. A counter in one of `keptDepartmentIds` stays claimed.
 */
export async function prepareCounterRelease(transaction, refs, userId, keptDepartmentIds = []) {
  const claimSnapshot = await transaction.get(refs.counterClaims.doc(userId));
  if (!claimSnapshot.exists) return () => {};
  const counterSnapshot = await transaction.get(refs.counters.doc(claimSnapshot.get("counterId")));
  if (keptDepartmentIds.includes(counterSnapshot.get("departmentId"))) return () => {};
  return () => writeCounterRelease({ transaction, refs }, counterSnapshot);
}
