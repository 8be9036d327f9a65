import { randomUUID } from "expo-crypto";
import { getCalendars } from "expo-localization";

export function createDeviceAdapter() {
  return { createUuid: () => randomUUID(), getTimeZone: () => getCalendars()[0].timeZone };
}
