import { act, fireEvent, waitFor } from "@testing-library/react-native";
import { parse } from "csv-parse/sync";
import { addDays } from "../../domain/businessDate.js";
import { formatDay } from "../../src/lib/reports/formatReport";
import { startFaultProxy } from "../support/faultProxy.js";
import {
  BILLING_DEPARTMENT,
  createTestCompany,
  issueTokens,
  PHARMACY_DEPARTMENT,
  readDocument,
} from "../support/fixtures.js";
import { createFakeFileSharing } from "../support/platform/fileSharing";
import { renderApp } from "../support/renderApp";
import { seedTokens } from "../support/reportFixtures.js";

const STALE_NOTICE = "These figures may be out of date.";

/** Each of `tokens` has the options of buildToken, with `daysAgo` and a UTC `time` in place of `issuedAt`. */
async function openReports({ tokens = [], platform, ports, prepareCompany, ...companyOptions } = {}) {
  const company = await createTestCompany({ departments: [BILLING_DEPARTMENT], ...companyOptions });
  const { businessDate } = await readDocument(company.refs.company);
  const getDate = (daysAgo) => addDays(businessDate, -daysAgo);
  await seedTokens(
    company,
    tokens.map(({ daysAgo = 1, time = "09:00", departmentIndex = 0, ...options }) => ({
      issuedAt: `${getDate(daysAgo)}T${time}Z`,
      departmentId: company.departments[departmentIndex].departmentId,
      ...options,
    })),
  );
  await prepareCompany?.(company);
  const app = await renderApp({ userId: company.admin.userId, platform, ports });
  await app.openTab(/Reports/);
  return { ...company, app, getDate };
}

async function pressCalendarDate(app, date) {
  const name = formatDay(date, "dddd D MMMM YYYY");
  const monthHeader = await app.findByRole("adjustable");
  while (!app.queryByRole("button", { name })) {
    fireEvent(monthHeader, "accessibilityAction", { nativeEvent: { actionName: "decrement" } });
  }
  await app.pressButton(name);
}

async function selectCustomRange(app, startDate, endDate) {
  await app.pressElement("radio", "Custom");
  await pressCalendarDate(app, endDate);
  await pressCalendarDate(app, startDate);
}

describe("figures", () => {
  test("shows durations, the busiest hour, staff totals and the change against the previous week", async () => {
    const { app } = await openReports({
      tokens: [
        { time: "10:00", waitSec: 500, serviceSec: 280 },
        { time: "10:30", waitSec: 604, status: "no_show" },
        { time: "14:00", status: "cancelled" },
        { daysAgo: 8, waitSec: 690, serviceSec: 280 },
      ],
    });

    expect(await app.findByText("9 min 12 s")).toBeOnTheScreen();
    expect(app.getByLabelText("down 20%")).toBeOnTheScreen();
    expect(app.getByText("Busiest: 10:00–11:00 · 2 tokens")).toBeOnTheScreen();
    expect(app.getByLabelText("Tom Becker: 1 served, 4 min 40 s each · 1 no-show")).toBeOnTheScreen();
  });

  test("a range with no tokens shows an empty state, and nothing to export", async () => {
    const { app } = await openReports();

    expect(await app.findByText("No tokens in this period")).toBeOnTheScreen();
    expect(app.getByRole("button", { name: "Export" })).toBeDisabled();
  });

  test("tokens that were never called show no NaN", async () => {
    const { app } = await openReports({ tokens: [{ status: "cancelled" }] });

    await app.pressElement("radio", "Average wait");

    expect(app.getByText("No calls")).toBeOnTheScreen();
    expect(app.queryAllByText(/NaN/, { includeHiddenElements: true })).toEqual([]);
  });

  test("tapping a bar states its value", async () => {
    const { app } = await openReports({ tokens: [{ time: "10:00" }, { time: "10:30" }, { time: "14:00" }] });

    await app.pressButton("14:00–15:00: 1 token");

    expect(app.getByText("14:00–15:00 · 1 token")).toBeOnTheScreen();
  });

  test("the heatmap averages a weekday over its dates that have tokens", async () => {
    const { app, getDate } = await openReports({ tokens: [{}, {}, {}, { daysAgo: 15 }] });

    await app.pressElement("radio", "30 days");

    expect(await app.findByText(`Busiest: ${formatDay(getDate(1), "ddd")} 09:00–10:00 · 2 tokens`)).toBeOnTheScreen();
  });

  test("a chart opens as a list of its values", async () => {
    const { app } = await openReports({ tokens: [{ time: "10:00" }] });

    await app.pressButton("Tokens per hour, as a list");

    expect(await app.findByText("11:00–12:00")).toBeOnTheScreen();
  });

  test("reloads when it regains focus", async () => {
    const { app, admin, departments } = await openReports();
    await app.findByText("No tokens in this period");
    await app.openTab(/Manage/);
    await act(() => issueTokens(admin.client, departments[0].departmentId, 1));

    await app.openTab(/Reports/);

    expect(await app.findByText("Tokens per hour")).toBeOnTheScreen();
  });

  test("a report chosen while offline loads after reconnection", async () => {
    const { app } = await openReports({ tokens: [{ daysAgo: 20 }] });
    await app.findByText("No tokens in this period");
    act(() => app.platform.network.setConnected(false));
    await app.pressElement("radio", "30 days");
    await app.findByText(/This loads as soon as the connection is back/);

    act(() => app.platform.network.setConnected(true));

    expect(await app.findByText("Tokens per hour")).toBeOnTheScreen();
  });
});

