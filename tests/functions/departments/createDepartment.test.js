import { SIZE_LIMITS } from "../../../domain/limits.js";
import {
  BILLING_DEPARTMENT,
  createTestCompany,
  PHARMACY_DEPARTMENT,
  readDocument,
  readDocuments,
} from "../../support/fixtures.js";
import { getOutcomes } from "../../support/queueFixtures.js";
import { synchronizeCommits } from "../../support/transactionControl.js";

afterEach(() => jest.restoreAllMocks());

function createDepartment({ admin }, fields) {
  return admin.client.createDepartment({ ...PHARMACY_DEPARTMENT, startNumber: 1, active: true, ...fields });
}

const createCounterNames = (count) => Array.from({ length: count }, (_, index) => `Counter ${index + 1}`);

test("createDepartment stores normalized settings with defaults, after the existing departments", async () => {
  const company = await createTestCompany();

  const { departmentId } = await createDepartment(company, {
    name: "  Lab   tests ",
    prefix: " lt",
    startNumber: "100",
  });

  expect(await readDocument(company.refs.departments.doc(departmentId))).toEqual({
    id: departmentId,
    companyId: company.companyId,
    name: "Lab tests",
    prefix: "LT",
    startNumber: 100,
    active: true,
    archived: false,
    sortOrder: 1,
    isPriorityEnabled: false,
    priorityOffsetMinutes: 15,
    targetWaitMinutes: null,
  });
});

test("createDepartment returns the ids of its free counters in the order of counterNames", async () => {
  const company = await createTestCompany({ departments: [] });

  const { departmentId, counterIds } = await createDepartment(company, { counterNames: ["Window B", "Window A"] });

  const freeFields = {
    departmentId,
    currentTokenId: null,
    staffUserId: null,
    staffName: null,
    emptyCallRequestId: null,
  };
  expect(await readDocuments(company.refs.counters.orderBy("sortOrder"))).toEqual([
    { ...freeFields, id: counterIds[0], name: "Window B", sortOrder: 0 },
    { ...freeFields, id: counterIds[1], name: "Window A", sortOrder: 1 },
  ]);
});

describe("createDepartment refuses", () => {
  let company;
  beforeAll(async () => (company = await createTestCompany()));

  test.each([
    ["name", { name: " " }],
    ["name", { name: "a".repeat(41) }],
    ["prefix", { prefix: "" }],
    ["prefix", { prefix: "ABCD" }],
    ["prefix", { prefix: "B1" }],
    ["prefix", { prefix: "ß" }],
    ["startNumber", { startNumber: 0 }],
    ["startNumber", { startNumber: 1000 }],
    ["priorityOffsetMinutes", { priorityOffsetMinutes: 0 }],
    ["targetWaitMinutes", { targetWaitMinutes: "soon" }],
    ["counterNames.0", { counterNames: ["a".repeat(21)] }],
    ["counterNames.1", { counterNames: ["Desk", " desk"] }],
  ])("with a message beside %s for %j", async (field, fields) => {
    const error = await createDepartment(company, fields).catch((refusal) => refusal);

    expect(error.details).toEqual({ reason: "INVALID_INPUT", fieldErrors: { [field]: expect.any(String) } });
  });

  test("a prefix in use, in any letter case, and names its department", async () => {
    await expect(createDepartment(company, { prefix: "b" })).rejects.toMatchObject({
      details: { reason: "PREFIX_TAKEN", field: "prefix", departmentName: "Billing" },
    });
  });
});

test("a department takes 50 counters and no more", async () => {
  const company = await createTestCompany({ departments: [] });
  const maximum = SIZE_LIMITS.countersPerDepartment;

  await expect(createDepartment(company, { counterNames: createCounterNames(maximum + 1) })).rejects.toMatchObject({
    details: { reason: "SIZE_LIMIT", limit: "countersPerDepartment", maximum },
  });
  const { counterIds } = await createDepartment(company, { counterNames: createCounterNames(maximum) });
  expect(counterIds).toHaveLength(maximum);
});

test("the Free plan refuses a second department until the first is archived", async () => {
  const company = await createTestCompany({ plan: "free" });
  await expect(createDepartment(company)).rejects.toMatchObject({
    details: { reason: "PLAN_LIMIT", limit: "departments" },
  });

  await company.admin.client.archiveDepartment({ departmentId: company.departments[0].departmentId });
  const { departmentId } = await createDepartment(company);

  expect((await readDocument(company.refs.company)).freePlanScope.departments).toEqual([departmentId]);
});

describe("of two parallel requests, one is refused", () => {
  async function createInParallel(company, secondFields) {
    synchronizeCommits(company.server.db, 2);
    return (await getOutcomes([createDepartment(company), createDepartment(company, secondFields)])).sort();
  }

  test("for the same prefix", async () => {
    const company = await createTestCompany({ departments: [] });

    expect(await createInParallel(company, { name: "Payments" })).toEqual(["PREFIX_TAKEN", "ok"]);
  });

  test("at the Free plan's limit", async () => {
    const company = await createTestCompany({ plan: "free", departments: [] });

    expect(await createInParallel(company, BILLING_DEPARTMENT)).toEqual(["PLAN_LIMIT", "ok"]);
  });

  test("at the size limit", async () => {
    const company = await createTestCompany({ departments: [] });
    const batch = company.server.db.batch();
    for (let sortOrder = 1; sortOrder < SIZE_LIMITS.departmentsPerCompany; sortOrder++) {
      batch.create(company.refs.departments.doc(), { archived: false, sortOrder });
    }
    await batch.commit();

    expect(await createInParallel(company, BILLING_DEPARTMENT)).toEqual(["SIZE_LIMIT", "ok"]);
  });
});
