/** The maximum length of `queueStats.recentServiceSecs`. */
export const RECENT_SERVICE_COUNT = 50;

const MIN_SERVICE_COUNT = 5;

// A counter is also occupied from Done to the next Serve, which a service time does not include.
const HANDOVER_SEC = 30;

// A sample is capped at this multiple of the median, so that one forgotten Done does not inflate the estimate.
const OUTLIER_FACTOR = 6;

// The relative error of the mean cycle that no sample reveals, such as no-shows and a different handover time.
const MODEL_ERROR = 0.04;

// The half-width of the range, in standard deviations.
const RANGE_Z_SCORE = 1.4;

function getMean(values) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** The mean and variance of the time for which one token occupies a counter. */
function getCycleStatistics(serviceSecs) {
  const medianSec = [...serviceSecs].sort((a, b) => a - b)[Math.floor(serviceSecs.length / 2)];
  const maxCycleSec = (medianSec + HANDOVER_SEC) * OUTLIER_FACTOR;
  const cycleSecs = serviceSecs.map((serviceSec) => Math.min(serviceSec + HANDOVER_SEC, maxCycleSec));
  const meanSec = getMean(cycleSecs);
  return { meanSec, variance: getMean(cycleSecs.map((cycleSec) => (cycleSec - meanSec) ** 2)) };
}

/**
 * Estimates the wait of a token that has `waitingAheadCount` tokens before it, as `{ minMinutes, maxMinutes }`.
 * Returns null if `queueStats` is null, has no open counter, or has fewer than MIN_SERVICE_COUNT service times.
 */
export function estimateWait({ waitingAheadCount, queueStats }) {
  if (!queueStats) return null;
  const { openCounterIds, recentServiceSecs } = queueStats;
  if (openCounterIds.length === 0 || recentServiceSecs.length < MIN_SERVICE_COUNT) return null;

  const { meanSec, variance } = getCycleStatistics(recentServiceSecs);
  // With no token ahead a counter may be idle, so the range is from zero to the mean interval between two calls.
  if (waitingAheadCount === 0) return { minMinutes: 0, maxMinutes: Math.ceil(meanSec / openCounterIds.length / 60) };

  // The token is called after every token ahead, and after the remaining half of a service in progress.
  const cycleCount = waitingAheadCount + 0.5;
  const expectedSec = (cycleCount * meanSec) / openCounterIds.length;
  // The variances of single cycles add up, whereas an error in their mean is repeated in every cycle.
  const varianceOfMean = variance / recentServiceSecs.length + (meanSec * MODEL_ERROR) ** 2;
  const totalVariance = variance * (waitingAheadCount + 1) + varianceOfMean * cycleCount ** 2;
  const marginSec = (RANGE_Z_SCORE * Math.sqrt(totalVariance)) / openCounterIds.length;

  return {
    minMinutes: Math.max(0, Math.floor((expectedSec - marginSec) / 60)),
    maxMinutes: Math.ceil((expectedSec + marginSec) / 60),
  };
}

export function formatWaitEstimate({ minMinutes, maxMinutes }) {
  return minMinutes === 0 ? `under ${maxMinutes} min` : `${minMinutes}–${maxMinutes} min`;
}
