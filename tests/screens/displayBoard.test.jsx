import { act, waitFor } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { serializeFields } from "../../functions/src/core/documents.js";
import { formatTime } from "../../src/lib/format";
import { pairTestDisplay } from "../support/displayFixtures.js";
import { renderDisplay } from "../support/displayScreen";
import {
  BILLING_DEPARTMENT,
  callNextToken,
  createTestCompany,
  issueTokens,
  PHARMACY_DEPARTMENT,
  readDocument,
} from "../support/fixtures.js";
import { renderApp } from "../support/renderApp";

const TV_WINDOW = { width: 960, height: 540, scale: 2, fontScale: 1 };

const issueBillingTokens = ({ admin, departments }, count, fields) =>
  issueTokens(admin.client, departments[0].departmentId, count, fields);
const listLabels = (app) => app.getAllByText(/^[A-Z]\d{3}$/).map(({ props }) => props.children);

beforeAll(() => Dimensions.set({ window: TV_WINDOW, screen: TV_WINDOW }));
afterEach(() => jest.restoreAllMocks());

describe("content", () => {
  test("before the first call it shows the company, a welcome and the company's local time", async () => {
    const app = await renderDisplay(await createTestCompany({ timeZone: "Asia/Kathmandu" }));

    expect(app.getByRole("heading", { name: "Test Clinic" })).toBeOnTheScreen();
    expect(app.getByRole("heading", { name: "Welcome" })).toBeOnTheScreen();
    await waitFor(() => expect(app.getByText(formatTime(Date.now(), "Asia/Kathmandu"))).toBeOnTheScreen());
  });

  test("the window is kept awake, in landscape and without system bars", async () => {
    const app = await renderDisplay(await createTestCompany());

    expect(app.platform.screen.windowState).toEqual({ isKeptAwake: true, isFullScreenLandscape: true });
  });

  test("waiting labels are in call order, with a priority token first and unmarked", async () => {
    const company = await createTestCompany({ departments: [{ ...BILLING_DEPARTMENT, isPriorityEnabled: true }] });
    await issueBillingTokens(company, 2, { customerName: "Maria Santos" });
    await issueBillingTokens(company, 1, { isPriority: true });

    const app = await renderDisplay(company);

    expect(listLabels(app)).toEqual(["B003", "B001", "B002"]);
    expect(app.queryByText(/priority|Maria/i)).toBeNull();
  });

  test("only the display's own departments are shown", async () => {
    const company = await createTestCompany({ departments: [BILLING_DEPARTMENT, PHARMACY_DEPARTMENT] });
    await issueBillingTokens(company, 1);

    const app = await renderDisplay(company, { settings: { departmentIds: [company.departments[1].departmentId] } });

    expect(app.getByText("Pharmacy")).toBeOnTheScreen();
    expect(app.queryByText(/Billing|B001/)).toBeNull();
  });

  test("the wait estimate appears once the department has an open counter and service times", async () => {
    const company = await createTestCompany();
    const { departmentId, counterIds } = company.departments[0];
    await issueBillingTokens(company, 3);
    const app = await renderDisplay(company);
    expect(app.getByText("3 waiting")).toBeOnTheScreen();

    const queueStats = { openCounterIds: [counterIds[0]], recentServiceSecs: [200, 260, 300, 240, 280] };
    await company.refs.queueStats.doc(departmentId).update(queueStats);

    expect(await app.findByText(/^3 waiting · \d+–\d+ min$/)).toBeOnTheScreen();
  });

  test("a changed layout and message apply without a restart", async () => {
    const company = await createTestCompany();
    const app = await renderDisplay(company);
    expect(app.getByRole("heading", { name: "Waiting" })).toBeOnTheScreen();

    const { displayId } = app;
    await company.admin.client.updateDisplay({ displayId, layout: "calling_only", message: "Open until 18:00" });

    await app.findByText("Open until 18:00");
    expect(app.queryByRole("heading", { name: "Waiting" })).toBeNull();
  });

  test("departments that do not fit rotate in pages", async () => {
    const departments = [..."ABCDE"].map((prefix) => ({ name: `Desk ${prefix}`, prefix, counterNames: ["Counter"] }));
    const app = await renderDisplay(await createTestCompany({ departments }));
    expect(app.queryByText("Desk E")).toBeNull();

    await app.findByText("Desk E");

    expect(app.getByLabelText("Page 2 of 2")).toBeOnTheScreen();
    expect(app.queryByText("Desk A")).toBeNull();
  });

  test("a display whose only department was deleted says so", async () => {
    const company = await createTestCompany();
    const app = await renderDisplay(company);

    await company.admin.client.archiveDepartment(company.departments[0]);

    expect(await app.findByRole("heading", { name: "No departments" })).toBeOnTheScreen();
  });
});

