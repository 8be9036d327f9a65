import { FieldPath, Timestamp } from "firebase-admin/firestore";
import { UNSERVED_STATUSES } from "../../../domain/tokens.js";

/** The waiting tokens of one department and business date, in call order. */
export function createWaitingQuery(refs, departmentId, businessDate) {
  return refs.tokens
    .where("departmentId", "==", departmentId)
    .where("businessDate", "==", businessDate)
    .where("status", "==", "waiting")
    .orderBy("queueOrderAt")
    .orderBy(FieldPath.documentId());
}

export async function countWaitingAhead(refs, { id, departmentId, businessDate, queueOrderAt }) {
  const query = createWaitingQuery(refs, departmentId, businessDate).endBefore(Timestamp.fromMillis(queueOrderAt), id);
  return (await query.count().get()).data().count;
}

export function createUnservedQuery(refs, departmentId) {
  return refs.tokens.where("departmentId", "==", departmentId).where("status", "in", UNSERVED_STATUSES);
}

/** The snapshot of the first result of `query`, or undefined. */
export async function findFirstSnapshot(query) {
  return (await query.limit(1).get()).docs[0];
}
