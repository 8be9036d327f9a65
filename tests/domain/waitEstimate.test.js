import { estimateWait, formatWaitEstimate } from "../../domain/waitEstimate.js";
import { evaluateWaitEstimate } from "../support/waitSimulation.js";

const SERVICE_SECS = [240, 300, 360, 180, 420, 300, 270, 330, 210, 390];

function estimateFor({ waitingAheadCount = 6, openCounterIds = ["a"], recentServiceSecs = SERVICE_SECS } = {}) {
  return estimateWait({ waitingAheadCount, queueStats: { openCounterIds, recentServiceSecs } });
}

describe("estimateWait", () => {
  test("returns null without queueStats", () => {
    expect(estimateWait({ waitingAheadCount: 3, queueStats: null })).toBeNull();
  });

  test("returns null when no counter is open", () => {
    expect(estimateFor({ openCounterIds: [] })).toBeNull();
  });

  test("returns null until there are five service times", () => {
    expect(estimateFor({ recentServiceSecs: SERVICE_SECS.slice(0, 4) })).toBeNull();
    expect(estimateFor({ recentServiceSecs: SERVICE_SECS.slice(0, 5) })).not.toBeNull();
  });

  test("halves the range when a second counter opens", () => {
    const { minMinutes, maxMinutes } = estimateFor();

    expect(estimateFor({ openCounterIds: ["a", "b"] })).toEqual({
      minMinutes: Math.floor(minMinutes / 2),
      maxMinutes: Math.ceil(maxMinutes / 2),
    });
  });

  test("starts at zero when no token is ahead, even if every service takes equally long", () => {
    const estimate = estimateFor({ waitingAheadCount: 0, recentServiceSecs: [870, 870, 870, 870, 870] });

    expect(estimate).toEqual({ minMinutes: 0, maxMinutes: 15 });
  });

  test("caps a service time that a forgotten Done inflated", () => {
    const afterOneHour = estimateFor({ recentServiceSecs: [...SERVICE_SECS, 3600] });

    expect(estimateFor({ recentServiceSecs: [...SERVICE_SECS, 50_000] })).toEqual(afterOneHour);
  });

  test("returns a range for service times of zero", () => {
    const estimate = estimateFor({ waitingAheadCount: 1, recentServiceSecs: [0, 0, 0, 0, 0] });

    expect(estimate).toEqual({ minMinutes: 0, maxMinutes: 1 });
  });
});

describe.each([0.8, 0.95])("on simulated walk-in days at a utilization of %d", (utilization) => {
  describe.each([1, 2, 3, 4, 5])("with counterCount %i", (counterCount) => {
    const seed = 1000 + counterCount;
    const result = evaluateWaitEstimate({ seed, dayCount: 60, counterCount, utilization, meanServiceSec: 240 });

    test("the range holds the true wait at least 80% of the time", () => {
      expect(result.coverage).toBeGreaterThanOrEqual(0.8);
    });

    test("the midpoint has at most half the error of the mean of the last 10 waits", () => {
      expect(result.errorRatio).toBeLessThanOrEqual(0.5);
    });
  });
});

test.each([
  [{ minMinutes: 10, maxMinutes: 15 }, "10–15 min"],
  [{ minMinutes: 0, maxMinutes: 3 }, "under 3 min"],
])("formatWaitEstimate formats %j as %s", (estimate, expectedText) => {
  expect(formatWaitEstimate(estimate)).toBe(expectedText);
});
