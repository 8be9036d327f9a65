import { z } from "zod";
import { SIGN_IN_CODE_LENGTH } from "../signIn.js";
import { emailSchema } from "./fields.js";

const CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH} digits from the email.`;

const codeSchema = z
  .string(CODE_MESSAGE)
  .overwrite((text) => text.replace(/[\s-]/g, ""))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), CODE_MESSAGE);

export const requestCodeSchema = z.object({ email: emailSchema });

export const verifyCodeSchema = z.object({ email: emailSchema, code: codeSchema });
