import bcrypt from "bcryptjs";
import * as logger from "firebase-functions/logger";
import jwt from "jsonwebtoken";
import { getHashedId } from "../../functions/src/core/hashedId.js";
import { countOutcomes } from "../support/accountFixtures.js";
import { addMember, createTestCompany, createTestUser, createUniqueEmail, readDocument } from "../support/fixtures.js";
import { createTestServer } from "../support/server.js";

const HOUR_START_MS = Date.parse("2030-03-04T09:00:00Z");

function getLatestCode(server) {
  return server.sentEmails.at(-1).text.match(/\b\d{6}\b/)[0];
}

function getIncorrectCode(code) {
  return code === "000000" ? "000001" : "000000";
}

async function requestCode({ server = createTestServer({ nowMs: HOUR_START_MS }), email = createUniqueEmail() } = {}) {
  const client = server.createClient();
  await client.requestCode({ email });
  return { server, client, email, code: getLatestCode(server) };
}

async function signIn(options) {
  const { client, email, code } = await requestCode(options);
  const { customToken } = await client.verifyCode({ email, code });
  return jwt.decode(customToken).uid;
}

describe("requestCode", () => {
  test("stores a bcrypt hash of the emailed code, and neither the code nor the address", async () => {
    const { server, email, code } = await requestCode();

    const storedCode = await readDocument(server.db.doc(`signInCodes/${getHashedId(email)}`));

    expect(server.sentEmails).toMatchObject([{ to: email }]);
    expect(storedCode).toEqual({
      id: expect.any(String),
      codeHash: expect.stringMatching(/^\$2b\$10\$/),
      attemptCount: 0,
      requestedAt: HOUR_START_MS,
      expiresAt: HOUR_START_MS + 600_000,
    });
    expect(await bcrypt.compare(code, storedCode.codeHash)).toBe(true);
  });

  test.each(["", "name", "name@", "a@example.com, b@example.com", "a@example.com\nBcc: b@example.com", 7])(
    "refuses the address %j beside its field and sends nothing",
    async (email) => {
      const server = createTestServer();

      await expect(server.createClient().requestCode({ email })).rejects.toMatchObject({
        details: { reason: "INVALID_INPUT", fieldErrors: { email: expect.stringContaining("email address") } },
      });
      expect(server.sentEmails).toEqual([]);
    },
  );

  test("refuses a resend during the cooldown and reports the remaining seconds", async () => {
    const { server, client, email } = await requestCode();
    server.clock.advanceTime(18_000);

    await expect(client.requestCode({ email })).rejects.toMatchObject({
      details: { reason: "RESEND_COOLDOWN", retryAfterSec: 12 },
    });
  });

  test("sends one email for parallel requests", async () => {
    const server = createTestServer({ nowMs: HOUR_START_MS });
    const email = createUniqueEmail();

    const outcomes = await countOutcomes([1, 2, 3, 4].map(() => server.createClient().requestCode({ email })));

    expect(outcomes).toEqual({ OK: 1, RESEND_COOLDOWN: 3 });
    expect(server.sentEmails).toHaveLength(1);
  });

  test("replaces the previous code after the cooldown", async () => {
    const { server, client, email, code } = await requestCode();
    server.clock.advanceTime(30_000);
    await client.requestCode({ email });

    await expect(client.verifyCode({ email, code })).rejects.toMatchObject({ reason: "CODE_INCORRECT" });
    await expect(client.verifyCode({ email, code: getLatestCode(server) })).resolves.toHaveProperty("customToken");
  });

  test("starts no cooldown when the email cannot be sent", async () => {
    const server = createTestServer({ nowMs: HOUR_START_MS });
    const email = createUniqueEmail();
    jest.spyOn(server.mailer, "sendMail").mockRejectedValueOnce(new Error("SMTP is unavailable"));

    await expect(requestCode({ server, email })).rejects.toThrow("SMTP is unavailable");
    await expect(requestCode({ server, email })).resolves.toHaveProperty("code");
  });

  test("refuses an eleventh code for one address within an hour, from any IP address", async () => {
    const server = createTestServer({ nowMs: HOUR_START_MS });
    const email = createUniqueEmail();
    while (server.sentEmails.length < 10) {
      await requestCode({ server, email });
      server.clock.advanceTime(30_000);
    }

    await expect(requestCode({ server, email })).rejects.toMatchObject({
      details: { reason: "RATE_LIMIT", limit: "requestCodePerEmail" },
    });
  });
});

