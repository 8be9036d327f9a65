import { assertAcceptsTokens } from "../../../domain/departments.js";
import { parseSnapshot } from "../../../domain/documents.js";
import { DomainError } from "../../../domain/DomainError.js";
import { assertWithinSizeLimit } from "../../../domain/limits.js";
import { assertCanServeDepartment } from "../../../domain/members.js";
import { assertCoveredByPlan } from "../../../domain/plan.js";
import { createToken } from "../../../domain/tokens.js";
import { parseRequiredSnapshot } from "../core/documents.js";
import { writeIfUnchanged } from "./contention.js";
import { runQueueTransaction } from "./queueTransaction.js";
import { countWaitingAhead } from "./tokenQueries.js";
import { writeTokens } from "./tokenWriter.js";

/** A department has one sequence document, which restarts with the first token of each business date. */
function advanceSequence(sequence, { company, nowMs }, { id: departmentId, startNumber }) {
  const { id: companyId, businessDate } = company;
  if (sequence?.businessDate !== businessDate) {
    return { companyId, departmentId, businessDate, first: startNumber, last: startNumber, lastIssuedAt: nowMs };
  }
  const last = sequence.last + 1;
  assertWithinSizeLimit("tokensPerBusinessDate", last - sequence.first + 1);
  // Call order is by time, so a later number needs a later time even within one millisecond.
  return { ...sequence, last, lastIssuedAt: Math.max(nowMs, sequence.lastIssuedAt + 1) };
}

function findOrCreateToken(queue, { requestId, departmentId, customerName, note, isPriority }) {
  const { transaction, company, member, nowMs } = queue;
  const [sequenceSnapshot, tokenSnapshot] = queue.contended;
  assertCanServeDepartment(member, departmentId);
  if (tokenSnapshot.exists) return parseSnapshot(tokenSnapshot);

  const department = parseRequiredSnapshot(queue.locked[0]);
  assertAcceptsTokens(department);
  assertCoveredByPlan(company, "members", member.id, nowMs);
  assertCoveredByPlan(company, "departments", departmentId, nowMs);
  if (isPriority && !department.isPriorityEnabled) {
    throw new DomainError("PRIORITY_DISABLED", `isPriorityEnabled is false for departmentId ${departmentId}`);
  }

  const sequence = advanceSequence(parseSnapshot(sequenceSnapshot), queue, department);
  const token = createToken({
    id: requestId,
    department,
    businessDate: sequence.businessDate,
    number: sequence.last,
    issuedBy: member.id,
    issuedAt: sequence.lastIssuedAt,
    customerName,
    note,
    isPriority,
  });
  writeIfUnchanged(transaction, sequenceSnapshot, sequence);
  writeTokens(queue, [{ snapshot: tokenSnapshot, token }]);
  return token;
}

export async function issueToken(context, parameters) {
  const { companyId, departmentId, requestId } = parameters;
  const selectRefs = (refs) => ({
    locked: [refs.departments.doc(departmentId)],
    contended: [refs.daySequences.doc(departmentId), refs.tokens.doc(requestId)],
  });
  const { refs, token, isFirstToken } = await runQueueTransaction(context, companyId, selectRefs, async (queue) => {
    const token = findOrCreateToken(queue, parameters);
    const isFirstToken = !queue.company.hasIssuedToken && token.number === queue.locked[0].get("startNumber");
    return { refs: queue.refs, token, isFirstToken };
  });

  // Every action locks the company document, so writing it in the commit above would deadlock simultaneous issues.
  if (isFirstToken) await refs.company.update({ hasIssuedToken: true });
  return { tokenId: token.id, label: token.label, waitingAheadCount: await countWaitingAhead(refs, token) };
}