describe("plan", () => {
  test("a second display shows Plan limit reached when Pro expires, and resumes on renewal", async () => {
    const company = await createTestCompany();
    await pairTestDisplay(company);
    const app = await renderDisplay(company);
    const setPlanExpiry = (planExpiresAt) => company.refs.company.update(serializeFields({ planExpiresAt }));

    await setPlanExpiry(Date.now() + 1000);
    await app.findByRole("heading", { name: "Plan limit reached" });
    await setPlanExpiry(null);

    expect(await app.findByRole("heading", { name: "Now calling" })).toBeOnTheScreen();
  });

  test("the first display keeps running without the logo when Pro expires", async () => {
    const company = await createTestCompany();
    await company.refs.branding.doc("logo").set({ logoUrl: "data:image/png;base64,AAAA", printBitmap: null });
    const app = await renderDisplay(company);
    await app.findByRole("img", { name: "Logo" });

    await company.refs.company.update(serializeFields({ planExpiresAt: 0 }));

    await waitFor(() => expect(app.queryByRole("img", { name: "Logo" })).not.toBeOnTheScreen());
    expect(app.getByRole("heading", { name: "Now calling" })).toBeOnTheScreen();
  });
});

describe("faults", () => {
  test("offline it keeps its state with Reconnecting, then Connection lost after 60 s, and recovers", async () => {
    const company = await createTestCompany();
    await issueBillingTokens(company, 1);
    const app = await renderDisplay(company);

    act(() => app.platform.network.setConnected(false));
    await app.findByText("Reconnecting");
    const monotonicClock = performance;
    jest.replaceProperty(globalThis, "performance", { now: () => monotonicClock.now() + 60_000 });
    await app.findByText("Connection lost");
    expect(app.getByText("B001")).toBeOnTheScreen();

    act(() => app.platform.network.setConnected(true));
    await waitFor(() => expect(app.queryByText(/Connection lost|Reconnecting/)).not.toBeOnTheScreen());
  });

  test("the view restarts by itself after a render error", async () => {
    jest.spyOn(console, "error").mockImplementation(() => {});
    const company = await createTestCompany();
    await issueBillingTokens(company, 1);
    const { tokenId } = await callNextToken(company.admin.client, company.departments[0].counterIds[0]);
    const app = await renderDisplay(company);
    const projectionRef = company.refs.displayTokens.doc(tokenId);

    await projectionRef.update({ counterName: null });
    await app.findByText("Back in a moment");
    await projectionRef.update({ counterName: "Counter 1" });

    expect(await app.findByLabelText("B001 → Counter 1")).toBeOnTheScreen();
  });

  test("a heartbeat is written when the display starts", async () => {
    const company = await createTestCompany();
    const { displayId, customToken } = await pairTestDisplay(company);
    const displayRef = company.refs.displays.doc(displayId);
    await displayRef.update(serializeFields({ lastSeenAt: 0 }));

    await renderApp({ customToken });

    await waitFor(async () => expect((await readDocument(displayRef)).lastSeenAt).toBeGreaterThan(0));
  });
});
