const SIZE_LIMIT_SUBJECTS = {
  departmentsPerCompany: "departments in a company",
  membersPerCompany: "members in a company",
  displaysPerCompany: "displays in a company",
  countersPerDepartment: "counters in a department",
  departmentsPerDisplay: "departments on a display",
  tokensPerBusinessDate: "tokens a day in a department",
};

export const commonErrorMessages = {
  ADMIN_REQUIRED: "Only an admin can do this.",
  DEPARTMENT_FORBIDDEN: "You're not assigned to this department. Ask an admin to add you.",
  INVALID_INPUT: ({ fieldErrors }) => Object.values(fieldErrors)[0],
  LOAD_FAILED: "Check your connection and try again.",
  MEMBER_DISABLED: "An admin has disabled your account. Ask them to enable it, then sign in again.",
  NETWORK: "No answer from the server. Check your connection, and whether it went through, before you try again.",
  NOT_A_MEMBER: "You're no longer a member of this company. Ask an admin for a new invite.",
  NOT_FOUND: "This no longer exists. Someone may have just removed it.",
  OFFLINE: "You're offline. This loads as soon as the connection is back.",
  PERMISSION_DENIED: "You don't have access to this. Ask an admin if you need it.",
  SIZE_LIMIT: ({ limit, maximum }) => `Callboard allows up to ${maximum} ${SIZE_LIMIT_SUBJECTS[limit]}.`,
};
