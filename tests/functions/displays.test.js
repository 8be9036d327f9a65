import jwt from "jsonwebtoken";
import { SIZE_LIMITS } from "../../domain/limits.js";
import { serializeFields } from "../../functions/src/core/documents.js";
import { pairTestDisplay } from "../support/displayFixtures.js";
import {
  addMember,
  BILLING_DEPARTMENT,
  createTestCompany,
  PHARMACY_DEPARTMENT,
  readDocument,
  readDocuments,
} from "../support/fixtures.js";

const MAX_CUSTOM_CLAIMS_BYTES = 1000;

const readDisplay = ({ refs }, displayId) => readDocument(refs.displays.doc(displayId));
const readScopeIds = async ({ refs }) => (await readDocument(refs.company)).freePlanScope.displays;

/** Creates `count` copies of a document with the Admin SDK and returns their ids. */
async function copyDocument(documentRef, count) {
  const fields = serializeFields(await readDocument(documentRef));
  const copyRefs = Array.from({ length: count }, () => documentRef.parent.doc());
  const batch = documentRef.firestore.batch();
  copyRefs.forEach((copyRef) => batch.create(copyRef, fields));
  await batch.commit();
  return copyRefs.map(({ id }) => id);
}

async function createExpiredCompanyWithTwoDisplays() {
  const company = await createTestCompany();
  const { displayId: firstDisplayId } = await pairTestDisplay(company);
  const { displayId: secondDisplayId } = await pairTestDisplay(company);
  await company.refs.company.update(serializeFields({ planExpiresAt: Date.now() - 1 }));
  return { company, firstDisplayId, secondDisplayId };
}

describe("addDisplay", () => {
  test("stores a paired display with speech off and no message", async () => {
    const company = await createTestCompany();

    const { displayId } = await pairTestDisplay(company, { name: "  Main   hall ", layout: "calling_only" });

    expect(await readDisplay(company, displayId)).toEqual({
      id: displayId,
      companyId: company.companyId,
      name: "Main hall",
      departmentIds: [company.departments[0].departmentId],
      layout: "calling_only",
      isSpeechEnabled: false,
      message: "",
      pairingCode: null,
      codeExpiresAt: null,
      paired: true,
      createdAt: expect.any(Number),
      updatedAt: expect.any(Number),
      lastSeenAt: expect.any(Number),
    });
  });

  test.each([
    ["name", " "],
    ["departmentIds", []],
    ["layout", "grid"],
    ["message", "x".repeat(121)],
  ])("rejects an invalid %s with a field error", async (fieldName, value) => {
    const company = await createTestCompany();

    await expect(pairTestDisplay(company, { [fieldName]: value })).rejects.toMatchObject({
      details: { fieldErrors: { [fieldName]: expect.any(String) } },
    });
  });

  test("rejects an archived department", async () => {
    const company = await createTestCompany();
    await company.admin.client.archiveDepartment(company.departments[0]);

    await expect(pairTestDisplay(company)).rejects.toMatchObject({ reason: "NOT_FOUND" });
  });

  test("accepts 30 departments, whose ids fit Firebase Auth's limit on claims", async () => {
    const company = await createTestCompany();
    const departmentIds = await copyDocument(company.refs.departments.doc(company.departments[0].departmentId), 30);

    const { customToken } = await pairTestDisplay(company, { departmentIds });

    expect(JSON.stringify(jwt.decode(customToken).claims).length).toBeLessThan(MAX_CUSTOM_CLAIMS_BYTES);
  });

  test("rejects 31 departments, naming the limit", async () => {
    const company = await createTestCompany();
    const departmentIds = Array.from({ length: 31 }, (_, index) => `department${index}`);

    await expect(pairTestDisplay(company, { departmentIds })).rejects.toMatchObject({
      details: { reason: "SIZE_LIMIT", limit: "departmentsPerDisplay" },
    });
  });

  test("rejects the 201st display, naming the limit", async () => {
    const company = await createTestCompany();
    const { displayId } = await pairTestDisplay(company);
    await copyDocument(company.refs.displays.doc(displayId), SIZE_LIMITS.displaysPerCompany - 1);

    await expect(pairTestDisplay(company)).rejects.toMatchObject({
      details: { reason: "SIZE_LIMIT", limit: "displaysPerCompany" },
    });
  });

  test("adds one display on the Free plan if three are requested at once", async () => {
    const company = await createTestCompany({ plan: "free" });

    const results = await Promise.allSettled([1, 2, 3].map(() => pairTestDisplay(company)));

    const refusals = results.filter(({ status }) => status === "rejected").map(({ reason: error }) => error.details);
    expect(refusals).toEqual(Array(2).fill({ reason: "PLAN_LIMIT", limit: "displays" }));
    expect(await readDocuments(company.refs.displays)).toHaveLength(1);
  });
});

