import path from "node:path";
import { moment } from "../../domain/moment.js";
import { createTestUser } from "../../tests/support/fixtures.js";
import { createTestServer } from "../../tests/support/server.js";
import { LONGEST_PROFILE, USUAL_PROFILE } from "../demo/companyProfiles.js";
import { pairDisplay, seedCompany } from "../demo/seedCompany.js";
import { openDevice, PHONE_VIEWPORT, TV_VIEWPORT } from "../preview/devices.js";

export const PROFILES = { usual: USUAL_PROFILE, longest: LONGEST_PROFILE };

const HANDHELD_VIEWPORTS = [PHONE_VIEWPORT, { width: 320, height: 568 }, { width: 1180, height: 820 }];
const TV_VIEWPORTS = [TV_VIEWPORT, { width: 960, height: 540 }];

// Longer than the app's transitions and its layout after a resize.
const SETTLE_DURATION_MS = 600;

// A zone where it is late morning, so that clocks and charts show opening hours whenever the command runs.
function findDaytimeZone() {
  return moment.tz.names().find((name) => !name.startsWith("Etc/") && moment.tz(name).hour() === 11);
}

/**
 * Runs `scene`, a function that opens devices and captures them. `text` is a key of PROFILES, and `viewports`
 * replaces the default sizes. A failed scene captures its devices as "FAILED" and rethrows.
 */
export async function runScene(scene, { browser, text, viewports, outputDirectory, sceneName }) {
  const server = createTestServer();
  const profile = PROFILES[text];
  const viewportsByPage = new Map();

  async function openSceneDevice({ user, display, isTv = Boolean(display), settings, storage } = {}) {
    const deviceViewports = viewports ?? (isTv ? TV_VIEWPORTS : HANDHELD_VIEWPORTS);
    const page = await openDevice(browser, {
      customToken: user ? await server.auth.createCustomToken(user.userId) : display?.customToken,
      storage: { "device:settings": { mode: display ? "display" : "staff", ...settings }, ...storage },
      viewport: deviceViewports[0],
      onError: (message) => console.warn(`${sceneName} (${text}) page error: ${message.slice(0, 500)}`),
    });
    viewportsByPage.set(page, deviceViewports);
    return page;
  }

  async function capture(page, stateName) {
    const deviceViewports = viewportsByPage.get(page);
    for (const { width, height } of deviceViewports) {
      const fileName = [sceneName, stateName, text, `${width}x${height}`].filter(Boolean).join("-");
      const filePath = path.join(outputDirectory, `${fileName}.png`);
      await page.setViewportSize({ width, height });
      await page.waitForTimeout(SETTLE_DURATION_MS);
      await page.screenshot({ path: filePath });
      console.log(filePath);
    }
    await page.setViewportSize(deviceViewports[0]);
  }

  try {
    await scene({
      profile,
      isLongest: profile === LONGEST_PROFILE,
      createUser: (options) => createTestUser(server, options),
      createCompany: (options) => seedCompany({ profile, timeZone: findDaytimeZone(), ...options }),
      pairDisplay: (company, settings) => pairDisplay(company, { name: profile.displayName, ...settings }),
      openDevice: openSceneDevice,
      capture,
    });
  } catch (error) {
    for (const [index, page] of [...viewportsByPage.keys()].entries()) {
      await page.screenshot({ path: path.join(outputDirectory, `${sceneName}-FAILED-${text}-${index}.png`) });
    }
    throw error;
  } finally {
    await Promise.all([...viewportsByPage.keys()].map((page) => page.context().close()));
  }
}
