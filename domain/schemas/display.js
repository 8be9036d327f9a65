import { z } from "zod";
import { PAIRING_CODE_ALPHABET, PAIRING_CODE_LENGTH } from "../displays.js";
import { createTextSchema, idListSchema, idSchema, memberActionSchema } from "./fields.js";

const CODE_LENGTH_MESSAGE = `Enter the ${PAIRING_CODE_LENGTH}-character code shown on the display.`;
const CODE_ALPHABET_MESSAGE = "Check the code. It has only letters and digits, and never 0, O, 1, I or L.";

export const pairingCodeSchema = z
  .string(CODE_LENGTH_MESSAGE)
  .overwrite((text) => text.replace(/[\s\p{Pd}]/gu, ""))
  .toUpperCase()
  .length(PAIRING_CODE_LENGTH, { error: CODE_LENGTH_MESSAGE, abort: true })
  .regex(new RegExp(`^[${PAIRING_CODE_ALPHABET}]+$`), CODE_ALPHABET_MESSAGE);

const displaySettingsSchema = z.object({
  name: createTextSchema({ label: "a name for this display", maxLength: 40 }),
  departmentIds: idListSchema.refine((ids) => ids.length > 0, "Choose at least one department."),
  layout: z.enum(["split", "calling_only"], "Choose a layout."),
  isSpeechEnabled: z.boolean("Turn spoken calls on or off.").optional(),
  message: createTextSchema({ label: "a message", minLength: 0, maxLength: 120 }).optional(),
});

export const createPairingCodeSchema = z.object({});

export const pairDisplaySchema = z.object({ pairingId: idSchema, pairingSecret: z.string().min(1).max(128) });

export const addDisplaySchema = memberActionSchema.extend({
  pairingCode: pairingCodeSchema,
  ...displaySettingsSchema.shape,
  replacesDisplayId: idSchema.optional(),
});

export const updateDisplaySchema = memberActionSchema.extend({
  displayId: idSchema,
  ...displaySettingsSchema.partial().shape,
});

export const unpairDisplaySchema = memberActionSchema.extend({ displayId: idSchema });
