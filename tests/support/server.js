import { randomInt } from "node:crypto";
import { deleteApp, getApps, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { ACTIONS_BY_CALLABLE, createFunctions } from "../../functions/src/createFunctions.js";
import { APP_PROJECT_ID } from "./projects.js";

function getAdminApp(projectId) {
  return getApps().find(({ name }) => name === projectId) ?? initializeApp({ projectId }, projectId);
}

export async function deleteAdminApps() {
  await Promise.all(getApps().map((app) => getFirestore(app).terminate()));
  await Promise.all(getApps().map(deleteApp));
}

/** A clock that stands still at `nowMs`, or follows real time if that is undefined, until it is set or advanced. */
function createClock(nowMs) {
  let fixedTimeMs = nowMs;
  const getCurrentTime = () => fixedTimeMs ?? Date.now();
  const setTime = (timeMs) => (fixedTimeMs = timeMs);
  return { getCurrentTime, setTime, advanceTime: (durationMs) => setTime(getCurrentTime() + durationMs) };
}

// A label from the IPv6 documentation range, so that each client has its own rate limit. Nothing connects to it.
function createClientAddress() {
  return `2001:db8:${randomInt(0x10000).toString(16)}:${randomInt(0x10000).toString(16)}::1`;
}

/**
 * Runs the real functions in this process against the Auth and Firestore emulators, with a controllable clock and a
 * mailer that records into `sentEmails`.
 */
export function createTestServer({ nowMs, projectId = APP_PROJECT_ID, receiptVerifiers = {} } = {}) {
  const app = getAdminApp(projectId);
  const clock = createClock(nowMs);
  const sentEmails = [];
  const mailer = { sendMail: async (email) => sentEmails.push(email) };
  const functions = createFunctions({ app, mailer, receiptVerifiers, getCurrentTime: clock.getCurrentTime });

  /**
   * Returns an object with one method per action. `claims` are the ID token's; omit `userId` for a signed-out client.
   * A refusal rejects with the HttpsError, with `details.reason` copied to `reason`.
   */
  function createClient({ userId, claims = {}, companyId, ipAddress = createClientAddress() } = {}) {
    const auth = userId && { uid: userId, token: { uid: userId, ...claims } };
    const rawRequest = { headers: {}, socket: { remoteAddress: ipAddress } };
    const callAction = (callableName, action, parameters) =>
      functions[callableName].run({ data: { action, companyId, ...parameters }, auth, rawRequest }).catch((error) => {
        throw Object.assign(error, { reason: error.details?.reason });
      });
    const methods = Object.entries(ACTIONS_BY_CALLABLE).flatMap(([callableName, actions]) =>
      Object.keys(actions).map((action) => [action, (parameters) => callAction(callableName, action, parameters)]),
    );
    return Object.fromEntries(methods);
  }

  return { db: getFirestore(app), auth: getAuth(app), clock, mailer, sentEmails, functions, createClient };
}
