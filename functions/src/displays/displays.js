import { parseQuerySnapshot } from "../../../domain/documents.js";
import { assertWithinSizeLimit } from "../../../domain/limits.js";
import { assertCoveredByPlan, assertWithinPlanLimit, selectFreePlanDisplayIds } from "../../../domain/plan.js";
import { deleteAccountIfExists } from "../auth/accounts.js";
import { assertDepartmentsExist } from "../core/departmentIds.js";
import { parseRequiredSnapshot, serializeFields } from "../core/documents.js";
import { getCallerId, runAdminTransaction } from "../core/membership.js";
import { consumeRateLimit } from "../core/rateLimit.js";
import { preparePairingCodeUse } from "./pairing.js";

async function assertDisplayDepartments(transaction, refs, departmentIds) {
  assertWithinSizeLimit("departmentsPerDisplay", departmentIds.length);
  await assertDepartmentsExist(transaction, refs, departmentIds);
}

async function readEditableDisplay({ transaction, refs, company, nowMs }, displayId) {
  const display = parseRequiredSnapshot(await transaction.get(refs.displays.doc(displayId)));
  assertCoveredByPlan(company, "displays", displayId, nowMs);
  return display;
}

// Each addition and removal writes the company, so the lock on that document keeps this list unchanged.
async function readOtherDisplays(refs, excludedDisplayId) {
  return parseQuerySnapshot(await refs.displays.get()).filter(({ id }) => id !== excludedDisplayId);
}

function writeFreePlanScope(transaction, refs, displays) {
  transaction.update(refs.company, { "freePlanScope.displays": selectFreePlanDisplayIds(displays) });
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
    const otherDisplays = await readOtherDisplays(refs, replacesDisplayId);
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
      updatedAt: nowMs,
      lastSeenAt: nowMs,
    };
    transaction.create(displayRef, serializeFields(display));
    if (replacedDisplay) transaction.delete(refs.displays.doc(replacesDisplayId));
    assignDisplay({ companyId, displayId: display.id });
    writeFreePlanScope(transaction, refs, [...otherDisplays, display]);
    return display.id;
  });

  if (replacesDisplayId) await deleteAccountIfExists(context.auth, replacesDisplayId);
  return { displayId };
}

export function updateDisplay(context, { companyId, displayId, ...settings }) {
  return runAdminTransaction(context, companyId, async (change) => {
    const { transaction, refs, company, member, nowMs } = change;
    assertCoveredByPlan(company, "members", member.id, nowMs);
    await readEditableDisplay(change, displayId);
    if (settings.departmentIds) await assertDisplayDepartments(transaction, refs, settings.departmentIds);
    transaction.update(refs.displays.doc(displayId), serializeFields({ ...settings, updatedAt: nowMs }));
  });
}

/** Allowed outside `freePlanScope`, since unpairing is how an admin chooses the display that stays. */
export async function unpairDisplay(context, { companyId, displayId }) {
  await runAdminTransaction(context, companyId, async ({ transaction, refs }) => {
    const displayRef = refs.displays.doc(displayId);
    parseRequiredSnapshot(await transaction.get(displayRef));
    writeFreePlanScope(transaction, refs, await readOtherDisplays(refs, displayId));
    transaction.delete(displayRef);
  });
  await deleteAccountIfExists(context.auth, displayId);
}
