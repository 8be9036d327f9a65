const HOUR_MS = 60 * 60 * 1000;

/**
 * A store renews at about the expiry time, and the server learns of it on a later scheduled run. Without this margin
 * a paying company would drop to Free for some minutes at each renewal.
 */
export const RENEWAL_MARGIN_MS = 6 * HOUR_MS;

export const CHECK_INTERVAL_MS = 24 * HOUR_MS;

/** Shorter than the schedule's period, so that the next run makes the attempt. */
export const RETRY_DELAY_MS = 10 * 60 * 1000;

/** The time until which `subscription` grants Pro, or null if it grants nothing at `nowMs`. */
export function getEntitlementExpiry({ status, expiresAt, isAutoRenewing }, nowMs) {
  if (status !== "active") return null;
  const entitlementExpiry = expiresAt + (isAutoRenewing ? RENEWAL_MARGIN_MS : 0);
  return entitlementExpiry > nowMs ? entitlementExpiry : null;
}

/** Daily and at expiry; on every run while a renewal is awaited or an acknowledgement is unconfirmed. */
export function getNextCheckAt({ status, expiresAt, needsAcknowledgement }, nowMs) {
  if (status !== "active") return nowMs + CHECK_INTERVAL_MS;
  if (needsAcknowledgement || expiresAt <= nowMs) return nowMs + RETRY_DELAY_MS;
  return Math.min(expiresAt, nowMs + CHECK_INTERVAL_MS);
}

/**
 * The expiry of the Pro period that an operator granted in the Firebase console, or null. `verifiedExpiresAt` is the
 * last `planExpiresAt` that the server wrote, so any other value is the operator's.
 */
function getGrantExpiry({ plan, planExpiresAt, verifiedExpiresAt, grantExpiresAt }) {
  if (plan !== "pro") return null;
  if (!planExpiresAt) return Infinity;
  return planExpiresAt === verifiedExpiresAt ? grantExpiresAt : planExpiresAt;
}

/**
 * The company fields that make Pro last as long as the longest of `purchases` and the operator's grant.
 * When none of them is running, a running plan expires at `nowMs`.
 */
export function getPlanFields(company, purchases, nowMs) {
  const grantExpiresAt = getGrantExpiry(company);
  if (grantExpiresAt === Infinity) return { plan: "pro" };

  const expiries = [
    grantExpiresAt,
    company.plan === "pro" ? Math.min(company.planExpiresAt, nowMs) : null,
    ...purchases.map(({ entitlementExpiresAt }) => entitlementExpiresAt),
  ].filter((expiry) => expiry !== null);
  if (expiries.length === 0) return { plan: "free" };

  const planExpiresAt = Math.max(...expiries);
  return { plan: "pro", planExpiresAt, verifiedExpiresAt: planExpiresAt, grantExpiresAt };
}
