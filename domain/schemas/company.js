import { z } from "zod";
import { moment } from "../moment.js";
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

// An iOS keyboard types curly quotes where an Android keyboard types straight ones.
function normalizeCompanyName(name) {
  return normalizeText(name).toLowerCase().replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
}

/** Whether the typed `confirmationName` is `companyName`, ignoring letter case, spacing and the style of quotes. */
export function matchesCompanyName(confirmationName, companyName) {
  return normalizeCompanyName(confirmationName) === normalizeCompanyName(companyName);
}

export const createCompanySchema = companySettingsSchema.extend({ displayName: displayNameSchema.optional() });

export const updateCompanySchema = memberActionSchema.extend(companySettingsSchema.partial().shape);

export const deleteCompanySchema = memberActionSchema.extend({ confirmationName: confirmationNameSchema });

/** `confirmationName` is required of a sole member, whose company is deleted with the account. */
export const deleteAccountSchema = z.object({ confirmationName: confirmationNameSchema.optional() });
