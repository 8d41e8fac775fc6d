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

configure({ asyncUtilTimeout: 30_000 });
