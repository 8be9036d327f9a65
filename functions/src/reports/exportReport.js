import { parseSnapshot } from "../../../domain/documents.js";
import { DomainError } from "../../../domain/DomainError.js";
import { assertProPlan } from "../../../domain/plan.js";
import { readReportScope } from "./reportScope.js";
import { CSV_TOKEN_FIELDS, formatTokenCsv } from "./tokenCsv.js";

export const EXPORT_PAGE_SIZE = 2000;

async function readCursorSnapshot(refs, { cursor, startDate, endDate }) {
  const snapshot = await refs.tokens.doc(cursor).get();
  const businessDate = snapshot.get("businessDate");
  if (!snapshot.exists || businessDate < startDate || businessDate > endDate) {
    throw new DomainError("INVALID_CURSOR", `cursor ${cursor} is not a token from ${startDate} to ${endDate}`);
  }
  return snapshot;
}

async function readTokenPage({ refs, tokenQuery }, parameters) {
  // Neither sort field of a token ever changes, so activity during an export repeats or skips no row.
  let query = tokenQuery
    .where("businessDate", ">=", parameters.startDate)
    .where("businessDate", "<=", parameters.endDate)
    .orderBy("businessDate")
    .orderBy("issuedAt");
  if (parameters.cursor) query = query.startAfter(await readCursorSnapshot(refs, parameters));

  const tokens = [];
  // Streamed, so that each snapshot, which is far larger than its parsed token, is released at once.
  const pageQuery = query.select(...CSV_TOKEN_FIELDS).limit(EXPORT_PAGE_SIZE);
  for await (const snapshot of pageQuery.stream()) tokens.push(parseSnapshot(snapshot));
  return tokens;
}

async function readDepartmentNames(db, refs, tokens) {
  const departmentIds = [...new Set(tokens.map(({ departmentId }) => departmentId))];
  if (departmentIds.length === 0) return new Map();
  const snapshots = await db.getAll(...departmentIds.map((id) => refs.departments.doc(id)));
  return new Map(snapshots.map((snapshot) => [snapshot.id, snapshot.get("name")]));
}

/** Returns one page of the CSV file, in issue order. `nextCursor` is null on the last page, which may be empty. */
export async function exportReport(context, parameters) {
  const scope = await readReportScope(context, parameters);
  assertProPlan(scope.company, "export", context.getCurrentTime());

  const tokens = await readTokenPage(scope, parameters);
  const csv = formatTokenCsv(tokens, {
    departmentNameById: await readDepartmentNames(context.db, scope.refs, tokens),
    timeZone: scope.company.timeZone,
    isFirstPage: !parameters.cursor,
  });
  return { csv, rowCount: tokens.length, nextCursor: tokens.length === EXPORT_PAGE_SIZE ? tokens.at(-1).id : null };
}
