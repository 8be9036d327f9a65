import {
  addDisplaySchema,
  createPairingCodeSchema,
  pairDisplaySchema,
  unpairDisplaySchema,
  updateDisplaySchema,
} from "../../../domain/schemas/display.js";
import { addDisplay, unpairDisplay, updateDisplay } from "./displays.js";
import { createPairingCode, pairDisplay } from "./pairing.js";

/** Called by a signed-out device. */
export const pairingActions = {
  createPairingCode: { schema: createPairingCodeSchema, run: createPairingCode },
  pairDisplay: { schema: pairDisplaySchema, run: pairDisplay },
};

export const displayActions = {
  addDisplay: { schema: addDisplaySchema, run: addDisplay },
  updateDisplay: { schema: updateDisplaySchema, run: updateDisplay },
  unpairDisplay: { schema: unpairDisplaySchema, run: unpairDisplay },
};
