import { getChangePercent, listAxisTicks, listChartHours } from "../../src/lib/reports/chartData";
import { formatDuration, formatRange } from "../../src/lib/reports/formatReport";

test.each([
  ["2027-01-12", "2027-01-12", "12 January"],
  ["2027-01-06", "2027-01-12", "6 – 12 January"],
  ["2026-12-30", "2027-01-05", "30 Dec – 5 Jan"],
  ["2026-01-06", "2026-01-12", "6 – 12 January 2026"],
])("formatRange formats %s to %s as %s", (startDate, endDate, expectedText) => {
  expect(formatRange({ startDate, endDate }, "2027-01-12")).toBe(expectedText);
});

test.each([
  [null, "–"],
  [0, "0 s"],
  [59.6, "1 min"],
  [552, "9 min 12 s"],
  [1304, "22 min"],
  [3912, "1 h 5 min"],
])("formatDuration formats %s as %s", (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});

test.each([
  [0, [0, 1]],
  [3, [0, 1, 2, 3]],
  [112, [0, 50, 100, 150]],
  [8000, [0, 2000, 4000, 6000, 8000]],
])("listAxisTicks covers a maximum of %d with round numbers", (maxValue, expectedTicks) => {
  expect(listAxisTicks(maxValue)).toEqual(expectedTicks);
});

test.each([
  ["widens a single hour", { 9: 1 }, 0, [9, 10, 11, 12, 13, 14, 15, 16]],
  ["widens backward at the end of the day", { 23: 1 }, 0, [16, 17, 18, 19, 20, 21, 22, 23]],
  ["runs through midnight for a later reset", { 18: 1, 2: 1 }, 5, [18, 19, 20, 21, 22, 23, 0, 1, 2]],
])("listChartHours %s", (_, issuedCountByHour, resetHour, expectedHours) => {
  expect(listChartHours(issuedCountByHour, resetHour)).toEqual(expectedHours);
});

test.each([
  [90, 120, -25],
  [5, 0, null],
  [5, null, null],
  [null, 5, null],
])("getChangePercent of %s against %s is %s", (value, previousValue, expectedPercent) => {
  expect(getChangePercent(value, previousValue)).toBe(expectedPercent);
});
