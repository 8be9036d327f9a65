import { readDocument, readDocuments } from "../../support/fixtures.js";
import {
  createTestQueue,
  createTokenWithStatus,
  issueToken,
  readCounter,
  sendTokenAction,
  updateDepartment,
} from "../../support/queueFixtures.js";
import { expectQueueInvariants } from "../../support/queueInvariants.js";

test("updateDepartment stores every setting", async () => {
  const queue = await createTestQueue();
  const settings = { name: "Accounts", prefix: "A", startNumber: 200, active: false };
  const serviceSettings = { isPriorityEnabled: true, priorityOffsetMinutes: 30, targetWaitMinutes: 10 };

  await updateDepartment(queue, queue.departmentId, { ...settings, ...serviceSettings });

  const department = await readDocument(queue.refs.departments.doc(queue.departmentId));
  expect(department).toMatchObject({ ...settings, ...serviceSettings, archived: false, sortOrder: 0 });
});

test("a blank targetWaitMinutes removes the target", async () => {
  const queue = await createTestQueue({ billingSettings: { targetWaitMinutes: 10 } });

  await updateDepartment(queue, queue.departmentId, { targetWaitMinutes: " " });

  expect(await readDocument(queue.refs.departments.doc(queue.departmentId))).toMatchObject({ targetWaitMinutes: null });
});

describe("the counters of updateDepartment", () => {
  test("are added, renamed, reordered and deleted, and a kept one keeps its member and token", async () => {
    const queue = await createTestQueue();
    const { refs, departmentId, counterId } = queue;
    const tokenId = await createTokenWithStatus(queue, "serving");

    await updateDepartment(queue, departmentId, { counters: [{ name: "Express" }, { counterId, name: "Desk 1" }] });

    const counters = await readDocuments(refs.counters.where("departmentId", "==", departmentId));
    expect(counters.sort((a, b) => a.sortOrder - b.sortOrder)).toMatchObject([
      { name: "Express", currentTokenId: null },
      { id: counterId, name: "Desk 1", currentTokenId: tokenId, staffUserId: queue.staff.userId },
    ]);
  });

  test("release the member of a deleted one", async () => {
    const queue = await createTestQueue();
    await queue.staff.client.claimCounter({ counterId: queue.counterId });

    await updateDepartment(queue, queue.departmentId, { counters: [] });

    expect((await expectQueueInvariants(queue)).counterClaims).toEqual([]);
  });

  test("must keep one that holds a token, or nothing changes", async () => {
    const queue = await createTestQueue();
    await createTokenWithStatus(queue, "called");

    await expect(updateDepartment(queue, queue.departmentId, { name: "Accounts", counters: [] })).rejects.toMatchObject(
      {
        details: { reason: "COUNTER_BUSY", counterName: "Counter 1" },
      },
    );
    expect(await readCounter(queue, queue.secondCounterId)).not.toBeNull();
  });

  test.each([
    ["another department's counter", ({ pharmacy }) => pharmacy.counterIds, "NOT_FOUND"],
    ["one counter twice", ({ counterId }) => [counterId, counterId], "INVALID_INPUT"],
  ])("cannot list %s", async (_, getCounterIds, reason) => {
    const queue = await createTestQueue();
    const counters = getCounterIds(queue).map((counterId, index) => ({ counterId, name: `Desk ${index}` }));

    await expect(updateDepartment(queue, queue.departmentId, { counters })).rejects.toMatchObject({ reason });
  });
});

describe("a prefix", () => {
  async function createQueueWithFormerPrefix(status) {
    const queue = await createTestQueue();
    const tokenId = await createTokenWithStatus(queue, status);
    await updateDepartment(queue, queue.departmentId, { prefix: "X" });
    return { ...queue, tokenId };
  }
  const giveToPharmacy = (queue) => updateDepartment(queue, queue.pharmacy.departmentId, { prefix: "B" });

  test("that another department has is refused", async () => {
    await expect(giveToPharmacy(await createTestQueue())).rejects.toMatchObject({ reason: "PREFIX_TAKEN" });
  });

  test.each(["waiting", "serving", "no_show"])("stays reserved while a %s token carries it", async (status) => {
    await expect(giveToPharmacy(await createQueueWithFormerPrefix(status))).rejects.toMatchObject({
      details: { reason: "PREFIX_IN_USE", field: "prefix" },
    });
  });

  test("stays reserved against the department that such a token was transferred to", async () => {
    const queue = await createQueueWithFormerPrefix("waiting");
    const targetDepartmentId = queue.pharmacy.departmentId;
    await sendTokenAction(queue.staff, "transferToken", queue.tokenId, { targetDepartmentId });

    await expect(giveToPharmacy(queue)).rejects.toMatchObject({ reason: "PREFIX_IN_USE" });
  });

  test("is free once its tokens are finished", async () => {
    const queue = await createQueueWithFormerPrefix("done");

    await giveToPharmacy(queue);

    expect(await issueToken(queue, { departmentId: queue.pharmacy.departmentId })).toMatchObject({ label: "B001" });
  });

  test("is free once its department is archived, despite a no-show", async () => {
    const queue = await createQueueWithFormerPrefix("no_show");
    await queue.admin.client.archiveDepartment({ departmentId: queue.departmentId });

    await giveToPharmacy(queue);

    expect(await readDocument(queue.refs.departments.doc(queue.pharmacy.departmentId))).toMatchObject({ prefix: "B" });
  });

  test("can return to the department that issued its tokens", async () => {
    const queue = await createQueueWithFormerPrefix("waiting");

    await updateDepartment(queue, queue.departmentId, { prefix: "B" });

    expect(await issueToken(queue)).toMatchObject({ label: "B002" });
  });
});

describe("reorderDepartments", () => {
  test("stores the given order", async () => {
    const { admin, refs, departmentId, pharmacy } = await createTestQueue();

    await admin.client.reorderDepartments({ departmentIds: [pharmacy.departmentId, departmentId] });

    const departments = await readDocuments(refs.departments.orderBy("sortOrder"));
    expect(departments.map(({ name }) => name)).toEqual(["Pharmacy", "Billing"]);
  });

  test.each([
    ["omits a department", ({ departmentId }) => [departmentId]],
    ["repeats a department", ({ departmentId }) => [departmentId, departmentId]],
    ["names an unknown department", ({ departmentId }) => [departmentId, "unknown"]],
  ])("refuses a list that %s", async (_, getDepartmentIds) => {
    const queue = await createTestQueue();

    const request = queue.admin.client.reorderDepartments({ departmentIds: getDepartmentIds(queue) });

    await expect(request).rejects.toMatchObject({ reason: "DEPARTMENTS_CHANGED" });
  });
});
