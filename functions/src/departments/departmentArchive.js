import { FieldValue } from "firebase-admin/firestore";
import { DomainError } from "../../../domain/DomainError.js";
import { readAdminMembership, runAdminTransaction } from "../core/membership.js";
import { closeDayIfDue } from "../queue/dayClose.js";
import { createUnservedQuery } from "../queue/tokenQueries.js";
import { readCounterSnapshots, writeCounters } from "./counters.js";
import { readDepartment, readDepartments, writeDepartmentScope } from "./departmentRecords.js";

/** Queries inside the transaction, so that no token can enter the queue between this check and the commit. */
async function assertQueueEmpty({ transaction, refs }, departmentId) {
  const { empty } = await transaction.get(createUnservedQuery(refs, departmentId).limit(1));
  if (!empty) throw new DomainError("QUEUE_NOT_EMPTY", `departmentId ${departmentId} has waiting or called tokens`);
}

/** The members, displays and invites whose `departmentIds` include the department. */
async function readAssignmentRefs(db, { refs }, departmentId) {
  const querySnapshots = await Promise.all(
    [refs.members, refs.displays, db.collection("invites")].map((collection) =>
      collection.where("departmentIds", "array-contains", departmentId).select().get(),
    ),
  );
  return querySnapshots.flatMap(({ docs }) => docs.map(({ ref }) => ref));
}

/** Keeps the department document and its tokens for reports, and removes everything else that refers to it. */
export async function archiveDepartment(context, { companyId, departmentId }) {
  const { db } = context;
  // Tokens left from a date that is due to close must not block the archive.
  await closeDayIfDue(context, (await readAdminMembership(context, db, companyId)).company);

  await runAdminTransaction(context, companyId, async (change) => {
    const { transaction, refs } = change;
    await readDepartment(change, departmentId);
    const [departments, existingSnapshots, assignmentRefs] = await Promise.all([
      readDepartments(change),
      readCounterSnapshots(change, departmentId),
      readAssignmentRefs(db, change, departmentId),
    ]);
    await assertQueueEmpty(change, departmentId);

    writeCounters(change, { departmentId, existingSnapshots, counters: [] });
    for (const ref of assignmentRefs) transaction.update(ref, { departmentIds: FieldValue.arrayRemove(departmentId) });
    transaction.delete(refs.queueStats.doc(departmentId));
    transaction.delete(refs.daySequences.doc(departmentId));
    transaction.update(refs.departments.doc(departmentId), { archived: true, active: false });
    const remainingDepartments = departments.filter(({ id }) => id !== departmentId);
    writeDepartmentScope(change, remainingDepartments);
  });
}
