import { DEFAULT_BRANDING } from "../../../domain/branding.js";
import { getBusinessDate, getNextResetAt } from "../../../domain/businessDate.js";
import { assertCoveredByPlan } from "../../../domain/plan.js";
import { readVerifiedCaller } from "../auth/accounts.js";
import { getCompanyRefs, serializeFields } from "../core/documents.js";
import { readAdminMembership, runAdminTransaction } from "../core/membership.js";
import { closeDayIfDue } from "../queue/dayClose.js";
import { assertHasNoCompany, createMember, readInvites } from "./memberRecords.js";

export async function createCompany(context, { name, timeZone, resetHour, displayName }) {
  const { db } = context;
  const { userId, email } = await readVerifiedCaller(context);
  const companyId = db.collection("companies").doc().id;
  const refs = getCompanyRefs(db, companyId);
  const nowMs = context.getCurrentTime();
  const businessDate = getBusinessDate(nowMs, { timeZone, resetHour });
  const company = {
    name,
    timeZone,
    resetHour,
    ...DEFAULT_BRANDING,
    plan: "free",
    planExpiresAt: null,
    createdAt: nowMs,
    businessDate,
    nextResetAt: getNextResetAt(nowMs, { businessDate, timeZone, resetHour }),
    hasIssuedToken: false,
    freePlanScope: { departments: [], members: [userId], displays: [] },
  };

  await db.runTransaction(async (transaction) => {
    await assertHasNoCompany(transaction, db, userId);
    transaction.create(refs.company, serializeFields(company));
    createMember(transaction, refs, { userId, email, displayName, role: "admin", departmentIds: [], invitedAt: nowMs });
  });
  return { companyId };
}

/** `businessDate` and `nextResetAt` stay as they are, so a new time zone or reset hour applies from the next reset. */
export async function updateCompany(context, { companyId, ...settings }) {
  const { db } = context;
  // A reset that is already due belongs to the old settings, however late the scheduler is.
  await closeDayIfDue(context, (await readAdminMembership(context, db, companyId)).company);

  await runAdminTransaction(context, companyId, async ({ transaction, refs, company, member, nowMs }) => {
    assertCoveredByPlan(company, "members", member.id, nowMs);
    const companyName = settings.name ?? company.name;
    const outdatedInvites = companyName === company.name ? [] : await readInvites(refs);
    for (const { id } of outdatedInvites) transaction.update(db.collection("invites").doc(id), { companyName });
    transaction.update(refs.company, serializeFields({ ...settings, name: companyName }));
  });
}
