import * as logger from "firebase-functions/logger";
import { Timestamp } from "firebase-admin/firestore";
import { addDays, getBusinessDate, getNextResetAt } from "../../../domain/businessDate.js";
import { parseQuerySnapshot, parseSnapshot } from "../../../domain/documents.js";
import { CANCEL_REASONS, UNSERVED_STATUSES } from "../../../domain/tokens.js";
import { getCompanyRefs, parseRequiredSnapshot } from "../core/documents.js";
import { storeDailyReport } from "../reports/dailyReports.js";
import { runOptimisticTransaction, writeIfUnchanged } from "./contention.js";
import { writeCounterRelease } from "./counterRelease.js";
import { BATCH_SIZE, cancelTokenBatch } from "./tokenWriter.js";

// A close writes `businessDate`, then cancels tokens and releases counters, then writes `nextResetAt`. The first write
// waits for every action in progress, and until the last write each new action joins the close. So no token of the
// closed date can appear behind the cancellation, and any later run resumes a close that was interrupted.

const COMPANY_PAGE_SIZE = 20;

export function isDayCloseDue(company, nowMs) {
  return company.nextResetAt <= nowMs;
}

function isSameClose(company, closingCompany) {
  return company?.nextResetAt === closingCompany.nextResetAt && company.businessDate === closingCompany.businessDate;
}

/** Returns the company with the business date of `nowMs`, or with its own if a changed time zone made that later. */
function advanceBusinessDate(db, refs, nowMs) {
  return runOptimisticTransaction(db, async (transaction) => {
    const snapshot = await refs.company.get();
    const company = parseRequiredSnapshot(snapshot);
    const businessDate = getBusinessDate(nowMs, company);
    if (!isDayCloseDue(company, nowMs) || businessDate <= company.businessDate) return company;
    writeIfUnchanged(transaction, snapshot, { businessDate });
    return { ...company, businessDate };
  });
}

/**
 * Repeats `writeBatch` until it returns false. Each batch locks the company and checks that the close is unfinished,
 * so a run that falls behind another cannot release a counter that was claimed in the new day.
 */
async function runCloseBatches(db, refs, closingCompany, writeBatch) {
  let hasMore = true;
  while (hasMore) {
    hasMore = await runOptimisticTransaction(db, async (transaction) => {
      const company = parseSnapshot(await transaction.get(refs.company));
      return isSameClose(company, closingCompany) && writeBatch({ transaction, refs, company });
    });
  }
}

function cancelExpiredTokenBatch(queue) {
  const { refs, company } = queue;
  const query = refs.tokens.where("status", "in", UNSERVED_STATUSES).where("businessDate", "<", company.businessDate);
  return cancelTokenBatch(queue, query, CANCEL_REASONS.dayClosed);
}

async function releaseCounterBatch(queue) {
  const { docs } = await queue.refs.counters.where("staffUserId", "!=", null).limit(BATCH_SIZE).get();
  docs.forEach((counterSnapshot) => writeCounterRelease(queue, counterSnapshot));
  return docs.length === BATCH_SIZE;
}

/** Returns the current company, and whether this run is the one that finished the close. */
function scheduleNextReset(db, refs, closingCompany, nowMs) {
  return runOptimisticTransaction(db, async (transaction) => {
    const snapshot = await refs.company.get();
    const company = parseRequiredSnapshot(snapshot);
    if (!isSameClose(company, closingCompany)) return { currentCompany: company, hasFinished: false };
    const nextResetAt = getNextResetAt(nowMs, company);
    writeIfUnchanged(transaction, snapshot, { nextResetAt });
    return { currentCompany: { ...company, nextResetAt }, hasFinished: true };
  });
}

/** Closes the business date of `company` if its reset has passed, and returns the current company. */
export async function closeDayIfDue(context, company) {
  const { db } = context;
  const nowMs = context.getCurrentTime();
  if (!isDayCloseDue(company, nowMs)) return company;

  const refs = getCompanyRefs(db, company.id);
  const closingCompany = await advanceBusinessDate(db, refs, nowMs);
  if (!isDayCloseDue(closingCompany, nowMs)) return closingCompany;

  await runCloseBatches(db, refs, closingCompany, cancelExpiredTokenBatch);
  await runCloseBatches(db, refs, closingCompany, releaseCounterBatch);
  const { currentCompany, hasFinished } = await scheduleNextReset(db, refs, closingCompany, nowMs);
  if (hasFinished) {
    // A resumed close starts with `businessDate` already advanced.
    const isResumed = company.businessDate === currentCompany.businessDate;
    await storeDailyReport(context, company.id, isResumed ? addDays(company.businessDate, -1) : company.businessDate);
  }
  return currentCompany;
}

/** Closes the day of every company whose reset has passed. Throws at the end if any of them failed. */
export async function closeDueCompanies(context) {
  const dueQuery = context.db
    .collection("companies")
    .where("nextResetAt", "<=", Timestamp.fromMillis(context.getCurrentTime()))
    .orderBy("nextResetAt")
    .limit(COMPANY_PAGE_SIZE);
  const failedCompanyIds = [];
  const closeCompanyDay = (company) =>
    closeDayIfDue(context, company).catch((error) => {
      logger.error("Day close failed", { companyId: company.id }, error);
      failedCompanyIds.push(company.id);
    });

  let page = await dueQuery.get();
  while (!page.empty) {
    await Promise.all(parseQuerySnapshot(page).map(closeCompanyDay));
    page = await dueQuery.startAfter(page.docs.at(-1)).get();
  }
  if (failedCompanyIds.length > 0) throw new Error(`day close failed for companyIds ${failedCompanyIds.join(", ")}`);
}
