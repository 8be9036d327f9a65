import { doc, getDoc } from "firebase/firestore";
import { pairTestDisplay } from "../support/displayFixtures.js";
import { addMember } from "../support/fixtures.js";
import { createTokenWithStatus, issueToken, sendTokenAction } from "../support/queueFixtures.js";
import { BILLING_MEMBERS, checkIsAllowed, createRulesFixture } from "../support/rulesFixtures.js";
import { DOCUMENT_PATHS } from "../support/rulesPaths.js";

let fixture;
beforeAll(async () => (fixture = await createRulesFixture()));
afterAll(() => fixture.environment.cleanup());

const listReaders = (path) => fixture.listAllowedCallers((db) => getDoc(doc(db, path)));
const checkCanRead = (db, path) => checkIsAllowed(getDoc(doc(db, fixture.companyPath, path)));

test.each(DOCUMENT_PATHS)("%s is read by the expected callers and no others", async (_, getPath, expectedReaders) => {
  expect(await listReaders(getPath(fixture))).toEqual(expectedReaders);
});

test("the connection probe is read by everyone who is signed in", async () => {
  expect(await listReaders("status/connection")).toEqual(Object.keys(fixture.identities));
});

test("an unpaired display can read that its own document is gone", async () => {
  const { clients, companyPath, identities } = fixture;

  const snapshot = await getDoc(
    doc(clients.unpairedDisplay, companyPath, "displays", identities.unpairedDisplay.userId),
  );

  expect(snapshot.exists()).toBe(false);
});

test.each([
  ["done", []],
  ["serving", BILLING_MEMBERS],
])("a %s token of an earlier business date is read by %j", async (status, expectedReaders) => {
  const tokenRef = fixture.refs.tokens.doc(await createTokenWithStatus(fixture, status));
  await tokenRef.update({ businessDate: "2040-03-04" });

  expect(await listReaders(tokenRef.path)).toEqual(expectedReaders);
});

test("a transfer moves access to the token and its projection to the target department", async () => {
  const { tokenId } = await issueToken(fixture);

  await sendTokenAction(fixture.admin, "transferToken", tokenId, { targetDepartmentId: fixture.pharmacy.departmentId });

  expect(await listReaders(fixture.refs.tokens.doc(tokenId).path)).toEqual(["admin", "pharmacyStaff"]);
  expect(await listReaders(fixture.refs.displayTokens.doc(tokenId).path)).toEqual(["pharmacyDisplay"]);
});

test("the projection that a display reads has no name, note or user id", async () => {
  const snapshot = await getDoc(doc(fixture.clients.display, fixture.companyPath, "displayTokens", fixture.tokenId));

  expect(Object.keys(snapshot.data()).sort()).toEqual([
    "businessDate",
    "counterName",
    "departmentId",
    "expiresAt",
    "label",
    "lastCalledAt",
    "queueOrderAt",
    "status",
  ]);
});

test("a display's access follows its document, not the departmentIds claim", async () => {
  const { admin, companyId, departmentId, pharmacy, tokenId } = fixture;
  const { displayId } = await pairTestDisplay(fixture, { departmentIds: [departmentId] });
  const db = fixture.createClient({
    userId: displayId,
    claims: { companyId, displayId, departmentIds: [departmentId] },
  });
  expect(await checkCanRead(db, `displayTokens/${tokenId}`)).toBe(true);

  await admin.client.updateDisplay({ displayId, departmentIds: [pharmacy.departmentId] });

  expect(await checkCanRead(db, `displayTokens/${tokenId}`)).toBe(false);
});

test("a removed member loses access at once", async () => {
  const { userId } = await addMember(fixture);
  const db = fixture.createClient({ userId });
  expect(await checkCanRead(db, `tokens/${fixture.tokenId}`)).toBe(true);

  await fixture.admin.client.removeMember({ userId });

  expect(await checkCanRead(db, `tokens/${fixture.tokenId}`)).toBe(false);
});
