import { assertValidRange } from "../../../domain/reports/dateRange.js";
import { parseRequiredSnapshot } from "../core/documents.js";
import { readAdminMembership } from "../core/membership.js";
import { closeDayIfDue } from "../queue/dayClose.js";

/**
 * Authorizes a report request and validates its range and department, which may be archived. Returns
 * `{ refs, company, tokenQuery }`, where `tokenQuery` selects the tokens of the department, or of all departments.
 */
export async function readReportScope(context, { companyId, startDate, endDate, departmentId }) {
  const { refs, company } = await readAdminMembership(context, context.db, companyId);
  assertValidRange({ startDate, endDate });
  if (departmentId) parseRequiredSnapshot(await refs.departments.doc(departmentId).get());
  return {
    refs,
    company: await closeDayIfDue(context, company),
    tokenQuery: departmentId ? refs.tokens.where("departmentId", "==", departmentId) : refs.tokens,
  };
}
