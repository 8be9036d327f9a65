import { assertIndexesAreDeclared, fetchUsedIndexes } from "../../dev/checks/indexUsage.js";
import { createTestServer } from "../support/server.js";

// Not in TEST_PROJECT_IDS, because its query deliberately has no declared index.
const PROJECT_ID = "demo-callboard-index-check";

function createDeclaration(order) {
  const fields = [
    { fieldPath: "status", order: "ASCENDING" },
    { fieldPath: "number", order },
  ];
  return { collectionGroup: "samples", queryScope: "COLLECTION", fields };
}

let usedIndexes;

beforeAll(async () => {
  const { db } = createTestServer({ projectId: PROJECT_ID });
  await db.collection("samples").where("status", "==", "waiting").orderBy("number", "desc").get();
  usedIndexes = await fetchUsedIndexes(PROJECT_ID);
});

test("the index check accepts a query whose index is declared", () => {
  expect(() => assertIndexesAreDeclared(usedIndexes, [createDeclaration("DESCENDING")])).not.toThrow();
});

test("the index check prints the declaration of a missing index", () => {
  expect(() => assertIndexesAreDeclared(usedIndexes, [createDeclaration("ASCENDING")])).toThrow(
    JSON.stringify(createDeclaration("DESCENDING")),
  );
});

test("the index check fails when the emulator reports no index", () => {
  expect(() => assertIndexesAreDeclared([], [createDeclaration("DESCENDING")])).toThrow("no used index");
});
