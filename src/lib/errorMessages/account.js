import { MAX_SIGN_IN_ATTEMPT_COUNT } from "../../../domain/signIn";
import { formatCount } from "../format";

const RATE_LIMIT_CAUSES = {
  requestCode: "Too many sign-in codes were requested from this network.",
  requestCodePerEmail: "Too many sign-in codes were requested for this email.",
  verifyCode: "Too many sign-in codes were entered from this network.",
  createPairingCode: "Too many pairing codes were requested from this network.",
  addDisplay: "You entered too many pairing codes.",
  inviteMember: "You sent too many invites.",
};

export const accountErrorMessages = {
  ALREADY_A_MEMBER: "This person is already on your staff list.",
  ALREADY_IN_COMPANY: "Your account already belongs to a company. Leave it before you join or create another.",
  CODE_ATTEMPT_LIMIT: `That was ${MAX_SIGN_IN_ATTEMPT_COUNT} wrong tries, so this code no longer works. Ask for a new one.`,
  CODE_EXPIRED: "This code has expired or was already used. Ask for a new one.",
  CODE_INCORRECT: ({ remainingAttemptCount }) =>
    `That code is not right. You have ${formatCount(remainingAttemptCount, "try", "tries")} left.`,
  COMPANY_HAS_MEMBERS: "Remove everyone else on the Staff screen before you delete the company.",
  CONFIRMATION_MISMATCH: "This does not match the company name.",
  EMAIL_NOT_VERIFIED: "Your email address is not verified. Sign out, then sign in with an email code.",
  INVITE_EXPIRED: "This invite has expired. Ask an admin of the company to send it again.",
  INVITE_NOT_FOUND: "This invite was withdrawn or already used.",
  LAST_ADMIN: "A company needs at least one active admin. Make someone else an admin first.",
  MAIL_FAILED: "The email could not be sent. Check the address and try again.",
  RATE_LIMIT: ({ limit, retryAfterSec }) =>
    `${RATE_LIMIT_CAUSES[limit]} Try again in ${formatCount(Math.ceil(retryAfterSec / 60), "minute")}.`,
  RESEND_COOLDOWN: ({ retryAfterSec }) =>
    `A code was just sent. You can ask for another in ${formatCount(retryAfterSec, "second")}.`,
  SOCIAL_ACCOUNT_CONFLICT: "This email already has a Callboard account. Sign in to it with an email code.",
  SOCIAL_SIGN_IN_FAILED: "That sign-in did not work. Try again, or use an email code.",
};
