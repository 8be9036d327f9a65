import { assertProPlan } from "../../../domain/plan.js";
import { updateBrandingSchema } from "../../../domain/schemas/branding.js";
import { readAdminMembership } from "../core/membership.js";
import { createLogoDocument } from "./logo.js";

async function updateBranding(context, { companyId, logoUrl, ...branding }) {
  // No transaction: decoding the logo under a lock on the company document would stall its queues.
  const { refs, company } = await readAdminMembership(context, context.db, companyId);
  assertProPlan(company, "branding", context.getCurrentTime());

  const logoRef = refs.branding.doc("logo");
  const batch = context.db.batch().update(refs.company, branding);
  if (logoUrl) batch.set(logoRef, await createLogoDocument(logoUrl));
  if (logoUrl === null) batch.delete(logoRef);
  await batch.commit();
}

export const brandingActions = { updateBranding: { schema: updateBrandingSchema, run: updateBranding } };
