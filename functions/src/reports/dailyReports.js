import { randomUUID } from "node:crypto";
import { brotliCompressSync, brotliDecompressSync, constants } from "node:zlib";
import { GrpcStatus } from "firebase-admin/firestore";
import { parseSnapshot } from "../../../domain/documents.js";
import { addToken, createSummary, limitStaffCount, SUMMARY_TOKEN_FIELDS } from "../../../domain/reports/summary.js";
import { getCompanyRefs } from "../core/documents.js";

// A daily report is `{ [departmentId]: summary }` for one business date.

/** Twice the counters that a department can have. With compression, this keeps a daily report under 1 MiB. */
const MAX_STAFF_PER_DEPARTMENT = 100;

/** The most values that Firestore accepts in an `in` filter, and so the most dates of one computation. */
export const MAX_DATES_PER_QUERY = 30;

// The default quality of 11 takes seconds on the largest report.
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } };

/** Encodes to one bytes field, because nested maps would exceed Firestore's 40,000 index entries per document. */
export function encodeDailyReport(dailyReport) {
  const entries = Object.entries(dailyReport).map(([departmentId, summary]) => [
    departmentId,
    limitStaffCount(summary, MAX_STAFF_PER_DEPARTMENT),
  ]);
  return brotliCompressSync(JSON.stringify(Object.fromEntries(entries)), BROTLI_OPTIONS);
}

export function decodeDailyReport(payload) {
  return JSON.parse(brotliDecompressSync(payload));
}

/** Computes a Map from each of `dates` to its daily report. Tokens are streamed, so memory does not grow with them. */
export async function computeDailyReports(tokenQuery, dates) {
  const dailyReports = new Map(dates.map((date) => [date, {}]));
  const query = tokenQuery.where("businessDate", "in", dates);
  for await (const snapshot of query.select("businessDate", "departmentId", ...SUMMARY_TOKEN_FIELDS).stream()) {
    const token = parseSnapshot(snapshot);
    const dailyReport = dailyReports.get(token.businessDate);
    dailyReport[token.departmentId] ??= createSummary();
    addToken(dailyReport[token.departmentId], token);
  }
  return dailyReports;
}

async function updateIfUnchanged(documentRef, fields, lastUpdateTime) {
  try {
    await documentRef.update(fields, { lastUpdateTime });
  } catch (error) {
    if (error.code !== GrpcStatus.FAILED_PRECONDITION && error.code !== GrpcStatus.NOT_FOUND) throw error;
  }
}

/**
 * Computes and stores the daily reports of closed `dates`, and returns them as computeDailyReports does.
 *
 * A change to a token deletes the document of its date. So that a change made during the computation is not lost,
 * a document with a null payload is written first, and the payload is stored only if that document is unchanged.
 */
export async function rebuildDailyReports(refs, dates) {
  const batch = refs.dailyReports.firestore.batch();
  // Firestore keeps the update time of a document that a write leaves identical, hence the unique `rebuildId`.
  const pendingFields = { payload: null, rebuildId: randomUUID() };
  for (const date of dates) batch.set(refs.dailyReports.doc(date), { businessDate: date, ...pendingFields });
  const writeResults = await batch.commit();

  const dailyReports = await computeDailyReports(refs.tokens, dates);
  await Promise.all(
    dates.map((date, index) => {
      const payload = encodeDailyReport(dailyReports.get(date));
      return updateIfUnchanged(refs.dailyReports.doc(date), { payload }, writeResults[index].writeTime);
    }),
  );
  return dailyReports;
}

/** Stores the daily report of a closed `businessDate`. Idempotent. */
export async function storeDailyReport({ db }, companyId, businessDate) {
  await rebuildDailyReports(getCompanyRefs(db, companyId), [businessDate]);
}
