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

// react-native-toast-notifications renders React Native's own SafeAreaView, which warns once in every test file.
const printWarning = console.warn;
console.warn = (...args) => {
  if (!String(args[0]).startsWith("SafeAreaView has been deprecated")) printWarning(...args);
};
