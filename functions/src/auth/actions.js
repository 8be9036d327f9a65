import { requestCodeSchema, verifyCodeSchema } from "../../../domain/schemas/signIn.js";
import { requestCode, verifyCode } from "./signIn.js";

export const signInActions = {
  requestCode: { schema: requestCodeSchema, run: requestCode },
  verifyCode: { schema: verifyCodeSchema, run: verifyCode },
};
