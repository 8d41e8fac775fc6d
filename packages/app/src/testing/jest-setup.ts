import "@shopify/react-native-skia/jestSetup";
import "react-native-gesture-handler/jestSetup";
import "react-native-unistyles/mocks";
import "../i18n/i18next";
import "../styles/unistyles";
import { configure } from "@testing-library/react-native";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
// expo-router's test library installs Reanimated's mock, whose shared values lack `get` and `set`.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));

// SystemBars updates in an immediate after it unmounts, which must not outlive the environment.
afterAll(() => new Promise((resolve) => setImmediate(resolve)));

configure({ asyncUtilTimeout: 30_000 });
