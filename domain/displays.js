// Omits 0, O, 1, I and L, which are easily confused on a TV.
export const PAIRING_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
export const PAIRING_CODE_LENGTH = 6;
export const PAIRING_CODE_LIFETIME_MS = 10 * 60 * 1000;

export const HEARTBEAT_INTERVAL_MS = 60 * 1000;

// One missed heartbeat does not mark a display offline.
const ONLINE_WINDOW_MS = 2.5 * HEARTBEAT_INTERVAL_MS;

export function isDisplayOnline({ lastSeenAt }, nowMs) {
  return nowMs - lastSeenAt <= ONLINE_WINDOW_MS;
}
