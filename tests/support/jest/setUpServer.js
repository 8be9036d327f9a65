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
