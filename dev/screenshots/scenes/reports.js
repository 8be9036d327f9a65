import { createDemoHistory } from "../../demo/history.js";

const REPORT_CALLABLE = "**/handleReportAction";

async function openReports(openDevice, company) {
  const page = await openDevice({ user: company.admin });
  await page.getByRole("tab", { name: "Reports" }).click();
  return page;
}

function pressButton(page, name) {
  return page.getByRole("button", { name, exact: true }).click();
}

async function selectPeriod(page, name) {
  await page.getByRole("radio", { name }).click();
}

async function captureCharts(page, capture, stateName) {
  await page.getByText("Tokens per hour").waitFor();
  await capture(page, stateName);
}

export const scenes = {
  async report({ createCompany, openDevice, capture, profile }) {
    const company = await createCompany();
    await createDemoHistory(company.server.db, company.companyId, { dayCount: 21 });
    // Reports on closed dates need only the summaries, and stored tokens would slow the emulator for later scenes.
    const { businessDate } = (await company.refs.company.get()).data();
    const closedTokens = await company.refs.tokens.where("businessDate", "<", businessDate).select().get();
    const batch = company.server.db.batch();
    closedTokens.forEach(({ ref }) => batch.delete(ref));
    await batch.commit();

    const page = await openReports(openDevice, company);
    await captureCharts(page, capture, "week");
    await page.getByText("Average tokens").scrollIntoViewIfNeeded();
    await capture(page, "heatmap");

    await pressButton(page, "Tokens per hour, as a list");
    await capture(page, "list");
    await pressButton(page, "Close");

    await selectPeriod(page, "30 days");
    await selectPeriod(page, "Average wait");
    await capture(page, "month");

    await selectPeriod(page, "Custom");
    await capture(page, "calendar");
    await pressButton(page, "Close");

    await pressButton(page, "All departments");
    await capture(page, "departments");
    await page.getByRole("radio", { name: profile.departments[0].name }).click();
    await selectPeriod(page, "Today");
    await captureCharts(page, capture, "today");
  },

  async states({ createCompany, openDevice, capture }) {
    const page = await openReports(openDevice, await createCompany({ departmentCount: 1 }));
    await pressButton(page, "Export");
    await page.getByText(/ exported$/).waitFor();
    await capture(page, "exported");
    await pressButton(page, "Done");

    await page.route(REPORT_CALLABLE, () => {});
    await pressButton(page, "Export");
    await capture(page, "exporting");
    await pressButton(page, "Cancel");
    await selectPeriod(page, "Today");
    await capture(page, "loading");

    await page.route(REPORT_CALLABLE, (route) => route.abort());
    await selectPeriod(page, "30 days");
    await page.getByText("This didn't load").waitFor();
    await capture(page, "error");

    await page.unrouteAll();
    await pressButton(page, "Try again");
    await page.getByText("Tokens per hour").waitFor();
    await page.route(REPORT_CALLABLE, (route) => route.abort());
    await pressButton(page, "Export");
    await page.getByText("Export failed").waitFor();
    await capture(page, "exportFailed");
    await pressButton(page, "Cancel");

    await page.getByRole("tab", { name: "Manage" }).click();
    await page.getByRole("tab", { name: "Reports" }).click();
    await page.getByText("These figures may be out of date.").waitFor();
    await capture(page, "refreshFailed");

    await page.context().setOffline(true);
    await selectPeriod(page, "Today");
    await capture(page, "offline");
  },

  async freePlan({ createCompany, openDevice, capture }) {
    const page = await openReports(openDevice, await createCompany({ plan: "free", hasActivity: false }));
    await page.getByText("No tokens in this period").waitFor();
    await capture(page, "empty");

    await selectPeriod(page, "Custom");
    await page.getByTestId(/leftArrow/).click();
    await page.getByRole("button", { name: /day 1 / }).click();
    await page.getByRole("button", { name: /day 12 / }).click();
    await capture(page, "calendar");
  },
};
