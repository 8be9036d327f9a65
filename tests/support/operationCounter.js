import { Firestore, Query, Transaction, WriteBatch } from "firebase-admin/firestore";

// Firestore bills a query at least one read, and a count one read per 1,000 documents.
function getBilledReadCount(result) {
  if (Array.isArray(result)) return result.length;
  if (result.docs) return Math.max(1, result.size);
  return result.ref ? 1 : Math.max(1, Math.ceil(result.data().count / 1000));
}

/**
 * Returns the billed `{ readCount, writeCount }` of every Admin SDK call in this process during `runOperations()`.
 * A document's own get goes through Firestore.getAll, and every write through a WriteBatch.
 */
export async function countOperations(db, runOperations) {
  const counts = { readCount: 0, writeCount: 0 };
  const restoreMethods = [];

  function wrapMethods(prototype, methodNames, handleResult) {
    for (const name of methodNames) {
      const method = prototype[name];
      prototype[name] = function (...args) {
        return handleResult(method.apply(this, args));
      };
      restoreMethods.push(() => (prototype[name] = method));
    }
  }

  async function countReads(request) {
    const result = await request;
    counts.readCount += getBilledReadCount(result);
    return result;
  }

  function countStreamedReads(stream) {
    let documentCount = 0;
    counts.readCount += 1;
    return stream.map((snapshot) => {
      if (++documentCount > 1) counts.readCount += 1;
      return snapshot;
    });
  }

  function countWrite(batch) {
    counts.writeCount += 1;
    return batch;
  }

  wrapMethods(Firestore.prototype, ["getAll"], countReads);
  wrapMethods(Transaction.prototype, ["get", "getAll"], countReads);
  wrapMethods(Query.prototype, ["get"], countReads);
  wrapMethods(Query.prototype, ["stream"], countStreamedReads);
  wrapMethods(Object.getPrototypeOf(db.collection("companies").count()), ["get"], countReads);
  wrapMethods(WriteBatch.prototype, ["create", "set", "update", "delete"], countWrite);
  await runOperations().finally(() => restoreMethods.forEach((restoreMethod) => restoreMethod()));
  return counts;
}
