import { DATE_FORMAT } from "../../domain/businessDate";
import { moment } from "../../domain/moment";

const MINUTE_MS = 60_000;

/** Shown for a figure that does not exist or is not known yet. */
export const NO_VALUE = "–";

/** "1 counter", "3 counters". */
export function formatCount(count, singularNoun, pluralNoun = `${singularNoun}s`) {
  return `${count} ${count === 1 ? singularNoun : pluralNoun}`;
}

/** Whole minutes: "0 min", "11 min", "1 h 5 min". */
export function formatMinutes(durationMs) {
  const minuteCount = Math.floor(Math.max(0, durationMs) / MINUTE_MS);
  return minuteCount < 60 ? `${minuteCount} min` : `${Math.floor(minuteCount / 60)} h ${minuteCount % 60} min`;
}

/** Like formatMinutes, but "Just now" during the first minute. */
export function formatElapsedTime(durationMs) {
  return durationMs < MINUTE_MS ? "Just now" : formatMinutes(durationMs);
}

/** "0:24", "12:05". */
export function formatStopwatch(durationMs) {
  const secondCount = Math.floor(Math.max(0, durationMs) / 1000);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, "0")}`;
}

/** "10:42", in the company's time zone. */
export function formatTime(timestampMs, timeZone) {
  return moment.tz(timestampMs, timeZone).format("HH:mm");
}

/** "12 February 2027", in the company's time zone. */
export function formatDate(timestampMs, timeZone) {
  return moment.tz(timestampMs, timeZone).format("D MMMM YYYY");
}

/** "Tuesday 12 January", for a date in DATE_FORMAT. */
export function formatBusinessDate(businessDate) {
  return moment.utc(businessDate, DATE_FORMAT).format("dddd D MMMM");
}
