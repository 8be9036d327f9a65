import { readFileSync } from "node:fs";
import { TEST_PROJECT_IDS } from "../../tests/support/projects.js";
import { CommandError } from "../commands/command.js";
import { EMULATOR_ENVIRONMENT } from "../settings.js";

// The form of firestore.indexes.json, in a fixed key order and without the __name__ that Firestore appends.
function formatIndex({ collectionGroup, queryScope, fields }) {
  const declaredFields = fields
    .filter(({ fieldPath }) => fieldPath !== "__name__")
    .map(({ fieldPath, order, arrayConfig }) => ({ fieldPath, order, arrayConfig }));
  return JSON.stringify({ collectionGroup, queryScope, fields: declaredFields });
}

/** The composite indexes that queries in `projectId` have used since the emulator started. */
export async function fetchUsedIndexes(projectId) {
  const origin = `http://${EMULATOR_ENVIRONMENT.FIRESTORE_EMULATOR_HOST}`;
  const database = `projects/${projectId}/databases/(default)`;
  const response = await fetch(`${origin}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`);
  if (!response.ok) throw new Error(`indexUsage of projectId ${projectId} has HTTP status ${response.status}`);
  const { reports = [] } = await response.json();
  return reports.map(({ index }) => ({ ...index, collectionGroup: index.name.match(/collectionGroups\/([^/]+)/)[1] }));
}

/** Throws unless `declaredIndexes` has each of `usedIndexes`. */
export function assertIndexesAreDeclared(usedIndexes, declaredIndexes) {
  // The emulator's endpoint is undocumented, so an empty list more likely means that it changed than that all is well.
  if (usedIndexes.length === 0) throw new CommandError("The Firestore emulator reported no used index.");

  const declarations = declaredIndexes.map(formatIndex);
  const missingDeclarations = [...new Set(usedIndexes.map(formatIndex))].filter((text) => !declarations.includes(text));
  if (missingDeclarations.length > 0) {
    throw new CommandError(`firestore.indexes.json lacks these indexes:\n${missingDeclarations.join(",\n")}`);
  }
}

/** The emulator runs a query that has no index, but production refuses it. */
export async function checkIndexUsage() {
  const usedIndexes = (await Promise.all(Object.values(TEST_PROJECT_IDS).map(fetchUsedIndexes))).flat();
  assertIndexesAreDeclared(usedIndexes, JSON.parse(readFileSync("firestore.indexes.json", "utf8")).indexes);
  console.log("firestore.indexes.json declares every index that the tests used.");
}
