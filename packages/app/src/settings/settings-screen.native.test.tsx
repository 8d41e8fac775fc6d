import { fireEvent, screen } from "@testing-library/react-native";

import { pressButton } from "../components/ui/testing/press-button";
import { createTestServices, renderApp } from "../testing/render-app";
import {
  isFingerRejected,
  loadSettings,
  recordStylusSeen,
  useSettingsStore,
} from "./settings-store";

async function renderAfterStylusUse() {
  const services = createTestServices();
  await loadSettings(services);
  recordStylusSeen();
  await renderApp({ url: "/settings", services });
}

test("the slider edge is kept across a restart", async () => {
  const services = await renderApp({ url: "/settings" });

  await fireEvent.press(await screen.findByRole("radio", { name: "Right" }));
  await screen.unmount();
  await renderApp({ url: "/settings", services });

  expect(await screen.findByRole("radio", { name: "Right" })).toBeChecked();
});

test("palm rejection reads as active once a stylus was used", async () => {
  await renderAfterStylusUse();

  expect(await screen.findByRole("switch", { name: "Palm rejection" })).toHaveTextContent(/Active/);
});

test("turning palm rejection off lets a finger paint again", async () => {
  await renderAfterStylusUse();

  await fireEvent.press(await screen.findByRole("switch", { name: "Palm rejection" }));

  expect(isFingerRejected(useSettingsStore.getState())).toBe(false);
});

test("a screen reader can raise the pressure sensitivity", async () => {
  await renderApp({ url: "/settings" });
  const slider = await screen.findByRole("adjustable", { name: "Pressure sensitivity" });

  await fireEvent(slider, "accessibilityAction", { nativeEvent: { actionName: "increment" } });

  expect(slider).toHaveAccessibilityValue({ text: "110%" });
});

test("Delete my data starts with the artworks kept", async () => {
  await renderApp({ url: "/settings" });

  await pressButton("Delete my data");

  expect(await screen.findByRole("switch", { name: "Keep my artworks" })).toBeChecked();
});
