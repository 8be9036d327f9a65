import { HttpsError } from "firebase-functions/https";
import * as logger from "firebase-functions/logger";
import { DomainError } from "../../../domain/DomainError.js";

const STATUS_CODE_BY_REASON = {
  ADMIN_REQUIRED: "permission-denied",
  DEPARTMENT_FORBIDDEN: "permission-denied",
  INVALID_CURSOR: "invalid-argument",
  INVALID_INPUT: "invalid-argument",
  MEMBER_DISABLED: "permission-denied",
  NOT_A_MEMBER: "permission-denied",
  NOT_FOUND: "not-found",
  RANGE_REVERSED: "invalid-argument",
  RANGE_TOO_LONG: "invalid-argument",
  RATE_LIMIT: "resource-exhausted",
  SIZE_LIMIT: "resource-exhausted",
  UNAUTHENTICATED: "unauthenticated",
  UNKNOWN_ACTION: "invalid-argument",
};

function findAction(actions, actionName) {
  if (typeof actionName !== "string" || !Object.hasOwn(actions, actionName)) {
    throw new DomainError("UNKNOWN_ACTION", `action must be one of: ${Object.keys(actions).join(", ")}`);
  }
  return actions[actionName];
}

// The callable protocol encodes undefined as null, so null means "omitted" unless the parameter's schema accepts it.
function omitNullParameters({ shape }, data) {
  const parameterNames = Object.keys(shape).filter(
    (name) => data[name] !== null || shape[name].safeParse(null).success,
  );
  return Object.fromEntries(Object.entries(data).filter(([name]) => parameterNames.includes(name)));
}

function parseParameters(schema, data) {
  const result = schema.safeParse(omitNullParameters(schema, data));
  if (result.success) return result.data;
  const { issues } = result.error;
  const summary = issues.map(({ path, code }) => `${path.join(".")} (${code})`).join(", ");
  // Reversed, so that the first issue of each field is the one that remains.
  const fieldErrors = Object.fromEntries(issues.toReversed().map(({ path, message }) => [path.join("."), message]));
  throw new DomainError("INVALID_INPUT", `invalid parameters: ${summary}`, { fieldErrors });
}

// Google's front end appends the connecting address to X-Forwarded-For; every earlier entry is client-supplied.
function getIpAddress({ headers, socket }) {
  return headers["x-forwarded-for"]?.split(",").at(-1).trim() ?? socket.remoteAddress;
}

/**
 * Creates the handler of a callable that takes `{ action, ...parameters }`. `actions` maps each action name to
 * `{ schema, run(context, parameters) }`, where `schema` is a zod object and `context` is `services` plus `caller`
 * and `ipAddress`.
 */
export function createActionHandler(actions, services) {
  return async ({ data, auth, rawRequest }) => {
    try {
      const { schema, run } = findAction(actions, data?.action);
      const context = { ...services, caller: auth ?? null, ipAddress: getIpAddress(rawRequest) };
      return (await run(context, parseParameters(schema, data))) ?? {};
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      const { reason, message, details } = error;
      logger.info("Action refused", { reason, userId: auth?.uid });
      throw new HttpsError(STATUS_CODE_BY_REASON[reason] ?? "failed-precondition", message, { ...details, reason });
    }
  };
}