describe("addDisplay with replacesDisplayId", () => {
  test("replaces the only display of the Free plan and keeps its speech and message", async () => {
    const company = await createTestCompany({ plan: "free" });
    const settings = { isSpeechEnabled: true, message: "Open until 18:00" };
    const brokenDisplay = await pairTestDisplay(company, settings);

    const { displayId } = await pairTestDisplay(company, { replacesDisplayId: brokenDisplay.displayId });

    expect(displayId).not.toBe(brokenDisplay.displayId);
    expect(await readDocuments(company.refs.displays)).toMatchObject([{ id: displayId, ...settings }]);
  });

  test("gives the replacement the old display's position in freePlanScope", async () => {
    const { company, firstDisplayId } = await createExpiredCompanyWithTwoDisplays();

    const { displayId } = await pairTestDisplay(company, { replacesDisplayId: firstDisplayId });

    expect(await readScopeIds(company)).toEqual([displayId]);
  });

  test("keeps the old display if the code is wrong", async () => {
    const company = await createTestCompany();
    const { displayId } = await pairTestDisplay(company);

    const replacement = pairTestDisplay(company, { replacesDisplayId: displayId, pairingCode: "222222" });

    await expect(replacement).rejects.toMatchObject({ reason: "PAIRING_CODE_UNKNOWN" });
    expect(await readDisplay(company, displayId)).not.toBeNull();
  });

  test("rejects an unknown display, so that it cannot exceed the Free limit", async () => {
    const company = await createTestCompany({ plan: "free" });
    await pairTestDisplay(company);

    await expect(pairTestDisplay(company, { replacesDisplayId: "unknown" })).rejects.toMatchObject({
      reason: "NOT_FOUND",
    });
  });
});

describe("updateDisplay", () => {
  test("changes only the given settings", async () => {
    const company = await createTestCompany({ departments: [BILLING_DEPARTMENT, PHARMACY_DEPARTMENT] });
    const { displayId } = await pairTestDisplay(company, { message: "Open until 18:00" });
    const display = await readDisplay(company, displayId);
    const changes = { departmentIds: [company.departments[1].departmentId], isSpeechEnabled: true };

    await company.admin.client.updateDisplay({ displayId, ...changes });

    expect(await readDisplay(company, displayId)).toEqual({ ...display, ...changes, updatedAt: expect.any(Number) });
  });

  test("rejects another company's department", async () => {
    const [company, otherCompany] = await Promise.all([createTestCompany(), createTestCompany()]);
    const { displayId } = await pairTestDisplay(company);
    const departmentIds = [otherCompany.departments[0].departmentId];

    await expect(company.admin.client.updateDisplay({ displayId, departmentIds })).rejects.toMatchObject({
      reason: "NOT_FOUND",
    });
  });

  test("after Pro expires, changes the earliest display and rejects a later one", async () => {
    const { company, firstDisplayId, secondDisplayId } = await createExpiredCompanyWithTwoDisplays();
    const renameDisplay = (displayId) => company.admin.client.updateDisplay({ displayId, name: "Lobby" });

    await expect(renameDisplay(firstDisplayId)).resolves.toEqual({});
    await expect(renameDisplay(secondDisplayId)).rejects.toMatchObject({ reason: "PLAN_LIMIT" });
  });
});

describe("unpairDisplay", () => {
  test("deletes the display and its Auth user", async () => {
    const company = await createTestCompany();
    const { displayId } = await pairTestDisplay(company);
    await company.server.auth.createUser({ uid: displayId });

    await company.admin.client.unpairDisplay({ displayId });

    expect(await readDisplay(company, displayId)).toBeNull();
    await expect(company.server.auth.getUser(displayId)).rejects.toMatchObject({ code: "auth/user-not-found" });
  });

  test("moves the next display into freePlanScope", async () => {
    const { company, firstDisplayId, secondDisplayId } = await createExpiredCompanyWithTwoDisplays();

    await company.admin.client.unpairDisplay({ displayId: firstDisplayId });

    expect(await readScopeIds(company)).toEqual([secondDisplayId]);
  });

  test("deletes no Auth user if displayId is a member's userId", async () => {
    const company = await createTestCompany();
    const { userId } = await addMember(company);

    await expect(company.admin.client.unpairDisplay({ displayId: userId })).rejects.toMatchObject({
      reason: "NOT_FOUND",
    });
    expect(await company.server.auth.getUser(userId)).toMatchObject({ uid: userId });
  });
});

test.each(["addDisplay", "updateDisplay", "unpairDisplay"])("%s rejects staff", async (action) => {
  const company = await createTestCompany();
  const { displayId } = await pairTestDisplay(company);
  const { client } = await addMember(company);
  const parameters = { ...(await readDisplay(company, displayId)), displayId, pairingCode: "222222" };

  await expect(client[action](parameters)).rejects.toMatchObject({ reason: "ADMIN_REQUIRED" });
});
