import { GrpcStatus } from "firebase-admin/firestore";
import { runOptimisticTransaction, writeIfUnchanged } from "../../../functions/src/queue/contention.js";
import { createTestServer } from "../../support/server.js";

const { db } = createTestServer();

test("a write whose document changed after the read is repeated on the new value", async () => {
  const documentRef = await db.collection("samples").add({ count: 0 });

  await runOptimisticTransaction(db, async (transaction) => {
    const snapshot = await documentRef.get();
    if (snapshot.get("count") === 0) await documentRef.update({ count: 10 });
    writeIfUnchanged(transaction, snapshot, { count: snapshot.get("count") + 1 });
  });

  expect((await documentRef.get()).get("count")).toBe(11);
});

test("a query without an index fails on the first attempt, with Firestore's error", async () => {
  const error = Object.assign(new Error("The query requires an index."), { code: GrpcStatus.FAILED_PRECONDITION });
  const applyChange = jest.fn().mockRejectedValue(error);

  await expect(runOptimisticTransaction(db, applyChange)).rejects.toBe(error);
  expect(applyChange).toHaveBeenCalledTimes(1);
});
