import { parseSnapshot } from "../../../domain/documents.js";
import { applyCancellation, isAtCounter, projectToken } from "../../../domain/tokens.js";
import { serializeFields } from "../core/documents.js";
import { writeIfUnchanged } from "./contention.js";

/** The number of documents that one transaction of a bulk change reads. */
export const BATCH_SIZE = 150;

/**
 * The only writer of tokens. Each change is `{ snapshot, token }`: the document as it was read, and its next value.
 * The same commit writes the display projection, frees the counter that a token leaves, and deletes the cached report
 * of an earlier business date.
 */
export function writeTokens({ transaction, refs, company }, changes) {
  for (const { snapshot, token } of changes) {
    writeIfUnchanged(transaction, snapshot, token);
    transaction.set(refs.displayTokens.doc(snapshot.id), serializeFields(projectToken(token)));

    // The token's precondition also guards this write, since a counter cannot change tokens while it holds one.
    const previousToken = snapshot.data();
    if (previousToken && isAtCounter(previousToken) && !isAtCounter(token)) {
      transaction.update(refs.counters.doc(previousToken.counterId), { currentTokenId: null });
    }
  }
  for (const businessDate of new Set(changes.map(({ token }) => token.businessDate))) {
    if (businessDate < company.businessDate) transaction.delete(refs.dailyReports.doc(businessDate));
  }
}

/** Writes one token, and records `requestId` on it so that a repeated request is recognized. */
export function writeRequestedChange(queue, { snapshot, token, requestId }) {
  writeTokens(queue, [{ snapshot, token: { ...token, requestIds: [...token.requestIds, requestId] } }]);
}

/** Cancels up to BATCH_SIZE tokens of `query`. Returns whether more may remain. */
export async function cancelTokenBatch(queue, query, cancelReason) {
  const { docs } = await query.limit(BATCH_SIZE).get();
  const changes = docs.map((snapshot) => ({
    snapshot,
    token: applyCancellation(parseSnapshot(snapshot), cancelReason),
  }));
  writeTokens(queue, changes);
  return docs.length === BATCH_SIZE;
}
