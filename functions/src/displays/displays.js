import { parseQuerySnapshot, parseSnapshot } from "../../../domain/documents.js";
import { DomainError } from "../../../domain/DomainError.js";
import { assertWithinSizeLimit } from "../../../domain/limits.js";
import { assertCoveredByPlan, assertWithinPlanLimit, selectFreePlanDisplayIds } from "../../../domain/plan.js";
import { parseRequiredSnapshot, serializeFields } from "../core/documents.js";
import { getCallerId, runAdminTransaction } from "../core/membership.js";
import { consumeRateLimit } from "../core/rateLimit.js";
import { preparePairingCodeUse } from "./pairing.js";

async function assertDisplayDepartments(transaction, refs, departmentIds) {
  assertWithinSizeLimit("departmentsPerDisplay", departmentIds.length);
  const snapshots = await transaction.getAll(...departmentIds.map((id) => refs.departments.doc(id)));
  const invalidSnapshot = snapshots.find((snapshot) => !snapshot.exists || parseSnapshot(snapshot).archived);
  if (invalidSnapshot) {
    throw new DomainError("NOT_FOUND", `departmentId ${invalidSnapshot.id} does not exist or is archived`, {
      resource: "departments",
      field: "departmentIds",
    });
  }
}

async function readEditableDisplay({ transaction, refs, company, nowMs }, displayId) {
  const display = parseRequiredSnapshot(await transaction.get(refs.displays.doc(displayId)));
  assertCoveredByPlan(company, "displays", displayId, nowMs);
  return display;
}

async function readOtherDisplays(transaction, refs, excludedDisplayId) {
  return parseQuerySnapshot(await transaction.get(refs.displays)).filter(({ id }) => id !== excludedDisplayId);
}

function writeFreePlanScope(transaction, refs, displays) {
  transaction.update(refs.company, { "freePlanScope.displays": selectFreePlanDisplayIds(displays) });
}

// The Auth user exists only if the device has signed in.
async function deleteDisplayUser(auth, displayId) {
  await auth.deleteUser(displayId).catch((error) => {
    if (error.code !== "auth/user-not-found") throw error;
  });
}

/**
 * A replacement gets a new id, which ends the old device's access. It inherits `createdAt`, and with it the old
 * display's position in `freePlanScope`.
 */
export async function addDisplay(context, { companyId, pairingCode, replacesDisplayId, ...settings }) {
  await consumeRateLimit(context, "addDisplay", getCallerId(context));

  const displayId = await runAdminTransaction(context, companyId, async (change) => {
    const { transaction, refs, company, member, nowMs } = change;
    assertCoveredByPlan(company, "members", member.id, nowMs);
    const replacedDisplay = replacesDisplayId ? await readEditableDisplay(change, replacesDisplayId) : null;
    const otherDisplays = await readOtherDisplays(transaction, refs, replacesDisplayId);
    if (!replacedDisplay) assertWithinPlanLimit(company, "displays", otherDisplays.length + 1, nowMs);
    assertWithinSizeLimit("displaysPerCompany", otherDisplays.length + 1);
    await assertDisplayDepartments(transaction, refs, settings.departmentIds);
    const assignDisplay = await preparePairingCodeUse(context.db, transaction, pairingCode, nowMs);

    const displayRef = refs.displays.doc();
    const display = {
      ...settings,
      id: displayRef.id,
      companyId,
      isSpeechEnabled: settings.isSpeechEnabled ?? replacedDisplay?.isSpeechEnabled ?? false,
      message: settings.message ?? replacedDisplay?.message ?? "",
      pairingCode: null,
      codeExpiresAt: null,
      paired: true,
      createdAt: replacedDisplay?.createdAt ?? nowMs,
      lastSeenAt: nowMs,
    };
    transaction.create(displayRef, serializeFields(display));
    if (replacedDisplay) transaction.delete(refs.displays.doc(replacesDisplayId));
    assignDisplay({ companyId, displayId: display.id });
    writeFreePlanScope(transaction, refs, [...otherDisplays, display]);
    return display.id;
  });

  if (replacesDisplayId) await deleteDisplayUser(context.auth, replacesDisplayId);
  return { displayId };
}

export function updateDisplay(context, { companyId, displayId, ...settings }) {
  return runAdminTransaction(context, companyId, async (change) => {
    const { transaction, refs, company, member, nowMs } = change;
    assertCoveredByPlan(company, "members", member.id, nowMs);
    await readEditableDisplay(change, displayId);
    if (settings.departmentIds) await assertDisplayDepartments(transaction, refs, settings.departmentIds);
    transaction.set(refs.displays.doc(displayId), serializeFields(settings), { merge: true });
  });
}

/** Allowed outside `freePlanScope`, since unpairing is how an admin chooses the display that stays. */
export async function unpairDisplay(context, { companyId, displayId }) {
  await runAdminTransaction(context, companyId, async ({ transaction, refs }) => {
    const displayRef = refs.displays.doc(displayId);
    parseRequiredSnapshot(await transaction.get(displayRef));
    writeFreePlanScope(transaction, refs, await readOtherDisplays(transaction, refs, displayId));
    transaction.delete(displayRef);
  });
  await deleteDisplayUser(context.auth, displayId);
}
