export const INVITE_LIFETIME_DAYS = 7;

export function isInviteExpired({ expiresAt }, nowMs) {
  return expiresAt <= nowMs;
}

/** The count that the Free plan's member limit applies to: active members and unexpired invites. */
export function countPlanMembers({ members, invites }, nowMs) {
  const activeMembers = members.filter(({ status }) => status === "active");
  const pendingInvites = invites.filter((invite) => !isInviteExpired(invite, nowMs));
  return activeMembers.length + pendingInvites.length;
}
