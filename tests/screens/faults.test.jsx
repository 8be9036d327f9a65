import { setTimeout as delay } from "node:timers/promises";
import { waitFor } from "@testing-library/react-native";
import { findFlashingCall, listFlashingCalls, renderDisplay, skewDeviceClock } from "../support/displayScreen";
import { startFaultProxy } from "../support/faultProxy.js";
import { addMember, callNextToken, createTestCompany, issueTokens, readDocuments } from "../support/fixtures.js";
import { DAY_MS } from "../support/queueFixtures.js";
import { issueOnScreen, renderCounter, renderIssueScreen } from "../support/queueScreens";
import { createTestServer } from "../support/server.js";

const OFFLINE_BANNER = "You're offline. Reconnecting…";
// Dropped packets are noticed by the next probe: up to 15 s until it starts, and 8 s until it times out.
const STALL_DETECTION_OPTIONS = { timeout: 60_000 };
const ANDROID_REQUESTS_PER_HOST = 5;
// Long enough for more polls than that.
const POLLING_DURATION_MS = 15_000;

let proxy;

beforeEach(async () => {
  proxy = await startFaultProxy();
});

afterEach(async () => {
  jest.useRealTimers();
  await proxy.stopProxy();
});

async function renderIssueBehindProxy() {
  const company = await createTestCompany();
  const app = await renderIssueScreen(company.admin, { ports: proxy.ports });
  await app.findByRole("button", { name: "Issue Billing token", disabled: false });
  return { app, company };
}

async function issueAndCall(company, counterIndex = 0) {
  const [{ departmentId, counterIds }] = company.departments;
  const { client } = await addMember(company);
  await issueTokens(client, departmentId, 1);
  return callNextToken(client, counterIds[counterIndex]);
}

describe("a staff device", () => {
  test("acceptance check 9: offline, Issue is disabled and the banner shows; reconnecting restores both", async () => {
    const { app } = await renderIssueBehindProxy();

    proxy.cutConnections();
    app.platform.network.setConnected(false);
    await app.findByText(OFFLINE_BANNER);
    expect(app.getByRole("button", { name: "Issue Billing token" })).toBeDisabled();

    proxy.restoreConnections();
    app.platform.network.setConnected(true);
    await app.waitUntilGone(OFFLINE_BANNER);
    expect(await issueOnScreen(app)).toBe("B001");
  });

  test("disables Call Next while the server is unreachable over a connected network", async () => {
    const { app } = await renderCounter({ appOptions: { ports: proxy.ports } });

    proxy.cutConnections();
    await app.findByText(OFFLINE_BANNER);
    expect(app.getByRole("button", { name: "Call Next" })).toBeDisabled();

    proxy.restoreConnections();
    await app.pressButton("Call Next");
    expect(await app.findByLabelText("Current token B001")).toBeOnTheScreen();
  });

  test.each(["reset", "stall"])("issues one token and shows it when the response is lost by %s", async (type) => {
    const { app, company } = await renderIssueBehindProxy();
    proxy.loseNextResponse("issueToken", type);

    const label = await issueOnScreen(app);

    expect(label).toBe("B001");
    expect(await readDocuments(company.refs.tokens)).toHaveLength(1);
  });

  test("calls one token, with no error, when the response to Call Next is lost", async () => {
    const { app, readToken } = await renderCounter({ waitingCount: 2, appOptions: { ports: proxy.ports } });
    proxy.loseNextResponse("callNextToken", "reset");

    await app.pressButton("Call Next");

    await waitFor(() => expect(app.platform.haptics.notifySuccess).toHaveBeenCalled());
    expect([(await readToken(0)).status, (await readToken(1)).status]).toEqual(["called", "waiting"]);
  });

  test("keeps the typed name and says so when no attempt is answered", async () => {
    const { app } = await renderIssueBehindProxy();
    await app.typeText("Customer name", "Maria Lopez");

    await app.pressButton("Issue Billing token");
    proxy.cutConnections();

    await app.findByRole("heading", { name: "No answer from the server" });
    await app.pressButton("Close");
    expect(app.getByLabelText("Customer name")).toHaveDisplayValue("Maria Lopez");
  });

  test("Try again shows the token that an unanswered request issued, without issuing another", async () => {
    const { app, company } = await renderIssueBehindProxy();
    proxy.loseNextResponse("issueToken", "stall");
    await app.pressButton("Issue Billing token");
    await app.findByText("1 waiting");
    proxy.cutConnections();
    await app.findByRole("heading", { name: "No answer from the server" });
    proxy.restoreConnections();

    await app.pressButton("Try again");

    expect(await app.findByLabelText("Issued token B001")).toBeOnTheScreen();
    expect(await readDocuments(company.refs.tokens)).toHaveLength(1);
  });

  test.each(["cutConnections", "stallConnections"])(
    "starts with its session and last state after %s",
    async (fault) => {
      const { app } = await renderCounter({ appOptions: { ports: proxy.ports } });
      proxy[fault]();

      const restartedApp = await app.restartApp();

      await restartedApp.findByText(OFFLINE_BANNER);
      expect(restartedApp.getByText("B001")).toBeOnTheScreen();
      expect(restartedApp.getByRole("heading", { name: "Counter 1" })).toBeOnTheScreen();
    },
  );

  test("works again without a sign-in after a start offline", async () => {
    const { app } = await renderCounter({ appOptions: { ports: proxy.ports } });
    proxy.cutConnections();
    const restartedApp = await app.restartApp();
    await restartedApp.findByText(OFFLINE_BANNER);

    proxy.restoreConnections();
    await restartedApp.pressButton("Call Next");

    expect(await restartedApp.findByLabelText("Current token B001")).toBeOnTheScreen();
  });

  test("forgets saved customer data on signing out", async () => {
    const { app, staff, departmentId } = await renderCounter();
    const readStorage = () => [...app.platform.storage.values.values()].join();
    await issueTokens(staff.client, departmentId, 1, { customerName: "Maria Lopez" });
    await waitFor(() => expect(readStorage()).toContain("Maria Lopez"));

    await app.openTab("Settings");
    await app.pressButton(/Account/);
    await app.pressButton("Sign out");
    await app.findByText("Email me a code");
    await app.stopApp();

    expect(readStorage()).not.toContain("Maria Lopez");
  });

  test("shows the true wait when its clock is three hours ahead", async () => {
    const { app } = await renderCounter();
    skewDeviceClock(3 * 60 * 60 * 1000);

    const restartedApp = await app.restartApp();

    expect(await restartedApp.findByText("Just now")).toBeOnTheScreen();
  });
});

