import { countOutcomes, createInvitedUser, expireProPlan } from "../support/accountFixtures.js";
import { addMember, createTestCompany, createTestUser, createUniqueEmail, readDocument } from "../support/fixtures.js";
import { createTestServer } from "../support/server.js";

const NOW_MS = Date.parse("2030-03-04T20:00:00Z");
const SETTINGS = { name: "Test Clinic", timeZone: "Asia/Kolkata", resetHour: 4 };

describe("createCompany", () => {
  test("stores a Free company with the business date and next reset of its time zone", async () => {
    const server = createTestServer({ nowMs: NOW_MS });
    const { client, userId } = await createTestUser(server);

    const { companyId } = await client.createCompany({ ...SETTINGS, plan: "pro" });

    expect(await readDocument(server.db.doc(`companies/${companyId}`))).toMatchObject({
      ...SETTINGS,
      plan: "free",
      planExpiresAt: null,
      businessDate: "2030-03-04",
      nextResetAt: Date.parse("2030-03-04T22:30:00Z"),
      freePlanScope: { departments: [], members: [userId], displays: [] },
    });
  });

  test("makes the caller its admin, named after their email by default", async () => {
    const server = createTestServer();
    const { client, userId, email } = await createTestUser(server);

    const { companyId } = await client.createCompany(SETTINGS);

    expect(await readDocument(server.db.doc(`users/${userId}`))).toMatchObject({ companyId });
    expect(await readDocument(server.db.doc(`companies/${companyId}/members/${userId}`))).toMatchObject({
      email,
      displayName: email.split("@")[0],
      role: "admin",
      status: "active",
    });
  });

  test("normalizes the name's spacing and the time zone's case", async () => {
    const { refs } = await createTestCompany({ name: "  Test   Clinic ", timeZone: "europe/kyiv", departments: [] });

    expect(await readDocument(refs.company)).toMatchObject({ name: "Test Clinic", timeZone: "Europe/Kyiv" });
  });

  test.each([
    ["name", " ", "Enter a company name."],
    ["name", "A", "Use at least 2 characters."],
    ["name", "A".repeat(61), "Use at most 60 characters."],
    ["timeZone", "Mars/Olympus", "Choose a time zone from the list."],
    ["timeZone", "constructor", "Choose a time zone from the list."],
    ["resetHour", 24, "Enter a whole number from 0 to 23."],
    ["displayName", "A".repeat(41), "Use at most 40 characters."],
  ])("refuses %s %j beside its field", async (field, value, message) => {
    const { client } = await createTestUser(createTestServer());

    await expect(client.createCompany({ ...SETTINGS, [field]: value })).rejects.toMatchObject({
      details: { reason: "INVALID_INPUT", fieldErrors: { [field]: message } },
    });
  });

  test("creates one company for parallel requests of one account", async () => {
    const { client } = await createTestUser(createTestServer());

    const outcomes = await countOutcomes([client.createCompany(SETTINGS), client.createCompany(SETTINGS)]);

    expect(outcomes).toEqual({ OK: 1, ALREADY_IN_COMPANY: 1 });
  });

  test("refuses a signed-out caller", async () => {
    await expect(createTestServer().createClient().createCompany(SETTINGS)).rejects.toMatchObject({
      reason: "UNAUTHENTICATED",
    });
  });

  test("refuses an account whose email is not verified", async () => {
    const server = createTestServer();
    const { uid: userId } = await server.auth.createUser({ email: createUniqueEmail() });

    await expect(server.createClient({ userId }).createCompany(SETTINGS)).rejects.toMatchObject({
      reason: "EMAIL_NOT_VERIFIED",
    });
  });

  test("refuses the unexpired ID token of a deleted account", async () => {
    const { client } = await createTestUser(createTestServer());
    await client.deleteAccount();

    await expect(client.createCompany(SETTINGS)).rejects.toMatchObject({ reason: "UNAUTHENTICATED" });
  });
});

describe("updateCompany", () => {
  test("changes only the given settings, and never the plan", async () => {
    const { admin, refs } = await createTestCompany({ plan: "free", departments: [] });
    const company = await readDocument(refs.company);

    await admin.client.updateCompany({ name: "Riverside Clinic", plan: "pro" });

    expect(await readDocument(refs.company)).toEqual({ ...company, name: "Riverside Clinic" });
  });

  test("shows the new name on pending invites", async () => {
    const company = await createTestCompany({ departments: [] });
    const invitee = await createInvitedUser(company);

    await company.admin.client.updateCompany({ name: "Riverside Clinic" });

    expect((await invitee.client.listOwnInvites()).invites).toMatchObject([{ companyName: "Riverside Clinic" }]);
  });

  test("keeps the business date and next reset when the time zone and reset hour change", async () => {
    const { admin, refs } = await createTestCompany({ server: createTestServer({ nowMs: NOW_MS }), departments: [] });

    await admin.client.updateCompany({ timeZone: "Pacific/Auckland", resetHour: 6 });

    expect(await readDocument(refs.company)).toMatchObject({
      timeZone: "Pacific/Auckland",
      resetHour: 6,
      businessDate: "2030-03-04",
      nextResetAt: Date.parse("2030-03-05T00:00:00Z"),
    });
  });

  test("runs an overdue reset under the previous settings", async () => {
    const server = createTestServer({ nowMs: NOW_MS });
    const { admin, refs } = await createTestCompany({ server, departments: [] });
    server.clock.setTime(Date.parse("2030-03-05T00:05:00Z"));

    await admin.client.updateCompany({ resetHour: 6 });

    expect(await readDocument(refs.company)).toMatchObject({ businessDate: "2030-03-05" });
  });

  test("refuses an admin who is read-only after Pro expired", async () => {
    const company = await createTestCompany({ server: createTestServer({ nowMs: NOW_MS }), departments: [] });
    await addMember(company);
    const laterAdmin = await addMember(company, { role: "admin", invitedAt: NOW_MS + 2 });
    await expireProPlan(company);

    await expect(laterAdmin.client.updateCompany({ name: "Riverside Clinic" })).rejects.toMatchObject({
      details: { reason: "PLAN_LIMIT", limit: "members" },
    });
  });
});
