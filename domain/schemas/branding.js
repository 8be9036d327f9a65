import { z } from "zod";
import { isWithinLogoByteLimit, MAX_LOGO_BYTE_COUNT, MAX_TICKET_TEXT_LENGTH } from "../branding.js";
import { createTextSchema, memberActionSchema } from "./fields.js";

const COLOR_MESSAGE = "Enter a color like #14532d.";
const LOGO_FORMAT_MESSAGE = "Choose a PNG or JPEG picture.";

function normalizeHexColor(text) {
  const digits = text.replace("#", "").toLowerCase();
  return `#${digits.length === 3 ? digits.replace(/./g, "$&$&") : digits}`;
}

/** Accepts 3 or 6 hex digits in either case, with or without "#", and outputs the form "#aabbcc". */
export const colorSchema = z
  .string(COLOR_MESSAGE)
  .trim()
  .regex(/^#?([\da-f]{3}|[\da-f]{6})$/i, COLOR_MESSAGE)
  .transform(normalizeHexColor);

const logoUrlSchema = z
  .string(LOGO_FORMAT_MESSAGE)
  .regex(/^data:image\/(png|jpeg);base64,[A-Za-z\d+/]+={0,2}$/, { error: LOGO_FORMAT_MESSAGE, abort: true })
  .refine(
    (logoUrl) => isWithinLogoByteLimit(logoUrl.split(",")[1]),
    `Choose a picture of at most ${MAX_LOGO_BYTE_COUNT / 1024} KB.`,
  );

/** An omitted `logoUrl` keeps the current logo, and null removes it. */
export const updateBrandingSchema = memberActionSchema.extend({
  primaryColor: colorSchema,
  accentColor: colorSchema,
  ticketHeader: createTextSchema({ label: "a ticket header", minLength: 0, maxLength: MAX_TICKET_TEXT_LENGTH }),
  ticketFooter: createTextSchema({ label: "a ticket footer", minLength: 0, maxLength: MAX_TICKET_TEXT_LENGTH }),
  logoUrl: logoUrlSchema.nullish(),
});
