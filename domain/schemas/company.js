import moment from "moment-timezone";
import { z } from "zod";
import { createIntegerSchema, createTextSchema, memberActionSchema, normalizeText } from "./fields.js";
import { displayNameSchema } from "./member.js";

const TIME_ZONE_MESSAGE = "Choose a time zone from the list.";

function findTimeZoneName(text) {
  const lowercaseName = text.trim().toLowerCase();
  return moment.tz.names().find((name) => name.toLowerCase() === lowercaseName);
}

const companySettingsSchema = z.object({
  name: createTextSchema({ label: "a company name", minLength: 2, maxLength: 60 }),
  timeZone: z.string(TIME_ZONE_MESSAGE).transform(findTimeZoneName).pipe(z.string(TIME_ZONE_MESSAGE)),
  resetHour: createIntegerSchema({ minimum: 0, maximum: 23 }),
});

const confirmationNameSchema = createTextSchema({ label: "the company name", maxLength: 60 });

/** Whether the typed `confirmationName` is `companyName`, ignoring letter case and spacing. */
export function matchesCompanyName(confirmationName, companyName) {
  return normalizeText(confirmationName).toLowerCase() === companyName.toLowerCase();
}

export const createCompanySchema = companySettingsSchema.extend({ displayName: displayNameSchema.optional() });

export const updateCompanySchema = memberActionSchema.extend(companySettingsSchema.partial().shape);

export const deleteCompanySchema = memberActionSchema.extend({ confirmationName: confirmationNameSchema });

/** `confirmationName` is required of a sole member, whose company is deleted with the account. */
export const deleteAccountSchema = z.object({ confirmationName: confirmationNameSchema.optional() });
