import "react-native-gesture-handler/jestSetup";
import { configure } from "@testing-library/react-native";
import { setUpTests } from "react-native-reanimated";

setUpTests();

// findBy* and waitFor wait for the emulators, including a cold start of a callable.
configure({ asyncUtilTimeout: 30_000 });

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);

// Real listeners update the app at any moment, which no act() call can enclose. The testing library still turns the
// act environment on around its own renders and events.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
