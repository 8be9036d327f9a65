import { randomUUID } from "node:crypto";

function pressButton(page, name) {
  return page.getByRole("button", { name }).last().click();
}

async function captureSheet({ page, capture }, buttonName, stateName, expectedText) {
  await pressButton(page, buttonName);
  await page.getByRole("dialog").getByText(expectedText).first().waitFor();
  await capture(page, stateName);
}

export const scenes = {
  async counter({ createCompany, openDevice, capture }) {
    const company = await createCompany();
    const page = await openDevice({ user: company.staff[0] });
    await page.getByLabel(/^Current token/).waitFor();
    await capture(page, "called");
    await captureSheet({ page, capture }, /^Options for/, "menu", "Call now");
    await captureSheet({ page, capture }, "Cancel token", "cancel", "Keep token");
    await pressButton(page, "Keep token");
    await captureSheet({ page, capture }, "Transfer", "transfer", "keeps its number");
    await pressButton(page, /^Close$/);
    await captureSheet({ page, capture }, "Change counter", "change", "Close counter");
    await pressButton(page, /^Close$/);
    await pressButton(page, "No-show");
    await page.getByText("Recent no-shows").waitFor();
    await capture(page, "idle");
    await pressButton(page, "Call Next");
    await pressButton(page, "Serve");
    await page.getByRole("button", { name: "Done", disabled: false }).waitFor();
    await capture(page, "serving");
  },

  async counterPicker({ createCompany, openDevice, capture }) {
    const company = await createCompany();
    const page = await openDevice({ user: company.admin, settings: { lastTabName: "Counter" } });
    await page.getByText("In use").first().waitFor();
    await capture(page);
    await captureSheet({ page, capture }, /is using it/, "takeover", "Take over");
  },

  async counterOccupied({ createCompany, openDevice, capture }) {
    const company = await createCompany();
    const settings = { lastTabName: "Counter", lastCounterId: company.departments[0].counterIds[0] };
    const page = await openDevice({ user: company.admin, settings });
    await page.getByText("Take over counter").waitFor();
    await capture(page);
  },

  async counterEmpty({ createCompany, openDevice, capture }) {
    const company = await createCompany({ hasActivity: false });
    const [counterId] = company.departments[0].counterIds;
    const page = await openDevice({ user: company.staff[0], settings: { lastCounterId: counterId } });
    await page.getByText("Queue empty").waitFor();
    await capture(page, "closed");
    await company.staff[0].client.callNextToken({ requestId: randomUUID(), counterId });
    await page.getByText("This counter is closed").waitFor({ state: "hidden" });
    await page.context().setOffline(true);
    await page.getByText("You're offline").waitFor();
    await capture(page, "offline");
  },

  async issue({ createCompany, openDevice, capture }) {
    const company = await createCompany();
    const page = await openDevice({ user: company.admin, settings: { lastTabName: "Issue" } });
    await page.getByText("Recent tokens").waitFor();
    await capture(page);
    await page.getByLabel("Customer name").fill("N".repeat(41));
    await pressButton(page, /^Issue .* token$/);
    await page.getByText("Use at most 40 characters.").waitFor();
    await capture(page, "invalid");
    await page.getByLabel("Customer name").fill("");
    await page.route("**/handleQueueAction", (route) => route.abort());
    await captureSheet({ page, capture }, /^Issue .* token$/, "unanswered", "No answer from the server");
    await page.unroute("**/handleQueueAction");
    await captureSheet({ page, capture }, "Try again", "issued", "Token issued");
    await company.refs.company.update({ planExpiresAt: new Date(0) });
    await page.getByRole("dialog").waitFor({ state: "hidden" });
    await page.getByText("Read-only").first().waitFor();
    await capture(page, "read-only");
  },

  async dashboard({ createCompany, openDevice, capture, pairDisplay }) {
    const company = await createCompany();
    const page = await openDevice({ user: company.admin });
    await page.getByText("Get your queue running").waitFor();
    await capture(page, "checklist");
    await pairDisplay(company);
    await page.getByText("Get your queue running").waitFor({ state: "hidden" });
    await capture(page);
    await captureSheet({ page, capture }, /counters open/, "counters", "Closed");
  },

  async newCompany({ createCompany, openDevice, capture }) {
    const company = await createCompany({ plan: "free", departmentCount: 0, hasActivity: false });
    const page = await openDevice({ user: company.admin });
    await page.getByText("Get your queue running").waitFor();
    await capture(page, "dashboard");
    await page.getByRole("tab", { name: "Counter" }).click();
    await page.getByText("No counters yet").waitFor();
    await capture(page, "counter");
    await page.getByRole("tab", { name: "Issue" }).click();
    await page.getByText("No active departments").waitFor();
    await capture(page, "issue");
  },
};
