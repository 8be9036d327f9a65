import { FieldValue } from "firebase-admin/firestore";
import { DomainError } from "../../../domain/DomainError.js";
import { serializeFields } from "./documents.js";
import { getHashedId } from "./hashedId.js";

/**
 * Requests allowed per key in each fixed window. The limits by IP address leave room for a site whose whole shift
 * signs in at once, and whose displays all wait to be paired, behind one address.
 */
export const RATE_LIMITS = {
  // By IP address.
  requestCode: { maximum: 500, windowMinutes: 10 },
  verifyCode: { maximum: 1000, windowMinutes: 10 },
  createPairingCode: { maximum: 600, windowMinutes: 10 },
  // By email address. With the attempt limit, it bounds the guesses at one account from any number of IP addresses.
  requestCodePerEmail: { maximum: 10, windowMinutes: 60 },
  // By the admin's user id.
  addDisplay: { maximum: 100, windowMinutes: 10 },
  inviteMember: { maximum: 200, windowMinutes: 60 },
};

/**
 * Counts one request of `key` and throws RATE_LIMIT past RATE_LIMITS[limitName]. An increment followed by a read
 * takes no transaction, so parallel requests never retry. The read may include later increments, so a burst across
 * the maximum can be refused early, but never late.
 */
export async function consumeRateLimit({ db, getCurrentTime }, limitName, key) {
  const { maximum, windowMinutes } = RATE_LIMITS[limitName];
  const windowMs = windowMinutes * 60 * 1000;
  const nowMs = getCurrentTime();
  const expiresAt = (Math.floor(nowMs / windowMs) + 1) * windowMs;
  const windowRef = db.collection("rateLimits").doc(getHashedId(`${limitName}/${key}/${expiresAt}`));

  await windowRef.set(serializeFields({ requestCount: FieldValue.increment(1), expiresAt }), { merge: true });
  const { requestCount } = (await windowRef.get()).data();

  if (requestCount > maximum) {
    throw new DomainError("RATE_LIMIT", `${limitName} allows ${maximum} requests in ${windowMinutes} minutes`, {
      limit: limitName,
      retryAfterSec: Math.ceil((expiresAt - nowMs) / 1000),
    });
  }
}
