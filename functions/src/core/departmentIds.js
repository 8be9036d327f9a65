import { DomainError } from "../../../domain/DomainError.js";

/** Throws NOT_FOUND, for the field `departmentIds`, unless each id names an unarchived department of the company. */
export async function assertDepartmentsExist(transaction, refs, departmentIds) {
  if (departmentIds.length === 0) return;
  const snapshots = await transaction.getAll(...departmentIds.map((id) => refs.departments.doc(id)));
  const invalidSnapshot = snapshots.find((snapshot) => !snapshot.exists || snapshot.get("archived"));
  if (invalidSnapshot) {
    throw new DomainError("NOT_FOUND", `departmentId ${invalidSnapshot.id} does not exist or is archived`, {
      resource: "departments",
      field: "departmentIds",
    });
  }
}
