// These put concurrent requests in a chosen order by wrapping `db.runTransaction`. Restore with jest.restoreAllMocks().

/** Awaits `onBeforeStart()` before the transaction at `transactionIndex`, counted from now, starts. */
export function interceptTransaction(db, transactionIndex, onBeforeStart) {
  const runTransaction = db.runTransaction.bind(db);
  let startedCount = 0;
  jest.spyOn(db, "runTransaction").mockImplementation(async (applyChange) => {
    if (startedCount++ === transactionIndex) await onBeforeStart();
    return runTransaction(applyChange);
  });
}

/** Holds the next `transactionCount` transactions until each has made its reads, so that all act on the same state. */
export function synchronizeCommits(db, transactionCount) {
  const runTransaction = db.runTransaction.bind(db);
  let pendingCount = transactionCount;
  let releaseBarrier;
  const barrier = new Promise((resolve) => (releaseBarrier = resolve));
  jest.spyOn(db, "runTransaction").mockImplementation((applyChange) =>
    runTransaction((transaction) =>
      applyChange(transaction).finally(() => {
        if (--pendingCount === 0) releaseBarrier();
        return barrier;
      }),
    ),
  );
}
