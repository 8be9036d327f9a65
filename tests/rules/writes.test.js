import { deleteDoc, doc, serverTimestamp, setDoc, Timestamp, updateDoc } from "firebase/firestore";
import { createRulesFixture } from "../support/rulesFixtures.js";
import { DOCUMENT_PATHS } from "../support/rulesPaths.js";

let fixture;
beforeAll(async () => (fixture = await createRulesFixture()));
afterAll(() => fixture.environment.cleanup());

const listUpdaters = (path, fields) => fixture.listAllowedCallers((db) => updateDoc(doc(db, path), fields));

function getOwnPath(collectionName, callerName) {
  return `${fixture.companyPath}/${collectionName}/${fixture.identities[callerName].userId}`;
}

test.each(DOCUMENT_PATHS)("no client can create, change or delete %s", async (_, getPath) => {
  const path = getPath(fixture);
  const writes = [
    (db) => setDoc(doc(db, `${path}-new`), { companyId: fixture.companyId }),
    (db) => setDoc(doc(db, path), { name: "Changed" }, { merge: true }),
    (db) => deleteDoc(doc(db, path)),
  ];

  for (const sendWrite of writes) expect(await fixture.listAllowedCallers(sendWrite)).toEqual([]);
});

test.each([{ plan: "free" }, { planExpiresAt: Timestamp.fromMillis(0) }, { "freePlanScope.members": [] }])(
  "no client can write %j to the company",
  async (fields) => {
    expect(await listUpdaters(fixture.companyPath, fields)).toEqual([]);
  },
);

test("nobody can add themselves as a member", async () => {
  const path = getOwnPath("members", "otherCompanyAdmin");

  const callers = await fixture.listAllowedCallers((db) => setDoc(doc(db, path), { role: "admin", status: "active" }));

  expect(callers).toEqual([]);
});

describe("a member document", () => {
  test.each(["Zoë Ng", "عيادة النور", "😀".repeat(40)])(
    "takes the displayName %s from its owner only",
    async (name) => {
      expect(await listUpdaters(getOwnPath("members", "staff"), { displayName: name })).toEqual(["staff"]);
    },
  );

  test.each(["", " Tom", "Tom\nBecker", "a".repeat(41), 7, null])("refuses the displayName %j", async (displayName) => {
    expect(await listUpdaters(getOwnPath("members", "staff"), { displayName })).toEqual([]);
  });

  test.each([{ role: "admin" }, { status: "disabled" }, { departmentIds: [] }, { email: "other@example.com" }])(
    "refuses %j, even beside a valid displayName",
    async (fields) => {
      expect(await listUpdaters(getOwnPath("members", "staff"), { ...fields, displayName: "Tom" })).toEqual([]);
    },
  );

  test.each([{ displayName: "Tom" }, { status: "active" }])("of a disabled member refuses %j", async (fields) => {
    expect(await listUpdaters(getOwnPath("members", "disabledAdmin"), fields)).toEqual([]);
  });
});

describe("a display document", () => {
  test("takes the server's time as lastSeenAt from that display only", async () => {
    expect(await listUpdaters(getOwnPath("displays", "display"), { lastSeenAt: serverTimestamp() })).toEqual([
      "display",
    ]);
  });

  test("refuses any other time as lastSeenAt", async () => {
    expect(await listUpdaters(getOwnPath("displays", "display"), { lastSeenAt: Timestamp.fromMillis(0) })).toEqual([]);
  });

  test("refuses departmentIds, even beside a valid lastSeenAt", async () => {
    const fields = { lastSeenAt: serverTimestamp(), departmentIds: [fixture.pharmacy.departmentId] };

    expect(await listUpdaters(getOwnPath("displays", "display"), fields)).toEqual([]);
  });

  test("cannot be restored by the display that was unpaired", async () => {
    const path = getOwnPath("displays", "unpairedDisplay");
    const fields = { paired: true, lastSeenAt: serverTimestamp() };

    expect(await fixture.listAllowedCallers((db) => setDoc(doc(db, path), fields))).toEqual([]);
  });
});
