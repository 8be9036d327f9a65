import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { callNextToken, issueTokens, readDocument } from "../../../tests/support/fixtures.js";

const USUAL_MESSAGE = "Open until 18:00. Please have your insurance card ready.";
const LONGEST_MESSAGE =
  "We are open Monday to Friday from 08:00 to 18:00 and on Saturday until 13:00. Please have your insurance card ready now.";

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256" viewBox="0 0 64 64">
  <circle cx="32" cy="32" r="30" fill="#1e3a8a"/><path d="M27 15h10v12h12v10H37v12H27V37H15V27h12z" fill="#fff"/>
</svg>`;

// The extremes that an admin can choose: an accent that equals the background, and two light colors.
const COLORS_BY_BRAND_NAME = {
  dark: { primaryColor: "#1e3a8a", accentColor: "#1e3a8a" },
  light: { primaryColor: "#ffff00", accentColor: "#ffffff" },
};

const FLASH_SELECTOR = '[data-testid="call-flash"]';

async function openBoard({ openDevice, pairDisplay, profile }, company, settings) {
  const display = await pairDisplay(company, { name: profile.displayName, ...settings });
  const page = await openDevice({ display, isTv: true });
  await page.getByText("Now calling").waitFor();
  // Holds each pulse at its peak, so that a picture shows it.
  await page.addStyleTag({ content: `${FLASH_SELECTOR} { opacity: 1 !important; }` });
  return { page, displayId: display.displayId };
}

async function recallFirstCounter({ refs, departments, staff }) {
  const counter = await readDocument(refs.counters.doc(departments[0].counterIds[0]));
  await staff[0].client.recallToken({ requestId: randomUUID(), tokenId: counter.currentTokenId });
}

async function openDisplaysScreen(openDevice, company) {
  const page = await openDevice({ user: company.admin, settings: { lastTabName: "Manage" } });
  await page.getByRole("button", { name: /^Displays/ }).click();
  await page.getByRole("button", { name: "Add display" }).waitFor();
  return page;
}

export const scenes = {
  async pairing({ openDevice, capture }) {
    const tvPage = await openDevice({ isTv: true, settings: { mode: "display" } });
    await tvPage.getByText("New code in").waitFor();
    await capture(tvPage, "tv");
    await tvPage.context().setOffline(true);
    await tvPage.getByText("No connection").waitFor();
    await capture(tvPage, "offline");

    const phonePage = await openDevice({ settings: { mode: "display" } });
    await phonePage.getByText("New code in").waitFor();
    await capture(phonePage, "phone");
  },

  async board(scene) {
    const { createCompany, capture, isLongest } = scene;
    const company = await createCompany();
    const { page, displayId } = await openBoard(scene, company);
    const updateDisplay = (settings) => company.admin.client.updateDisplay({ displayId, ...settings });
    await capture(page, "split");

    const message = isLongest ? LONGEST_MESSAGE : USUAL_MESSAGE;
    await updateDisplay({ message });
    await page.getByText(message).waitFor();
    await callNextToken(company.admin.client, company.departments[0].counterIds[1]);
    await recallFirstCounter(company);
    await page.locator(FLASH_SELECTOR).nth(1).waitFor();
    await capture(page, "flashing");

    await updateDisplay({ layout: "calling_only" });
    await page.getByText("Called earlier").waitFor();
    await page.locator(FLASH_SELECTOR).last().waitFor({ state: "detached" });
    await capture(page, "calling-only");

    await page.context().setOffline(true);
    await page.getByText("Reconnecting").waitFor();
    await capture(page, "reconnecting");
    await page.getByText("Connection lost").waitFor({ timeout: 90_000 });
    await capture(page, "connection-lost");
  },

  async branded(scene) {
    const company = await scene.createCompany();
    const logoBuffer = await sharp(Buffer.from(LOGO_SVG)).png().toBuffer();
    const logoUrl = `data:image/png;base64,${logoBuffer.toString("base64")}`;

    for (const [brandName, colors] of Object.entries(COLORS_BY_BRAND_NAME)) {
      await company.admin.client.updateBranding({ ...colors, ticketHeader: "", ticketFooter: "", logoUrl });
      const { page } = await openBoard(scene, company);
      await page.getByRole("img", { name: "Logo" }).first().waitFor();
      await scene.capture(page, brandName);
      await recallFirstCounter(company);
      await page.locator(FLASH_SELECTOR).waitFor();
      await scene.capture(page, `${brandName}-flashing`);
    }
  },

  async firstCall(scene) {
    const { createCompany, capture } = scene;
    const company = await createCompany({ departmentCount: 1, hasActivity: false });
    const { page } = await openBoard(scene, company);
    await capture(page, "welcome");

    await issueTokens(company.admin.client, company.departments[0].departmentId, 30);
    await callNextToken(company.admin.client, company.departments[0].counterIds[0]);
    await page.locator(FLASH_SELECTOR).waitFor();
    await capture(page);

    await page.mouse.move(20, 20);
    await page.mouse.down();
    await page.getByText("Exit display mode").waitFor();
    await page.mouse.up();
    await page.getByLabel("Work email").fill(company.admin.email);
    await capture(page, "exit-email");
    await page.getByRole("button", { name: "Email me a code" }).click();
    await page.getByLabel("6-digit code").waitFor();
    await capture(page, "exit-code");
  },

  async manyDepartments(scene) {
    const company = await scene.createCompany();
    for (const [name, prefix] of [
      ["X-ray", "X"],
      ["Vaccinations", "V"],
      ["Records", "R"],
      ["Dental", "D"],
    ]) {
      const settings = { name, prefix, startNumber: 1, active: true, counterNames: ["Desk"] };
      company.departments.push(await company.admin.client.createDepartment(settings));
    }
    await issueTokens(company.admin.client, company.departments[3].departmentId, 2);
    await scene.pairDisplay(company, { name: "Entrance" });
    const { page } = await openBoard(scene, company);
    await scene.capture(page);

    await company.refs.company.update({ planExpiresAt: new Date(0) });
    await page.getByText("Plan limit reached").waitFor();
    await scene.capture(page, "plan-limit");
  },

  async addDisplay({ createCompany, openDevice, capture }) {
    const page = await openDisplaysScreen(openDevice, await createCompany({ hasActivity: false }));
    await capture(page, "empty");
    await page.getByRole("button", { name: "Add display" }).click();
    await page.getByLabel("Pairing code").fill("K7M2QX");
    await page.getByRole("button", { name: "Pair display" }).click();
    await page.getByText("No display is showing this code").waitFor();
    await capture(page, "wrong-code");
    await page.getByRole("button", { name: "Scan QR code" }).click();
    await page.getByText("The camera didn't start").waitFor();
    await capture(page, "no-camera");
  },

  async displays({ createCompany, openDevice, pairDisplay, capture, profile, isLongest }) {
    const company = await createCompany({ hasActivity: false });
    await pairDisplay(company, { name: profile.displayName, message: isLongest ? LONGEST_MESSAGE : USUAL_MESSAGE });
    const { displayId } = await pairDisplay(company, { name: "Entrance" });
    await company.refs.displays.doc(displayId).update({ lastSeenAt: new Date("2026-09-28T12:00:00Z") });
    const page = await openDisplaysScreen(openDevice, company);
    await capture(page);

    await company.refs.company.update({ planExpiresAt: new Date(0) });
    await page.getByText("Read-only", { exact: true }).waitFor();
    await capture(page, "read-only");
    await page.getByRole("button", { name: `More actions for ${profile.displayName}` }).click();
    await page.getByRole("button", { name: "Edit" }).waitFor();
    await capture(page, "menu");
    await page.getByRole("button", { name: "Edit" }).click();
    await page.getByLabel("Message line").scrollIntoViewIfNeeded();
    await capture(page, "edit");
  },
};