describe("verifyCode", () => {
  test("creates an account with a verified email on the first sign-in", async () => {
    const server = createTestServer();
    const email = createUniqueEmail();

    const userId = await signIn({ server, email });

    expect(await server.auth.getUser(userId)).toMatchObject({ email, emailVerified: true });
  });

  test("signs in to the existing verified account whatever the address's case and spacing", async () => {
    const server = createTestServer();
    const { userId, email } = await createTestUser(server);

    expect(await signIn({ server, email: ` ${email.toUpperCase()} ` })).toBe(userId);
  });

  test("replaces an unverified password account of the same address", async () => {
    const server = createTestServer();
    const email = createUniqueEmail();
    const unverifiedAccount = await server.auth.createUser({ email, password: "another-person" });

    const userId = await signIn({ server, email });

    expect(userId).not.toBe(unverifiedAccount.uid);
    expect(await server.auth.getUserByEmail(email)).toMatchObject({ uid: userId, passwordHash: undefined });
  });

  test("accepts a code pasted with spaces", async () => {
    const { client, email, code } = await requestCode();
    const pastedCode = ` ${code.slice(0, 3)} ${code.slice(3)}\n`;

    await expect(client.verifyCode({ email, code: pastedCode })).resolves.toHaveProperty("customToken");
  });

  test("refuses the code of another address", async () => {
    const { client, code } = await requestCode();

    await expect(client.verifyCode({ email: createUniqueEmail(), code })).rejects.toMatchObject({
      reason: "CODE_EXPIRED",
    });
  });

  test("refuses a code after 10 minutes", async () => {
    const { server, client, email, code } = await requestCode();
    server.clock.advanceTime(600_000);

    await expect(client.verifyCode({ email, code })).rejects.toMatchObject({ reason: "CODE_EXPIRED" });
  });

  test("accepts the right code on the fifth attempt, after counting down the remaining ones", async () => {
    const { client, email, code } = await requestCode();
    for (const remainingAttemptCount of [4, 3, 2, 1]) {
      await expect(client.verifyCode({ email, code: getIncorrectCode(code) })).rejects.toMatchObject({
        details: { reason: "CODE_INCORRECT", field: "code", remainingAttemptCount },
      });
    }

    await expect(client.verifyCode({ email, code })).resolves.toHaveProperty("customToken");
  });

  test("compares five of twenty parallel attempts and then refuses the right code", async () => {
    const { client, email, code } = await requestCode();
    const compareSpy = jest.spyOn(bcrypt, "compare");

    const outcomes = await countOutcomes(
      Array.from({ length: 20 }, () => client.verifyCode({ email, code: getIncorrectCode(code) })),
    );

    expect(outcomes).toEqual({ CODE_INCORRECT: 4, CODE_ATTEMPT_LIMIT: 16 });
    expect(compareSpy).toHaveBeenCalledTimes(5);
    await expect(client.verifyCode({ email, code })).rejects.toMatchObject({ reason: "CODE_ATTEMPT_LIMIT" });
  });

  test("accepts a code once, even from parallel requests", async () => {
    const { client, email, code } = await requestCode();

    const outcomes = await countOutcomes([1, 2, 3, 4].map(() => client.verifyCode({ email, code })));

    expect(outcomes).toEqual({ OK: 1, CODE_EXPIRED: 3 });
  });

  test("refuses a disabled member", async () => {
    const company = await createTestCompany({ departments: [] });
    const { email } = await addMember(company, { status: "disabled" });

    await expect(signIn({ server: company.server, email })).rejects.toMatchObject({ reason: "MEMBER_DISABLED" });
  });

  test("puts no code in a log line or an error", async () => {
    const { client, email, code } = await requestCode();
    const errors = [];
    for (const attemptedCode of [`${code}7`, getIncorrectCode(code), code, code]) {
      await client.verifyCode({ email, code: attemptedCode }).catch((error) => errors.push(error.toJSON()));
    }

    const logCalls = [logger.debug, logger.info, logger.warn, logger.error].flatMap(({ mock }) => mock.calls);
    expect(errors).toHaveLength(3);
    expect(logCalls).toContainEqual(["Action refused", { reason: "CODE_INCORRECT" }]);
    expect(JSON.stringify([logCalls, errors])).not.toMatch(new RegExp(`${code}|${getIncorrectCode(code)}`));
  });
});
