import { ADMINS, BILLING_MEMBERS, DISPLAYS, MEMBERS } from "./rulesFixtures.js";

const inCompany = (getPath) => (fixture) => `${fixture.companyPath}/${getPath(fixture)}`;

/** One document of each collection: `[description, getPath(fixture), the callers who may read it]`. */
export const DOCUMENT_PATHS = [
  ["a user", ({ identities }) => `users/${identities.staff.userId}`, ["staff"]],
  ["the company", ({ companyPath }) => companyPath, [...MEMBERS, ...DISPLAYS]],
  ["the logo", inCompany(() => "branding/logo"), [...MEMBERS, ...DISPLAYS]],
  ["a member", inCompany(({ identities }) => `members/${identities.staff.userId}`), BILLING_MEMBERS],
  [
    "a disabled member",
    inCompany(({ identities }) => `members/${identities.disabledAdmin.userId}`),
    ["admin", "disabledAdmin"],
  ],
  ["a department", inCompany(({ departmentId }) => `departments/${departmentId}`), [...MEMBERS, "display"]],
  ["queue statistics", inCompany(({ departmentId }) => `queueStats/${departmentId}`), [...MEMBERS, "display"]],
  ["a counter", inCompany(({ counterId }) => `counters/${counterId}`), BILLING_MEMBERS],
  ["a token", inCompany(({ tokenId }) => `tokens/${tokenId}`), BILLING_MEMBERS],
  ["a token's projection", inCompany(({ tokenId }) => `displayTokens/${tokenId}`), ["display"]],
  ["a display", inCompany(({ identities }) => `displays/${identities.display.userId}`), ["admin", "display"]],
  ["an invite", ({ inviteId }) => `invites/${inviteId}`, ADMINS],
  ["a day sequence", inCompany(({ departmentId }) => `daySequences/${departmentId}`), []],
  ["a counter claim", inCompany(({ identities }) => `counterClaims/${identities.staff.userId}`), []],
  ["a daily report", inCompany(() => "dailyReports/2040-03-04"), []],
  ...["signInCodes", "pairingRequests", "purchases", "rateLimits", "unknownCollection"].map((collectionName) => [
    `a document of ${collectionName}`,
    ({ identities }) => `${collectionName}/${identities.admin.userId}`,
    [],
  ]),
];
