import jwt from "jsonwebtoken";
import { PAIRING_CODE_LIFETIME_MS } from "../../domain/displays.js";
import { RATE_LIMITS } from "../../functions/src/core/rateLimit.js";
import { getDisplaySettings } from "../support/displayFixtures.js";
import { createTestCompany, readDocument, readDocuments } from "../support/fixtures.js";
import { createTestServer } from "../support/server.js";

const HOUR_MS = 60 * 60 * 1000;

async function startPairing() {
  const company = await createTestCompany({ server: createTestServer({ nowMs: Date.now() }) });
  const deviceClient = company.server.createClient();
  const pairing = await deviceClient.createPairingCode();
  const { pairingId, pairingSecret, pairingCode } = pairing;
  return {
    company,
    pairing,
    deviceClient,
    clock: company.server.clock,
    addDisplay: (fields) => company.admin.client.addDisplay({ ...getDisplaySettings(company), pairingCode, ...fields }),
    pairDisplay: (fields) => deviceClient.pairDisplay({ pairingId, pairingSecret, ...fields }),
  };
}

describe("createPairingCode", () => {
  test("returns six unambiguous characters that expire in 10 minutes", async () => {
    const { pairing, clock } = await startPairing();

    expect(pairing.pairingCode).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
    expect(pairing.codeExpiresAt).toBe(clock.getCurrentTime() + 10 * 60 * 1000);
  });

  test("does not store pairingSecret", async () => {
    const { company, pairing } = await startPairing();

    const request = await readDocument(company.server.db.doc(`pairingRequests/${pairing.pairingId}`));

    expect(JSON.stringify(request)).not.toContain(pairing.pairingSecret);
  });
});

describe("pairDisplay", () => {
  test("returns a null customToken until an admin adds the display", async () => {
    const { pairDisplay } = await startPairing();

    expect(await pairDisplay()).toEqual({ customToken: null });
  });

  test("returns a token whose uid is the displayId, with the display's claims", async () => {
    const { company, addDisplay, pairDisplay } = await startPairing();
    const { displayId } = await addDisplay();

    const { uid, claims } = jwt.decode((await pairDisplay()).customToken);

    expect(uid).toBe(displayId);
    expect(claims).toEqual({
      companyId: company.companyId,
      displayId,
      departmentIds: [company.departments[0].departmentId],
    });
  });

  test("returns a token again after a lost response, although the code has expired since", async () => {
    const { addDisplay, pairDisplay, clock } = await startPairing();
    const { displayId } = await addDisplay();
    await pairDisplay();
    clock.advanceTime(PAIRING_CODE_LIFETIME_MS);

    expect(jwt.decode((await pairDisplay()).customToken).uid).toBe(displayId);
  });

  test("returns no token an hour after the code was created", async () => {
    const { addDisplay, pairDisplay, clock } = await startPairing();
    await addDisplay();
    clock.advanceTime(HOUR_MS);

    await expect(pairDisplay()).rejects.toMatchObject({ reason: "PAIRING_ENDED" });
  });

  test("does not accept the code in place of pairingSecret", async () => {
    const { pairing, addDisplay, pairDisplay } = await startPairing();
    await addDisplay();

    await expect(pairDisplay({ pairingSecret: pairing.pairingCode })).rejects.toMatchObject({
      reason: "PAIRING_ENDED",
    });
  });

  test("rejects an unknown pairingId", async () => {
    const { pairDisplay } = await startPairing();

    await expect(pairDisplay({ pairingId: "unknown" })).rejects.toMatchObject({ reason: "PAIRING_ENDED" });
  });

  test("rejects an unused code at codeExpiresAt", async () => {
    const { pairDisplay, clock } = await startPairing();
    clock.advanceTime(PAIRING_CODE_LIFETIME_MS);

    await expect(pairDisplay()).rejects.toMatchObject({ reason: "PAIRING_ENDED" });
  });

  test("returns no token for a display that was unpaired", async () => {
    const { company, addDisplay, pairDisplay } = await startPairing();
    await company.admin.client.unpairDisplay(await addDisplay());

    await expect(pairDisplay()).rejects.toMatchObject({ reason: "PAIRING_ENDED" });
  });
});

describe("the pairingCode of addDisplay", () => {
  test("is accepted in lowercase with spaces and a hyphen", async () => {
    const { pairing, addDisplay } = await startPairing();
    const code = pairing.pairingCode.toLowerCase();

    const result = await addDisplay({ pairingCode: ` ${code.slice(0, 3)} - ${code.slice(3)} ` });

    expect(result).toEqual({ displayId: expect.any(String) });
  });

  test.each([
    ["ABC", /6-character code/],
    ["ABC0EF", /never 0, O, 1, I or L/],
  ])("is refused with a field error if it is %s", async (pairingCode, expectedMessage) => {
    const { addDisplay } = await startPairing();

    await expect(addDisplay({ pairingCode })).rejects.toMatchObject({
      details: { fieldErrors: { pairingCode: expect.stringMatching(expectedMessage) } },
    });
  });

  test("is refused if no display has it", async () => {
    const { addDisplay } = await startPairing();

    await expect(addDisplay({ pairingCode: "222222" })).rejects.toMatchObject({
      details: { reason: "PAIRING_CODE_UNKNOWN", field: "pairingCode" },
    });
  });

  test("is refused at codeExpiresAt", async () => {
    const { addDisplay, clock } = await startPairing();
    clock.advanceTime(PAIRING_CODE_LIFETIME_MS);

    await expect(addDisplay()).rejects.toMatchObject({ reason: "PAIRING_CODE_EXPIRED" });
  });

  test("adds one display if two companies send it at once", async () => {
    const { company, pairing, addDisplay } = await startPairing();
    const otherCompany = await createTestCompany({ server: company.server });

    const results = await Promise.allSettled([
      addDisplay(),
      otherCompany.admin.client.addDisplay({ ...getDisplaySettings(otherCompany), pairingCode: pairing.pairingCode }),
    ]);

    expect(results.map(({ reason: error }) => error?.reason).sort()).toEqual(["PAIRING_CODE_USED", undefined]);
    const displays = await Promise.all([company, otherCompany].map(({ refs }) => readDocuments(refs.displays)));
    expect(displays.flat()).toHaveLength(1);
  });

  test("stays usable after a refusal for another reason", async () => {
    const { addDisplay } = await startPairing();
    await expect(addDisplay({ departmentIds: ["unknown"] })).rejects.toMatchObject({ reason: "NOT_FOUND" });

    expect(await addDisplay()).toEqual({ displayId: expect.any(String) });
  });
});

describe("rate limits", () => {
  afterEach(() => jest.restoreAllMocks());

  test("createPairingCode refuses one IP address past the maximum, and no other", async () => {
    jest.replaceProperty(RATE_LIMITS.createPairingCode, "maximum", 1);
    const { company, deviceClient } = await startPairing();

    await expect(deviceClient.createPairingCode()).rejects.toMatchObject({
      details: { reason: "RATE_LIMIT", limit: "createPairingCode" },
    });
    expect(await company.server.createClient().createPairingCode()).toHaveProperty("pairingCode");
  });

  test("addDisplay counts wrong codes, and refuses even the right one past the maximum", async () => {
    jest.replaceProperty(RATE_LIMITS.addDisplay, "maximum", 1);
    const { addDisplay } = await startPairing();
    await expect(addDisplay({ pairingCode: "222222" })).rejects.toMatchObject({ reason: "PAIRING_CODE_UNKNOWN" });

    await expect(addDisplay()).rejects.toMatchObject({ details: { reason: "RATE_LIMIT", limit: "addDisplay" } });
  });
});
