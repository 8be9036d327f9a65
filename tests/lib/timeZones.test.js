import { searchOptions } from "../../src/lib/search";
import { listTimeZoneOptions } from "../../src/lib/timeZones";

const JULY_MS = Date.UTC(2027, 6, 1);

function searchTimeZones(query) {
  return searchOptions(listTimeZoneOptions("UTC", JULY_MS), query).map(({ value }) => value);
}

test.each([
  ["São Paulo", "America/Sao_Paulo"],
  ["  NEW   york ", "America/New_York"],
  ["hongkong", "Asia/Hong_Kong"],
  ["Hồ Chí Minh", "Asia/Ho_Chi_Minh"],
  ["europe/kyiv", "Europe/Kyiv"],
  ["port au prince", "America/Port-au-Prince"],
  ["St. John's", "America/St_Johns"],
  ["+05:45", "Asia/Kathmandu"],
])("the query %j finds only %s", (query, expectedTimeZone) => {
  expect(searchTimeZones(query)).toEqual([expectedTimeZone]);
});

test("a city that starts with the query is listed before one that contains it", () => {
  const timeZones = searchTimeZones("san");

  expect(timeZones.indexOf("America/Santiago")).toBeLessThan(timeZones.indexOf("America/Los_Angeles"));
});

test("an option shows the offset in effect at timestampMs", () => {
  expect(listTimeZoneOptions("Europe/London", JULY_MS)[0]).toMatchObject({
    label: "London",
    description: "Europe · UTC+01:00",
  });
});

test("a selected alias is listed first", () => {
  expect(listTimeZoneOptions("Asia/Calcutta", JULY_MS)[0].value).toBe("Asia/Calcutta");
});

test.each(["Mars/Olympus", null])("the unknown time zone %j is not listed", (timeZone) => {
  expect(listTimeZoneOptions(timeZone, JULY_MS).map(({ value }) => value)).not.toContain(timeZone);
});
