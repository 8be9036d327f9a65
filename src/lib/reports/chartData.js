const MIN_HOUR_COUNT = 8;
const MAX_TICK_COUNT = 4;
const TICK_MULTIPLES = [1, 2, 5, 10];

/** The hours from the first to the last with a token, in business-day order, widened to at least MIN_HOUR_COUNT. */
export function listChartHours(issuedCountByHour, resetHour) {
  const hours = Array.from({ length: 24 }, (_, index) => (resetHour + index) % 24);
  const hasTokens = hours.map((hour) => issuedCountByHour[hour] > 0);
  const startIndex = Math.min(hasTokens.indexOf(true), hours.length - MIN_HOUR_COUNT);
  return hours.slice(startIndex, Math.max(hasTokens.lastIndexOf(true) + 1, startIndex + MIN_HOUR_COUNT));
}

/** Round whole numbers from 0 to at least `maxValue`, evenly spaced. */
export function listAxisTicks(maxValue) {
  const minStep = Math.max(1, maxValue / MAX_TICK_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * TICK_MULTIPLES.find((multiple) => multiple * magnitude >= minStep);
  return Array.from({ length: Math.max(1, Math.ceil(maxValue / step)) + 1 }, (_, index) => index * step);
}

/** The first of `points` with the greatest `value`. */
export function findPeak(points) {
  return points.reduce((peak, point) => (point.value > peak.value ? point : peak));
}

/** The whole percent by which `value` differs from `previousValue`, or null if there is nothing to divide by. */
export function getChangePercent(value, previousValue) {
  if (value === null || !previousValue) return null;
  return Math.round(((value - previousValue) / previousValue) * 100);
}
