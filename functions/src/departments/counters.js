import { parseSnapshot } from "../../../domain/documents.js";
import { DomainError } from "../../../domain/DomainError.js";
import { assertWithinSizeLimit } from "../../../domain/limits.js";
import { assertCounterIdle, writeCounterRelease } from "../queue/counterRelease.js";

/** Locks each of the department's counters, so that none is claimed or called to while it is being deleted. */
export async function readCounterSnapshots({ transaction, refs }, departmentId) {
  const { docs } = await refs.counters.where("departmentId", "==", departmentId).select().get();
  return docs.length > 0 ? transaction.getAll(...docs.map(({ ref }) => ref)) : [];
}

function deleteCounter(change, snapshot) {
  const counter = parseSnapshot(snapshot);
  assertCounterIdle(counter);
  if (counter.staffUserId) writeCounterRelease(change, snapshot);
  change.transaction.delete(snapshot.ref);
}

function createCounter({ transaction, refs }, fields) {
  const counterRef = refs.counters.doc();
  const unclaimedFields = { currentTokenId: null, staffUserId: null, staffName: null, emptyCallRequestId: null };
  transaction.create(counterRef, { ...fields, ...unclaimedFields });
  return counterRef.id;
}

/**
 * Makes `counters`, a list of `{ counterId?, name }`, the counters of the department that now has
 * `existingSnapshots`. Returns their ids in order.
 */
export function writeCounters(change, { departmentId, existingSnapshots, counters }) {
  assertWithinSizeLimit("countersPerDepartment", counters.length);
  for (const snapshot of existingSnapshots) {
    if (!counters.some(({ counterId }) => counterId === snapshot.id)) deleteCounter(change, snapshot);
  }
  return counters.map(({ counterId, name }, sortOrder) => {
    if (!counterId) return createCounter(change, { departmentId, name, sortOrder });
    const snapshot = existingSnapshots.find(({ id }) => id === counterId);
    if (!snapshot) {
      const message = `counterId ${counterId} is not in departmentId ${departmentId}`;
      throw new DomainError("NOT_FOUND", message, { resource: "counters" });
    }
    change.transaction.update(snapshot.ref, { name, sortOrder });
    return counterId;
  });
}
