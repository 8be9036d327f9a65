import { MAX_IMMEDIATE_PURGE_TOKEN_COUNT } from "../../functions/src/company/companyPurge.js";
import { countOutcomes, createInvitedUser, inviteMember } from "../support/accountFixtures.js";
import {
  addMember,
  callNextToken,
  createTestCompany,
  createTestUser,
  issueTokens,
  readDocument,
  readDocuments,
} from "../support/fixtures.js";
import { TEST_PROJECT_IDS } from "../support/projects.js";
import { createTestServer } from "../support/server.js";

const CONFIRMATION = { confirmationName: "Test Clinic" };

/** A company with a called token, a signed-in display, an invite and a purchase. */
async function createCompanyInUse(server = createTestServer()) {
  const company = await createTestCompany({ server });
  const { companyId, admin } = company;
  const [{ departmentId, counterIds }] = company.departments;
  await issueTokens(admin.client, departmentId, 2, { customerName: "Ana" });
  await callNextToken(admin.client, counterIds[0]);
  await inviteMember(company);
  await server.db.collection("purchases").add({ companyId });

  const { pairingCode } = await server.createClient().createPairingCode();
  const display = { pairingCode, name: "Lobby", departmentIds: [departmentId], layout: "split" };
  const { displayId } = await admin.client.addDisplay(display);
  await server.auth.createUser({ uid: displayId });
  return { ...company, displayId };
}

/** The path of every document, subcollection and display account that the company still has. */
async function listRemainingPaths({ server: { db, auth }, companyId, refs, displayId }) {
  const snapshots = await db.getAll(refs.company, db.doc(`companyDeletions/${companyId}`));
  for (const collectionName of ["invites", "pairingRequests", "purchases", "users"]) {
    snapshots.push(...(await db.collection(collectionName).where("companyId", "==", companyId).get()).docs);
  }
  const documentRefs = snapshots.filter(({ exists }) => exists).map(({ ref }) => ref);
  const subcollections = await refs.company.listCollections();
  const { users } = await auth.getUsers([{ uid: displayId }]);
  return [...documentRefs, ...subcollections].map(({ path }) => path).concat(users.map(({ uid }) => `auth/${uid}`));
}

async function hasAccount(server, { userId }) {
  const { users } = await server.auth.getUsers([{ uid: userId }]);
  return users.length === 1;
}

afterEach(() => jest.restoreAllMocks());

