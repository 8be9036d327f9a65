import { Firestore, Query } from "firebase-admin/firestore";

/**
 * Runs `operation` and returns the number of reads that Firestore would bill: one for each document, and one for a
 * query with no result.
 */
export async function countBilledReads(operation) {
  const { get, stream } = Query.prototype;
  const { getAll } = Firestore.prototype;
  let readCount = 0;

  Query.prototype.get = async function () {
    const snapshot = await get.call(this);
    readCount += Math.max(1, snapshot.size);
    return snapshot;
  };
  Query.prototype.stream = async function* () {
    const snapshots = await stream.call(this).toArray();
    readCount += Math.max(1, snapshots.length);
    yield* snapshots;
  };
  Firestore.prototype.getAll = function (...refs) {
    readCount += refs.length;
    return getAll.apply(this, refs);
  };

  try {
    await operation();
    return readCount;
  } finally {
    Object.assign(Query.prototype, { get, stream });
    Object.assign(Firestore.prototype, { getAll });
  }
}
