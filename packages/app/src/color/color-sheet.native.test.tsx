import { createTestArtwork } from "@filbert/engine/testing/test-editor";
import { fireEvent, screen } from "@testing-library/react-native";

import { pressButton } from "../components/ui/testing/press-button";
import { createTestServices, renderApp } from "../testing/render-app";
import { useColorStore } from "./color-store";
import { usePaletteStore } from "./palette-store";

async function typeHexColor(text) {
  await fireEvent.changeText(screen.getByLabelText("Hex color"), text);
}

beforeEach(async () => {
  const services = createTestServices();
  const { id } = await createTestArtwork(services, { width: 64, height: 64 });
  await renderApp({ url: `/artwork/${id}`, services });
  await pressButton("Color");
});

test("a typed color is kept when the sheet closes without a submit", async () => {
  await typeHexColor(" #fa0 ");

  await pressButton("Close");

  expect(useColorStore.getState()).toMatchObject({
    color: "#ffaa00",
    recentColors: ["#ffaa00", "#000000"],
  });
});

test("invalid hex text shows an error and restores the color from before typing", async () => {
  await typeHexColor("123");
  await typeHexColor("12345");

  await fireEvent(screen.getByLabelText("Hex color"), "submitEditing");

  expect(screen.getByText("Use 3 or 6 hex digits, like #FA0.")).toBeOnTheScreen();
  expect(useColorStore.getState().color).toBe("#000000");
});

test("pressing the previous color swaps it with the current one", async () => {
  await typeHexColor("FFAA00");

  await pressButton("Previous color #000000");

  expect(screen.getByLabelText("Current color #000000")).toBeOnTheScreen();
  expect(screen.getByLabelText("Previous color #FFAA00")).toBeOnTheScreen();
});

test("a hue that is set on black stays on its slider", async () => {
  const slider = screen.getByRole("adjustable", { name: "Hue" });

  await fireEvent(slider, "accessibilityAction", { nativeEvent: { actionName: "increment" } });

  expect(slider).toHaveAccessibilityValue({ text: "18°" });
});

test("editing a palette removes only the pressed color", async () => {
  await pressButton("Palettes");
  await pressButton("New palette");
  await pressButton("Save");
  await typeHexColor("#fa0");
  await pressButton("Add current color");

  await pressButton("Edit palette");
  await pressButton("Remove #000000");

  expect(usePaletteStore.getState().palettes).toMatchObject([{ colors: ["#ffaa00"] }]);
});
