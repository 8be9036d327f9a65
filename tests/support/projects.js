/** The project that the app and the Functions emulator use. */
export const APP_PROJECT_ID = "demo-callboard";

/**
 * Every project id that tests write to. The scheduled function sweeps a whole project, so each test file that runs it
 * has a project of its own.
 */
export const TEST_PROJECT_IDS = {
  app: APP_PROJECT_ID,
  billingSchedule: "demo-callboard-billing",
  dayCloseSchedule: "demo-callboard-day-close",
  deletionSchedule: "demo-callboard-deletion",
  faults: "demo-callboard-faults",
  rules: "demo-callboard-rules",
};
