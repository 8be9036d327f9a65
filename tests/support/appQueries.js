import { collection, limit, orderBy, query, where } from "firebase/firestore";

/**
 * The queries that the hooks in src/hooks make, for a client of the Firestore web SDK. `departmentIds` are those of a
 * staff member or a display; omit them for an admin. `departmentId` is that of the counter on screen.
 */
export function createAppQueries(db, { companyId, businessDate, departmentIds, departmentId }) {
  const createQuery = (name, ...constraints) => query(collection(db, "companies", companyId, name), ...constraints);
  const ownDepartments = departmentIds ? [where("departmentId", "in", departmentIds)] : [];
  const ownIds = departmentIds ? [where("__name__", "in", departmentIds)] : [];
  const oneDepartment = where("departmentId", "==", departmentId);
  const today = where("businessDate", "==", businessDate);
  const waiting = [where("status", "==", "waiting"), orderBy("queueOrderAt")];
  const atCounter = where("status", "in", ["called", "serving"]);
  const latestNoShows = [where("status", "==", "no_show"), orderBy("calledAt", "desc"), limit(20)];
  const latestCalls = [where("lastCalledAt", "!=", null), orderBy("lastCalledAt", "desc"), limit(6)];

  return {
    departments: createQuery("departments", orderBy("sortOrder")),
    queueStats: createQuery("queueStats"),
    counters: createQuery("counters", ...ownDepartments),
    waitingTokens: createQuery("tokens", ...ownDepartments, today, ...waiting),
    recentTokens: createQuery("tokens", ...ownDepartments, today, orderBy("issuedAt", "desc"), limit(20)),
    recentNoShows: createQuery("tokens", oneDepartment, today, ...latestNoShows),
    departmentTokensAtCounters: createQuery("tokens", oneDepartment, atCounter),
    allTokensAtCounters: createQuery("tokens", atCounter),
    todayTokens: createQuery("tokens", today),
    members: createQuery("members", orderBy("invitedAt")),
    invites: query(collection(db, "invites"), where("companyId", "==", companyId)),
    displays: createQuery("displays", orderBy("createdAt")),
    boardDepartments: createQuery("departments", ...ownIds),
    boardQueueStats: createQuery("queueStats", ...ownIds),
    boardWaitingTokens: createQuery("displayTokens", ...ownDepartments, ...waiting),
    boardCalls: createQuery("displayTokens", ...ownDepartments, ...latestCalls),
  };
}
