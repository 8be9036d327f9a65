import { parseQuerySnapshot, parseSnapshot } from "../../../domain/documents.js";
import { DomainError } from "../../../domain/DomainError.js";
import { countPlanMembers, INVITE_LIFETIME_DAYS, isInviteExpired } from "../../../domain/invites.js";
import { assertWithinSizeLimit } from "../../../domain/limits.js";
import { assertWithinPlanLimit } from "../../../domain/plan.js";
import { readVerifiedCaller } from "../auth/accounts.js";
import { assertDepartmentsExist } from "../core/departmentIds.js";
import { getCompanyRefs, parseRequiredSnapshot, serializeFields } from "../core/documents.js";
import { getHashedId } from "../core/hashedId.js";
import { getCallerId, runAdminTransaction } from "../core/membership.js";
import { consumeRateLimit } from "../core/rateLimit.js";
import { createInviteEmail } from "./inviteEmail.js";
import { assertHasNoCompany, createMember, readInvites, readMembers, writeMemberScope } from "./memberRecords.js";

const INVITE_LIFETIME_MS = INVITE_LIFETIME_DAYS * 24 * 60 * 60 * 1000;

// Another company's or address's invite is reported as missing, so that the refusal reveals nothing about it.
function createInviteNotFoundError(inviteId) {
  return new DomainError("INVITE_NOT_FOUND", `the caller has no invite with inviteId ${inviteId}`);
}

function storeInvite(context, inviteRef, { companyId, email, role, departmentIds }) {
  return runAdminTransaction(context, companyId, async ({ transaction, refs, company, member, nowMs }) => {
    const members = await readMembers(refs);
    if (members.some((candidate) => candidate.email === email)) {
      throw new DomainError("ALREADY_A_MEMBER", `email is a member of companyId ${companyId}`, { field: "email" });
    }
    await assertDepartmentsExist(transaction, refs, departmentIds);

    const storedInvites = await readInvites(refs);
    const expiresAt = nowMs + INVITE_LIFETIME_MS;
    const invite = { companyId, companyName: company.name, email, role, departmentIds, invitedAt: nowMs, expiresAt };
    const invites = [...storedInvites.filter(({ id }) => id !== inviteRef.id), invite];
    assertWithinPlanLimit(company, "members", countPlanMembers({ members, invites }, nowMs), nowMs);
    assertWithinSizeLimit("membersPerCompany", members.length + invites.length);

    transaction.set(inviteRef, serializeFields(invite));
    writeMemberScope(transaction, refs, members);
    return { invite, inviter: member, isNewInvite: invites.length > storedInvites.length };
  });
}

/** A company has one invite per address: inviting it again renews the invite and sends the email again. */
export async function inviteMember(context, parameters) {
  await consumeRateLimit(context, "inviteMember", getCallerId(context));
  const inviteRef = context.db.collection("invites").doc(getHashedId(`${parameters.companyId}/${parameters.email}`));
  const { invite, inviter, isNewInvite } = await storeInvite(context, inviteRef, parameters);
  try {
    await context.mailer.sendMail(createInviteEmail(invite, inviter));
  } catch (error) {
    // A mistyped address that the SMTP server rejects must not count toward the member limit.
    if (isNewInvite) await inviteRef.delete();
    throw error;
  }
  return { inviteId: inviteRef.id };
}

export function revokeInvite(context, { companyId, inviteId }) {
  const inviteRef = context.db.collection("invites").doc(inviteId);
  return runAdminTransaction(context, companyId, async ({ transaction, refs }) => {
    if ((await transaction.get(inviteRef)).get("companyId") !== companyId) throw createInviteNotFoundError(inviteId);
    transaction.delete(inviteRef);
    writeMemberScope(transaction, refs, await readMembers(refs));
  });
}

/** Newest first. Expired invites are included, so that the app can say why one cannot be accepted. */
export async function listOwnInvites(context) {
  const { email } = await readVerifiedCaller(context);
  const nowMs = context.getCurrentTime();
  const storedInvites = parseQuerySnapshot(await context.db.collection("invites").where("email", "==", email).get());
  const invites = storedInvites
    .sort((a, b) => b.invitedAt - a.invitedAt)
    .map((invite) => ({
      inviteId: invite.id,
      companyName: invite.companyName,
      role: invite.role,
      isExpired: isInviteExpired(invite, nowMs),
    }));
  return { invites };
}

export async function acceptInvite(context, { inviteId, displayName }) {
  const { db } = context;
  const { userId, email } = await readVerifiedCaller(context);
  const inviteRef = db.collection("invites").doc(inviteId);

  return db.runTransaction(async (transaction) => {
    const nowMs = context.getCurrentTime();
    await assertHasNoCompany(transaction, db, userId);
    const invite = parseSnapshot(await transaction.get(inviteRef));
    if (invite?.email !== email) throw createInviteNotFoundError(inviteId);
    if (isInviteExpired(invite, nowMs)) {
      throw new DomainError("INVITE_EXPIRED", `invite.expiresAt ${invite.expiresAt} has passed`);
    }

    const refs = getCompanyRefs(db, invite.companyId);
    const company = parseRequiredSnapshot(await transaction.get(refs.company));
    const otherMembers = await readMembers(refs);
    const members = [...otherMembers, createMember(transaction, refs, { ...invite, userId, displayName })];
    // Pro may have expired since the invite was sent. Other invites are not counted: the first to accept joins.
    assertWithinPlanLimit(company, "members", countPlanMembers({ members, invites: [] }, nowMs), nowMs);
    transaction.delete(inviteRef);
    writeMemberScope(transaction, refs, members);
    return { companyId: company.id };
  });
}
