import { assertAcceptsTokens, assertNotArchived } from "../../../domain/departments.js";
import { DomainError } from "../../../domain/DomainError.js";
import { assertCanServeDepartment, isAdmin } from "../../../domain/members.js";
import { assertCoveredByPlan } from "../../../domain/plan.js";
import {
  applyCancellation,
  applyCompletion,
  applyNoShow,
  applyRecall,
  applyRequeue,
  applyServe,
  applyTransfer,
  assertCanApplyAction,
  CANCEL_REASONS,
  isAtCounter,
} from "../../../domain/tokens.js";
import { parseRequiredSnapshot } from "../core/documents.js";
import { recordServiceTime } from "./queueStats.js";
import { runQueueTransaction } from "./queueTransaction.js";
import { writeRequestedChange } from "./tokenWriter.js";

async function assertAtTokenCounter({ refs, member }, { counterId }) {
  const counterSnapshot = await refs.counters.doc(counterId).get();
  if (counterSnapshot.get("staffUserId") !== member.id) {
    throw new DomainError("NOT_AT_COUNTER", `userId ${member.id} has not claimed counterId ${counterId}`);
  }
}

/** Authorizes `actionName` on one token, and writes the token that `getNextToken(token, queue)` returns. */
function changeToken(context, { companyId, requestId, tokenId }, actionName, getNextToken) {
  const selectRefs = (refs) => ({ contended: [refs.tokens.doc(tokenId)] });
  return runQueueTransaction(context, companyId, selectRefs, async (queue) => {
    const { company, member } = queue;
    const [snapshot] = queue.contended;
    const token = parseRequiredSnapshot(snapshot);
    // Checked first, because a transfer can move the token to a department that the caller may not serve.
    if (token.requestIds.includes(requestId)) return;

    assertCanServeDepartment(member, token.departmentId);
    assertCanApplyAction(token, actionName, company.businessDate);
    if (isAtCounter(token) && !isAdmin(member)) await assertAtTokenCounter(queue, token);
    writeRequestedChange(queue, { snapshot, token: await getNextToken(token, queue), requestId });
  });
}

/** The lock keeps the department from being archived while a token enters its queue. */
async function lockDepartment({ transaction, refs }, departmentId) {
  return parseRequiredSnapshot(await transaction.get(refs.departments.doc(departmentId)));
}

export function recallToken(context, parameters) {
  return changeToken(context, parameters, "recallToken", applyRecall);
}

export function serveToken(context, parameters) {
  return changeToken(context, parameters, "serveToken", applyServe);
}

export function markNoShow(context, parameters) {
  return changeToken(context, parameters, "markNoShow", applyNoShow);
}

export function completeToken(context, parameters) {
  return changeToken(context, parameters, "completeToken", async (token, queue) => {
    const doneToken = applyCompletion(token, queue);
    // A token from before the reset may have been left open overnight, which would distort the wait estimate.
    if (token.businessDate === queue.company.businessDate) await recordServiceTime(queue, doneToken);
    return doneToken;
  });
}

export function cancelToken(context, parameters) {
  return changeToken(context, parameters, "cancelToken", (token, { company }) => {
    const isFromEarlierDate = token.businessDate < company.businessDate;
    return applyCancellation(token, isFromEarlierDate ? CANCEL_REASONS.dayClosed : CANCEL_REASONS.byStaff);
  });
}

export function requeueToken(context, parameters) {
  return changeToken(context, parameters, "requeueToken", async (token, queue) => {
    assertNotArchived(await lockDepartment(queue, token.departmentId));
    return applyRequeue(token);
  });
}

export function transferToken(context, parameters) {
  const { targetDepartmentId } = parameters;
  return changeToken(context, parameters, "transferToken", async (token, queue) => {
    if (token.departmentId === targetDepartmentId) {
      throw new DomainError("SAME_DEPARTMENT", `targetDepartmentId ${targetDepartmentId} is the token's department`);
    }
    const targetDepartment = await lockDepartment(queue, targetDepartmentId);
    assertAcceptsTokens(targetDepartment);
    assertCoveredByPlan(queue.company, "departments", targetDepartmentId, queue.nowMs);
    return applyTransfer(token, targetDepartment);
  });
}
