import { DomainError } from "./DomainError.js";

export const MAX_RECALL_COUNT = 3;

/** Tokens whose service has not begun. Closing the queue or the day cancels them. */
export const UNSERVED_STATUSES = ["waiting", "called"];
export const AT_COUNTER_STATUSES = ["called", "serving"];
export const OPEN_STATUSES = ["waiting", "called", "serving"];

export const CANCEL_REASONS = { byStaff: "cancelled by staff", dayClosed: "day closed", queueClosed: "queue closed" };

const MINUTE_MS = 60 * 1000;
// Longer than any business date, including one that a changed time zone extends.
const PROJECTION_LIFETIME_MS = 7 * 24 * 60 * MINUTE_MS;

const STATUSES_BY_ACTION = {
  callToken: ["waiting"],
  recallToken: ["called"],
  serveToken: ["called"],
  completeToken: ["serving"],
  markNoShow: ["called"],
  cancelToken: ["waiting"],
  transferToken: OPEN_STATUSES,
  requeueToken: ["no_show"],
};

// Only a serving token survives the reset, and it can only be finished.
const ACTIONS_AFTER_RESET = ["completeToken", "cancelToken"];

const WAITING_FIELDS = {
  status: "waiting",
  calledAt: null,
  lastCalledAt: null,
  servingAt: null,
  counterId: null,
  counterName: null,
  staffUserId: null,
  staffName: null,
  recallCount: 0,
};

export function formatLabel(prefix, number) {
  return `${prefix}${String(number).padStart(3, "0")}`;
}

export function isAtCounter(token) {
  return AT_COUNTER_STATUSES.includes(token.status);
}

function findActionError(token, actionName, businessDate) {
  const { status, recallCount } = token;
  if (token.businessDate < businessDate) {
    if (status === "serving" && ACTIONS_AFTER_RESET.includes(actionName)) return null;
    return new DomainError("DAY_CLOSED", `token.businessDate is ${token.businessDate}; the current is ${businessDate}`);
  }
  if (!STATUSES_BY_ACTION[actionName].includes(status)) {
    return new DomainError("INVALID_TRANSITION", `${actionName} does not apply to status "${status}"`, { status });
  }
  if (actionName === "recallToken" && recallCount >= MAX_RECALL_COUNT) {
    return new DomainError("RECALL_LIMIT", `recallCount is ${recallCount}; the maximum is ${MAX_RECALL_COUNT}`);
  }
  return null;
}

/** Whether the token's state allows the action. `businessDate` is the company's current one. */
export function canApplyAction(token, actionName, businessDate) {
  return findActionError(token, actionName, businessDate) === null;
}

export function assertCanApplyAction(token, actionName, businessDate) {
  const error = findActionError(token, actionName, businessDate);
  if (error) throw error;
}

// A fixed offset, unlike a separate priority queue, bounds how long priority tokens can delay a normal one.
function getQueueOrder(issuedAt, isPriorityRequested, department) {
  const isPriority = isPriorityRequested && department.isPriorityEnabled;
  return { isPriority, queueOrderAt: issuedAt - (isPriority ? department.priorityOffsetMinutes * MINUTE_MS : 0) };
}

export function createToken({ id, department, businessDate, number, issuedBy, issuedAt, ...customer }) {
  return {
    id,
    companyId: department.companyId,
    departmentId: department.id,
    issuingDepartmentId: department.id,
    businessDate,
    prefix: department.prefix,
    number,
    label: formatLabel(department.prefix, number),
    customerName: customer.customerName,
    note: customer.note,
    issuedBy,
    issuedAt,
    ...getQueueOrder(issuedAt, customer.isPriority, department),
    ...WAITING_FIELDS,
    doneAt: null,
    cancelReason: null,
    transferredFrom: null,
    requestIds: [],
  };
}

// The transitions below return the next token. Each takes the later of `nowMs` and the previous event's time, because
// server instances have separate clocks and a duration must not be negative.

export function assignToMember(token, member) {
  return { ...token, staffUserId: member.id, staffName: member.displayName };
}

export function applyCall(token, { counter, member, nowMs }) {
  const calledAt = Math.max(nowMs, token.issuedAt);
  const callFields = { calledAt, lastCalledAt: calledAt, counterId: counter.id, counterName: counter.name };
  return { ...assignToMember(token, member), ...callFields, status: "called" };
}

/** `lastCalledAt` always increases, because displays flash when it changes. */
export function applyRecall(token, { nowMs }) {
  return { ...token, recallCount: token.recallCount + 1, lastCalledAt: Math.max(nowMs, token.lastCalledAt + 1) };
}

export function applyServe(token, { nowMs }) {
  return { ...token, status: "serving", servingAt: Math.max(nowMs, token.calledAt) };
}

export function applyCompletion(token, { nowMs }) {
  return { ...token, status: "done", doneAt: Math.max(nowMs, token.servingAt) };
}

export function applyNoShow(token) {
  return { ...token, status: "no_show" };
}

export function applyCancellation(token, cancelReason) {
  return { ...token, status: "cancelled", cancelReason };
}

export function applyRequeue(token) {
  return { ...token, ...WAITING_FIELDS };
}

export function applyTransfer(token, targetDepartment) {
  return {
    ...token,
    ...WAITING_FIELDS,
    ...getQueueOrder(token.issuedAt, token.isPriority, targetDepartment),
    departmentId: targetDepartment.id,
    transferredFrom: token.departmentId,
  };
}

/** The part of a token that displays may read. */
export function projectToken(token) {
  const { departmentId, businessDate, label, status, counterName, queueOrderAt, lastCalledAt } = token;
  const expiresAt = token.issuedAt + PROJECTION_LIFETIME_MS;
  return { departmentId, businessDate, label, status, counterName, queueOrderAt, lastCalledAt, expiresAt };
}
