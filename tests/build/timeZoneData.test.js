import fullMoment from "moment-timezone";
import { buildTimeZoneData, FIRST_YEAR, LAST_YEAR } from "../../dev/assets/buildTimeZoneData.js";
import { TIME_ZONE_DATA } from "../../domain/timeZoneData.js";

const START_MS = Date.UTC(FIRST_YEAR, 0, 1);
const END_MS = Date.UTC(LAST_YEAR + 1, 0, 1);

// Both entries load their data into one moment instance, so a comparison needs a second module registry.
let appMoment;
jest.isolateModules(() => {
  appMoment = require("../../domain/moment.js").moment;
});

/** The zone's offset at START_MS, then each transition before END_MS as [timestampMs, new offset]. */
function listOffsets(moment, zoneName) {
  const zone = moment.tz.zone(zoneName);
  const transitionTimes = zone.untils.filter((timestampMs) => timestampMs > START_MS && timestampMs < END_MS);
  return [START_MS, ...transitionTimes].map((timestampMs) => [timestampMs, zone.utcOffset(timestampMs)]);
}

function listZonesByCountry(moment) {
  return moment.tz.countries().map((country) => [country, moment.tz.zonesForCountry(country)]);
}

test("the data is current with the installed moment-timezone (else run npm run generate:time-zones)", () => {
  expect(TIME_ZONE_DATA).toEqual(buildTimeZoneData());
});

test("the app knows the same zone names as the full data", () => {
  expect(appMoment.tz.names()).toEqual(fullMoment.tz.names());
});

test("each country has the same zones as in the full data", () => {
  expect(listZonesByCountry(appMoment)).toEqual(listZonesByCountry(fullMoment));
});

test("every zone has the same transitions and offsets as in the full data, from 1970 through 2100", () => {
  for (const zoneName of fullMoment.tz.names()) {
    expect({ [zoneName]: listOffsets(appMoment, zoneName) }).toEqual({ [zoneName]: listOffsets(fullMoment, zoneName) });
  }
});

test("the app loads no transition after 2100", () => {
  expect(appMoment.tz.zone("Europe/London").untils.at(-2)).toBeLessThan(END_MS);
});
