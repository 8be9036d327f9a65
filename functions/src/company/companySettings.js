import { DEFAULT_BRANDING } from "../../../domain/branding.js";
import { getBusinessDate, getNextResetAt } from "../../../domain/businessDate.js";
import { readVerifiedCaller } from "../auth/accounts.js";
import { getCompanyRefs, serializeFields } from "../core/documents.js";
import { assertHasNoCompany, createMember } from "./memberRecords.js";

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
