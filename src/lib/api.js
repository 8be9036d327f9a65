import { doc, serverTimestamp, updateDoc } from "firebase/firestore";
import { httpsCallable } from "firebase/functions";
import pRetry from "p-retry";
import pTimeout from "p-timeout";
import { DomainError } from "../../domain/DomainError";

const AUTH_ACTIONS = ["requestCode", "verifyCode", "createPairingCode", "pairDisplay"];
const COMPANY_ACTIONS = [
  ...["createCompany", "updateCompany", "deleteCompany", "updateBranding", "preparePurchase", "verifyReceipt"],
  ...["createDepartment", "updateDepartment", "reorderDepartments", "archiveDepartment"],
  ...["inviteMember", "revokeInvite", "listOwnInvites", "acceptInvite"],
  ...["updateMember", "removeMember", "leaveCompany", "deleteAccount"],
  ...["addDisplay", "updateDisplay", "unpairDisplay"],
];
const TOKEN_ACTIONS = [
  ...["issueToken", "callNextToken", "callToken", "recallToken", "serveToken", "completeToken"],
  ...["markNoShow", "cancelToken", "transferToken", "requeueToken"],
];
const COUNTER_ACTIONS = ["claimCounter", "releaseCounter", "releaseOwnCounter"];
const REPORT_ACTIONS = ["getReport", "exportReport"];

const QUEUE_TIMEOUT_MS = 10_000;
const SERVER_TIME_TIMEOUT_MS = 4000;
const DEFAULT_TIMEOUT_MS = 30_000;
const REPORT_TIMEOUT_MS = 60_000;
const RETRY_OPTIONS = { retries: 2, minTimeout: 1000, factor: 3, shouldRetry: ({ reason }) => reason === "NETWORK" };

// Every refusal by the server has details.reason. A failed ID token refresh sends the call unauthenticated, so that
// refusal is a network failure too.
function convertCallError(error) {
  const { reason, ...details } = error.details ?? {};
  if (reason && reason !== "UNAUTHENTICATED") return new DomainError(reason, error.message, details);
  return new DomainError("NETWORK", `the callable gave no result: ${error.code ?? error.message}`);
}

/**
 * Uses the callable protocol directly, because the SDK cannot abort a request. This one is polled during an outage,
 * and stalled requests would otherwise use up the system's few connections per host and block the recovery.
 */
async function fetchServerTime(functionsUrl) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), SERVER_TIME_TIMEOUT_MS);
  try {
    const response = await fetch(`${functionsUrl}/handleQueueAction`, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify({ data: { action: "getServerTime" } }),
      signal: controller.signal,
    });
    const { result } = await response.json();
    return { serverTimeMs: result.serverTimeMs };
  } catch (error) {
    throw convertCallError(error);
  } finally {
    clearTimeout(timer);
  }
}

function createActionGroup(actionNames, callAction) {
  return Object.fromEntries(actionNames.map((action) => [action, (parameters) => callAction(action, parameters)]));
}

/**
 * The only caller of the server. Each method throws a DomainError, whose reason is NETWORK if the outcome is unknown.
 * `getIdentity` supplies the companyId of every action; `onNetworkError` is told of each unanswered queue action.
 */
export function createApi({ functions, functionsUrl, db, createUuid, getIdentity, onNetworkError }) {
  async function callAction(callableName, action, parameters, timeoutMs = DEFAULT_TIMEOUT_MS) {
    const request = { action, companyId: getIdentity?.()?.companyId ?? undefined, ...parameters };
    // The SDK encodes undefined as null, which would remove the value of a nullable parameter.
    const data = Object.fromEntries(Object.entries(request).filter(([, value]) => value !== undefined));
    try {
      // The SDK's own timeout starts only after the ID token refresh, which can stall as well.
      const response = await pTimeout(httpsCallable(functions, callableName)(data), { milliseconds: timeoutMs });
      return response.data;
    } catch (error) {
      throw convertCallError(error);
    }
  }

  async function callQueueActionOnce(action, parameters) {
    try {
      return await callAction("handleQueueAction", action, parameters, QUEUE_TIMEOUT_MS);
    } catch (error) {
      if (error.reason === "NETWORK") onNetworkError?.();
      throw error;
    }
  }

  // Queue actions are idempotent, so an unanswered one is sent again with the same parameters.
  function callQueueAction(action, parameters) {
    return pRetry(() => callQueueActionOnce(action, parameters), RETRY_OPTIONS);
  }

  function updateOwnDocument(collectionName, fields) {
    const { companyId, userId } = getIdentity();
    return updateDoc(doc(db, "companies", companyId, collectionName, userId), fields);
  }

  return {
    auth: createActionGroup(AUTH_ACTIONS, (action, parameters) => callAction("handleAuthAction", action, parameters)),
    company: createActionGroup(COMPANY_ACTIONS, (action, parameters) =>
      callAction("handleCompanyAction", action, parameters),
    ),
    queue: {
      ...createActionGroup(TOKEN_ACTIONS, (action, parameters) =>
        callQueueAction(action, { requestId: createUuid(), ...parameters }),
      ),
      ...createActionGroup(COUNTER_ACTIONS, callQueueAction),
      closeQueue: (parameters) => callAction("handleQueueAction", "closeQueue", parameters),
      getServerTime: () => fetchServerTime(functionsUrl),
    },
    report: createActionGroup(REPORT_ACTIONS, (action, parameters) =>
      callAction("handleReportAction", action, parameters, REPORT_TIMEOUT_MS),
    ),
    member: {
      updateDisplayName: (displayName) =>
        pTimeout(updateOwnDocument("members", { displayName }), {
          milliseconds: QUEUE_TIMEOUT_MS,
          message: new DomainError("NETWORK", "the displayName write was not acknowledged"),
        }),
    },
    display: { recordHeartbeat: () => updateOwnDocument("displays", { lastSeenAt: serverTimestamp() }) },
  };
}
