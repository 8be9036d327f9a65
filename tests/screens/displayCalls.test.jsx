import { act, waitFor } from "@testing-library/react-native";
import { disableNetwork } from "firebase/firestore";
import {
  findFlashingCall,
  listCalls,
  listFlashingCalls,
  renderDisplay,
  skewDeviceClock,
  waitForBoard,
} from "../support/displayScreen";
import {
  addMember,
  BILLING_DEPARTMENT,
  callNextToken,
  createTestCompany,
  issueTokens,
  PHARMACY_DEPARTMENT,
} from "../support/fixtures.js";
import { DAY_MS, sendTokenAction } from "../support/queueFixtures.js";
import { interceptTimeouts, restoreTimeouts } from "../support/timeouts";

const THREE_COUNTER_DEPARTMENT = { ...BILLING_DEPARTMENT, counterNames: ["Counter 1", "Counter 2", "Counter 3"] };

/** Issues a token and calls it. Each counter needs a member of its own. */
async function issueAndCall(company, { member = company.admin, departmentIndex = 0, counterIndex = 0 } = {}) {
  const { departmentId, counterIds } = company.departments[departmentIndex];
  await issueTokens(member.client, departmentId, 1);
  return callNextToken(member.client, counterIds[counterIndex]);
}

async function callAndMarkNoShow(company, options) {
  const { tokenId } = await issueAndCall(company, options);
  await sendTokenAction(company.admin, "markNoShow", tokenId);
}

/** Three tokens are called at three counters, each as soon as the previous request has returned. */
async function callThreeTokens(company) {
  const { departmentId, counterIds } = company.departments[0];
  const members = await Promise.all(counterIds.map(() => addMember(company)));
  await issueTokens(company.admin.client, departmentId, 3);
  for (const [index, { client }] of members.entries()) await callNextToken(client, counterIds[index]);
}

/** Makes each call of `mock` last until the returned function ends the oldest one. */
function holdEachCall(mock) {
  const resolvers = [];
  mock.mockImplementation(() => new Promise((resolve) => resolvers.push(resolve)));
  return () => act(async () => resolvers.shift()());
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
  restoreTimeouts();
});

describe("a new call", () => {
  test("acceptance check 4: a paired display flashes B001 → Counter 1 and plays the chime", async () => {
    const company = await createTestCompany();
    const app = await renderDisplay(company);

    await issueAndCall(company);

    await app.findByLabelText("B001 → Counter 1");
    expect(listFlashingCalls(app)).toEqual(["B001 → Counter 1"]);
    await waitFor(() => expect(app.platform.audio.playChime).toHaveBeenCalledTimes(1));
    expect(app.platform.speech.speakText).not.toHaveBeenCalled();
  });

  test("stops flashing by itself, and flashes again on a recall", async () => {
    const company = await createTestCompany();
    const app = await renderDisplay(company);
    const { tokenId } = await issueAndCall(company);
    await findFlashingCall(app, "B001 → Counter 1");
    await waitFor(() => expect(listFlashingCalls(app)).toEqual([]));

    await sendTokenAction(company.admin, "recallToken", tokenId);

    await findFlashingCall(app, "B001 → Counter 1");
    await waitFor(() => expect(app.platform.audio.playChime).toHaveBeenCalledTimes(2));
  });

  test("flashes if it is the first after a reset, which clears the previous day's calls", async () => {
    const company = await createTestCompany();
    await callAndMarkNoShow(company);
    await callAndMarkNoShow(company);
    const app = await renderDisplay(company);
    company.server.clock.advanceTime(DAY_MS);

    await issueAndCall(company, { counterIndex: 1 });

    await findFlashingCall(app, "B001 → Counter 2");
    expect(listCalls(app)).toEqual(["B001 → Counter 2"]);
  });

  test("flashes in a department that was just added, whose earlier calls do not", async () => {
    const company = await createTestCompany({ departments: [BILLING_DEPARTMENT, PHARMACY_DEPARTMENT] });
    const departmentIds = company.departments.map(({ departmentId }) => departmentId);
    const app = await renderDisplay(company, { settings: { departmentIds: departmentIds.slice(0, 1) } });
    await callAndMarkNoShow(company, { departmentIndex: 1 });

    await company.admin.client.updateDisplay({ displayId: app.displayId, departmentIds });
    await issueAndCall(company, { departmentIndex: 1 });

    await findFlashingCall(app, "P002 → Window A");
    expect(listCalls(app)).toEqual(["P002 → Window A", "P001 → Window A"]);
    expect(listFlashingCalls(app)).toEqual(["P002 → Window A"]);
  });

  test.each([3 * DAY_MS, -3 * DAY_MS])("flashes on a device whose clock is off by %d ms", async (skewMs) => {
    const company = await createTestCompany();
    company.server.clock.setTime(jest.getRealSystemTime());
    skewDeviceClock(skewMs);
    const app = await renderDisplay(company);
    const weekday = new Date(jest.getRealSystemTime()).toLocaleDateString("en", { weekday: "long", timeZone: "UTC" });
    await app.findByText(new RegExp(`^${weekday} `));
    company.server.clock.setTime(jest.getRealSystemTime());

    await issueAndCall(company);

    expect(await findFlashingCall(app, "B001 → Counter 1")).toBeOnTheScreen();
  });
});

