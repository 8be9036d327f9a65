import { z } from "zod";
import { memberActionSchema } from "./fields.js";

const RECEIPT_MESSAGE = "The store's receipt could not be read. Try Restore purchase.";

export const preparePurchaseSchema = memberActionSchema.extend({
  store: z.string(RECEIPT_MESSAGE).regex(/^[a-zA-Z]{1,32}$/, RECEIPT_MESSAGE),
});

/** `purchaseToken` is Google Play's purchase token or an App Store transaction id. It becomes a URL path segment. */
export const verifyReceiptSchema = preparePurchaseSchema.extend({
  purchaseToken: z.string(RECEIPT_MESSAGE).regex(/^\w[\w.-]{0,2047}$/, RECEIPT_MESSAGE),
});
