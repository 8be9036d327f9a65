import { randomUUID } from "node:crypto";
import { consumeRateLimit, RATE_LIMITS } from "../../functions/src/core/rateLimit.js";
import { countOutcomes } from "../support/accountFixtures.js";
import { createTestCompany, createUniqueEmail } from "../support/fixtures.js";
import { createTestServer } from "../support/server.js";

const HOUR_START_MS = Date.parse("2030-03-04T09:00:00Z");
const LIMIT_NAME = "requestCodePerEmail";
const { maximum: MAXIMUM } = RATE_LIMITS[LIMIT_NAME];

function createLimiter() {
  const { db, clock } = createTestServer({ nowMs: HOUR_START_MS });
  const defaultKey = randomUUID();
  const consumeRequest = (key = defaultKey) =>
    consumeRateLimit({ db, getCurrentTime: clock.getCurrentTime }, LIMIT_NAME, key);
  const consumeRequests = (count) => countOutcomes(Array.from({ length: count }, () => consumeRequest()));
  return { clock, consumeRequest, consumeRequests };
}

afterEach(() => jest.restoreAllMocks());

test("allows the maximum in parallel", async () => {
  expect(await createLimiter().consumeRequests(MAXIMUM)).toEqual({ OK: MAXIMUM });
});

test("never allows more than the maximum in parallel", async () => {
  const outcomes = await createLimiter().consumeRequests(MAXIMUM * 3);

  expect(outcomes.RATE_LIMIT).toBeGreaterThanOrEqual(MAXIMUM * 2);
});

test("names the limit and the seconds until the window ends", async () => {
  const { clock, consumeRequest, consumeRequests } = createLimiter();
  await consumeRequests(MAXIMUM);
  clock.advanceTime(45 * 60_000);

  await expect(consumeRequest()).rejects.toMatchObject({
    reason: "RATE_LIMIT",
    details: { limit: LIMIT_NAME, retryAfterSec: 900 },
  });
});

test("allows requests again in the next window", async () => {
  const { clock, consumeRequests } = createLimiter();
  await consumeRequests(MAXIMUM + 1);
  clock.advanceTime(60 * 60_000);

  expect(await consumeRequests(1)).toEqual({ OK: 1 });
});

test("counts each key separately", async () => {
  const { consumeRequest, consumeRequests } = createLimiter();
  await consumeRequests(MAXIMUM + 1);

  await expect(consumeRequest(randomUUID())).resolves.toBeUndefined();
});

test.each([
  ["requestCode", () => ({ email: createUniqueEmail() })],
  ["verifyCode", () => ({ email: createUniqueEmail(), code: "123456" })],
  ["inviteMember", () => ({ email: createUniqueEmail(), role: "staff", departmentIds: [] })],
])("%s is refused by name past its limit", async (action, createParameters) => {
  jest.replaceProperty(RATE_LIMITS[action], "maximum", 1);
  const { admin } = await createTestCompany({ server: createTestServer({ nowMs: HOUR_START_MS }), departments: [] });
  expect(await countOutcomes([admin.client[action](createParameters())])).not.toHaveProperty("RATE_LIMIT");

  await expect(admin.client[action](createParameters())).rejects.toMatchObject({
    code: "resource-exhausted",
    details: { reason: "RATE_LIMIT", limit: action },
  });
});
