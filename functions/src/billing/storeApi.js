import { DomainError } from "../../../domain/DomainError.js";

/** The id of the Pro subscription in both stores. */
export const PRO_PRODUCT_ID = "callboard_pro";

export const STORE_TIMEOUT_MS = 8000;

/** The store gave no verdict, so nothing is known about the purchase. `cause` never contains a purchase token. */
export function createStoreUnavailableError(storeName, cause) {
  return new DomainError("STORE_UNAVAILABLE", `${storeName} request failed: ${cause}`);
}
