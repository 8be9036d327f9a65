import { Timestamp } from "firebase-admin/firestore";
import { parseSnapshot } from "../../../domain/documents.js";
import { DomainError } from "../../../domain/DomainError.js";

/** The inverse of parseSnapshot: drops `id` and converts each numeric field named `…At` to a Timestamp. */
export function serializeFields(fields) {
  const entries = Object.entries(fields)
    .filter(([name, value]) => name !== "id" && value !== undefined)
    .map(([name, value]) => [
      name,
      name.endsWith("At") && typeof value === "number" ? Timestamp.fromMillis(value) : value,
    ]);
  return Object.fromEntries(entries);
}

/** parseSnapshot for a document that must exist. Throws NOT_FOUND with the collection name in `details.resource`. */
export function parseRequiredSnapshot(snapshot) {
  if (!snapshot.exists) {
    throw new DomainError("NOT_FOUND", `${snapshot.ref.path} does not exist`, { resource: snapshot.ref.parent.id });
  }
  return parseSnapshot(snapshot);
}

/** References to a company's document and to each of its subcollections. */
export function getCompanyRefs(db, companyId) {
  const company = db.collection("companies").doc(companyId);
  return {
    company,
    branding: company.collection("branding"),
    counterClaims: company.collection("counterClaims"),
    counters: company.collection("counters"),
    dailyReports: company.collection("dailyReports"),
    daySequences: company.collection("daySequences"),
    departments: company.collection("departments"),
    displays: company.collection("displays"),
    displayTokens: company.collection("displayTokens"),
    members: company.collection("members"),
    queueStats: company.collection("queueStats"),
    tokens: company.collection("tokens"),
  };
}
