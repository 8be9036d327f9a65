import { accountErrorMessages } from "./account";
import { billingErrorMessages } from "./billing";
import { commonErrorMessages } from "./common";
import { displayErrorMessages } from "./display";
import { printingErrorMessages } from "./printing";
import { queueErrorMessages } from "./queue";
import { reportErrorMessages } from "./report";

/** Maps each error reason to the user's words, or to a function of the error's details that returns them. */
const ERROR_MESSAGES = {
  ...commonErrorMessages,
  ...accountErrorMessages,
  ...billingErrorMessages,
  ...displayErrorMessages,
  ...printingErrorMessages,
  ...queueErrorMessages,
  ...reportErrorMessages,
};

export function getErrorMessage({ reason, details }) {
  const message = ERROR_MESSAGES[reason] ?? "Something went wrong. Try again.";
  return typeof message === "function" ? message(details) : message;
}
