import { getBrushPreset } from "@filbert/engine/brush/brush-catalog";
import { createTestArtwork } from "@filbert/engine/testing/test-editor";
import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";

import { pressButton } from "../components/ui/testing/press-button";
import { createTestServices, renderApp } from "../testing/render-app";
import { getActiveBrush } from "./active-brush";

let services;

async function raiseScatter() {
  const slider = screen.getByRole("adjustable", { name: "Scatter" });
  await fireEvent(slider, "accessibilityAction", { nativeEvent: { actionName: "increment" } });
}

beforeEach(async () => {
  services = createTestServices();
  services.billing.activatePlan("monthly");
  const { id } = await createTestArtwork(services, { width: 64, height: 64 });
  await renderApp({ url: `/artwork/${id}`, services });
  await pressButton("Brush");
});

test("a row shows a rendered stroke once its width is known", async () => {
  const row = within(screen.getByRole("radio", { name: "Fine liner" }));

  await fireEvent(row.getByTestId("stroke-sample").parent, "layout", {
    nativeEvent: { layout: { width: 120 } },
  });

  await waitFor(() =>
    expect(row.getByTestId("stroke-sample")).toHaveProp("source", [
      { uri: expect.stringMatching(/^data:image\/png;base64,/) },
    ]),
  );
});

test("a long press opens the editor of that brush", async () => {
  await fireEvent(screen.getByRole("radio", { name: "Fine liner" }), "longPress");

  expect(screen.getByRole("heading", { name: "Fine liner" })).toBeOnTheScreen();
});

test("one press on a recent brush selects it", async () => {
  await fireEvent.press(screen.getByRole("tab", { name: "Texture" }));
  await fireEvent.press(screen.getByRole("radio", { name: "Charcoal" }));

  await pressButton("Ink pen");

  expect(getActiveBrush("paint").brush.id).toBe("inkPen");
});

test("discarded changes do not reach the brush", async () => {
  await pressButton("Edit Ink pen");
  await raiseScatter();

  await pressButton("Back");
  await pressButton("Discard");

  expect(getActiveBrush("paint").brush).toEqual(getBrushPreset("inkPen"));
});

test("declining to discard keeps the changes in the editor", async () => {
  await pressButton("Edit Ink pen");
  await raiseScatter();

  await pressButton("Close");
  await pressButton("Keep editing");
  await pressButton("Save");

  expect(getActiveBrush("paint").brush.scatter).toBeGreaterThan(getBrushPreset("inkPen").scatter);
});

test("a confirmed Reset removes a saved override", async () => {
  await pressButton("Edit Ink pen");
  await raiseScatter();
  await pressButton("Save");
  await pressButton("Edit Ink pen");

  await pressButton("Reset");
  await screen.findByText("Reset Ink pen?");
  await pressButton("Reset");

  await waitFor(() => expect(getActiveBrush("paint").brush).toEqual(getBrushPreset("inkPen")));
});

test("an expired subscription replaces the Pro brushes with an offer to renew", async () => {
  await act(() => services.billing.expirePlan());

  expect(await screen.findByRole("button", { name: /^Renew Pro/ })).toBeOnTheScreen();
  expect(screen.queryByText("Brush pen")).not.toBeOnTheScreen();
});
