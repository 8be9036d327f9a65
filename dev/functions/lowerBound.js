import { getFirestore } from "firebase-admin/firestore";
import { onCall } from "firebase-functions/https";
import { getCompanyRefs, serializeFields } from "../../functions/src/core/documents.js";

/** For the benchmark: the least that a callable can do to reach a display, which is one write and no read. */
export const writeLowerBoundProjection = onCall(async ({ data: { companyId, projection } }) => {
  await getCompanyRefs(getFirestore(), companyId).displayTokens.doc("lower-bound").set(serializeFields(projection));
});
