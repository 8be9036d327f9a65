import { waitFor, within } from "@testing-library/react-native";
import { pairTestDisplay } from "./displayFixtures.js";
import { renderApp } from "./renderApp";

const FLASH_TEST_ID = "call-flash";

export async function waitForBoard(app) {
  await app.findByRole("heading", { name: "Now calling" });
}

/** Pairs a display with a test company and renders it. `settings` override the parameters of `addDisplay`. */
export async function renderDisplay(company, { settings, platform, ports } = {}) {
  const { displayId, customToken } = await pairTestDisplay(company, settings);
  const app = await renderApp({ customToken, platform, ports, settings: { mode: "display" } });
  await waitForBoard(app);
  return { ...app, displayId };
}

/** The accessible labels of the calls on the board, newest first, as in "B001 → Counter 1". */
export function listCalls(app) {
  return app.queryAllByLabelText(/→/).map(({ props }) => props["aria-label"]);
}

export function listFlashingCalls(app) {
  return listCalls(app).filter((label) => within(app.getByLabelText(label)).queryByTestId(FLASH_TEST_ID));
}

export function findFlashingCall(app, label) {
  return waitFor(() => within(app.getByLabelText(label)).getByTestId(FLASH_TEST_ID));
}

/** Sets `Date` wrong by `skewMs` until jest.useRealTimers(). It keeps running, and every timer stays real. */
export function skewDeviceClock(skewMs) {
  const timerNames = ["Timeout", "Interval", "Immediate"].flatMap((name) => [`set${name}`, `clear${name}`]);
  const frameNames = ["requestAnimationFrame", "cancelAnimationFrame"];
  const doNotFake = [...timerNames, ...frameNames, "hrtime", "nextTick", "performance", "queueMicrotask"];
  jest.useFakeTimers({ now: Date.now() + skewMs, advanceTimers: true, doNotFake });
}
