import { assertNotArchived } from "../../../domain/departments.js";
import { parseQuerySnapshot } from "../../../domain/documents.js";
import { selectFreePlanDepartmentIds } from "../../../domain/plan.js";
import { parseRequiredSnapshot } from "../core/documents.js";

/**
 * The departments that are not archived. While the transaction has the company locked this list cannot change, so the
 * query runs outside the transaction, where it takes no range lock.
 */
export async function readDepartments({ refs }) {
  return parseQuerySnapshot(await refs.departments.where("archived", "==", false).get());
}

export async function readDepartment({ transaction, refs }, departmentId) {
  const department = parseRequiredSnapshot(await transaction.get(refs.departments.doc(departmentId)));
  assertNotArchived(department);
  return department;
}

/**
 * Ends every change to departments; `departments` is the list after the change. The write to the company document
 * serializes these changes, so parallel ones cannot pass a limit or share a prefix.
 */
export function writeDepartmentScope({ transaction, refs }, departments) {
  transaction.update(refs.company, { "freePlanScope.departments": selectFreePlanDepartmentIds(departments) });
}
