import { assertAdmin } from "../../../domain/members.js";
import { CANCEL_REASONS } from "../../../domain/tokens.js";
import { parseRequiredSnapshot } from "../core/documents.js";
import { runQueueTransaction } from "./queueTransaction.js";
import { createUnservedQuery } from "./tokenQueries.js";
import { cancelTokenBatch } from "./tokenWriter.js";

export async function closeQueue(context, { companyId, departmentId }) {
  const selectRefs = (refs) => ({ locked: [refs.departments.doc(departmentId)] });
  const cancelBatch = (queue) => {
    assertAdmin(queue.member);
    const department = parseRequiredSnapshot(queue.locked[0]);
    return cancelTokenBatch(queue, createUnservedQuery(queue.refs, department.id), CANCEL_REASONS.queueClosed);
  };

  let hasMore = true;
  while (hasMore) hasMore = await runQueueTransaction(context, companyId, selectRefs, cancelBatch);
}
