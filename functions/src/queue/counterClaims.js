import { parseSnapshot } from "../../../domain/documents.js";
import { DomainError } from "../../../domain/DomainError.js";
import { assertAdmin, assertCanServeDepartment } from "../../../domain/members.js";
import { assignToMember } from "../../../domain/tokens.js";
import { parseRequiredSnapshot } from "../core/documents.js";
import { writeIfUnchanged } from "./contention.js";
import { assertCounterIdle, vacateCounter, writeCounterRelease } from "./counterRelease.js";
import { addOpenCounter } from "./queueStats.js";
import { runQueueTransaction } from "./queueTransaction.js";
import { writeTokens } from "./tokenWriter.js";

// `counterClaims/{userId}` names the counter whose `staffUserId` is that user. Its precondition stops one member from
// claiming two counters at once.

/**
 * runQueueTransaction for an action at one counter, in a department that the caller may serve. `applyChange` also
 * receives `counter`, `counterSnapshot` and the caller's `claimSnapshot`.
 */
export function runCounterTransaction(context, { companyId, counterId }, applyChange) {
  const selectRefs = (refs, userId) => ({ contended: [refs.counterClaims.doc(userId), refs.counters.doc(counterId)] });
  return runQueueTransaction(context, companyId, selectRefs, (queue) => {
    const [claimSnapshot, counterSnapshot] = queue.contended;
    const counter = parseRequiredSnapshot(counterSnapshot);
    assertCanServeDepartment(queue.member, counter.departmentId);
    return applyChange({ ...queue, claimSnapshot, counterSnapshot, counter });
  });
}

export function assertCounterAvailable({ id, staffUserId, staffName }, member) {
  if (staffUserId && staffUserId !== member.id) {
    throw new DomainError("COUNTER_OCCUPIED", `counterId ${id} is claimed by userId ${staffUserId}`, { staffName });
  }
}

async function leavePreviousCounter(queue) {
  const snapshot = await queue.refs.counters.doc(queue.claimSnapshot.get("counterId")).get();
  // The counter was released or taken over after the claim was read, so the claim's precondition will fail.
  if (snapshot.get("staffUserId") !== queue.member.id) return;
  assertCounterIdle(parseSnapshot(snapshot));
  vacateCounter(queue, snapshot);
}

/** Makes the caller the member at the counter of runCounterTransaction, and also writes `counterFields` to it. */
export async function writeCounterClaim(queue, counterFields = {}) {
  const { transaction, refs, member, counter, counterSnapshot, claimSnapshot } = queue;
  if (counter.staffUserId !== member.id) {
    if (claimSnapshot.exists) await leavePreviousCounter(queue);
    if (counter.staffUserId) transaction.delete(refs.counterClaims.doc(counter.staffUserId));
    writeIfUnchanged(transaction, claimSnapshot, { counterId: counter.id });
    addOpenCounter(queue, counter);
  }
  const staffFields = { staffUserId: member.id, staffName: member.displayName };
  writeIfUnchanged(transaction, counterSnapshot, { ...staffFields, ...counterFields });
}

export function claimCounter(context, parameters) {
  return runCounterTransaction(context, parameters, async (queue) => {
    const { refs, member, counter } = queue;
    if (counter.staffUserId === member.id) return;
    if (!parameters.forceTakeover) assertCounterAvailable(counter, member);
    await writeCounterClaim(queue);
    if (counter.currentTokenId) {
      const snapshot = await refs.tokens.doc(counter.currentTokenId).get();
      writeTokens(queue, [{ snapshot, token: assignToMember(parseSnapshot(snapshot), member) }]);
    }
  });
}

/** A member closes their own counter once it holds no token. An admin frees another member's at any time. */
export function releaseCounter(context, parameters) {
  return runCounterTransaction(context, parameters, async (queue) => {
    const { member, counter, counterSnapshot } = queue;
    if (!counter.staffUserId) return;
    if (counter.staffUserId === member.id) assertCounterIdle(counter);
    else assertAdmin(member);
    writeCounterRelease(queue, counterSnapshot);
  });
}

/** For signing out: releases whichever counter the caller holds, even if it has a token. */
export function releaseOwnCounter(context, { companyId }) {
  const selectRefs = () => ({});
  return runQueueTransaction(context, companyId, selectRefs, async (queue) => {
    const { docs } = await queue.refs.counters.where("staffUserId", "==", queue.member.id).get();
    docs.forEach((counterSnapshot) => writeCounterRelease(queue, counterSnapshot));
  });
}