describe("filters", () => {
  test("the department filter offers an archived department", async () => {
    const { app } = await openReports({
      departments: [BILLING_DEPARTMENT, PHARMACY_DEPARTMENT],
      tokens: [{}, {}, { time: "15:00", departmentIndex: 1 }],
      prepareCompany: ({ refs, departments }) =>
        refs.departments.doc(departments[1].departmentId).update({ archived: true, active: false }),
    });

    await app.pressButton("All departments");
    await app.pressElement("radio", /Pharmacy/);

    expect(await app.findByText("Busiest: 15:00–16:00 · 1 token")).toBeOnTheScreen();
  });

  test("a custom range can be tapped last date first", async () => {
    const { app, getDate } = await openReports({ tokens: [{}, {}, { daysAgo: 40, time: "15:00" }] });

    await selectCustomRange(app, getDate(41), getDate(39));
    await app.pressButton("Show report");

    expect(await app.findByText("Busiest: 15:00–16:00 · 1 token")).toBeOnTheScreen();
  });

  test("a custom range over 92 days says so, and cannot be applied", async () => {
    const { app, getDate } = await openReports();

    await selectCustomRange(app, getDate(92), getDate(0));

    expect(app.getByText("That's 93 days. A report covers up to 92.")).toBeOnTheScreen();
    expect(app.getByRole("button", { name: "Show report" })).toBeDisabled();
  });
});

describe("the Free plan", () => {
  test.each([
    ["radio", "30 days"],
    ["button", "Export"],
  ])("the %s %s opens Plan", async (role, name) => {
    const { app } = await openReports({ plan: "free", tokens: [{}] });

    await app.pressElement(role, name);

    expect(await app.findByRole("heading", { name: "Plan" })).toBeOnTheScreen();
  });

  test("the calendar names the limit for an earlier date", async () => {
    const { app, getDate } = await openReports({ plan: "free" });

    await selectCustomRange(app, getDate(7), getDate(0));

    expect(app.getByText("The Free plan covers the last 7 days.")).toBeOnTheScreen();
  });

  test("a report that the plan no longer covers is not offered as out of date", async () => {
    const { app, refs, getDate } = await openReports({ plan: "free", tokens: [{ daysAgo: 6 }] });
    await selectCustomRange(app, getDate(6), getDate(5));
    await app.pressButton("Show report");
    await app.findByText("Tokens per hour");
    await app.openTab(/Manage/);
    await refs.company.update({ businessDate: getDate(-1) });

    await app.openTab(/Reports/);

    expect(await app.findByText("These dates need Pro")).toBeOnTheScreen();
    expect(app.queryByText(STALE_NOTICE)).not.toBeOnTheScreen();
  });

  test("an open 30-day report is replaced when Pro ends", async () => {
    const { app, refs } = await openReports({ tokens: [{ daysAgo: 20 }] });
    await app.pressElement("radio", "30 days");
    await app.findByText("Tokens per hour");

    await act(() => refs.company.update({ plan: "free" }));

    expect(await app.findByText("These dates need Pro")).toBeOnTheScreen();
  });
});

