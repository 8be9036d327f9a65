import {
  createCompanySchema,
  deleteAccountSchema,
  deleteCompanySchema,
  updateCompanySchema,
} from "../../../domain/schemas/company.js";
import {
  acceptInviteSchema,
  inviteMemberSchema,
  leaveCompanySchema,
  listOwnInvitesSchema,
  removeMemberSchema,
  revokeInviteSchema,
  updateMemberSchema,
} from "../../../domain/schemas/member.js";
import { createCompany, updateCompany } from "./companySettings.js";
import { deleteAccount, deleteCompany } from "./deletion.js";
import { acceptInvite, inviteMember, listOwnInvites, revokeInvite } from "./invites.js";
import { leaveCompany, removeMember, updateMember } from "./members.js";

export const companyActions = {
  createCompany: { schema: createCompanySchema, run: createCompany },
  updateCompany: { schema: updateCompanySchema, run: updateCompany },
  deleteCompany: { schema: deleteCompanySchema, run: deleteCompany },
  inviteMember: { schema: inviteMemberSchema, run: inviteMember },
  revokeInvite: { schema: revokeInviteSchema, run: revokeInvite },
  listOwnInvites: { schema: listOwnInvitesSchema, run: listOwnInvites },
  acceptInvite: { schema: acceptInviteSchema, run: acceptInvite },
  updateMember: { schema: updateMemberSchema, run: updateMember },
  removeMember: { schema: removeMemberSchema, run: removeMember },
  leaveCompany: { schema: leaveCompanySchema, run: leaveCompany },
  deleteAccount: { schema: deleteAccountSchema, run: deleteAccount },
};
