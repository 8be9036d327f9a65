import { renderApp } from "./renderApp";

async function renderRow({ userId }, tabName, rowTitle) {
  const app = await renderApp({ userId });
  await app.openTab(tabName);
  await app.pressButton(rowTitle);
  return app;
}

/** Renders the app as `admin` and opens the row of Manage whose title is `rowTitle`. */
export function renderManageRow(admin, rowTitle) {
  return renderRow(admin, "Manage", rowTitle);
}

export function renderStaffAccount(staff) {
  return renderRow(staff, "Settings", "Account");
}
