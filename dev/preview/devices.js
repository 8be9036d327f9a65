import { chromium } from "playwright-core";
import { findChromium } from "../commands/prerequisites.js";
import { PREVIEW_URL } from "../settings.js";

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const TV_VIEWPORT = { width: 1920, height: 1080 };

const CHROMIUM_FLAGS = [
  "--autoplay-policy=no-user-gesture-required",
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-sync",
];

// The first request waits for Metro to build the bundle.
const LOAD_TIMEOUT_MS = 300_000;
// An action may wait for a cold start of a callable.
const ACTION_TIMEOUT_MS = 30_000;

export function launchBrowser(extraFlags = []) {
  // runCommand handles the signals, and Playwright ends the browser when the process exits.
  const signalOptions = { handleSIGHUP: false, handleSIGINT: false, handleSIGTERM: false };
  return chromium.launch({
    executablePath: findChromium(),
    args: [...CHROMIUM_FLAGS, ...extraFlags],
    ...signalOptions,
  });
}

async function loadPreview(page) {
  const [bundleResponse] = await Promise.all([
    page.waitForResponse(/index\.bundle/, { timeout: LOAD_TIMEOUT_MS }),
    page.goto(PREVIEW_URL, { timeout: LOAD_TIMEOUT_MS }),
  ]);
  if (!bundleResponse.ok()) {
    const { message } = await (await fetch(bundleResponse.url())).json();
    throw new Error(`Metro could not build the preview: ${message}`);
  }
}

/**
 * Opens the preview as a new device and returns its Playwright page. `storage` maps keys of the device's storage to
 * their initial values, `customToken` signs the device in, and `onError` receives each error that the page reports.
 */
export async function openDevice(browser, { customToken, storage = {}, onError, ...contextOptions } = {}) {
  const localStorage = Object.entries(storage).map(([key, value]) => ({
    name: `default/${key}`,
    value: JSON.stringify(value),
  }));
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    storageState: { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] },
    ...contextOptions,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // Intercepts Metro's sockets, so that a source edit does not reload the page.
  await context.routeWebSocket(/./, () => {});

  const page = await context.newPage();
  page.on("pageerror", (error) => onError?.(error.stack ?? error.message));
  page.on("console", (message) => message.type() === "error" && onError?.(message.text()));
  await loadPreview(page);
  if (customToken) await page.evaluate((token) => globalThis.preview.signIn(token), customToken);
  return page;
}
