import { readFileSync } from "node:fs";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { setLogLevel } from "firebase/firestore";
import { pairTestDisplay } from "./displayFixtures.js";
import { addMember, createTestCompany, createUniqueEmail } from "./fixtures.js";
import { TEST_PROJECT_IDS } from "./projects.js";
import { createTestQueue, issueToken } from "./queueFixtures.js";

export const ADMINS = ["admin"];
export const BILLING_MEMBERS = ["admin", "staff"];
export const MEMBERS = ["admin", "staff", "pharmacyStaff"];
export const DISPLAYS = ["display", "pharmacyDisplay"];

async function createIdentities(queue) {
  const { server, admin, companyId, departmentId, pharmacy } = queue;
  const createMember = async (fields) => ({ userId: (await addMember(queue, fields)).userId });
  const createDisplay = async (departmentIds) => {
    const { displayId } = await pairTestDisplay(queue, { departmentIds });
    return { userId: displayId, claims: { companyId, displayId, departmentIds } };
  };
  const otherCompany = await createTestCompany({ server, departments: [] });

  const identities = {
    admin: { userId: admin.userId },
    staff: await createMember({ departmentIds: [departmentId] }),
    pharmacyStaff: await createMember({ departmentIds: [pharmacy.departmentId] }),
    disabledAdmin: await createMember({ role: "admin", status: "disabled" }),
    otherCompanyAdmin: { userId: otherCompany.admin.userId },
    display: await createDisplay([departmentId]),
    pharmacyDisplay: await createDisplay([pharmacy.departmentId]),
    unpairedDisplay: await createDisplay([departmentId]),
  };
  await admin.client.unpairDisplay({ displayId: identities.unpairedDisplay.userId });
  return identities;
}

/** Resolves to whether the rules allowed `request`. Any other failure rejects. */
export function checkIsAllowed(request) {
  return request.then(
    () => true,
    (error) => (error.code === "permission-denied" ? false : Promise.reject(error)),
  );
}

/**
 * A test queue that the server's own actions filled, and a Firestore client under firestore.rules for each kind of
 * caller. `staff` and `display` belong to Billing. `listAllowedCallers(sendRequest)` tries a request as every caller.
 */
export async function createRulesFixture() {
  // The SDK logs each denied write.
  setLogLevel("silent");
  const projectId = TEST_PROJECT_IDS.rules;
  const rules = readFileSync("firestore.rules", "utf8");
  const environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
  const queue = await createTestQueue({ projectId });
  const identities = await createIdentities(queue);
  const invite = { email: createUniqueEmail(), role: "staff", departmentIds: [queue.departmentId] };
  const { inviteId } = await queue.admin.client.inviteMember(invite);
  const { tokenId } = await issueToken(queue, { customerName: "Maria Lopez", note: "Insurance claim" });

  const createClient = ({ userId, claims }) => environment.authenticatedContext(userId, claims).firestore();
  const clients = {
    ...Object.fromEntries(Object.entries(identities).map(([name, identity]) => [name, createClient(identity)])),
    signedOut: environment.unauthenticatedContext().firestore(),
  };

  async function listAllowedCallers(sendRequest) {
    const results = await Promise.all(Object.values(clients).map((db) => checkIsAllowed(sendRequest(db))));
    return Object.keys(clients).filter((_, index) => results[index]);
  }

  const companyPath = queue.refs.company.path;
  return {
    ...queue,
    environment,
    companyPath,
    inviteId,
    tokenId,
    identities,
    clients,
    createClient,
    listAllowedCallers,
  };
}
