import { DATE_FORMAT } from "../../../domain/businessDate";
import { moment } from "../../../domain/moment";
import { formatMinutes, NO_VALUE } from "../format";

const WHOLE_MINUTES_FROM_SEC = 600;

// Shared, because toLocaleString creates a native formatter on each call, and a report formats hundreds of numbers.
const NUMBER_FORMAT = new Intl.NumberFormat("en-US", { maximumFractionDigits: 1 });

/** Formats a date in DATE_FORMAT with a moment `pattern`. */
export function formatDay(date, pattern) {
  return moment.utc(date, DATE_FORMAT).format(pattern);
}

/** "12 January", "6 – 12 January" or "30 Dec – 5 Jan". The year is added unless the range ends in that of `currentDate`. */
export function formatRange({ startDate, endDate }, currentDate) {
  const isSame = (date, pattern) => formatDay(date, pattern) === formatDay(endDate, pattern);
  const yearPattern = isSame(currentDate, "YYYY") ? "" : " YYYY";
  const longEndText = formatDay(endDate, `D MMMM${yearPattern}`);
  if (startDate === endDate) return longEndText;
  if (isSame(startDate, "YYYY-MM")) return `${formatDay(startDate, "D")} – ${longEndText}`;
  return `${formatDay(startDate, "D MMM")} – ${formatDay(endDate, `D MMM${yearPattern}`)}`;
}

/** "40 s", "9 min 12 s", "22 min" or "1 h 5 min"; NO_VALUE for null. */
export function formatDuration(durationSec) {
  if (durationSec === null) return NO_VALUE;
  const secondCount = Math.round(durationSec);
  if (secondCount < 60) return `${secondCount} s`;
  if (secondCount >= WHOLE_MINUTES_FROM_SEC || secondCount % 60 === 0) {
    return formatMinutes(Math.round(secondCount / 60) * 60_000);
  }
  return `${Math.floor(secondCount / 60)} min ${secondCount % 60} s`;
}

/** "12,480" or "3.5". */
export function formatNumber(value) {
  return NUMBER_FORMAT.format(value);
}

/** "1 token", "12,480 tokens". */
export function formatTokenCount(count) {
  const countText = formatNumber(count);
  return `${countText} ${countText === "1" ? "token" : "tokens"}`;
}

/** "09:00". */
function formatHour(hour) {
  return `${String(hour % 24).padStart(2, "0")}:00`;
}

/** "09:00–10:00". */
export function formatHourSpan(hour) {
  return `${formatHour(hour)}–${formatHour(hour + 1)}`;
}
