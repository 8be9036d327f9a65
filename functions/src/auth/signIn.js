import { SIGN_IN_CODE_LIFETIME_MINUTES } from "../../../domain/signIn.js";
import { readMembership } from "../core/membership.js";
import { consumeRateLimit } from "../core/rateLimit.js";
import { findOrCreateVerifiedAccount, getUserRef } from "./accounts.js";
import { createSignInCode, deleteSignInCode, redeemSignInCode } from "./signInCodes.js";

function createCodeEmail(email, code) {
  return {
    to: email,
    subject: `${code} is your Callboard sign-in code`,
    text: [
      `Your Callboard sign-in code is ${code}`,
      `It works once and expires in ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone.`,
      "If you did not ask for a code, you can ignore this email.",
    ].join("\n\n"),
  };
}

/** Behaves the same for a known and an unknown address, so it does not reveal who has an account. */
export async function requestCode(context, { email }) {
  await consumeRateLimit(context, "requestCode", context.ipAddress);
  const code = await createSignInCode(context, email);
  try {
    await context.mailer.sendMail(createCodeEmail(email, code));
  } catch (error) {
    // An undelivered code must not start the cooldown.
    await deleteSignInCode(context, email);
    throw error;
  }
}

async function assertNotDisabled(context, userId) {
  const companyId = (await getUserRef(context.db, userId).get()).get("companyId");
  if (companyId) await readMembership({ ...context, caller: { uid: userId } }, context.db, companyId);
}

export async function verifyCode(context, { email, code }) {
  await consumeRateLimit(context, "verifyCode", context.ipAddress);
  await redeemSignInCode(context, email, code);
  const userId = await findOrCreateVerifiedAccount(context, email);
  await assertNotDisabled(context, userId);
  return { customToken: await context.auth.createCustomToken(userId) };
}
