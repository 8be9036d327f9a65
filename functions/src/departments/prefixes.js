import { parseQuerySnapshot } from "../../../domain/documents.js";
import { DomainError } from "../../../domain/DomainError.js";
import { OPEN_STATUSES } from "../../../domain/tokens.js";

/** The current date's tokens with `prefix` that are open, or are no-shows that can be requeued. */
async function readCallableTokens({ refs, company }, prefix, departments) {
  const query = refs.tokens
    .where("businessDate", "==", company.businessDate)
    .where("prefix", "==", prefix)
    .where("status", "in", [...OPEN_STATUSES, "no_show"])
    .select("departmentId", "issuingDepartmentId");
  const tokens = parseQuerySnapshot(await query.get());
  return tokens.filter(({ departmentId }) => departments.some(({ id }) => id === departmentId));
}

/**
 * Throws if `departmentId` cannot take `prefix`. Tokens keep their label when a prefix changes, so a prefix that
 * another department gave up stays reserved while one of its tokens can be called: a label must name one customer.
 */
export async function assertPrefixAvailable(change, { departmentId, prefix }, departments) {
  const owner = departments.find((department) => department.prefix === prefix);
  if (owner?.id === departmentId) return;
  if (owner) {
    throw new DomainError("PREFIX_TAKEN", `prefix "${prefix}" belongs to departmentId ${owner.id}`, {
      field: "prefix",
      departmentName: owner.name,
    });
  }
  const tokens = await readCallableTokens(change, prefix, departments);
  if (tokens.some(({ issuingDepartmentId }) => issuingDepartmentId !== departmentId)) {
    throw new DomainError("PREFIX_IN_USE", `prefix "${prefix}" is on another department's callable tokens`, {
      field: "prefix",
    });
  }
}
