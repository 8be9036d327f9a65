import { moment } from "../../domain/moment";

function createTimeZoneOption(timeZone, timestampMs) {
  const [city, ...regions] = timeZone.replaceAll("_", " ").split("/").reverse();
  const offset = `UTC${moment.tz(timestampMs, timeZone).format("Z")}`;
  return { value: timeZone, label: city, description: [...regions, offset].join(" · "), keywords: timeZone };
}

/**
 * Picker options for the time zones in use in some country, by city, with their offsets at `timestampMs`.
 * `selectedTimeZone` is first, and is included even if it is an alias such as Asia/Calcutta.
 */
export function listTimeZoneOptions(selectedTimeZone, timestampMs) {
  const timeZones = new Set(["UTC", ...moment.tz.countries().flatMap((country) => moment.tz.zonesForCountry(country))]);
  timeZones.delete(selectedTimeZone);
  const otherOptions = [...timeZones].map((timeZone) => createTimeZoneOption(timeZone, timestampMs));
  otherOptions.sort((a, b) => (a.label < b.label ? -1 : 1));
  if (!moment.tz.zone(selectedTimeZone)) return otherOptions;
  return [createTimeZoneOption(selectedTimeZone, timestampMs), ...otherOptions];
}
