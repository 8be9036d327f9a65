import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { mersenne } from "pure-rand/generator/mersenne";

const HOUR_SEC = 3600;

// The arrival rate of each opening hour, relative to the day's mean: a morning rush and a smaller afternoon one.
const HOURLY_RATE_FACTORS = [0.6, 1.2, 1.7, 1.4, 0.8, 0.6, 1.2, 1.3, 0.8, 0.4];
const PEAK_RATE_FACTOR = Math.max(...HOURLY_RATE_FACTORS);

const NO_SHOW_PROBABILITY = 0.05;
const NO_SHOW_TIMEOUT_SEC = 60;

/** Returns a seeded function that yields uniform numbers in [0, 1). */
export function createRandom(seed) {
  const generator = mersenne(seed);
  return () => uniformFloat64(generator);
}

function sampleLogNormal(getRandom, mean, sigma) {
  // The Box-Muller transform.
  const standardNormal = Math.sqrt(-2 * Math.log(1 - getRandom())) * Math.cos(2 * Math.PI * getRandom());
  return mean * Math.exp(sigma * standardNormal - sigma ** 2 / 2);
}

// A Poisson process with a varying rate, sampled by thinning.
function sampleArrivalSecs(getRandom, meanRatePerSec) {
  const arrivalSecs = [];
  let timeSec = 0;
  while (true) {
    timeSec -= Math.log(1 - getRandom()) / (meanRatePerSec * PEAK_RATE_FACTOR);
    const rateFactor = HOURLY_RATE_FACTORS[Math.floor(timeSec / HOUR_SEC)];
    if (rateFactor === undefined) return arrivalSecs;
    if (getRandom() < rateFactor / PEAK_RATE_FACTOR) arrivalSecs.push(timeSec);
  }
}

/**
 * Simulates ten opening hours of one first-come, first-served queue with lognormal service times. `utilization` is
 * the day's mean share of counter time in use; at the peak the load is 1.7 times that.
 *
 * Returns `{ counterIndex, issuedSec, calledSec, servingSec, finishedSec }` for each visit, in seconds from opening.
 * `servingSec` is null for a no-show.
 */
export function simulateWalkInDay(
  getRandom,
  { counterCount, utilization, meanServiceSec, serviceSigma = 0.6, meanWalkUpSec = 20 },
) {
  const counterFreeSecs = Array(counterCount).fill(0);
  const meanRatePerSec = (utilization * counterCount) / (meanServiceSec + meanWalkUpSec);
  let lastCalledSec = 0;

  return sampleArrivalSecs(getRandom, meanRatePerSec).map((issuedSec) => {
    const counterIndex = counterFreeSecs.indexOf(Math.min(...counterFreeSecs));
    const reactionSec = sampleLogNormal(getRandom, 8, 0.5);
    const calledSec = Math.max(lastCalledSec, Math.max(issuedSec, counterFreeSecs[counterIndex]) + reactionSec);
    const isNoShow = getRandom() < NO_SHOW_PROBABILITY;
    const servingSec = isNoShow ? null : calledSec + sampleLogNormal(getRandom, meanWalkUpSec, 0.5);
    const finishedSec = isNoShow
      ? calledSec + NO_SHOW_TIMEOUT_SEC
      : servingSec + sampleLogNormal(getRandom, meanServiceSec, serviceSigma);
    counterFreeSecs[counterIndex] = finishedSec;
    lastCalledSec = calledSec;
    return { counterIndex, issuedSec, calledSec, servingSec, finishedSec };
  });
}
