import { z } from "zod";

// Schemas are shared by the server and the forms, so their messages are in the user's words.

const ID_MESSAGE = "This item could not be found. Go back and choose it again.";
const EMAIL_MESSAGE = "Enter an email address, like name@company.com.";

export const idSchema = z.string(ID_MESSAGE).regex(/^(?!__)[\w-]{1,128}$/, ID_MESSAGE);

export const idListSchema = z.array(idSchema).transform((ids) => [...new Set(ids)]);

export const requestIdSchema = z.uuid("The request was malformed. Try again.").toLowerCase();

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

/** The parameters that every action by a member has. Extend it with the action's own. */
export const memberActionSchema = z.object({ companyId: idSchema });

/** Composes accents and replaces each run of whitespace and control characters with one space. */
export function normalizeText(text) {
  return text
    .normalize("NFC")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
}

/** One line of user text. `label` completes "Enter …", as in "a department name". Lengths count code points. */
export function createTextSchema({ label, minLength = 1, maxLength }) {
  const missingMessage = `Enter ${label}.`;
  return z
    .string(missingMessage)
    .overwrite(normalizeText)
    .refine((text) => minLength === 0 || text !== "", { error: missingMessage, abort: true })
    .refine((text) => [...text].length >= minLength, `Use at least ${minLength} characters.`)
    .refine((text) => [...text].length <= maxLength, `Use at most ${maxLength} characters.`);
}

/** A whole number, given as a number or as the digits typed into a text field. */
export function createIntegerSchema({ minimum, maximum }) {
  const message = `Enter a whole number from ${minimum} to ${maximum}.`;
  return z.preprocess(
    (value) => (typeof value === "string" && /^\d+$/.test(value.trim()) ? Number(value) : value),
    z.int(message).min(minimum, message).max(maximum, message),
  );
}
