import { z } from "zod";
import { createTextSchema, idSchema, memberActionSchema, requestIdSchema } from "./fields.js";

/** Text that may be omitted or blank, both of which parse to null. */
function createOptionalTextSchema(label, maxLength) {
  return createTextSchema({ label, minLength: 0, maxLength })
    .nullish()
    .transform((text) => text || null);
}

const optionalFlagSchema = z.boolean().default(false);

const requestSchema = memberActionSchema.extend({ requestId: requestIdSchema });

export const issueTokenSchema = requestSchema.extend({
  departmentId: idSchema,
  customerName: createOptionalTextSchema("a name", 40),
  note: createOptionalTextSchema("a note", 120),
  isPriority: optionalFlagSchema,
});

export const callNextTokenSchema = requestSchema.extend({ counterId: idSchema });

export const callTokenSchema = callNextTokenSchema.extend({ tokenId: idSchema });

/** The parameters of recallToken, serveToken, completeToken, markNoShow, cancelToken and requeueToken. */
export const tokenActionSchema = requestSchema.extend({ tokenId: idSchema });

export const transferTokenSchema = tokenActionSchema.extend({ targetDepartmentId: idSchema });

export const claimCounterSchema = memberActionSchema.extend({ counterId: idSchema, forceTakeover: optionalFlagSchema });

export const releaseCounterSchema = memberActionSchema.extend({ counterId: idSchema });

export const releaseOwnCounterSchema = memberActionSchema;

export const closeQueueSchema = memberActionSchema.extend({ departmentId: idSchema });
