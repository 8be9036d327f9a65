import { FieldValue } from "firebase-admin/firestore";
import { getServiceSec } from "../../../domain/tokenDurations.js";
import { RECENT_SERVICE_COUNT } from "../../../domain/waitEstimate.js";
import { writeIfUnchanged } from "./contention.js";

// A department's queueStats document holds the inputs of the wait estimate, for devices that cannot read its
// counters or tokens.

export function createQueueStats({ transaction, refs }, departmentId) {
  transaction.create(refs.queueStats.doc(departmentId), { departmentId, openCounterIds: [], recentServiceSecs: [] });
}

export function addOpenCounter({ transaction, refs }, { id, departmentId }) {
  transaction.update(refs.queueStats.doc(departmentId), { openCounterIds: FieldValue.arrayUnion(id) });
}

export function removeOpenCounter({ transaction, refs }, { id, departmentId }) {
  transaction.update(refs.queueStats.doc(departmentId), { openCounterIds: FieldValue.arrayRemove(id) });
}

export async function recordServiceTime({ transaction, refs }, doneToken) {
  const snapshot = await refs.queueStats.doc(doneToken.departmentId).get();
  const serviceSecs = [...snapshot.get("recentServiceSecs"), getServiceSec(doneToken)];
  writeIfUnchanged(transaction, snapshot, { recentServiceSecs: serviceSecs.slice(-RECENT_SERVICE_COUNT) });
}
