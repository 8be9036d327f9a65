import { randomUUID } from "node:crypto";
import { fireEvent, waitFor } from "@testing-library/react-native";
import { FlatList } from "react-native";
import { pairTestDisplay } from "../support/displayFixtures.js";
import { findFlashingCall } from "../support/displayScreen";
import {
  addMember,
  BILLING_DEPARTMENT,
  createTestCompany,
  PHARMACY_DEPARTMENT,
  readDocument,
} from "../support/fixtures.js";
import { renderCounter } from "../support/queueScreens";
import { renderApp } from "../support/renderApp";

const TWO_DEPARTMENTS = [BILLING_DEPARTMENT, PHARMACY_DEPARTMENT];

function listTokenLabels(app) {
  return app.getAllByText(/^B\d+$/).map(({ props }) => props.children);
}

describe("calling", () => {
  test("acceptance check 4: Call Next marks B001 called and a paired display flashes it", async () => {
    const { app, company, readToken } = await renderCounter();
    const display = await renderApp({ customToken: (await pairTestDisplay(company)).customToken });
    await display.findByText("B001");

    await app.pressButton("Call Next");

    expect(await findFlashingCall(display, "B001 → Counter 1")).toBeOnTheScreen();
    expect((await readToken(0)).status).toBe("called");
  });

  test("acceptance check 5: recallCount stops at 3 and the fourth Recall is disabled", async () => {
    const { app, readToken } = await renderCounter();
    await app.pressButton("Call Next");

    for (const name of ["Recall", "Recall 1/3", "Recall 2/3"]) await app.pressButton(name);
    await app.findByRole("button", { name: "Serve", disabled: false });
    const recallButton = await app.findByRole("button", { name: "Recall 3/3" });
    fireEvent.press(recallButton);

    expect(recallButton).toBeDisabled();
    expect((await readToken(0)).recallCount).toBe(3);
  });

  test("acceptance check 6: Done raises the Dashboard's served count and enables Call Next", async () => {
    const { app, company } = await renderCounter({ waitingCount: 2 });
    const dashboard = await renderApp({ userId: company.admin.userId });
    await app.pressButton("Call Next");
    await app.pressButton("Serve");
    await dashboard.findByLabelText("Served today: 0");
    expect(app.getByRole("button", { name: "Call Next" })).toBeDisabled();

    await app.pressButton("Done");

    expect(await dashboard.findByLabelText("Served today: 1")).toBeOnTheScreen();
    expect(await app.findByRole("button", { name: "Call Next", disabled: false })).toBeOnTheScreen();
  });

  test("Call Next gives haptic feedback", async () => {
    const { app } = await renderCounter();

    await app.pressButton("Call Next");

    await waitFor(() => expect(app.platform.haptics.notifySuccess).toHaveBeenCalledTimes(1));
  });

  test("Call Next is disabled while the queue is empty", async () => {
    const { app } = await renderCounter({ waitingCount: 0 });

    expect(app.getByRole("button", { name: "Call Next" })).toBeDisabled();
  });

  test("Call now calls the chosen token ahead of its turn", async () => {
    const { app } = await renderCounter({ waitingCount: 2 });

    await app.pressButton("Options for B002");
    await app.pressButton("Call now");

    expect(await app.findByLabelText("Current token B002")).toBeOnTheScreen();
  });

  test("calling a token scrolls it into view on a phone", async () => {
    const { app } = await renderCounter();
    const scrollToOffset = jest.spyOn(FlatList.prototype, "scrollToOffset");

    await app.pressButton("Call Next");

    await waitFor(() => expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0 }));
    scrollToOffset.mockRestore();
  });

  test("a priority token is listed first, as it is called", async () => {
    const departments = [{ ...BILLING_DEPARTMENT, isPriorityEnabled: true }];
    const { app, staff, departmentId } = await renderCounter({ departments });

    await staff.client.issueToken({ requestId: randomUUID(), departmentId, isPriority: true });

    await waitFor(() => expect(listTokenLabels(app)).toEqual(["B002", "B001"]));
  });
});

