import { z } from "zod";

/** Reads no document. The app calls it to correct the device clock, to test the connection and to warm an instance. */
function getServerTime({ getCurrentTime }) {
  return { serverTimeMs: getCurrentTime() };
}

export const clockActions = { getServerTime: { schema: z.object({}), run: getServerTime } };
