import { INVITE_LIFETIME_DAYS } from "../../../domain/invites.js";

const ROLE_PHRASES = { admin: "an admin", staff: "a staff member" };

export function createInviteEmail({ email, companyName, role }, inviter) {
  return {
    to: email,
    subject: `Join ${companyName} on Callboard`,
    text: [
      `${inviter.displayName} (${inviter.email}) invited you to join ${companyName} on Callboard as ${ROLE_PHRASES[role]}.`,
      ["1. Install the Callboard app and open it.", `2. Sign in with ${email}.`, "3. Tap Join."].join("\n"),
      `The invite expires in ${INVITE_LIFETIME_DAYS} days. If you did not expect it, you can ignore this email.`,
    ].join("\n\n"),
  };
}
