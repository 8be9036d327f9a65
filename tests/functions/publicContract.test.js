import { randomUUID } from "node:crypto";
import { pairTestDisplay } from "../support/displayFixtures.js";
import { addMember, createTestCompany, createTestUser, readDocument } from "../support/fixtures.js";
import { createTestServer } from "../support/server.js";

// The Firebase client SDKs send an undefined parameter as null.
describe("a null optional parameter", () => {
  test("of createCompany gives the default displayName", async () => {
    const server = createTestServer();
    const { client, userId, email } = await createTestUser(server);

    const { companyId } = await client.createCompany({ name: "Lab", timeZone: "UTC", resetHour: 0, displayName: null });

    const member = await readDocument(server.db.doc(`companies/${companyId}/members/${userId}`));
    expect(member.displayName).toBe(email.split("@")[0]);
  });

  test("of updateMember keeps the stored value", async () => {
    const company = await createTestCompany();
    const { userId } = await addMember(company);
    const member = await readDocument(company.refs.members.doc(userId));

    await company.admin.client.updateMember({ userId, role: null, departmentIds: null, status: "disabled" });

    expect(await readDocument(company.refs.members.doc(userId))).toEqual({ ...member, status: "disabled" });
  });

  test("of updateDisplay keeps the stored value", async () => {
    const company = await createTestCompany();
    const { displayId } = await pairTestDisplay(company);
    const { departmentIds, layout } = await readDocument(company.refs.displays.doc(displayId));

    await company.admin.client.updateDisplay({ displayId, name: "Annex", departmentIds: null, layout: null });

    expect(await readDocument(company.refs.displays.doc(displayId))).toMatchObject({
      name: "Annex",
      departmentIds,
      layout,
    });
  });
});

test.each([
  ["Free", { plan: "free" }],
  ["Pro without an expiry", { plan: "pro" }],
  ["Pro with an expiry", { plan: "pro", planExpiresAt: new Date("2100-01-01") }],
])("on %s, a member who was added with only a member document issues and calls tokens", async (_, planFields) => {
  const { server, companyId, refs, departments } = await createTestCompany({ plan: "free" });
  const [{ departmentId, counterIds }] = departments;
  const { client, userId, email } = await createTestUser(server, { companyId });
  const memberFields = { displayName: "Tom", role: "staff", departmentIds: [departmentId], status: "active" };
  await refs.members.doc(userId).set({ userId, companyId, email, ...memberFields, invitedAt: new Date() });
  await refs.company.update(planFields);

  const { tokenId } = await client.issueToken({ requestId: randomUUID(), departmentId, note: null, isPriority: null });
  const result = await client.callNextToken({ requestId: randomUUID(), counterId: counterIds[0] });

  expect(result).toEqual({ tokenId, label: "B001" });
});
