import { z } from "zod";
import { SIZE_LIMITS } from "../limits.js";
import { createTextSchema, emailSchema, idListSchema, idSchema, memberActionSchema } from "./fields.js";

// firestore.rules repeats this maximum, because a member writes their own displayName.
const MAX_DISPLAY_NAME_LENGTH = 40;

export const displayNameSchema = createTextSchema({ label: "your name", maxLength: MAX_DISPLAY_NAME_LENGTH });

export function getDefaultDisplayName(email) {
  return email.split("@")[0].slice(0, MAX_DISPLAY_NAME_LENGTH);
}

const roleSchema = z.enum(["admin", "staff"], "Choose a role.");

const departmentIdsSchema = idListSchema.refine(
  (ids) => ids.length <= SIZE_LIMITS.departmentsPerCompany,
  `Choose at most ${SIZE_LIMITS.departmentsPerCompany} departments.`,
);

export const inviteMemberSchema = memberActionSchema.extend({
  email: emailSchema,
  role: roleSchema,
  departmentIds: departmentIdsSchema,
});

export const revokeInviteSchema = memberActionSchema.extend({ inviteId: idSchema });

export const listOwnInvitesSchema = z.object({});

export const acceptInviteSchema = z.object({ inviteId: idSchema, displayName: displayNameSchema.optional() });

export const updateMemberSchema = memberActionSchema.extend({
  userId: idSchema,
  role: roleSchema.optional(),
  departmentIds: departmentIdsSchema.optional(),
  status: z.enum(["active", "disabled"], "Choose active or disabled.").optional(),
});

export const removeMemberSchema = memberActionSchema.extend({ userId: idSchema });

export const leaveCompanySchema = memberActionSchema;

export const updateDisplayNameSchema = z.object({ displayName: displayNameSchema });
