import { ACTIONS_BY_CALLABLE } from "../../functions/src/createFunctions.js";
import { inviteMember } from "../support/accountFixtures.js";
import { addMember, createTestCompany, createUniqueEmail } from "../support/fixtures.js";

// Every other action of handleCompanyAction, including one added later, must refuse all but an active admin.
const OWN_ACCOUNT_ACTIONS = ["createCompany", "listOwnInvites", "acceptInvite", "leaveCompany", "deleteAccount"];
const ADMIN_ACTIONS = Object.keys(ACTIONS_BY_CALLABLE.handleCompanyAction).filter(
  (action) => !OWN_ACCOUNT_ACTIONS.includes(action),
);

let clientsByCaller;
let parameters;

beforeAll(async () => {
  const company = await createTestCompany();
  const { server, companyId, admin } = company;
  const [{ departmentId }] = company.departments;
  const staff = await addMember(company);
  const createPairingCode = async () => (await server.createClient().createPairingCode()).pairingCode;
  const displaySettings = { name: "Lobby", departmentIds: [departmentId], layout: "split" };
  const { displayId } = await admin.client.addDisplay({ ...displaySettings, pairingCode: await createPairingCode() });

  clientsByCaller = {
    staff: staff.client,
    "a disabled admin": (await addMember(company, { role: "admin", status: "disabled" })).client,
    "another company's admin": (await createTestCompany({ server })).admin.client,
    "a display": server.createClient({ userId: displayId, claims: { companyId, displayId } }),
    "a signed-out client": server.createClient(),
  };

  // A schema ignores the parameters of other actions, so this one object is valid input for each of them.
  parameters = {
    ...displaySettings,
    companyId,
    confirmationName: "Test Clinic",
    email: createUniqueEmail(),
    role: "admin",
    userId: staff.userId,
    inviteId: (await inviteMember(company)).inviteId,
    departmentId,
    prefix: "L",
    startNumber: 1,
    active: true,
    isPriorityEnabled: false,
    priorityOffsetMinutes: 15,
    targetWaitMinutes: null,
    counterNames: [],
    counters: [],
    displayId,
    pairingCode: await createPairingCode(),
    primaryColor: "#123456",
    accentColor: "#abcdef",
    ticketHeader: "",
    ticketFooter: "",
    store: "googlePlay",
    purchaseToken: "token",
  };
});

describe.each([
  ["staff", "ADMIN_REQUIRED"],
  ["a disabled admin", "MEMBER_DISABLED"],
  ["another company's admin", "NOT_A_MEMBER"],
  ["a display", "NOT_A_MEMBER"],
  ["a signed-out client", "UNAUTHENTICATED"],
])("%s", (caller, expectedReason) => {
  test.each(ADMIN_ACTIONS)("cannot call %s", async (action) => {
    await expect(clientsByCaller[caller][action](parameters)).rejects.toMatchObject({ reason: expectedReason });
  });
});
