import {
  applyCall,
  applyCompletion,
  applyNoShow,
  applyRecall,
  applyRequeue,
  applyServe,
  applyTransfer,
  canApplyAction,
  createToken,
  formatLabel,
  MAX_RECALL_COUNT,
} from "../../domain/tokens.js";

const BUSINESS_DATE = "2027-01-11";
const ISSUED_AT = Date.parse("2027-01-11T09:00:00Z");
const BILLING = { id: "billing", companyId: "clinic", prefix: "B", isPriorityEnabled: true, priorityOffsetMinutes: 15 };
const PHARMACY = { ...BILLING, id: "pharmacy", prefix: "P" };
const CALL = { counter: { id: "counter", name: "Counter 1" }, member: { id: "tom", displayName: "Tom" } };

const ACTION_NAMES = [
  "callToken",
  "recallToken",
  "serveToken",
  "completeToken",
  "markNoShow",
  "cancelToken",
  "transferToken",
  "requeueToken",
];

function createWaitingToken(fields) {
  const issueFields = { businessDate: BUSINESS_DATE, number: 7, issuedAt: ISSUED_AT, isPriority: false };
  return createToken({ id: "token", department: BILLING, ...issueFields, ...fields });
}

function createCalledToken() {
  return applyCall(createWaitingToken(), { ...CALL, nowMs: ISSUED_AT + 1000 });
}

function listAllowedActions(token, businessDate) {
  return ACTION_NAMES.filter((actionName) => canApplyAction(token, actionName, businessDate));
}

test.each([
  ["B", 7, "B007"],
  ["B", 999, "B999"],
  ["ABC", 1000, "ABC1000"],
])("formatLabel(%s, %i) is %s", (prefix, number, expectedLabel) => {
  expect(formatLabel(prefix, number)).toBe(expectedLabel);
});

test.each([
  ["waiting", ["callToken", "cancelToken", "transferToken"]],
  ["called", ["recallToken", "serveToken", "markNoShow", "transferToken"]],
  ["serving", ["completeToken", "transferToken"]],
  ["done", []],
  ["no_show", ["requeueToken"]],
  ["cancelled", []],
])("a %s token allows %j", (status, expectedActions) => {
  expect(listAllowedActions({ ...createWaitingToken(), status }, BUSINESS_DATE)).toEqual(expectedActions);
});

test.each([
  ["waiting", []],
  ["called", []],
  ["serving", ["completeToken", "cancelToken"]],
  ["no_show", []],
])("a %s token of an earlier business date allows %j", (status, expectedActions) => {
  expect(listAllowedActions({ ...createWaitingToken(), status }, "2027-01-12")).toEqual(expectedActions);
});

test.each([
  [MAX_RECALL_COUNT - 1, true],
  [MAX_RECALL_COUNT, false],
])("with recallCount %i, whether recallToken applies is %s", (recallCount, isAllowed) => {
  expect(canApplyAction({ ...createCalledToken(), recallCount }, "recallToken", BUSINESS_DATE)).toBe(isAllowed);
});

test("a recall keeps calledAt and advances lastCalledAt, even within one millisecond", () => {
  const { calledAt } = createCalledToken();

  const token = applyRecall(createCalledToken(), { nowMs: calledAt });

  expect(token).toMatchObject({ recallCount: 1, calledAt, lastCalledAt: calledAt + 1 });
});

test("a clock that is behind yields no negative duration", () => {
  const nowMs = ISSUED_AT - 50;

  const token = applyCompletion(applyServe(applyCall(createWaitingToken(), { ...CALL, nowMs }), { nowMs }), { nowMs });

  expect(token).toMatchObject({ calledAt: ISSUED_AT, servingAt: ISSUED_AT, doneAt: ISSUED_AT });
});

test("a priority token is ordered priorityOffsetMinutes before its issuedAt", () => {
  const token = createWaitingToken({ isPriority: true });

  expect(token).toMatchObject({ issuedAt: ISSUED_AT, queueOrderAt: ISSUED_AT - 15 * 60 * 1000 });
});

test("a requeued no-show equals the token as it was issued", () => {
  const recalledToken = applyRecall(createCalledToken(), { nowMs: ISSUED_AT + 2000 });

  expect(applyRequeue(applyNoShow(recalledToken))).toEqual(createWaitingToken());
});

test("a transferred token differs from the issued one only by its department and transferredFrom", () => {
  const servingToken = applyServe(createCalledToken(), { nowMs: ISSUED_AT + 2000 });

  expect(applyTransfer(servingToken, PHARMACY)).toEqual({
    ...createWaitingToken(),
    departmentId: "pharmacy",
    transferredFrom: "billing",
  });
});
