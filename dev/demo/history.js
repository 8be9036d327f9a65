import { randomUUID } from "node:crypto";
import { addDays } from "../../domain/businessDate.js";
import { parseQuerySnapshot, parseSnapshot } from "../../domain/documents.js";
import { isAdmin } from "../../domain/members.js";
import { moment } from "../../domain/moment.js";
import { getRangeEndingAt, getWeekdayIndex, listDates } from "../../domain/reports/dateRange.js";
import {
  applyCall,
  applyCancellation,
  applyCompletion,
  applyNoShow,
  applyServe,
  CANCEL_REASONS,
  createToken,
} from "../../domain/tokens.js";
import { getCompanyRefs, serializeFields } from "../../functions/src/core/documents.js";
import { storeDailyReport } from "../../functions/src/reports/dailyReports.js";
import { createRandom, simulateWalkInDay } from "./walkInDay.js";

const OPENING_TIME = "08:00";
// Monday to Sunday: the week starts busy, and Sunday is closed.
const UTILIZATION_BY_WEEKDAY = [0.72, 0.63, 0.58, 0.6, 0.68, 0.52, 0];
// Long enough to keep the history small, since the Firestore emulator scans a whole collection for each query.
const MEAN_SERVICE_SECS = [620, 480, 720];
const CANCEL_PROBABILITY = 0.025;

function finishToken(issuedToken, { calledSec, servingSec, finishedSec }, { counter, member, getTime }) {
  const calledToken = applyCall(issuedToken, { counter, member, nowMs: getTime(calledSec) });
  if (servingSec === null) return applyNoShow(calledToken);
  return applyCompletion(applyServe(calledToken, { nowMs: getTime(servingSec) }), { nowMs: getTime(finishedSec) });
}

function simulateTokens(getRandom, { businessDate, timeZone, department, counters, members }) {
  const utilization = UTILIZATION_BY_WEEKDAY[getWeekdayIndex(businessDate)];
  const counterCount = Math.min(counters.length, members.length);
  if (utilization === 0 || counterCount === 0) return [];

  const meanServiceSec = MEAN_SERVICE_SECS[department.sortOrder % MEAN_SERVICE_SECS.length];
  const openingAt = moment.tz(`${businessDate} ${OPENING_TIME}`, timeZone).valueOf();
  const getTime = (offsetSec) => openingAt + Math.round(offsetSec * 1000);

  return simulateWalkInDay(getRandom, { counterCount, utilization, meanServiceSec }).map((visit, index) => {
    const member = members[visit.counterIndex];
    const token = createToken({
      id: randomUUID(),
      department,
      businessDate,
      number: department.startNumber + index,
      issuedBy: member.id,
      issuedAt: getTime(visit.issuedSec),
      customerName: null,
      note: null,
      isPriority: false,
    });
    if (getRandom() < CANCEL_PROBABILITY) return applyCancellation(token, CANCEL_REASONS.byStaff);
    return finishToken(token, visit, { counter: counters[visit.counterIndex], member, getTime });
  });
}

/**
 * Gives a company's existing departments and members finished tokens, with their daily reports, on each of the
 * `dayCount` business dates before the current one.
 */
export async function createDemoHistory(db, companyId, { dayCount = 35 } = {}) {
  const refs = getCompanyRefs(db, companyId);
  const { businessDate: currentDate, timeZone } = parseSnapshot(await refs.company.get());
  const departments = parseQuerySnapshot(await refs.departments.orderBy("sortOrder").get());
  const allCounters = parseQuerySnapshot(await refs.counters.orderBy("sortOrder").get());
  const allMembers = parseQuerySnapshot(await refs.members.orderBy("displayName").get());
  const dates = listDates(getRangeEndingAt(addDays(currentDate, -1), dayCount));
  const getRandom = createRandom(1);

  const tokens = departments.flatMap((department) => {
    const counters = allCounters.filter(({ departmentId }) => departmentId === department.id);
    // Nobody works two counters at once, so admins help only in the first department.
    const members = allMembers.filter((member) =>
      isAdmin(member) ? department === departments[0] : member.departmentIds.includes(department.id),
    );
    return dates.flatMap((businessDate) =>
      simulateTokens(getRandom, { businessDate, timeZone, department, counters, members }),
    );
  });

  const batch = db.batch();
  for (const token of tokens) batch.set(refs.tokens.doc(token.id), serializeFields(token));
  await batch.commit();
  for (const date of dates) await storeDailyReport({ db }, companyId, date);
}
