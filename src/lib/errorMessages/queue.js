import { MAX_RECALL_COUNT } from "../../../domain/tokens";

const TRANSITION_MESSAGES_BY_STATUS = {
  waiting: "This token is waiting. Call it first.",
  called: "This token has been called and is at a counter.",
  serving: "This token is already being served.",
  done: "This token is already done.",
  no_show: "This token was marked as a no-show.",
  cancelled: "This token was cancelled.",
};

export const queueErrorMessages = {
  COUNTER_BUSY: ({ counterName }) => `${counterName} still has a token. Finish that token first.`,
  COUNTER_OCCUPIED: ({ staffName }) => `${staffName} is using this counter. Take it over or choose another.`,
  DAY_CLOSED: "This token is from a day that has ended. Issue a new one if the customer is still here.",
  DEPARTMENT_INACTIVE: "This department isn't taking new tokens. An admin can turn it on in Departments.",
  DEPARTMENTS_CHANGED: "Someone just added or deleted a department. Check the list and try again.",
  INVALID_TRANSITION: ({ status }) => TRANSITION_MESSAGES_BY_STATUS[status],
  NOT_AT_COUNTER: "This token is at a counter that you aren't using. Choose that counter first.",
  PREFIX_IN_USE: "Some of today's tokens with this prefix can still be called. Choose another, or use it tomorrow.",
  PREFIX_TAKEN: ({ departmentName }) => `${departmentName} already uses this prefix.`,
  PRIORITY_DISABLED: "Priority tokens are turned off for this department.",
  QUEUE_NOT_EMPTY: "People are still waiting in this department. Close its queue first.",
  RECALL_LIMIT: `This token was already recalled ${MAX_RECALL_COUNT} times.`,
  SAME_DEPARTMENT: "This token is already in that department.",
  WRONG_DEPARTMENT: "This token is in another department's queue.",
};
