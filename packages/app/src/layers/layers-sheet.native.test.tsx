import { openArtworkEditor } from "@filbert/engine/editor/open-editors";
import { paintRect } from "@filbert/engine/testing/paint-rect";
import { readLayerPixel } from "@filbert/engine/testing/pixels";
import { createTestArtwork } from "@filbert/engine/testing/test-editor";
import { addLayer } from "@filbert/engine/testing/test-layers";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTestServices, renderApp } from "../testing/render-app";

const CANVAS_RECT = { x: 0, y: 0, width: 64, height: 64 };

/** Opens the sheet on an artwork that has `layers` above its first one. The top one is red. */
async function openLayersSheet({ layers = [], isPro = false } = {}) {
  const services = createTestServices();
  if (isPro) services.billing.activatePlan("monthly");
  const { id } = await createTestArtwork(services, CANVAS_RECT);
  const editor = await openArtworkEditor(services, id);
  for (const { name, ...properties } of layers) addLayer(editor, name, properties);
  paintRect(editor, CANVAS_RECT, "red");
  await editor.flush();
  await renderApp({ url: `/artwork/${id}`, services });
  await pressControl("Layers");
  return editor;
}

async function pressControl(name, role = "button") {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

function getLayers(editor) {
  return editor.store.getState().revision.layers;
}

function getLayerNames(editor) {
  return getLayers(editor).map(({ name }) => name);
}

describe("Layers sheet", () => {
  it("reorders a layer with a screen reader action", async () => {
    const editor = await openLayersSheet({ layers: [{ name: "Ink" }] });

    await fireEvent(await screen.findByRole("radio", { name: "Ink" }), "accessibilityAction", {
      nativeEvent: { actionName: "moveDown" },
    });

    expect(getLayerNames(editor)).toEqual(["Ink", "Layer 1"]);
  });

  it("renames a layer", async () => {
    const editor = await openLayersSheet();
    await pressControl("Actions for Layer 1");
    await pressControl("Rename");

    await fireEvent.changeText(await screen.findByDisplayValue("Layer 1"), "線画");
    await pressControl("Save");

    await waitFor(() => expect(getLayerNames(editor)).toEqual(["線画"]));
  });

  it("merges a layer into the one below", async () => {
    const editor = await openLayersSheet({ layers: [{ name: "Ink" }] });
    await pressControl("Actions for Ink");

    await pressControl("Merge down");

    await waitFor(() => expect(getLayerNames(editor)).toEqual(["Layer 1"]));
    expect(readLayerPixel(editor, 5, 5)).toEqual([255, 0, 0, 255]);
  });

  it("disables Merge down and Delete for the only layer", async () => {
    await openLayersSheet();

    await pressControl("Actions for Layer 1");

    expect(screen.getByRole("button", { name: "Merge down" })).toBeDisabled();
    expect(screen.getByRole("button", { name: "Delete" })).toBeDisabled();
  });

  it.each(["Duplicate", "Copy all visible layers"])(
    "%s opens the Paywall at the free limit",
    async (actionName) => {
      const editor = await openLayersSheet({ layers: [{ name: "Flats" }, { name: "Ink" }] });
      await pressControl("Actions for Ink");

      await pressControl(`${actionName}, Pro`);

      expect(await screen.findByText("Filbert Pro")).toBeOnTheScreen();
      expect(getLayers(editor)).toHaveLength(3);
    },
  );

  it("tells a Pro artist that 24 layers is the limit", async () => {
    const layers = Array.from({ length: 23 }, (_, index) => ({ name: `Wash-${index}` }));
    await openLayersSheet({ layers, isPro: true });

    await pressControl("Add layer");

    expect(await screen.findByText(/up to 24 layers/)).toBeOnTheScreen();
  });

  it("makes one undo step of browsing blend modes", async () => {
    const editor = await openLayersSheet({ isPro: true });
    const { revision } = editor.store.getState();
    await pressControl("Blend mode, Normal");

    await pressControl("Multiply", "radio");
    await pressControl("Screen", "radio");

    expect(editor.store.getState().history.undoStack.at(-1)).toBe(revision);
  });

  it("opens the Paywall when a free artist picks a blend mode", async () => {
    const editor = await openLayersSheet();
    await pressControl("Blend mode, Normal, Pro");

    await pressControl("Multiply, Pro", "radio");

    expect(await screen.findByText("Filbert Pro")).toBeOnTheScreen();
    expect(getLayers(editor)[0].blendMode).toBe("normal");
  });

  it("keeps an existing blend mode editable without Pro", async () => {
    const editor = await openLayersSheet({ layers: [{ name: "Shade", blendMode: "multiply" }] });
    await pressControl("Blend mode, Multiply");

    await pressControl("Overlay", "radio");

    expect(getLayers(editor)[1].blendMode).toBe("overlay");
  });
});
