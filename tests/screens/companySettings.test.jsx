import { renderManageRow } from "../support/accountScreens";
import { addMember, createTestCompany, readDocument } from "../support/fixtures.js";

async function renderCompanySettings() {
  const company = await createTestCompany();
  return { company, app: await renderManageRow(company.admin, "Company settings") };
}

test("an admin changes the name, time zone and reset hour", async () => {
  const { app, company } = await renderCompanySettings();
  await app.typeText("Company name", "Riverside Clinic");
  await app.pressButton(/^Time zone/);
  await app.typeText("Search by city", "kathmandu");
  await app.pressElement("radio", /Kathmandu/);
  await app.pressButton(/^New day starts at/);
  await app.pressElement("radio", "04:00");

  await app.pressButton("Save settings");

  await app.findByText("Company settings were saved.");
  expect(await readDocument(company.refs.company)).toMatchObject({
    name: "Riverside Clinic",
    timeZone: "Asia/Kathmandu",
    resetHour: 4,
  });
});

test("a changed reset hour says when it starts to apply", async () => {
  const { app } = await renderCompanySettings();

  await app.pressButton(/^New day starts at/);
  await app.pressElement("radio", "04:00");

  expect(await app.findByText(/The change applies from .* at 00:00\.$/)).toBeOnTheScreen();
});

test("going back with an unsaved name asks first", async () => {
  const { app } = await renderCompanySettings();
  await app.typeText("Company name", "Riverside Clinic");

  await app.pressButton("Back");

  expect(await app.findByText("Discard your changes?")).toBeOnTheScreen();
});

test("a sole member deletes the company after typing its name, and stays signed in", async () => {
  const { app, company } = await renderCompanySettings();
  await app.pressButton("Delete company");
  await app.typeText(/to confirm$/, "Test Clinic");

  await app.pressButton("Delete everything");

  expect(await app.findByRole("button", { name: "Create company" })).toBeOnTheScreen();
  expect(await readDocument(company.refs.company)).toBeNull();
});

test("Delete company is disabled, with the reason, while another member exists", async () => {
  const { app, company } = await renderCompanySettings();

  await addMember(company);

  expect(await app.findByText(/Remove everyone else first/)).toBeOnTheScreen();
  expect(app.getByRole("button", { name: "Delete company" })).toBeDisabled();
});
