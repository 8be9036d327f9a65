import { addMember, createTestCompany, issueTokens, readDocument } from "./fixtures.js";
import { renderApp } from "./renderApp";

/**
 * Renders Counter for a staff member who holds the first counter of a new company, with `waitingCount` tokens waiting.
 * `appOptions` go to renderApp, and the other options to createTestCompany.
 */
export async function renderCounter({ waitingCount = 1, appOptions, ...companyOptions } = {}) {
  const company = await createTestCompany(companyOptions);
  const [{ departmentId, counterIds }] = company.departments;
  const staff = await addMember(company, { departmentIds: [departmentId] });
  const tokens = await issueTokens(staff.client, departmentId, waitingCount);
  await staff.client.claimCounter({ counterId: counterIds[0] });
  const app = await renderApp({ userId: staff.userId, ...appOptions });
  await app.findByText(waitingCount > 0 ? "B001" : "Queue empty");
  const readToken = (index) => readDocument(company.refs.tokens.doc(tokens[index].tokenId));
  return { app, company, staff, departmentId, counterIds, readToken };
}

export function renderIssueScreen(user, appOptions) {
  return renderApp({ userId: user.userId, settings: { lastTabName: "Issue" }, ...appOptions });
}

/** Issues a Billing token on the Issue screen, closes its sheet, and resolves to its label. */
export async function issueOnScreen(app) {
  await app.pressButton("Issue Billing token");
  const label = (await app.findByLabelText(/^Issued token/)).props.children;
  await app.pressButton("Done");
  return label;
}
