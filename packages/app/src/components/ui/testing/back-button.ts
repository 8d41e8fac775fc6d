import { act } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

/** Gives both presets Android's Back button, and returns the function that presses it. */
export function installBackButton() {
  const listeners = new Set();
  jest.replaceProperty(Platform, "OS", "android");
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => act(() => void [...listeners].findLast((listener) => listener()));
}
