import "@shopify/flash-list/jestSetup";
import "react-native-gesture-handler/jestSetup";

import { format } from "node:util";

jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/lib/module/mock"),
);
jest.mock("react-native-reanimated", () => jest.requireActual("react-native-reanimated/mock"));
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
}));
// `App` loads the fonts before the first screen, and screen tests start below `App`.
jest.mock("expo-font", () => ({ ...jest.requireActual("expo-font"), isLoaded: () => true }));

// Its set-up also replaces FlashList with an export that version 2.0.2 lacks.
jest.dontMock("@shopify/flash-list");

let consoleMessages: string[] = [];

beforeEach(() => {
  consoleMessages = [];
  for (const level of ["warn", "error"] as const) {
    jest
      .spyOn(console, level)
      .mockImplementation((...args) => void consoleMessages.push(format(...args)));
  }
});

// A test that expects a warning replaces the spy's implementation.
afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${consoleMessages.join("\n\n")}`);
  }
});
