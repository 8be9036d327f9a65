import sharp from "sharp";

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 64 64">
  <circle cx="32" cy="32" r="30" fill="#1e3a8a"/>
  <path d="M27 12h10v10h10v10H37v10H27V32H17V22h10z" fill="#fff"/>
  <path d="M15 48q8-6 17 0t17 0" fill="none" stroke="#38bdf8" stroke-width="4" stroke-linecap="round"/>
</svg>`;

const LONGEST_TICKET_TEXT = "Please keep this ticket with you and watch the screens in the main waiting room.";

async function openFromManage(openDevice, company, rowName) {
  const page = await openDevice({ user: company.admin });
  await page.getByRole("tab", { name: "Manage" }).click();
  await page.getByRole("button", { name: rowName }).click();
  return page;
}

async function buyPro(page, outcomeLabel) {
  await page.getByRole("button", { name: /Pro for/ }).click();
  await page.getByRole("button", { name: outcomeLabel }).click();
}

async function pickLogo(page) {
  const buffer = await sharp(Buffer.from(LOGO_SVG)).png().toBuffer();
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose logo" }).click();
  await (await fileChooser).setFiles({ name: "logo.png", mimeType: "image/png", buffer });
  await page.getByRole("button", { name: "Change logo" }).waitFor();
}

export const scenes = {
  async plan({ createCompany, openDevice, capture }) {
    const page = await openFromManage(openDevice, await createCompany({ plan: "free", hasActivity: false }), /^Plan/);
    await page.getByText("Compare plans").waitFor();
    await capture(page, "free");

    await buyPro(page, "Decline the payment");
    await page.getByText("The payment didn't go through").waitFor();
    await capture(page, "declined");

    await buyPro(page, "Pay for 30 days");
    await page.getByText("Callboard Pro").waitFor();
    await capture(page, "pro");
  },

  async purchasesUnavailable({ createCompany, openDevice, capture }) {
    const page = await openDevice({ user: (await createCompany({ plan: "free", hasActivity: false })).admin });
    await page.getByRole("tab", { name: "Manage" }).click();
    await page.evaluate(() => Object.assign(globalThis.preview.platform.billing, { getProduct: async () => null }));
    await page.getByRole("button", { name: /^Plan/ }).click();
    await page.getByText("Compare plans").waitFor();
    await capture(page);
  },

  async expiredPlan({ createCompany, openDevice, capture }) {
    const company = await createCompany({ hasActivity: false });
    await company.refs.company.update({ planExpiresAt: new Date(Date.now() - 60_000) });
    const page = await openFromManage(openDevice, company, /^Branding/);
    await page.getByText("Pro has ended").waitFor();
    await capture(page, "branding");

    await page.getByRole("button", { name: "See the Pro plan" }).click();
    await page.getByText("Compare plans").waitFor();
    await capture(page, "limit");
  },

  async branding({ createCompany, openDevice, capture, isLongest }) {
    const page = await openFromManage(openDevice, await createCompany({ hasActivity: false }), /^Branding/);
    await page.getByRole("button", { name: "Choose logo" }).waitFor();
    await capture(page, "default");

    await page.getByRole("radio", { name: "Navy" }).click();
    await page.getByRole("radio", { name: "Sky" }).click();
    await page.getByLabel("Ticket header").fill(isLongest ? LONGEST_TICKET_TEXT : "Open 8:00 to 18:00");
    await page.getByLabel("Ticket footer").fill(isLongest ? LONGEST_TICKET_TEXT : "Get well soon");
    await pickLogo(page);
    await capture(page, "unsaved");

    await page.getByRole("button", { name: "Save branding" }).click();
    await page.getByText("Branding saved").waitFor();
    await page.getByText("Sample ticket").scrollIntoViewIfNeeded();
    await capture(page, "saved");

    await page.getByLabel("Primary color", { exact: true }).fill("blue");
    await page.getByRole("button", { name: "Save branding" }).click();
    await page.getByText("Enter a color like").waitFor();
    await capture(page, "invalid");
  },
};
