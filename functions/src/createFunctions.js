import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { onCall } from "firebase-functions/https";
import { onSchedule } from "firebase-functions/scheduler";
import { signInActions } from "./auth/actions.js";
import { billingActions } from "./billing/actions.js";
import { refreshDuePurchases } from "./billing/refreshDuePurchases.js";
import { brandingActions } from "./branding/actions.js";
import { companyActions } from "./company/actions.js";
import { resumeCompanyDeletions } from "./company/companyPurge.js";
import { createActionHandler } from "./core/actionHandler.js";
import { clockActions } from "./core/clockActions.js";
import { departmentActions } from "./departments/actions.js";
import { displayActions, pairingActions } from "./displays/actions.js";
import { queueActions } from "./queue/actions.js";
import { closeDueCompanies } from "./queue/dayClose.js";
import { reportActions } from "./reports/actions.js";

// Each Cloud Function has its own cold start, so actions are grouped into four callables.
export const ACTIONS_BY_CALLABLE = {
  handleAuthAction: { ...signInActions, ...pairingActions },
  handleCompanyAction: {
    ...companyActions,
    ...departmentActions,
    ...displayActions,
    ...brandingActions,
    ...billingActions,
  },
  handleQueueAction: { ...queueActions, ...clockActions },
  handleReportAction: reportActions,
};

// Time zones are offset by :30 and :45, so a reset hour can begin at any quarter of a UTC hour.
const CLOSE_DAY_SCHEDULE = "*/15 * * * *";

const SCHEDULED_JOBS = [closeDueCompanies, refreshDuePurchases, resumeCompanyDeletions];

// The jobs run concurrently and each runs to its end, so one that fails or reaches the timeout cannot block another.
async function runScheduledJobs(services) {
  const results = await Promise.allSettled(SCHEDULED_JOBS.map((runJob) => runJob(services)));
  const errors = results.filter(({ status }) => status === "rejected").map(({ reason }) => reason);
  if (errors.length > 0) throw new AggregateError(errors, errors.map(({ message }) => message).join("; "));
}

/**
 * Creates every Cloud Function from the services that an entry point hands in. `app` is a firebase-admin app, and
 * `deployOptions` maps a function name to its firebase-functions options.
 */
export function createFunctions({ app, mailer, receiptVerifiers, getCurrentTime, deployOptions = {} }) {
  const services = { db: getFirestore(app), auth: getAuth(app), mailer, receiptVerifiers, getCurrentTime };
  const createCallable = (name) =>
    onCall({ ...deployOptions[name] }, createActionHandler(ACTIONS_BY_CALLABLE[name], services));

  return {
    handleAuthAction: createCallable("handleAuthAction"),
    handleCompanyAction: createCallable("handleCompanyAction"),
    handleQueueAction: createCallable("handleQueueAction"),
    handleReportAction: createCallable("handleReportAction"),
    closeDay: onSchedule({ ...deployOptions.closeDay, schedule: CLOSE_DAY_SCHEDULE }, () => runScheduledJobs(services)),
  };
}