describe("an old call", () => {
  test("is shown without flash or chime when the display starts", async () => {
    const company = await createTestCompany();
    await issueAndCall(company);

    const app = await renderDisplay(company);

    expect(listCalls(app)).toEqual(["B001 → Counter 1"]);
    expect(listFlashingCalls(app)).toEqual([]);
    expect(app.platform.audio.playChime).not.toHaveBeenCalled();
  });

  test("is not replayed after a restart that brings it for the first time", async () => {
    const company = await createTestCompany();
    const firstApp = await renderDisplay(company);
    await act(() => disableNetwork(firstApp.firebase.db));
    await issueAndCall(company);

    const app = await firstApp.restartApp();

    await waitForBoard(app);
    await app.findByLabelText("B001 → Counter 1");
    expect(listFlashingCalls(app)).toEqual([]);
    expect(app.platform.audio.playChime).not.toHaveBeenCalled();
  });

  test("is not replayed on reconnecting, although the next call flashes", async () => {
    const company = await createTestCompany();
    const app = await renderDisplay(company);
    await act(() => disableNetwork(app.firebase.db));
    act(() => app.platform.network.setConnected(false));
    await callAndMarkNoShow(company);

    act(() => app.platform.network.setConnected(true));
    await app.findByLabelText("B001 → Counter 1");
    await app.waitUntilGone("Reconnecting");
    await issueAndCall(company);

    await findFlashingCall(app, "B002 → Counter 1");
    await waitFor(() => expect(app.platform.audio.playChime).toHaveBeenCalledTimes(1));
    expect(listFlashingCalls(app)).toEqual(["B002 → Counter 1"]);
  });

  test("returns to the last six without a flash when a transfer removes a newer one", async () => {
    const company = await createTestCompany({ departments: [BILLING_DEPARTMENT, PHARMACY_DEPARTMENT] });
    for (let count = 0; count < 6; count += 1) await callAndMarkNoShow(company);
    const { tokenId } = await issueAndCall(company);
    const app = await renderDisplay(company);
    expect(listCalls(app)).toEqual([7, 6, 5, 4, 3, 2].map((number) => `B00${number} → Counter 1`));

    const targetDepartmentId = company.departments[1].departmentId;
    await sendTokenAction(company.admin, "transferToken", tokenId, { targetDepartmentId });

    await app.findByLabelText("B001 → Counter 1");
    expect(listFlashingCalls(app)).toEqual([]);
    expect(app.platform.audio.playChime).not.toHaveBeenCalled();
  });
});

describe("sound", () => {
  test("field scenario 4: three calls flash together, and each chime ends before the next starts", async () => {
    const company = await createTestCompany({ departments: [THREE_COUNTER_DEPARTMENT] });
    const app = await renderDisplay(company);
    const { playChime } = app.platform.audio;
    const endChime = holdEachCall(playChime);
    // The flash and the chime both time out after 5 s, which three calls can take on a loaded machine.
    interceptTimeouts(5000);

    await callThreeTokens(company);

    await findFlashingCall(app, "B003 → Counter 3");
    expect(listFlashingCalls(app)).toEqual(["B003 → Counter 3", "B002 → Counter 2", "B001 → Counter 1"]);
    for (const expectedChimeCount of [1, 2, 3]) {
      expect(playChime).toHaveBeenCalledTimes(expectedChimeCount);
      await endChime();
    }
  });

  test("field scenario 12: overlapping announcements are each spoken whole, after their own chime", async () => {
    const company = await createTestCompany({ departments: [THREE_COUNTER_DEPARTMENT] });
    const app = await renderDisplay(company, { settings: { isSpeechEnabled: true } });
    const { audio, speech } = app.platform;
    const endSpeech = holdEachCall(speech.speakText);

    await callThreeTokens(company);

    await findFlashingCall(app, "B003 → Counter 3");
    for (const [index, digitWord] of ["one", "two", "three"].entries()) {
      expect(audio.playChime).toHaveBeenCalledTimes(index + 1);
      expect(speech.speakText).toHaveBeenLastCalledWith(`B, zero zero ${digitWord}, Counter ${index + 1}`);
      await endSpeech();
    }
  });

  test("field scenario 12: every call still flashes and chimes if speech fails", async () => {
    jest.spyOn(console, "warn").mockImplementation(() => {});
    const company = await createTestCompany({ departments: [THREE_COUNTER_DEPARTMENT] });
    const app = await renderDisplay(company, { settings: { isSpeechEnabled: true } });
    app.platform.speech.speakText.mockRejectedValue(new Error("no speech engine"));

    await callThreeTokens(company);

    await findFlashingCall(app, "B003 → Counter 3");
    await waitFor(() => expect(app.platform.audio.playChime).toHaveBeenCalledTimes(3));
  });
});
