import { act, renderHook } from "@testing-library/react-native";
import { createStore } from "zustand/vanilla";
import { HEARTBEAT_INTERVAL_MS } from "../../domain/displays";
import { useDisplayHeartbeat } from "../../src/hooks/useDisplayHeartbeat";
import { RuntimeContext } from "../../src/hooks/useRuntime";

function renderHeartbeat(recordHeartbeat) {
  const connectionStore = createStore(() => ({ isOnline: true }));
  const runtime = { api: { display: { recordHeartbeat } }, connectionStore };
  const wrapper = ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>;
  renderHook(useDisplayHeartbeat, { wrapper });
  return { setOnline: (isOnline) => act(async () => connectionStore.setState({ isOnline })) };
}

const advanceIntervals = (count) => jest.advanceTimersByTimeAsync(count * HEARTBEAT_INTERVAL_MS);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a heartbeat is sent at the start and after each interval", async () => {
  const recordHeartbeat = jest.fn(async () => {});
  renderHeartbeat(recordHeartbeat);

  await advanceIntervals(3);

  expect(recordHeartbeat).toHaveBeenCalledTimes(4);
});

test("no heartbeat is sent while the previous one is unacknowledged", async () => {
  const recordHeartbeat = jest.fn(() => new Promise(() => {}));
  renderHeartbeat(recordHeartbeat);

  await advanceIntervals(60);

  expect(recordHeartbeat).toHaveBeenCalledTimes(1);
});

test("an hour offline leads to one heartbeat, on reconnecting", async () => {
  const recordHeartbeat = jest.fn(async () => {});
  const { setOnline } = renderHeartbeat(recordHeartbeat);
  await setOnline(false);
  recordHeartbeat.mockClear();

  await advanceIntervals(60);
  await setOnline(true);

  expect(recordHeartbeat).toHaveBeenCalledTimes(1);
});
