import { randomBytes, randomInt } from "node:crypto";
import { PAIRING_CODE_ALPHABET, PAIRING_CODE_LENGTH, PAIRING_CODE_LIFETIME_MS } from "../../../domain/displays.js";
import { parseSnapshot } from "../../../domain/documents.js";
import { DomainError } from "../../../domain/DomainError.js";
import { getCompanyRefs, serializeFields } from "../core/documents.js";
import { getHashedId } from "../core/hashedId.js";
import { consumeRateLimit } from "../core/rateLimit.js";

// A request outlives its code, so that a display that lost the response or its network can still get its token.
const PAIRING_REQUEST_LIFETIME_MS = 60 * 60 * 1000;

function getPairingRequests(db) {
  return db.collection("pairingRequests");
}

function generatePairingCode() {
  const pickCharacter = () => PAIRING_CODE_ALPHABET[randomInt(PAIRING_CODE_ALPHABET.length)];
  return Array.from({ length: PAIRING_CODE_LENGTH }, pickCharacter).join("");
}

// Outside any transaction, where a query would contend with the pairings of every other company.
async function findPairingRequestRef(db, pairingCode) {
  const { docs } = await getPairingRequests(db).where("pairingCode", "==", pairingCode).limit(1).get();
  return docs[0]?.ref;
}

export async function createPairingCode(context) {
  await consumeRateLimit(context, "createPairingCode", context.ipAddress);
  let pairingCode;
  do pairingCode = generatePairingCode();
  while (await findPairingRequestRef(context.db, pairingCode));

  const nowMs = context.getCurrentTime();
  const codeExpiresAt = nowMs + PAIRING_CODE_LIFETIME_MS;
  const pairingSecret = randomBytes(32).toString("base64url");
  const request = {
    pairingCode,
    // The secret has 256 random bits, so a fast unsalted hash is sufficient.
    secretHash: getHashedId(pairingSecret),
    codeExpiresAt,
    expiresAt: nowMs + PAIRING_REQUEST_LIFETIME_MS,
    companyId: null,
    displayId: null,
  };
  const { id: pairingId } = await getPairingRequests(context.db).add(serializeFields(request));
  return { pairingId, pairingSecret, pairingCode, codeExpiresAt };
}

/** Reads and checks the request of `pairingCode`, and returns a function that assigns a display to it. */
export async function preparePairingCodeUse(db, transaction, pairingCode, nowMs) {
  const requestRef = await findPairingRequestRef(db, pairingCode);
  const request = requestRef && parseSnapshot(await transaction.get(requestRef));
  const details = { field: "pairingCode" };
  if (!request) throw new DomainError("PAIRING_CODE_UNKNOWN", "no pairing request has this pairingCode", details);
  if (request.displayId) throw new DomainError("PAIRING_CODE_USED", "pairingCode already has a displayId", details);
  if (request.codeExpiresAt <= nowMs) {
    throw new DomainError("PAIRING_CODE_EXPIRED", `codeExpiresAt ${request.codeExpiresAt} has passed`, details);
  }
  return ({ companyId, displayId }) => transaction.update(requestRef, { companyId, displayId });
}

/** Changes nothing, so the display can poll it. PAIRING_ENDED tells the display to create a new code. */
export async function pairDisplay({ db, auth, getCurrentTime }, { pairingId, pairingSecret }) {
  // Taken before the read, so that a code that was used just before it expired is never reported as ended.
  const nowMs = getCurrentTime();
  const request = parseSnapshot(await getPairingRequests(db).doc(pairingId).get());
  if (request?.secretHash !== getHashedId(pairingSecret) || request.expiresAt <= nowMs) {
    throw new DomainError("PAIRING_ENDED", `pairingId ${pairingId} is unknown, expired or has another pairingSecret`);
  }

  const { companyId, displayId, codeExpiresAt } = request;
  if (!displayId) {
    if (codeExpiresAt <= nowMs) throw new DomainError("PAIRING_ENDED", `codeExpiresAt ${codeExpiresAt} has passed`);
    return { customToken: null };
  }

  const display = parseSnapshot(await getCompanyRefs(db, companyId).displays.doc(displayId).get());
  if (!display) throw new DomainError("PAIRING_ENDED", `displayId ${displayId} was unpaired`);
  const claims = { companyId, displayId, departmentIds: display.departmentIds };
  return { customToken: await auth.createCustomToken(displayId, claims) };
}
