import { countOutcomes, expireProPlan, inviteMember } from "../support/accountFixtures.js";
import {
  addMember,
  BILLING_DEPARTMENT,
  callNextToken,
  createTestCompany,
  issueTokens,
  PHARMACY_DEPARTMENT,
  readDocument,
  readDocuments,
} from "../support/fixtures.js";

const MEMBER_LIMIT_ERROR = { details: { reason: "PLAN_LIMIT", limit: "members" } };

/** Staff of Billing and Pharmacy who holds B001 at a Billing counter. */
async function createStaffAtCounter() {
  const company = await createTestCompany({ departments: [BILLING_DEPARTMENT, PHARMACY_DEPARTMENT] });
  const [billing, pharmacy] = company.departments;
  const staff = await addMember(company);
  await issueTokens(staff.client, billing.departmentId, 1);
  const { tokenId } = await callNextToken(staff.client, billing.counterIds[0]);
  const counterRef = company.refs.counters.doc(billing.counterIds[0]);
  return { ...company, billing, pharmacy, staff, userId: staff.userId, tokenId, counterRef };
}

/** An expired Pro company whose admin and `coveredStaff` are in freePlanScope. */
async function createExpiredCompany() {
  const company = await createTestCompany();
  const coveredStaff = await addMember(company);
  const readOnlyStaff = await addMember(company);
  const readOnlyAdmin = await addMember(company, { role: "admin" });
  await expireProPlan(company);
  return { ...company, coveredStaff, readOnlyStaff, readOnlyAdmin };
}

describe("updateMember", () => {
  test("changes only the given fields", async () => {
    const company = await createTestCompany();
    const { userId } = await addMember(company);
    const member = await readDocument(company.refs.members.doc(userId));

    await company.admin.client.updateMember({ userId, role: "admin" });

    expect(await readDocument(company.refs.members.doc(userId))).toEqual({ ...member, role: "admin" });
  });

  test("a disabled member can act again only after being enabled", async () => {
    const company = await createTestCompany();
    const { userId, client } = await addMember(company);
    const { departmentId } = company.departments[0];

    await company.admin.client.updateMember({ userId, status: "disabled" });
    await expect(issueTokens(client, departmentId, 1)).rejects.toMatchObject({ reason: "MEMBER_DISABLED" });

    await company.admin.client.updateMember({ userId, status: "active" });
    await expect(issueTokens(client, departmentId, 1)).resolves.toMatchObject([{ label: "B001" }]);
  });

  test("refuses an archived department", async () => {
    const company = await createTestCompany();
    const { userId } = await addMember(company);
    const { departmentId } = company.departments[0];
    await company.admin.client.archiveDepartment({ departmentId });

    await expect(company.admin.client.updateMember({ userId, departmentIds: [departmentId] })).rejects.toMatchObject({
      details: { reason: "NOT_FOUND", field: "departmentIds" },
    });
  });

  test.each(["updateMember", "removeMember"])("%s refuses another company's member", async (action) => {
    const [company, otherCompany] = await Promise.all([createTestCompany(), createTestCompany()]);
    const { userId } = await addMember(otherCompany);

    await expect(company.admin.client[action]({ userId, status: "disabled" })).rejects.toMatchObject({
      reason: "NOT_FOUND",
    });
  });
});

describe("removeMember", () => {
  test("frees the account to create or join another company", async () => {
    const company = await createTestCompany();
    const { userId, client } = await addMember(company);

    await company.admin.client.removeMember({ userId });

    expect(await readDocument(company.refs.members.doc(userId))).toBeNull();
    await expect(client.createCompany({ name: "Town Hall", timeZone: "UTC", resetHour: 0 })).resolves.toHaveProperty(
      "companyId",
    );
  });
});

