import moment from "moment-timezone";
import "moment-timezone/moment-timezone-utils.js";

// The package's full data runs to the year 2499 and adds 0.5 MB to the app; its smaller builds end by 2031.
export const FIRST_YEAR = 1970;
export const LAST_YEAR = 2100;

/** Packs every zone and country of the installed moment-timezone, from FIRST_YEAR through LAST_YEAR. */
export function buildTimeZoneData() {
  const zones = moment.tz.names().map((name) => moment.tz.zone(name));
  const countries = moment.tz.countries().map((name) => ({ name, zones: moment.tz.zonesForCountry(name) }));
  const unpackedData = { version: moment.tz.dataVersion, zones, links: [], countries };
  return moment.tz.filterLinkPack(unpackedData, FIRST_YEAR, LAST_YEAR);
}
