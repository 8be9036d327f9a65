import { SIZE_LIMITS } from "../../domain/limits.js";
import { countOutcomes, createInvitedUser, DAY_MS, expireProPlan, inviteMember } from "../support/accountFixtures.js";
import {
  addMember,
  createTestCompany,
  createTestUser,
  createUniqueEmail,
  readDocument,
  readDocuments,
} from "../support/fixtures.js";
import { createTestServer } from "../support/server.js";

const NOW_MS = Date.parse("2030-03-04T09:00:00Z");
const MEMBER_LIMIT_ERROR = { details: { reason: "PLAN_LIMIT", limit: "members" } };

function createCompany(options) {
  return createTestCompany({ server: createTestServer({ nowMs: NOW_MS }), ...options });
}

function readInvites({ server, companyId }) {
  return readDocuments(server.db.collection("invites").where("companyId", "==", companyId));
}

afterEach(() => jest.restoreAllMocks());

describe("inviteMember", () => {
  test("emails the address, naming the inviter and the company", async () => {
    const company = await createCompany();

    const { email } = await inviteMember(company);

    expect(company.server.sentEmails).toEqual([
      { to: email, subject: "Join Test Clinic on Callboard", text: expect.stringContaining("Priya Nair") },
    ]);
  });

  test("renews and resends the one invite of an address that is invited again, at the Free limit too", async () => {
    const company = await createCompany({ plan: "free" });
    const { inviteId, email } = await inviteMember(company);
    company.server.clock.advanceTime(3 * DAY_MS);

    await inviteMember(company, { email, role: "admin" });

    expect(await readInvites(company)).toMatchObject([
      { id: inviteId, role: "admin", expiresAt: NOW_MS + 10 * DAY_MS },
    ]);
    expect(company.server.sentEmails).toHaveLength(2);
  });

  test("refuses the address of a member beside its field", async () => {
    const company = await createCompany();

    await expect(inviteMember(company, { email: company.admin.email.toUpperCase() })).rejects.toMatchObject({
      details: { reason: "ALREADY_A_MEMBER", field: "email" },
    });
  });

  test("refuses another company's department", async () => {
    const [company, otherCompany] = await Promise.all([createCompany(), createCompany()]);
    const departmentIds = [otherCompany.departments[0].departmentId];

    await expect(inviteMember(company, { departmentIds })).rejects.toMatchObject({
      details: { reason: "NOT_FOUND", field: "departmentIds" },
    });
  });

  test("stores no invite when its email cannot be sent", async () => {
    const company = await createCompany();
    jest.spyOn(company.server.mailer, "sendMail").mockRejectedValue(new Error("SMTP is unavailable"));

    await expect(inviteMember(company)).rejects.toThrow("SMTP is unavailable");
    expect(await readInvites(company)).toEqual([]);
  });

  test("keeps an earlier invite when its resend fails", async () => {
    const company = await createCompany();
    const { email } = await inviteMember(company);
    jest.spyOn(company.server.mailer, "sendMail").mockRejectedValue(new Error("SMTP is unavailable"));

    await expect(inviteMember(company, { email })).rejects.toThrow("SMTP is unavailable");
    expect(await readInvites(company)).toMatchObject([{ email }]);
  });

  test("counts a pending invite toward the Free limit until it expires", async () => {
    const company = await createCompany({ plan: "free" });
    await inviteMember(company);

    await expect(inviteMember(company)).rejects.toMatchObject(MEMBER_LIMIT_ERROR);
    company.server.clock.advanceTime(7 * DAY_MS);
    await expect(inviteMember(company)).resolves.toHaveProperty("inviteId");
  });

  test("parallel requests cannot exceed the Free limit", async () => {
    const company = await createCompany({ plan: "free" });

    const outcomes = await countOutcomes([1, 2, 3].map(() => inviteMember(company)));

    expect(outcomes).toEqual({ OK: 1, PLAN_LIMIT: 2 });
    expect(await readInvites(company)).toHaveLength(1);
  });

  test("counts disabled members and invites toward the size limit", async () => {
    jest.replaceProperty(SIZE_LIMITS, "membersPerCompany", 3);
    const company = await createCompany();
    await addMember(company, { status: "disabled" });
    await inviteMember(company);

    await expect(inviteMember(company)).rejects.toMatchObject({
      details: { reason: "SIZE_LIMIT", limit: "membersPerCompany" },
    });
  });
});

