import { parseSnapshot } from "../../../domain/documents.js";
import { DomainError } from "../../../domain/DomainError.js";
import { applyCall, assertCanApplyAction } from "../../../domain/tokens.js";
import { parseRequiredSnapshot } from "../core/documents.js";
import { assertCounterAvailable, runCounterTransaction, writeCounterClaim } from "./counterClaims.js";
import { assertCounterIdle } from "./counterRelease.js";
import { createWaitingQuery, findFirstSnapshot } from "./tokenQueries.js";
import { writeRequestedChange } from "./tokenWriter.js";

const EMPTY_QUEUE_RESULT = { tokenId: null, label: null };

function createCallResult(tokenSnapshot) {
  return { tokenId: tokenSnapshot.id, label: tokenSnapshot.get("label") };
}

function assertCanCall({ counter, member }) {
  assertCounterAvailable(counter, member);
  assertCounterIdle(counter);
}

async function writeCall(queue, snapshot, requestId) {
  await writeCounterClaim(queue, { currentTokenId: snapshot.id });
  writeRequestedChange(queue, { snapshot, token: applyCall(parseSnapshot(snapshot), queue), requestId });
  return createCallResult(snapshot);
}

export function callNextToken(context, parameters) {
  const { requestId } = parameters;
  return runCounterTransaction(context, parameters, async (queue) => {
    const { refs, company, counter } = queue;
    if (counter.emptyCallRequestId === requestId) return EMPTY_QUEUE_RESULT;
    const requestQuery = refs.tokens.where("requestIds", "array-contains", requestId);

    // A duplicate request that commits after the counter was read fails the counter's precondition, so these two
    // queries can share a round trip.
    const [calledSnapshot, nextSnapshot] = await Promise.all([
      findFirstSnapshot(requestQuery),
      findFirstSnapshot(createWaitingQuery(refs, counter.departmentId, company.businessDate)),
    ]);
    if (calledSnapshot) return createCallResult(calledSnapshot);
    assertCanCall(queue);
    if (nextSnapshot) return writeCall(queue, nextSnapshot, requestId);

    // With no token to record it on, the counter keeps `requestId`, so that a duplicate cannot call a later token.
    await writeCounterClaim(queue, { emptyCallRequestId: requestId });
    return EMPTY_QUEUE_RESULT;
  });
}

export function callToken(context, parameters) {
  const { requestId, tokenId } = parameters;
  return runCounterTransaction(context, parameters, async (queue) => {
    const { refs, company, counter } = queue;
    const snapshot = await refs.tokens.doc(tokenId).get();
    const token = parseRequiredSnapshot(snapshot);
    if (token.requestIds.includes(requestId)) return createCallResult(snapshot);

    assertCanCall(queue);
    if (token.departmentId !== counter.departmentId) {
      const message = `token.departmentId is ${token.departmentId}; counter.departmentId is ${counter.departmentId}`;
      throw new DomainError("WRONG_DEPARTMENT", message);
    }
    assertCanApplyAction(token, "callToken", company.businessDate);
    return writeCall(queue, snapshot, requestId);
  });
}
