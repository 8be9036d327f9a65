import { randomUUID } from "node:crypto";
import { getBusinessDate } from "../../domain/businessDate.js";
import { serializeFields } from "../../functions/src/core/documents.js";

const WRITE_BATCH_SIZE = 500;

/**
 * Builds the fields of a token that reports read. `issuedAt` is epoch milliseconds or an ISO 8601 string, and the
 * later times follow from `status`, `waitSec` and `serviceSec`. The business date defaults to the UTC date.
 */
export function buildToken({ issuedAt, status = "done", waitSec = 60, serviceSec = 120, ...fields }) {
  const issuedAtMs = new Date(issuedAt).getTime();
  const isCalled = status !== "waiting" && status !== "cancelled";
  const calledAt = isCalled ? issuedAtMs + waitSec * 1000 : null;
  const servingAt = status === "serving" || status === "done" ? calledAt + 10_000 : null;
  return {
    id: randomUUID(),
    businessDate: getBusinessDate(issuedAtMs, { timeZone: "UTC", resetHour: 0 }),
    label: "B001",
    status,
    issuedAt: issuedAtMs,
    calledAt,
    servingAt,
    doneAt: status === "done" ? servingAt + serviceSec * 1000 : null,
    staffUserId: isCalled ? "tom" : null,
    staffName: isCalled ? "Tom Becker" : null,
    ...fields,
  };
}

/** Writes a token for each of `tokenOptions` (see buildToken), by default in the test company's first department. */
export async function seedTokens({ server, refs, departments }, tokenOptions) {
  const [{ departmentId }] = departments;
  for (let index = 0; index < tokenOptions.length; index += WRITE_BATCH_SIZE) {
    const batch = server.db.batch();
    for (const options of tokenOptions.slice(index, index + WRITE_BATCH_SIZE)) {
      const token = buildToken({ departmentId, ...options });
      batch.set(refs.tokens.doc(token.id), serializeFields(token));
    }
    await batch.commit();
  }
}
