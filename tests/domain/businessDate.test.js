import fc from "fast-check";
import { addDays, getBusinessDate, getNextResetAt } from "../../domain/businessDate.js";

function findNextReset(timestampMs, settings) {
  return getNextResetAt(timestampMs, { ...settings, businessDate: getBusinessDate(timestampMs, settings) });
}

test.each([
  ["2028-02-28", 1, "2028-02-29"],
  ["2027-01-01", -1, "2026-12-31"],
])("addDays(%s, %i) is %s", (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate);
});

test.each([
  ["2026-06-10T03:59:59.999Z", "UTC", 4, "2026-06-09"],
  ["2026-06-10T04:00Z", "UTC", 4, "2026-06-10"],
  ["2026-07-11T00:01Z", "America/Vancouver", 0, "2026-07-10"],
  ["2026-06-10T18:29Z", "Asia/Kolkata", 0, "2026-06-10"],
  ["2026-06-10T18:30Z", "Asia/Kolkata", 0, "2026-06-11"],
  ["2026-03-08T04:00-04:00", "America/New_York", 4, "2026-03-08"],
  ["2026-11-01T03:30-05:00", "America/New_York", 4, "2026-10-31"],
])("at %s in %s with resetHour %i the business date is %s", (time, timeZone, resetHour, expectedDate) => {
  expect(getBusinessDate(Date.parse(time), { timeZone, resetHour })).toBe(expectedDate);
});

test.each([
  ["at the instant of a reset is a day later", "UTC", 0, "2026-06-10T00:00Z", "2026-06-11T00:00Z"],
  ["in a :30 zone is on the local hour", "Asia/Kolkata", 4, "2026-06-10T12:00+05:30", "2026-06-11T04:00+05:30"],
  ["in a :45 zone is on the local hour", "Asia/Kathmandu", 0, "2026-06-10T12:00+05:45", "2026-06-11T00:00+05:45"],
  ["in a skipped hour is when the gap ends", "America/New_York", 2, "2026-03-07T12:00-05:00", "2026-03-08T03:00-04:00"],
  [
    "at a skipped midnight is when the gap ends",
    "America/Havana",
    0,
    "2026-03-07T12:00-05:00",
    "2026-03-08T01:00-04:00",
  ],
  ["in a half-hour gap is when it ends", "Australia/Lord_Howe", 2, "2026-10-03T12:00+10:30", "2026-10-04T02:30+11:00"],
  ["in a repeated hour is the first one", "America/New_York", 1, "2026-10-31T12:00-04:00", "2026-11-01T01:00-04:00"],
  ["does not recur in the repeated hour", "America/New_York", 1, "2026-11-01T01:30-04:00", "2026-11-02T01:00-05:00"],
])("the next reset %s", (_, timeZone, resetHour, time, expectedTime) => {
  expect(findNextReset(Date.parse(time), { timeZone, resetHour })).toBe(Date.parse(expectedTime));
});

test("the next reset waits until the local date passes a businessDate that is ahead of it", () => {
  const settings = { businessDate: "2026-06-11", timeZone: "UTC", resetHour: 0 };

  expect(getNextResetAt(Date.parse("2026-06-10T12:00Z"), settings)).toBe(Date.parse("2026-06-12T00:00Z"));
});

test("the business date advances by exactly one day, exactly at the next reset", () => {
  const timestampArbitrary = fc.integer({ min: Date.parse("2026-01-01"), max: Date.parse("2028-01-01") });
  const settingsArbitrary = fc.record({
    timeZone: fc.constantFrom("America/St_Johns", "America/Santiago", "Europe/Kyiv", "Pacific/Chatham", "Asia/Kabul"),
    resetHour: fc.integer({ min: 0, max: 23 }),
  });
  const property = fc.property(timestampArbitrary, settingsArbitrary, (timestampMs, settings) => {
    const businessDate = getBusinessDate(timestampMs, settings);
    const resetAt = findNextReset(timestampMs, settings);

    expect(getBusinessDate(resetAt - 1, settings)).toBe(businessDate);
    expect(getBusinessDate(resetAt, settings)).toBe(addDays(businessDate, 1));
  });

  fc.assert(property, { seed: 2026, numRuns: 500, unbiased: true });
});
