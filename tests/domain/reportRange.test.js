import { countDays, findRangeError, getPreviousRange } from "../../domain/reports/dateRange.js";

test("countDays includes both ends and a leap day", () => {
  expect(countDays({ startDate: "2028-02-28", endDate: "2028-03-01" })).toBe(3);
});

test("getPreviousRange has the same length and ends the day before", () => {
  expect(getPreviousRange({ startDate: "2027-01-06", endDate: "2027-01-12" })).toEqual({
    startDate: "2026-12-30",
    endDate: "2027-01-05",
  });
});

test.each([
  ["one date", "2027-01-01"],
  ["92 dates", "2027-04-02"],
])("findRangeError accepts %s", (_, endDate) => {
  expect(findRangeError({ startDate: "2027-01-01", endDate })).toBeNull();
});
