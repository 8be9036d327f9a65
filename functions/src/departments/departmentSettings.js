import { DomainError } from "../../../domain/DomainError.js";
import { assertWithinSizeLimit } from "../../../domain/limits.js";
import { assertCoveredByPlan, assertWithinPlanLimit } from "../../../domain/plan.js";
import { serializeFields } from "../core/documents.js";
import { runAdminTransaction } from "../core/membership.js";
import { createQueueStats } from "../queue/queueStats.js";
import { readCounterSnapshots, writeCounters } from "./counters.js";
import { readDepartment, readDepartments, writeDepartmentScope } from "./departmentRecords.js";
import { assertPrefixAvailable } from "./prefixes.js";

export function createDepartment(context, { companyId, counterNames, ...settings }) {
  return runAdminTransaction(context, companyId, async (change) => {
    const { transaction, refs, company, member, nowMs } = change;
    assertCoveredByPlan(company, "members", member.id, nowMs);
    const departments = await readDepartments(change);
    assertWithinPlanLimit(company, "departments", departments.length + 1, nowMs);
    assertWithinSizeLimit("departmentsPerCompany", departments.length + 1);
    const departmentId = refs.departments.doc().id;
    await assertPrefixAvailable(change, { departmentId, prefix: settings.prefix }, departments);

    const sortOrder = Math.max(-1, ...departments.map((department) => department.sortOrder)) + 1;
    const department = { ...settings, id: departmentId, companyId, archived: false, sortOrder };
    transaction.create(refs.departments.doc(departmentId), serializeFields(department));
    createQueueStats(change, departmentId);
    const counters = counterNames.map((name) => ({ name }));
    const counterIds = writeCounters(change, { departmentId, existingSnapshots: [], counters });
    writeDepartmentScope(change, [...departments, department]);
    return { departmentId, counterIds };
  });
}

export function updateDepartment(context, { companyId, departmentId, counters, ...settings }) {
  return runAdminTransaction(context, companyId, async (change) => {
    const { transaction, refs, company, member, nowMs } = change;
    await readDepartment(change, departmentId);
    assertCoveredByPlan(company, "members", member.id, nowMs);
    assertCoveredByPlan(company, "departments", departmentId, nowMs);
    const departments = await readDepartments(change);
    await assertPrefixAvailable(change, { departmentId, prefix: settings.prefix }, departments);
    const existingSnapshots = await readCounterSnapshots(change, departmentId);

    transaction.update(refs.departments.doc(departmentId), settings);
    const counterIds = writeCounters(change, { departmentId, existingSnapshots, counters });
    writeDepartmentScope(change, departments);
    return { counterIds };
  });
}

/** Allowed outside `freePlanScope`, since the order is how an admin chooses the department that stays. */
export function reorderDepartments(context, { companyId, departmentIds }) {
  return runAdminTransaction(context, companyId, async (change) => {
    const departments = await readDepartments(change);
    if (departments.length !== departmentIds.length || departments.some(({ id }) => !departmentIds.includes(id))) {
      const message = `departmentIds must list each of the ${departments.length} unarchived departments`;
      throw new DomainError("DEPARTMENTS_CHANGED", message);
    }

    const reorderedDepartments = departmentIds.map((id, sortOrder) => ({ id, sortOrder }));
    for (const { id, sortOrder } of reorderedDepartments) {
      change.transaction.update(change.refs.departments.doc(id), { sortOrder });
    }
    writeDepartmentScope(change, reorderedDepartments);
  });
}
