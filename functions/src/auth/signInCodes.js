import { randomInt } from "node:crypto";
import bcrypt from "bcryptjs";
import { parseSnapshot } from "../../../domain/documents.js";
import { DomainError } from "../../../domain/DomainError.js";
import {
  MAX_SIGN_IN_ATTEMPT_COUNT,
  RESEND_COOLDOWN_SEC,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from "../../../domain/signIn.js";
import { getHashedId } from "../core/hashedId.js";
import { consumeRateLimit } from "../core/rateLimit.js";
import { runOptimisticTransaction, writeIfUnchanged } from "../queue/contention.js";

const BCRYPT_COST = 10;

function getCodeRef(db, email) {
  return db.collection("signInCodes").doc(getHashedId(email));
}

function assertCooldownElapsed(storedCode, nowMs) {
  const retryAfterSec = storedCode ? Math.ceil(RESEND_COOLDOWN_SEC - (nowMs - storedCode.requestedAt) / 1000) : 0;
  if (retryAfterSec > 0) {
    throw new DomainError("RESEND_COOLDOWN", `the cooldown ends in ${retryAfterSec} s`, { retryAfterSec });
  }
}

function createExpiredCodeError() {
  return new DomainError("CODE_EXPIRED", "email has no unexpired, unused code", { field: "code" });
}

function createAttemptLimitError() {
  return new DomainError("CODE_ATTEMPT_LIMIT", `attemptCount reached ${MAX_SIGN_IN_ATTEMPT_COUNT}`, { field: "code" });
}

/** Replaces the code of `email` with a new one, stores its hash and returns it. */
export async function createSignInCode(context, email) {
  const codeRef = getCodeRef(context.db, email);
  const nowMs = context.getCurrentTime();
  // Checked before the limit by email, so that repeated taps during the cooldown do not use it up.
  assertCooldownElapsed(parseSnapshot(await codeRef.get()), nowMs);
  await consumeRateLimit(context, "requestCodePerEmail", email);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
  const codeHash = await bcrypt.hash(code, BCRYPT_COST);
  const expiresAt = nowMs + SIGN_IN_CODE_LIFETIME_MINUTES * 60 * 1000;
  await runOptimisticTransaction(context.db, async (transaction) => {
    const snapshot = await codeRef.get();
    assertCooldownElapsed(parseSnapshot(snapshot), nowMs);
    writeIfUnchanged(transaction, snapshot, { codeHash, attemptCount: 0, requestedAt: nowMs, expiresAt });
  });
  return code;
}

export async function deleteSignInCode({ db }, email) {
  await getCodeRef(db, email).delete();
}

// The attempt is committed before the comparison, so parallel requests cannot exceed the attempt limit.
function reserveAttempt({ db, getCurrentTime }, codeRef) {
  return runOptimisticTransaction(db, async (transaction) => {
    const snapshot = await codeRef.get();
    const storedCode = parseSnapshot(snapshot);
    if (!storedCode || storedCode.expiresAt <= getCurrentTime()) throw createExpiredCodeError();
    if (storedCode.attemptCount >= MAX_SIGN_IN_ATTEMPT_COUNT) throw createAttemptLimitError();
    const attemptCount = storedCode.attemptCount + 1;
    writeIfUnchanged(transaction, snapshot, { attemptCount });
    return { codeHash: storedCode.codeHash, remainingAttemptCount: MAX_SIGN_IN_ATTEMPT_COUNT - attemptCount };
  });
}

/** Throws unless `code` is the current code of `email`. Of any number of calls with the right code, one succeeds. */
export async function redeemSignInCode(context, email, code) {
  const codeRef = getCodeRef(context.db, email);
  const { codeHash, remainingAttemptCount } = await reserveAttempt(context, codeRef);

  if (!(await bcrypt.compare(code, codeHash))) {
    if (remainingAttemptCount === 0) throw createAttemptLimitError();
    throw new DomainError("CODE_INCORRECT", "code does not match codeHash", { field: "code", remainingAttemptCount });
  }

  await runOptimisticTransaction(context.db, async (transaction) => {
    const snapshot = await codeRef.get();
    if (snapshot.get("codeHash") !== codeHash) throw createExpiredCodeError();
    transaction.delete(codeRef, { lastUpdateTime: snapshot.updateTime });
  });
}
