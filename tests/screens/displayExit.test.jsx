import { act } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { findFlashingCall, renderDisplay } from "../support/displayScreen";
import { addMember, callNextToken, createTestCompany, issueTokens, readDocuments } from "../support/fixtures.js";
import { waitForSignInCode } from "../support/mailbox.js";
import { interceptTimeouts, restoreTimeouts } from "../support/timeouts";

const PROMPT_TITLE = "Exit display mode";
const FORBIDDEN_MESSAGE = "Only an admin of Test Clinic can exit display mode.";

async function openPrompt(app) {
  act(() => app.platform.screen.pressBackButton());
  await app.findByText(PROMPT_TITLE);
}

async function renderPrompt() {
  const company = await createTestCompany();
  const app = await renderDisplay(company);
  await openPrompt(app);
  return { company, app };
}

async function signInWithEmail(app, email) {
  await app.typeText("Work email", email);
  await app.pressButton("Email me a code");
  await app.typeText("6-digit code", await waitForSignInCode(email));
}

async function expectDisplayToRun(app, { admin, departments }) {
  await issueTokens(admin.client, departments[0].departmentId, 1);
  await callNextToken(admin.client, departments[0].counterIds[0]);
  expect(await findFlashingCall(app, "B001 → Counter 1")).toBeOnTheScreen();
  expect(app.firebase.auth.currentUser.uid).toBe(app.displayId);
}

afterEach(restoreTimeouts);

test("a long press of 3 s on a corner opens the prompt", async () => {
  const app = await renderDisplay(await createTestCompany());
  const longPress = getByGestureTestId("exit-corner-bottomRight");

  act(() => fireGestureHandler(longPress, [{ state: State.BEGAN }, { state: State.ACTIVE }, { state: State.END }]));

  expect(longPress.config.minDurationMs).toBe(3000);
  expect(await app.findByText(PROMPT_TITLE)).toBeOnTheScreen();
});

test("an admin's email code unpairs the device and leaves it signed out on Welcome", async () => {
  const { company, app } = await renderPrompt();

  await signInWithEmail(app, company.admin.email);

  await app.findByRole("button", { name: /Set up as display/ });
  expect(await readDocuments(company.refs.displays)).toEqual([]);
  expect(app.firebase.auth.currentUser).toBeNull();
  expect(app.platform.screen.windowState).toEqual({ isKeptAwake: false, isFullScreenLandscape: false });
});

test("an admin's Google account unpairs the device", async () => {
  const { company, app } = await renderPrompt();
  app.platform.socialSignIn.chooseAccount(company.admin.email);

  await app.pressButton("Continue with Google");

  await app.findByRole("button", { name: /Set up as display/ });
  expect(await readDocuments(company.refs.displays)).toEqual([]);
});

test.each([
  ["staff", addMember],
  ["a disabled admin", (company) => addMember(company, { role: "admin", status: "disabled" })],
  ["another company's admin", async () => (await createTestCompany()).admin],
])("the sign-in of %s is refused and leaves the display running", async (_, createUser) => {
  const { company, app } = await renderPrompt();
  app.platform.socialSignIn.chooseAccount((await createUser(company)).email);

  await app.pressButton("Continue with Google");

  expect(await app.findByText(FORBIDDEN_MESSAGE)).toBeOnTheScreen();
  await expectDisplayToRun(app, company);
});

test("after a staff member's code is refused, an admin can use another email", async () => {
  const { company, app } = await renderPrompt();
  await signInWithEmail(app, (await addMember(company)).email);
  await app.findByText(FORBIDDEN_MESSAGE);

  await app.pressButton("Use another email");
  await signInWithEmail(app, company.admin.email);

  expect(await app.findByRole("button", { name: /Set up as display/ })).toBeOnTheScreen();
});

test("cancelling leaves the display running", async () => {
  const { company, app } = await renderPrompt();

  await app.pressButton("Keep showing the queue");

  expect(app.queryByText(PROMPT_TITLE)).toBeNull();
  await expectDisplayToRun(app, company);
});

test("an abandoned prompt closes after two minutes", async () => {
  const app = await renderDisplay(await createTestCompany());
  const timeoutCallbacks = interceptTimeouts(2 * 60 * 1000);
  await openPrompt(app);

  act(() => timeoutCallbacks.forEach((callback) => callback()));

  expect(app.queryByText(PROMPT_TITLE)).toBeNull();
});

test("offline, the prompt opens and says that signing in needs a connection", async () => {
  const app = await renderDisplay(await createTestCompany());
  act(() => app.platform.network.setConnected(false));

  await openPrompt(app);

  expect(app.getByText(/Signing in needs a connection/)).toBeOnTheScreen();
});
