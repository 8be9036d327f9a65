// Refusals are logged as they are in production. A test can assert on these mocks instead of on console output.
jest.mock("firebase-functions/logger", () => ({
  debug: jest.fn(),
  error: jest.fn(),
  info: jest.fn(),
  log: jest.fn(),
  warn: jest.fn(),
  write: jest.fn(),
}));

// Loaded on demand: most of a unit test's run time would otherwise go to importing the server.
afterAll(async () => {
  if (require("firebase-admin/app").getApps().length > 0) await require("../server.js").deleteAdminApps();
});

const DAY_MS = 24 * 60 * 60 * 1000;
const MIDNIGHT_MARGIN_MS = 60_000;

// Test companies reset at midnight UTC, which would close the day of a test that is running on the real clock.
beforeEach(async () => {
  const remainingMs = DAY_MS - (jest.getRealSystemTime() % DAY_MS);
  if (remainingMs < MIDNIGHT_MARGIN_MS) await require("node:timers/promises").setTimeout(remainingMs);
});
