import { GrpcStatus } from "firebase-admin/firestore";
import pRetry, { AbortError } from "p-retry";
import { serializeFields } from "../core/documents.js";

const CONFLICT_CODES = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

const RETRY_OPTIONS = {
  retries: 50,
  minTimeout: 10,
  maxTimeout: 1000,
  factor: 1.5,
  randomize: true,
  shouldRetry: ({ code }) => CONFLICT_CODES.includes(code),
};

// Preconditions are checked at the commit. From a read, FAILED_PRECONDITION means that the query's index is missing.
function abortOnMissingIndex(error) {
  throw error.code === GrpcStatus.FAILED_PRECONDITION ? new AbortError(error) : error;
}

/**
 * Runs `applyChange(transaction)`, and again after a jittered backoff whenever one of its writes conflicts.
 *
 * Two transactions that both read and then write one document deadlock until one of them times out. So `applyChange`
 * reads through the transaction only what it needs to stay unchanged (company, member, department). It reads each
 * contended document (sequence, counter, token) outside the transaction, and writes it with `writeIfUnchanged`.
 */
export function runOptimisticTransaction(db, applyChange) {
  const runAttempt = () => db.runTransaction((transaction) => applyChange(transaction).catch(abortOnMissingIndex));
  return pRetry(runAttempt, RETRY_OPTIONS);
}

/** Creates or updates the document of `snapshot`. The commit fails if that document changed since it was read. */
export function writeIfUnchanged(transaction, snapshot, fields) {
  const data = serializeFields(fields);
  if (snapshot.exists) transaction.update(snapshot.ref, data, { lastUpdateTime: snapshot.updateTime });
  else transaction.create(snapshot.ref, data);
}
