import { MemoryKeyValueStore } from "@filbert/dev/fakes/memory-key-value-store";
import { getBrushPreset } from "@filbert/engine/brush/brush-catalog";
import { beforeEach, expect, test } from "vitest";

import { useEntitlementStore } from "../subscription/entitlement-store";
import { getActiveBrush, updateActiveBrush } from "./active-brush";
import { saveBrushOverride, useBrushOverrideStore } from "./brush-override-store";
import { selectBrush, useBrushSelectionStore } from "./brush-selection-store";

let keyValueStore;

async function loadStores() {
  await useBrushSelectionStore.loadState(keyValueStore);
  await useBrushOverrideStore.loadState(keyValueStore);
}

beforeEach(async () => {
  keyValueStore = new MemoryKeyValueStore();
  useEntitlementStore.setState({ tier: "pro", plan: "monthly" });
  await loadStores();
});

test("each tool remembers its own brush", () => {
  selectBrush("paint", "gouache");
  selectBrush("erase", "charcoal");
  selectBrush("smudge", "sponge");

  const brushIds = ["paint", "erase", "smudge"].map((tool) => getActiveBrush(tool).brush.id);

  expect(brushIds).toEqual(["gouache", "charcoal", "sponge"]);
});

test("each brush keeps its size and opacity across a restart", async () => {
  selectBrush("paint", "gouache");
  updateActiveBrush("paint", { size: 301 });
  updateActiveBrush("paint", { opacity: 0.4 });
  selectBrush("paint", "charcoal");
  updateActiveBrush("paint", { size: 7 });

  await loadStores();
  selectBrush("paint", "gouache");

  expect(getActiveBrush("paint")).toMatchObject({ size: 301, opacity: 0.4 });
});

test("resizing the eraser leaves the same brush's painting size", () => {
  selectBrush("paint", "gouache");
  selectBrush("erase", "gouache");

  updateActiveBrush("erase", { size: 501 });

  expect(getActiveBrush("paint").size).toBe(getBrushPreset("gouache").defaultSize);
});

test.each(["paint", "erase", "smudge"])("%s switches to a free brush when Pro expires", (tool) => {
  selectBrush(tool, "watercolor");

  useEntitlementStore.setState({ tier: "free" });

  expect(getActiveBrush(tool).brush.proOnly).toBe(false);
});

test("a renewal brings back the Pro brush with its override", () => {
  selectBrush("paint", "watercolor");
  saveBrushOverride("watercolor", { ...getBrushPreset("watercolor"), scatter: 0.77 });
  useEntitlementStore.setState({ tier: "free" });

  useEntitlementStore.setState({ tier: "pro" });

  expect(getActiveBrush("paint").brush).toMatchObject({ id: "watercolor", scatter: 0.77 });
});

test("saving the preset's own values removes the override", () => {
  saveBrushOverride("inkPen", { ...getBrushPreset("inkPen"), scatter: 0.77 });

  saveBrushOverride("inkPen", getBrushPreset("inkPen"));

  expect(useBrushOverrideStore.getState().overrides).toEqual([]);
});
