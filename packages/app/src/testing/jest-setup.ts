import "@shopify/react-native-skia/jestSetup";
import "react-native-gesture-handler/jestSetup";
import "react-native-unistyles/mocks";
import "../i18n/i18next";
import "../styles/unistyles";
import { notifyManager, timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";

import { useDialogQueue } from "../components/ui/dialog-requests";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
// expo-router's test library installs Reanimated's mock, whose shared values lack `get` and `set`.
jest.mock("react-native-reanimated/mock", () =>
  require("./worklet-checks").addWorkletChecks(jest.requireActual("react-native-reanimated"), [
    "useAnimatedReaction",
    "useAnimatedStyle",
    "useDerivedValue",
  ]),
);
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
jest.mock("react-native-gesture-handler", () =>
  require("./worklet-checks").addWorkletChecks(jest.requireActual("react-native-gesture-handler"), [
    "usePanGesture",
  ]),
);
// Metro bundles these packages' source. In their CommonJS builds, worklets capture whole modules.
jest.mock("@gorhom/bottom-sheet", () => jest.requireActual("@gorhom/bottom-sheet/src"));
jest.mock("reanimated-color-picker", () => jest.requireActual("reanimated-color-picker/lib/src"));

// CanvasKit is loaded outside Jest's realm and checks a gradient's colors with `instanceof Array`.
const { Matrix, Shader } = globalThis.CanvasKit;
const { MakeRadialGradient } = Shader;
const CanvasKitArray = Matrix.identity().constructor;
Shader.MakeRadialGradient = (center, radius, colors, ...parameters) =>
  MakeRadialGradient(center, radius, CanvasKitArray.from(colors), ...parameters);

// Hermes has no PluralRules, so i18next uses its built-in English rule on the phone.
delete Intl.PluralRules;

globalThis.requestIdleCallback = (callback) => setTimeout(callback, 0);

// React Query evicts cache entries after five minutes, and those timers would keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

// With the default timer, a query's update would arrive after the `act` scope that caused it.
notifyManager.setScheduler(queueMicrotask);

beforeEach(() => useDialogQueue.setState({ entries: [] }));

// SystemBars updates in an immediate after it unmounts, which must not outlive the environment.
afterAll(() => new Promise((resolve) => setImmediate(resolve)));

configure({ asyncUtilTimeout: 30_000 });