describe("deleteCompany", () => {
  test("leaves nothing behind but the admin's account", async () => {
    const company = await createCompanyInUse();

    await company.admin.client.deleteCompany({ confirmationName: " test  CLINIC " });

    expect(await listRemainingPaths(company)).toEqual([]);
    expect(await hasAccount(company.server, company.admin)).toBe(true);
  });

  test("leaves another company unchanged", async () => {
    const [company, otherCompany] = await Promise.all([createTestCompany(), createCompanyInUse()]);
    const expectedPaths = await listRemainingPaths(otherCompany);

    await company.admin.client.deleteCompany(CONFIRMATION);

    expect(expectedPaths).toContain(`auth/${otherCompany.displayId}`);
    expect(await listRemainingPaths(otherCompany)).toEqual(expectedPaths);
  });

  test("refuses a confirmation that is not the company name, beside its field", async () => {
    const { admin, refs } = await createTestCompany();

    await expect(admin.client.deleteCompany({ confirmationName: "Test" })).rejects.toMatchObject({
      details: { reason: "CONFIRMATION_MISMATCH", field: "confirmationName" },
    });
    expect(await readDocument(refs.company)).not.toBeNull();
  });

  test("refuses while another member exists, even a disabled one", async () => {
    const company = await createTestCompany();
    await addMember(company, { status: "disabled" });

    await expect(company.admin.client.deleteCompany(CONFIRMATION)).rejects.toMatchObject({
      reason: "COMPANY_HAS_MEMBERS",
    });
  });

  test("either it or a parallel acceptInvite succeeds, never both", async () => {
    const company = await createTestCompany();
    const { client, inviteId } = await createInvitedUser(company);

    const outcomes = await countOutcomes([
      company.admin.client.deleteCompany(CONFIRMATION),
      client.acceptInvite({ inviteId }),
    ]);

    expect([
      { OK: 1, COMPANY_HAS_MEMBERS: 1 },
      { OK: 1, INVITE_NOT_FOUND: 1 },
    ]).toContainEqual(outcomes);
  });

  test("lets someone who created a company by mistake join the one that invited them", async () => {
    const [company, { admin }] = await Promise.all([createTestCompany(), createTestCompany()]);
    const { inviteId } = await inviteMember(company, { email: admin.email });
    await expect(admin.client.acceptInvite({ inviteId })).rejects.toMatchObject({ reason: "ALREADY_IN_COMPANY" });

    await admin.client.deleteCompany(CONFIRMATION);

    expect(await admin.client.acceptInvite({ inviteId })).toEqual({ companyId: company.companyId });
  });

  test("accepts a confirmation typed with a curly apostrophe", async () => {
    const { admin, refs } = await createTestCompany({ name: "Joe's Clinic", departments: [] });

    await admin.client.deleteCompany({ confirmationName: "Joe’s Clinic" });

    expect(await readDocument(refs.company)).toBeNull();
  });

  test("unpairs the displays at once and leaves a long history to the scheduled function", async () => {
    const server = createTestServer({ projectId: TEST_PROJECT_IDS.deletionSchedule });
    const company = await createCompanyInUse(server);
    const { tokens, displays } = company.refs;
    const batch = server.db.batch();
    for (let index = 0; index < MAX_IMMEDIATE_PURGE_TOKEN_COUNT; index += 1) batch.create(tokens.doc(), {});
    await batch.commit();

    await company.admin.client.deleteCompany(CONFIRMATION);
    const remainingPaths = await listRemainingPaths(company);
    await server.functions.closeDay.run();

    expect(remainingPaths).toContain(tokens.path);
    expect(remainingPaths).not.toContain(displays.path);
    expect(await listRemainingPaths(company)).toEqual([]);
  });

  test("the scheduled function finishes an interrupted deletion", async () => {
    const server = createTestServer({ projectId: TEST_PROJECT_IDS.deletionSchedule });
    const company = await createCompanyInUse(server);
    jest.spyOn(server.db, "recursiveDelete").mockRejectedValueOnce(new Error("instance terminated"));
    await company.admin.client.deleteCompany(CONFIRMATION);
    expect(await listRemainingPaths(company)).toContain(company.refs.tokens.path);

    await server.functions.closeDay.run();

    expect(await listRemainingPaths(company)).toEqual([]);
  });
});

describe("deleteAccount", () => {
  test("deletes an account that has no company", async () => {
    const server = createTestServer();
    const user = await createTestUser(server);

    await user.client.deleteAccount();

    expect(await hasAccount(server, user)).toBe(false);
  });

  test("deletes a staff member's account and keeps the company", async () => {
    const company = await createTestCompany();
    const staff = await addMember(company);

    await staff.client.deleteAccount();

    expect(await hasAccount(company.server, staff)).toBe(false);
    expect(await readDocument(company.server.db.doc(`users/${staff.userId}`))).toBeNull();
    expect(await readDocuments(company.refs.members)).toMatchObject([{ id: company.admin.userId }]);
  });

  test("refuses a sole member who has not typed the company name", async () => {
    const { server, admin } = await createTestCompany();

    await expect(admin.client.deleteAccount()).rejects.toMatchObject({ reason: "CONFIRMATION_MISMATCH" });
    expect(await hasAccount(server, admin)).toBe(true);
  });

  test("deletes a sole member's company with the account", async () => {
    const company = await createCompanyInUse();

    await company.admin.client.deleteAccount(CONFIRMATION);

    expect(await listRemainingPaths(company)).toEqual([]);
    expect(await hasAccount(company.server, company.admin)).toBe(false);
  });
});
