import { createHash } from "node:crypto";

/** A valid document id for any `key`, such as an email or IP address, that does not show the key in paths and logs. */
export function getHashedId(key) {
  return createHash("sha256").update(key).digest("hex");
}