describe("revokeInvite", () => {
  test("makes the invite unusable", async () => {
    const company = await createCompany();
    const { client, inviteId } = await createInvitedUser(company);

    await company.admin.client.revokeInvite({ inviteId });

    await expect(client.acceptInvite({ inviteId })).rejects.toMatchObject({ reason: "INVITE_NOT_FOUND" });
  });

  test("refuses another company's invite", async () => {
    const [company, otherCompany] = await Promise.all([createCompany(), createCompany()]);
    const { inviteId } = await inviteMember(otherCompany);

    await expect(company.admin.client.revokeInvite({ inviteId })).rejects.toMatchObject({ reason: "INVITE_NOT_FOUND" });
    expect(await readInvites(otherCompany)).toHaveLength(1);
  });
});

describe("listOwnInvites", () => {
  test("lists only the caller's invites, newest first, and marks the expired ones", async () => {
    const company = await createCompany();
    const otherCompany = await createCompany({ server: company.server, name: "Town Hall" });
    const invitee = await createInvitedUser(company);
    company.server.clock.advanceTime(7 * DAY_MS);
    const { inviteId } = await inviteMember(otherCompany, { email: invitee.email, role: "admin" });
    await inviteMember(otherCompany);

    expect(await invitee.client.listOwnInvites()).toEqual({
      invites: [
        { inviteId, companyName: "Town Hall", role: "admin", isExpired: false },
        { inviteId: invitee.inviteId, companyName: "Test Clinic", role: "staff", isExpired: true },
      ],
    });
  });
});

describe("acceptInvite", () => {
  test("turns the invite into an active member with its role and departments", async () => {
    const company = await createCompany({ plan: "free" });
    const { server, companyId, refs, admin, departments } = company;
    const { client, userId, email, inviteId } = await createInvitedUser(company);

    expect(await client.acceptInvite({ inviteId, displayName: " Tom  Becker ", role: "admin" })).toEqual({ companyId });

    expect(await readDocument(refs.members.doc(userId))).toEqual({
      id: userId,
      userId,
      companyId,
      email,
      displayName: "Tom Becker",
      role: "staff",
      departmentIds: [departments[0].departmentId],
      status: "active",
      invitedAt: NOW_MS,
    });
    expect(await readDocument(server.db.doc(`users/${userId}`))).toMatchObject({ companyId });
    expect((await readDocument(refs.company)).freePlanScope.members).toEqual([admin.userId, userId]);
    expect(await readInvites(company)).toEqual([]);
  });

  test("an invite to ` Staff@Example.COM ` is accepted by staff@example.com", async () => {
    const company = await createCompany();
    const uniquePrefix = createUniqueEmail().split("@")[0];
    const { client } = await createTestUser(company.server, { email: `${uniquePrefix}.staff@example.com` });

    const { inviteId } = await inviteMember(company, { email: ` ${uniquePrefix}.Staff@Example.COM ` });

    expect(await client.acceptInvite({ inviteId })).toEqual({ companyId: company.companyId });
  });

  test("refuses an invite after 7 days as expired", async () => {
    const company = await createCompany();
    const { client, inviteId } = await createInvitedUser(company);
    company.server.clock.advanceTime(7 * DAY_MS);

    await expect(client.acceptInvite({ inviteId })).rejects.toMatchObject({ reason: "INVITE_EXPIRED" });
  });

  test("refuses an account with another address", async () => {
    const company = await createCompany();
    const { inviteId } = await inviteMember(company);
    const { client } = await createTestUser(company.server);

    await expect(client.acceptInvite({ inviteId })).rejects.toMatchObject({ reason: "INVITE_NOT_FOUND" });
  });

  test("refuses an unverified account with the invited address", async () => {
    const company = await createCompany();
    const { client, userId, inviteId } = await createInvitedUser(company);
    await company.server.auth.updateUser(userId, { emailVerified: false });

    await expect(client.acceptInvite({ inviteId })).rejects.toMatchObject({ reason: "EMAIL_NOT_VERIFIED" });
  });

  test("joins one company when an account accepts two invites in parallel", async () => {
    const [company, otherCompany] = await Promise.all([createCompany(), createCompany()]);
    const invitee = await createInvitedUser(company);
    const invites = [invitee, await inviteMember(otherCompany, { email: invitee.email })];

    const outcomes = await countOutcomes(invites.map(({ inviteId }) => invitee.client.acceptInvite({ inviteId })));

    expect(outcomes).toEqual({ OK: 1, ALREADY_IN_COMPANY: 1 });
  });

  test("parallel requests cannot exceed the Free limit after Pro expired", async () => {
    const company = await createCompany();
    const invitees = [await createInvitedUser(company), await createInvitedUser(company)];
    await expireProPlan(company);

    const outcomes = await countOutcomes(invitees.map(({ client, inviteId }) => client.acceptInvite({ inviteId })));

    expect(outcomes).toEqual({ OK: 1, PLAN_LIMIT: 1 });
    expect(await readDocuments(company.refs.members)).toHaveLength(2);
  });
});
