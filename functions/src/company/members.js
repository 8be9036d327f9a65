import { countPlanMembers } from "../../../domain/invites.js";
import { isAdmin } from "../../../domain/members.js";
import { assertCoveredByPlan, assertWithinPlanLimit } from "../../../domain/plan.js";
import { assertDepartmentsExist } from "../core/departmentIds.js";
import { parseRequiredSnapshot, serializeFields } from "../core/documents.js";
import { readMembership, runAdminTransaction } from "../core/membership.js";
import { prepareCounterRelease } from "../queue/counterRelease.js";
import { deleteMember, readInvites, readMembers, writeMemberScope } from "./memberRecords.js";

async function releaseForbiddenCounter(transaction, refs, member) {
  const isActive = member.status === "active";
  if (isActive && isAdmin(member)) return;
  const releaseCounter = await prepareCounterRelease(
    transaction,
    refs,
    member.id,
    isActive ? member.departmentIds : [],
  );
  releaseCounter();
}

/** Over the Free plan's limit any admin can still disable a member, since that chooses which members keep working. */
export function updateMember(context, { companyId, userId, role, departmentIds, status }) {
  return runAdminTransaction(context, companyId, async ({ transaction, refs, company, member: admin, nowMs }) => {
    const storedMember = parseRequiredSnapshot(await transaction.get(refs.members.doc(userId)));
    const member = { ...storedMember, ...serializeFields({ role, departmentIds, status }) };
    const members = (await readMembers(refs)).map((other) => (other.id === userId ? member : other));

    if (role || departmentIds) {
      assertCoveredByPlan(company, "members", admin.id, nowMs);
      assertCoveredByPlan(company, "members", userId, nowMs);
      await assertDepartmentsExist(transaction, refs, departmentIds ?? []);
    }
    if (storedMember.status === "disabled" && member.status === "active") {
      const invites = await readInvites(refs);
      assertWithinPlanLimit(company, "members", countPlanMembers({ members, invites }, nowMs), nowMs);
    }

    await releaseForbiddenCounter(transaction, refs, member);
    transaction.set(refs.members.doc(userId), serializeFields(member));
    writeMemberScope(transaction, refs, members);
  });
}

/** Takes `userId` out of the company, whose current members are `members`. The account itself remains. */
export async function detachMember(transaction, refs, members, userId) {
  const releaseCounter = await prepareCounterRelease(transaction, refs, userId);
  const remainingMembers = members.filter(({ id }) => id !== userId);
  releaseCounter();
  deleteMember(transaction, refs, userId);
  writeMemberScope(transaction, refs, remainingMembers);
}

export function removeMember(context, { companyId, userId }) {
  return runAdminTransaction(context, companyId, async ({ transaction, refs }) => {
    parseRequiredSnapshot(await transaction.get(refs.members.doc(userId)));
    await detachMember(transaction, refs, await readMembers(refs), userId);
  });
}

export function leaveCompany(context, { companyId }) {
  return context.db.runTransaction(async (transaction) => {
    const { refs, member } = await readMembership(context, transaction, companyId);
    await detachMember(transaction, refs, await readMembers(refs), member.id);
  });
}