describe("counter release", () => {
  test.each([
    ["being disabled", ({ admin, userId }) => admin.client.updateMember({ userId, status: "disabled" })],
    ["being removed", ({ admin, userId }) => admin.client.removeMember({ userId })],
    ["leaving", ({ staff }) => staff.client.leaveCompany()],
    ["deleting the account", ({ staff }) => staff.client.deleteAccount()],
    [
      "losing the department",
      ({ admin, userId, pharmacy }) => admin.client.updateMember({ userId, departmentIds: [pharmacy.departmentId] }),
    ],
  ])("%s releases the counter and leaves its token there", async (_, changeMember) => {
    const scenario = await createStaffAtCounter();

    await changeMember(scenario);

    expect(await readDocument(scenario.counterRef)).toMatchObject({
      staffUserId: null,
      currentTokenId: scenario.tokenId,
    });
    expect(await readDocuments(scenario.refs.counterClaims)).toEqual([]);
  });

  test("losing another department keeps the counter", async () => {
    const { admin, userId, billing, counterRef } = await createStaffAtCounter();

    await admin.client.updateMember({ userId, departmentIds: [billing.departmentId] });

    expect(await readDocument(counterRef)).toMatchObject({ staffUserId: userId });
  });

  test("becoming an admin with no departments keeps the counter", async () => {
    const { admin, userId, counterRef } = await createStaffAtCounter();

    await admin.client.updateMember({ userId, role: "admin", departmentIds: [] });

    expect(await readDocument(counterRef)).toMatchObject({ staffUserId: userId });
  });
});

describe.each([
  ["demotion", ({ client }, { userId }) => client.updateMember({ userId, role: "staff" })],
  ["disabling", ({ client }, { userId }) => client.updateMember({ userId, status: "disabled" })],
  ["removal", ({ client }, { userId }) => client.removeMember({ userId })],
  ["leaving", ({ client }) => client.leaveCompany()],
  ["account deletion", ({ client }) => client.deleteAccount()],
])("last admin: %s", (_, removeAdmin) => {
  test("is refused when the only other admin is disabled", async () => {
    const company = await createTestCompany({ departments: [] });
    await addMember(company, { role: "admin", status: "disabled" });

    await expect(removeAdmin(company.admin, company.admin)).rejects.toMatchObject({ reason: "LAST_ADMIN" });
  });

  test("by two admins in parallel leaves one active admin", async () => {
    const company = await createTestCompany({ departments: [] });
    const otherAdmin = await addMember(company, { role: "admin" });
    await addMember(company);

    const outcomes = await countOutcomes([
      removeAdmin(company.admin, otherAdmin),
      removeAdmin(otherAdmin, company.admin),
    ]);

    const members = await readDocuments(company.refs.members);
    expect(outcomes.OK).toBe(1);
    expect(members.filter(({ role, status }) => role === "admin" && status === "active")).toHaveLength(1);
  });
});

describe("Free plan", () => {
  test("refuses to enable a member while an invite fills the limit", async () => {
    const company = await createTestCompany({ plan: "free" });
    const { userId } = await addMember(company, { status: "disabled" });
    await inviteMember(company);

    await expect(company.admin.client.updateMember({ userId, status: "active" })).rejects.toMatchObject(
      MEMBER_LIMIT_ERROR,
    );
  });

  test("enabling and inviting in parallel cannot exceed the limit", async () => {
    const company = await createTestCompany({ plan: "free" });
    const { userId } = await addMember(company, { status: "disabled" });

    const outcomes = await countOutcomes([
      company.admin.client.updateMember({ userId, status: "active" }),
      inviteMember(company),
    ]);

    expect(outcomes).toEqual({ OK: 1, PLAN_LIMIT: 1 });
  });

  test("refuses to edit a read-only member", async () => {
    const { admin, readOnlyStaff } = await createExpiredCompany();

    await expect(admin.client.updateMember({ userId: readOnlyStaff.userId, role: "admin" })).rejects.toMatchObject(
      MEMBER_LIMIT_ERROR,
    );
  });

  test("refuses an edit by a read-only admin", async () => {
    const { readOnlyAdmin, coveredStaff } = await createExpiredCompany();

    await expect(
      readOnlyAdmin.client.updateMember({ userId: coveredStaff.userId, departmentIds: [] }),
    ).rejects.toMatchObject(MEMBER_LIMIT_ERROR);
  });

  test.each(["updateMember", "removeMember"])(
    "%s by a read-only admin moves the next member into freePlanScope",
    async (action) => {
      const { refs, admin, readOnlyAdmin, coveredStaff, readOnlyStaff } = await createExpiredCompany();

      await readOnlyAdmin.client[action]({ userId: coveredStaff.userId, status: "disabled" });

      expect((await readDocument(refs.company)).freePlanScope.members).toEqual([admin.userId, readOnlyStaff.userId]);
    },
  );
});
