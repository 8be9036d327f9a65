import { Timestamp } from "firebase-admin/firestore";
import { addMember } from "../../support/fixtures.js";
import {
  createTestQueue,
  issueToken,
  sendTokenAction,
  serveNextToken,
  START_TIME_MS,
  updateDepartment,
} from "../../support/queueFixtures.js";

/** Pharmacy and `thirdMember` are outside the Free plan's scope. Pharmacy has one token from before the expiry. */
async function createExpiredQueue() {
  const queue = await createTestQueue();
  const thirdMember = await addMember(queue, { invitedAt: START_TIME_MS + 2 });
  await issueToken(queue, { departmentId: queue.pharmacy.departmentId });
  await queue.refs.company.update({ planExpiresAt: Timestamp.fromMillis(START_TIME_MS) });
  return { ...queue, thirdMember };
}

const createPlanLimitRefusal = (limit) => ({ details: { reason: "PLAN_LIMIT", limit } });

describe("after Pro expires", () => {
  test("only the first department issues tokens", async () => {
    const queue = await createExpiredQueue();

    expect(await issueToken(queue)).toMatchObject({ label: "B001" });
    await expect(issueToken(queue, { departmentId: queue.pharmacy.departmentId })).rejects.toMatchObject(
      createPlanLimitRefusal("departments"),
    );
  });

  test("a third member cannot issue tokens", async () => {
    const queue = await createExpiredQueue();

    const request = issueToken({ ...queue, staff: queue.thirdMember });

    await expect(request).rejects.toMatchObject(createPlanLimitRefusal("members"));
  });

  test("a read-only department takes no transfer", async () => {
    const queue = await createExpiredQueue();
    const { tokenId } = await issueToken(queue);
    const targetDepartmentId = queue.pharmacy.departmentId;

    const request = sendTokenAction(queue.staff, "transferToken", tokenId, { targetDepartmentId });

    await expect(request).rejects.toMatchObject(createPlanLimitRefusal("departments"));
  });

  test("a read-only department cannot be edited", async () => {
    const queue = await createExpiredQueue();

    const request = updateDepartment(queue, queue.pharmacy.departmentId, { name: "Dispensary" });

    await expect(request).rejects.toMatchObject(createPlanLimitRefusal("departments"));
  });

  test("any member can call and finish a token that was already issued", async () => {
    const queue = await createExpiredQueue();

    const label = await serveNextToken({ ...queue, staff: queue.thirdMember, counterId: queue.pharmacy.counterIds[0] });

    expect(label).toBe("P001");
  });

  test("reordering chooses the department that keeps working", async () => {
    const queue = await createExpiredQueue();
    const { departmentId } = queue.pharmacy;

    await queue.admin.client.reorderDepartments({ departmentIds: [departmentId, queue.departmentId] });

    expect(await issueToken(queue, { departmentId })).toMatchObject({ label: "P002" });
  });
});
