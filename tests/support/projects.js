/** The project that the app and the Functions emulator use. */
export const APP_PROJECT_ID = "demo-callboard";

/**
 * Every project id that tests write to. The scheduled function sweeps a whole project, so each test file that runs it
 * has a project of its own. So does a test that writes hundreds of tokens: the emulator locks and scans a collection
 * name across a whole project, so such a test would make the transactions of other files time out.
 */
export const TEST_PROJECT_IDS = {
  app: APP_PROJECT_ID,
  billingSchedule: "demo-callboard-billing",
  bulkCancellation: "demo-callboard-bulk-cancel",
  dailyReports: "demo-callboard-daily-reports",
  dayCloseSchedule: "demo-callboard-day-close",
  deletionSchedule: "demo-callboard-deletion",
  exportPaging: "demo-callboard-export-paging",
  faults: "demo-callboard-faults",
  races: "demo-callboard-races",
  rules: "demo-callboard-rules",
};