describe("export", () => {
  test("acceptance check 11: a 7-day export shares a CSV with one row per token and the eight columns", async () => {
    const { app } = await openReports({
      tokens: [
        { label: "B001", daysAgo: 7 },
        { label: "B002", daysAgo: 6, waitSec: 90 },
        { label: "B003", daysAgo: 2, status: "no_show" },
      ],
      prepareCompany: ({ admin, departments }) => issueTokens(admin.client, departments[0].departmentId, 1),
    });
    const { sharedFiles } = app.platform.fileSharing;

    await app.pressElement("radio", "7 days");
    await app.pressButton("Export");

    await waitFor(() => expect(sharedFiles).toHaveLength(1));
    const rows = parse(sharedFiles[0].text, { bom: true, columns: true });
    expect(Object.keys(rows[0]).join()).toBe("label,department,status,issuedAt,calledAt,doneAt,waitSec,staff");
    expect(rows).toMatchObject([
      { label: "B002", department: "Billing", status: "done", waitSec: "90", staff: "Tom Becker" },
      { label: "B003", status: "no_show", doneAt: "" },
      { label: "B001", status: "waiting", calledAt: "", waitSec: "", staff: "" },
    ]);
  });

  test("the sheet stays open after sharing, and states the number of tokens", async () => {
    const { app } = await openReports({ tokens: [{}, {}] });

    await app.pressButton("Export");

    expect(await app.findByText("2 tokens exported")).toBeOnTheScreen();
    expect(app.getByRole("button", { name: "Done" })).toBeOnTheScreen();
  });

  test("a failed export says why, and shares nothing", async () => {
    const fileSharing = createFakeFileSharing({ capacity: 10 });
    const { app } = await openReports({ tokens: [{}], platform: { fileSharing } });

    await app.pressButton("Export");

    expect(await app.findByText(/Free some storage/)).toBeOnTheScreen();
    expect(fileSharing.sharedFiles).toEqual([]);
  });

  test("a double tap shares one file", async () => {
    const { app } = await openReports({ tokens: [{}] });
    const exportButton = await app.findByRole("button", { name: "Export", disabled: false });

    fireEvent.press(exportButton);
    fireEvent.press(exportButton);

    await app.findByText("1 token exported");
    expect(app.platform.fileSharing.sharedFiles).toHaveLength(1);
    expect(app.platform.fileSharing.storedFiles.size).toBe(1);
  });
});

describe("a lost response", () => {
  let proxy;

  beforeEach(async () => {
    proxy = await startFaultProxy();
  });

  afterEach(() => proxy.stopProxy());

  async function openReportsAfterFailedRefresh() {
    const company = await openReports({ tokens: [{}], ports: proxy.ports });
    const { app } = company;
    await app.findByText("Tokens per hour");
    await app.openTab(/Manage/);
    proxy.loseNextResponse("getReport", "reset");
    await app.openTab(/Reports/);
    await app.findByText(STALE_NOTICE);
    return company;
  }

  test("a failed refresh keeps the figures below its notice", async () => {
    const { app } = await openReportsAfterFailedRefresh();

    expect(app.getByText("Busiest: 09:00–10:00 · 1 token")).toBeOnTheScreen();
  });

  test("Refresh on the notice loads the current figures", async () => {
    const { app, admin, departments } = await openReportsAfterFailedRefresh();
    await issueTokens(admin.client, departments[0].departmentId, 2);

    await app.pressButton("Refresh");

    expect(await app.findByText(/^Busiest: \w{3} \d+ \w{3} · 2 tokens$/)).toBeOnTheScreen();
    expect(app.queryByText(STALE_NOTICE)).not.toBeOnTheScreen();
  });

  test("Cancel ends an export that is waiting for a page, and leaves no file", async () => {
    const { app } = await openReports({ tokens: [{}], ports: proxy.ports });
    const { storedFiles, sharedFiles } = app.platform.fileSharing;
    proxy.loseNextResponse("exportReport", "stall");
    await app.pressButton("Export");
    await app.findByText("0 of 1 token");

    await app.pressButton("Cancel");

    await app.waitUntilGone("Export CSV");
    expect({ storedFiles, sharedFiles }).toEqual({ storedFiles: new Set(), sharedFiles: [] });
  });
});
