import { createRandom, simulateWalkInDay } from "../../dev/demo/walkInDay.js";
import { estimateWait, RECENT_SERVICE_COUNT } from "../../domain/waitEstimate.js";

const BASELINE_WAIT_COUNT = 10;

function getMean(values) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function getWaitMinutes({ issuedSec, calledSec }) {
  return (calledSec - issuedSec) / 60;
}

// Each prediction uses only what the server knows when the token is issued. A day starts with no service times.
function predictWaits(visits, counterCount) {
  const openCounterIds = Array.from({ length: counterCount }, (_, index) => `counter${index}`);
  const servedVisits = visits.filter(({ servingSec }) => servingSec !== null);
  servedVisits.sort((a, b) => a.finishedSec - b.finishedSec);

  return visits.map((visit, index) => {
    const calledVisits = visits.slice(0, index).filter(({ calledSec }) => calledSec <= visit.issuedSec);
    const recentServiceSecs = servedVisits
      .filter(({ finishedSec }) => finishedSec <= visit.issuedSec)
      .slice(-RECENT_SERVICE_COUNT)
      .map(({ servingSec, finishedSec }) => finishedSec - servingSec);
    const waitingAheadCount = index - calledVisits.length;
    return {
      actualMinutes: getWaitMinutes(visit),
      baselineMinutes: getMean(calledVisits.slice(-BASELINE_WAIT_COUNT).map(getWaitMinutes)),
      estimate: estimateWait({ waitingAheadCount, queueStats: { openCounterIds, recentServiceSecs } }),
    };
  });
}

/**
 * Scores estimateWait over `dayCount` simulated days. `errorRatio` is the mean absolute error of the range's midpoint
 * divided by that of the baseline, the mean of the last 10 waits. `dayOptions` are those of simulateWalkInDay.
 */
export function evaluateWaitEstimate({ seed, dayCount, ...dayOptions }) {
  const getRandom = createRandom(seed);
  const days = Array.from({ length: dayCount }, () => simulateWalkInDay(getRandom, dayOptions));
  const allPredictions = days.flatMap((visits) => predictWaits(visits, dayOptions.counterCount));
  const predictions = allPredictions.filter(({ estimate }) => estimate !== null);
  const getMeanOf = (getValue) => getMean(predictions.map(getValue));

  const errorMinutes = getMeanOf(({ estimate, actualMinutes }) =>
    Math.abs((estimate.minMinutes + estimate.maxMinutes) / 2 - actualMinutes),
  );
  return {
    coverage: getMeanOf(({ estimate, actualMinutes }) =>
      Number(estimate.minMinutes <= actualMinutes && actualMinutes <= estimate.maxMinutes),
    ),
    errorRatio:
      errorMinutes / getMeanOf(({ baselineMinutes, actualMinutes }) => Math.abs(baselineMinutes - actualMinutes)),
    meanWaitMinutes: getMeanOf(({ actualMinutes }) => actualMinutes),
    meanWidthMinutes: getMeanOf(({ estimate }) => estimate.maxMinutes - estimate.minMinutes),
  };
}