describe("a display", () => {
  test.each(["cutConnections", "stallConnections"])("shows Reconnecting after %s, then catches up", async (fault) => {
    const company = await createTestCompany();
    await issueAndCall(company);
    const app = await renderDisplay(company, { ports: proxy.ports });
    await app.findByLabelText("B001 → Counter 1");

    proxy[fault]();
    await app.findByText("Reconnecting", {}, STALL_DETECTION_OPTIONS);
    await issueAndCall(company, 1);
    expect(app.getByLabelText("B001 → Counter 1")).toBeOnTheScreen();
    proxy.restoreConnections();

    await app.findByLabelText("B002 → Counter 2");
    await app.waitUntilGone("Reconnecting");
  });

  test("leaves no stalled requests that could use up the system's connections", async () => {
    const app = await renderDisplay(await createTestCompany(), { ports: proxy.ports });
    proxy.stallConnections();
    app.platform.network.setConnected(false);
    app.platform.network.setConnected(true);

    await delay(POLLING_DURATION_MS);

    expect(proxy.countConnections("functions")).toBeLessThan(ANDROID_REQUESTS_PER_HOST);
  });

  test("shows its last state after a restart without a connection, and replays nothing", async () => {
    const company = await createTestCompany();
    await issueAndCall(company);
    const app = await renderDisplay(company, { ports: proxy.ports });
    await app.findByLabelText("B001 → Counter 1");
    proxy.cutConnections();

    const restartedApp = await app.restartApp();

    await restartedApp.findByText("Reconnecting");
    expect(restartedApp.getByLabelText("B001 → Counter 1")).toBeOnTheScreen();
    expect(listFlashingCalls(restartedApp)).toEqual([]);
  });

  test("field scenario 6: flashes the next call after two resets and an ID token refresh", async () => {
    const server = createTestServer({ nowMs: Date.now() - 2 * DAY_MS });
    const company = await createTestCompany({ server });
    const app = await renderDisplay(company);

    server.clock.advanceTime(DAY_MS);
    await company.admin.client.releaseOwnCounter();
    await app.firebase.auth.currentUser.getIdToken(true);
    server.clock.setTime(undefined);
    await issueAndCall(company);

    expect(await findFlashingCall(app, "B001 → Counter 1")).toBeOnTheScreen();
  });
});
