import { waitFor } from "@testing-library/react-native";
import { DEFAULT_BRANDING } from "../../domain/branding";
import { DomainError } from "../../domain/DomainError";
import BrandGradient from "../../src/components/BrandGradient";
import DisplayPreview from "../../src/components/display/DisplayPreview";
import ScreenHeader from "../../src/components/ScreenHeader";
import { createTestCompany, readDocument } from "../support/fixtures.js";
import { createSolidImage, encodeDataUrl } from "../support/images.js";
import { renderApp } from "../support/renderApp";

const NAVY = "#1e3a8a";

async function renderBranding(company) {
  const app = await renderApp({ userId: company.admin.userId });
  await app.openTab("Manage");
  await app.pressButton(/^Branding/);
  await app.findByRole("heading", { name: "Branding" });
  return app;
}

async function createBrandedCompany() {
  const company = await createTestCompany();
  const logoUrl = await encodeDataUrl(createSolidImage());
  await company.admin.client.updateBranding({ ...DEFAULT_BRANDING, primaryColor: NAVY, logoUrl });
  return company;
}

async function saveBranding(app) {
  await app.pressButton("Save branding");
  await app.findByText("Branding saved");
}

function readLogo(company) {
  return readDocument(company.refs.branding.doc("logo"));
}

// A color has no role or text to query by.
function getHeaderColor(app) {
  return app.UNSAFE_getAllByType(ScreenHeader).at(-1).findByType(BrandGradient).props.colors.gradient[1];
}

test("a swatch, a typed hex color and the ticket text are saved", async () => {
  const company = await createTestCompany();
  const app = await renderBranding(company);

  await app.pressElement("radio", "Navy");
  await app.typeText("Accent color", "FC0");
  await app.typeText("Ticket footer", "Get well soon");
  await saveBranding(app);

  expect(await readDocument(company.refs.company)).toMatchObject({
    primaryColor: NAVY,
    accentColor: "#ffcc00",
    ticketFooter: "Get well soon",
  });
});

test("the previews follow the form before it is saved, and the header does not", async () => {
  const app = await renderBranding(await createTestCompany());

  await app.pressElement("radio", "Navy");
  await app.typeText("Ticket header", "Open until six");

  expect(await app.findByText("Open until six")).toBeOnTheScreen();
  expect(app.UNSAFE_getByType(DisplayPreview).props.brand.colors.gradient[1]).toBe(NAVY);
  expect(getHeaderColor(app)).toBe(DEFAULT_BRANDING.primaryColor);
});

test("an invalid color is explained beside its field, and the typed text is kept", async () => {
  const app = await renderBranding(await createTestCompany());

  await app.typeText("Primary color", "blue");
  await app.pressButton("Save branding");

  expect(await app.findByText("Enter a color like #14532d.")).toBeOnTheScreen();
  expect(app.getByLabelText("Primary color")).toHaveDisplayValue("blue");
});

test("a picked logo is shown and saved", async () => {
  const company = await createTestCompany();
  const logoUrl = await encodeDataUrl(createSolidImage());
  const app = await renderBranding(company);
  app.platform.imagePicker.pickLogo.mockResolvedValue(logoUrl);

  await app.pressButton("Choose logo");
  expect(await app.findByLabelText("Your logo")).toHaveProp("source", { uri: logoUrl });
  expect(app.getByLabelText("New logo")).toHaveProp("source", { uri: logoUrl });
  await saveBranding(app);

  expect(await readLogo(company)).toMatchObject({ logoUrl });
});

test("cancelling the picker keeps the logo", async () => {
  const company = await createBrandedCompany();
  const app = await renderBranding(company);

  await app.pressButton("Change logo");
  await saveBranding(app);

  expect(await readLogo(company)).not.toBeNull();
});

test("Remove deletes the logo on saving", async () => {
  const company = await createBrandedCompany();
  const app = await renderBranding(company);

  await app.pressButton("Remove logo");
  await saveBranding(app);

  expect(await readLogo(company)).toBeNull();
});

test("a picture that the device cannot convert is explained", async () => {
  const app = await renderBranding(await createTestCompany());
  app.platform.imagePicker.pickLogo.mockRejectedValue(new DomainError("LOGO_INVALID", "cannot be converted"));

  await app.pressButton("Choose logo");

  expect(await app.findByText(/can't be used as a logo/)).toBeOnTheScreen();
});

test("a logo that the server refuses is explained", async () => {
  const app = await renderBranding(await createTestCompany());
  app.platform.imagePicker.pickLogo.mockResolvedValue("data:image/png;base64,AAAA");

  await app.pressButton("Choose logo");
  await app.findByLabelText("Your logo");
  await app.pressButton("Save branding");

  expect(await app.findByText(/can't be used as a logo/)).toBeOnTheScreen();
});

test("leaving with unsaved changes asks first", async () => {
  const app = await renderBranding(await createTestCompany());

  await app.pressElement("radio", "Navy");
  await app.pressButton("Back");

  expect(await app.findByText("Discard your changes?")).toBeOnTheScreen();
});

test("on the Free plan, Branding leads to Plan, which names the limit", async () => {
  const app = await renderBranding(await createTestCompany({ plan: "free" }));

  await app.pressButton("See the Pro plan");

  expect(await app.findByText("Your own logo, colors and ticket text are part of Pro.")).toBeOnTheScreen();
});

test("the header has the brand while Pro runs, loses it at expiry and regains it on renewal", async () => {
  const company = await createBrandedCompany();
  const app = await renderApp({ userId: company.admin.userId });
  await app.findByLabelText("Test Clinic logo");
  expect(getHeaderColor(app)).toBe(NAVY);

  await company.refs.company.update({ planExpiresAt: new Date(1) });
  await waitFor(() => expect(app.queryByLabelText("Test Clinic logo")).not.toBeOnTheScreen());
  expect(getHeaderColor(app)).toBe(DEFAULT_BRANDING.primaryColor);

  await company.refs.company.update({ planExpiresAt: null });
  await app.findByLabelText("Test Clinic logo");
  expect(getHeaderColor(app)).toBe(NAVY);
});
