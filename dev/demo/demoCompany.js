import { moment } from "../../domain/moment.js";
import { USUAL_PROFILE } from "./companyProfiles.js";
import { createDemoHistory } from "./history.js";
import { seedCompany } from "./seedCompany.js";

function createEmail(displayName) {
  return `${displayName.split(" ")[0].toLowerCase()}@riverside.example`;
}

/** Creates a Pro company with tokens in its queues and several weeks of history. */
export async function createDemoCompany() {
  const { server, companyId } = await seedCompany({ profile: USUAL_PROFILE, timeZone: moment.tz.guess(), createEmail });
  await createDemoHistory(server.db, companyId);
}

export function listDemoLogins() {
  const { adminName, staffNames, departments } = USUAL_PROFILE;
  return [
    { email: createEmail(adminName), role: "admin" },
    ...staffNames.map((name, index) => ({ email: createEmail(name), role: `staff, ${departments[index].name}` })),
  ];
}
