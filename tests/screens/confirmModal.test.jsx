import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { NavigationContainer } from "@react-navigation/native";
import ConfirmModal from "../../src/components/ConfirmModal";
import { DOUBLE_TAP_INTERVAL_MS } from "../../src/hooks/useDoubleTapGuard";

jest.mock("../../src/hooks/useSession", () => ({ useSession: () => ({}) }));

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

test.each([
  [DOUBLE_TAP_INTERVAL_MS - 1, 0],
  [DOUBLE_TAP_INTERVAL_MS, 1],
])("a press %i ms after the confirmation opens confirms %i times", async (delayMs, expectedCount) => {
  const onConfirm = jest.fn();
  render(
    <SafeAreaProvider>
      <NavigationContainer>
        <ConfirmModal
          isVisible
          title="Close the queue?"
          confirmLabel="Close queue"
          onConfirm={onConfirm}
          onClose={jest.fn()}
        />
      </NavigationContainer>
    </SafeAreaProvider>,
  );
  await act(() => jest.advanceTimersByTimeAsync(delayMs));

  fireEvent.press(screen.getByRole("button", { name: "Close queue" }));

  expect(onConfirm).toHaveBeenCalledTimes(expectedCount);
});