describe("other moves", () => {
  test("Transfer sends the current token to the chosen department", async () => {
    const { app, company, readToken } = await renderCounter({ departments: TWO_DEPARTMENTS });
    await app.pressButton("Call Next");

    await app.pressButton("Transfer");
    await app.pressButton("Transfer to Pharmacy");

    await app.findByText("B001 is now waiting in Pharmacy.");
    await waitFor(() => expect(app.queryByLabelText("Current token B001")).not.toBeOnTheScreen());
    expect(await readToken(0)).toMatchObject({ status: "waiting", departmentId: company.departments[1].departmentId });
  });

  test("cancelling a waiting token needs a confirmation", async () => {
    const { app, readToken } = await renderCounter();
    await app.pressButton("Options for B001");
    await app.pressButton("Cancel token");
    await app.findByText("Cancel B001?");
    expect((await readToken(0)).status).toBe("waiting");

    await app.pressButton("Cancel token");

    await app.findByText("Queue empty");
    expect((await readToken(0)).status).toBe("cancelled");
  });

  test("a recent no-show returns to its position in the queue", async () => {
    const { app } = await renderCounter({ waitingCount: 2 });
    await app.pressButton("Call Next");
    await app.pressButton("No-show");
    await app.findByText("Recent no-shows");

    await app.pressButton("Options for B001");
    await app.pressButton("Put back in the queue");

    await app.waitUntilGone("Recent no-shows");
    await waitFor(() => expect(listTokenLabels(app)).toEqual(["B001", "B002"]));
  });
});

describe("choosing a counter", () => {
  test("acceptance check 12: staff with only Billing are offered only the Billing counters", async () => {
    const company = await createTestCompany({ departments: TWO_DEPARTMENTS });
    const staff = await addMember(company, { departmentIds: [company.departments[0].departmentId] });

    const app = await renderApp({ userId: staff.userId });

    await app.findByText("Counter 1");
    expect(app.getByText("Counter 2")).toBeOnTheScreen();
    expect(app.queryByText("Window A")).not.toBeOnTheScreen();
  });

  test("a changed department list takes effect on the open screen", async () => {
    const { app, company, staff } = await renderCounter({ departments: TWO_DEPARTMENTS });

    await company.admin.client.updateMember({
      userId: staff.userId,
      departmentIds: [company.departments[1].departmentId],
    });

    await app.findByText("Window A");
    expect(app.queryByText("B001")).not.toBeOnTheScreen();
  });

  test("a closed counter is remembered after a restart, without being claimed", async () => {
    const company = await createTestCompany();
    const app = await renderApp({ userId: (await addMember(company)).userId });
    await app.pressButton(/^Counter 2/);
    await app.pressButton("Change counter");
    await app.pressButton("Close counter");
    await app.findByText("This counter is closed");

    const restartedApp = await app.restartApp();

    await restartedApp.findByRole("heading", { name: "Counter 2" });
    expect(
      (await readDocument(company.refs.counters.doc(company.departments[0].counterIds[1]))).staffUserId,
    ).toBeNull();
  });

  test("field scenario 3: picking an occupied counter names its holder and offers a takeover with its token", async () => {
    const { app: holderApp, company } = await renderCounter();
    await holderApp.pressButton("Call Next");
    await holderApp.findByLabelText("Current token B001");
    const app = await renderApp({ userId: (await addMember(company, { displayName: "Lena Okafor" })).userId });

    await app.pressButton("Counter 1, Billing. Tom Becker is using it");
    await app.pressButton("Take over");

    expect(await app.findByLabelText("Current token B001")).toBeOnTheScreen();
    await holderApp.findByText("Lena Okafor is using this counter");
  });

  test("a takeover from Change counter replaces that sheet and moves the member", async () => {
    const { app, company, counterIds } = await renderCounter();
    const otherStaff = await addMember(company, { displayName: "Lena Okafor" });
    await otherStaff.client.claimCounter({ counterId: counterIds[1] });
    await app.pressButton("Change counter");

    await app.pressButton("Counter 2, Billing. Lena Okafor is using it");
    await app.findByText("Take over Counter 2?");
    expect(app.queryByText("Close counter", { includeHiddenElements: true })).not.toBeOnTheScreen();
    await app.pressButton("Take over");

    expect(await app.findByRole("heading", { name: "Counter 2" })).toBeOnTheScreen();
  });

  test("a remembered counter that another member holds is not taken over by itself", async () => {
    const { company, counterIds } = await renderCounter();
    const otherStaff = await addMember(company, { displayName: "Lena Okafor" });

    const app = await renderApp({ userId: otherStaff.userId, settings: { lastCounterId: counterIds[0] } });

    await app.findByText("Tom Becker is using this counter");
    expect(app.queryByRole("button", { name: "Call Next" })).not.toBeOnTheScreen();
  });

  test("signing out releases the counter", async () => {
    const { app, company, counterIds } = await renderCounter();
    await app.openTab("Settings");
    await app.pressButton(/Account/);

    await app.pressButton("Sign out");

    await app.findByText("Email me a code");
    expect((await readDocument(company.refs.counters.doc(counterIds[0]))).staffUserId).toBeNull();
  });
});
