import { MemoryKeyValueStore } from "@filbert/dev/fakes/memory-key-value-store";
import { getBrushPreset } from "@filbert/engine/brush/brush-catalog";
import { beforeEach, expect, test } from "vitest";

import { getTunedBrush, saveBrushOverride } from "../brushes/brush-override-store";
import { addPalette, usePaletteStore } from "../color/palette-store";
import { mergeBackupPreferences, readBackupPreferences } from "./backup-preferences";
import { loadPreferences } from "./load-preferences";
import { isFingerRejected, updateSettings, useSettingsStore } from "./settings-store";

const PALETTE = { id: "palette-1", name: "Dusk", colors: ["#112233"] };

let backup;

function loadEmptyPreferences() {
  return loadPreferences({ keyValueStore: new MemoryKeyValueStore(), createId: () => "anon-id" });
}

beforeEach(async () => {
  await loadEmptyPreferences();
  updateSettings({ sliderEdge: "right", stylusSeen: true, stylusOnly: true });
  saveBrushOverride("inkPen", { ...getBrushPreset("inkPen"), scatter: 0.77 });
  addPalette(PALETTE);
  backup = readBackupPreferences();
  await loadEmptyPreferences();
});

test("a backup does not hold the anonymous ID", () => {
  expect(JSON.stringify(backup)).not.toContain("anon-id");
});

test("a new device receives the settings, overrides and palettes", () => {
  mergeBackupPreferences(backup);

  expect(useSettingsStore.getState().sliderEdge).toBe("right");
  expect(getTunedBrush("inkPen").scatter).toBe(0.77);
  expect(usePaletteStore.getState().palettes).toEqual([PALETTE]);
});

test("a device that has seen no stylus still paints with a finger", () => {
  mergeBackupPreferences(backup);

  expect(isFingerRejected(useSettingsStore.getState())).toBe(false);
});

test("a local override is not overwritten", () => {
  saveBrushOverride("inkPen", { ...getBrushPreset("inkPen"), scatter: 0.33 });

  mergeBackupPreferences(backup);

  expect(getTunedBrush("inkPen").scatter).toBe(0.33);
});

test("a local palette is neither overwritten nor duplicated", () => {
  const localPalette = { ...PALETTE, colors: ["#ffffff"] };
  addPalette(localPalette);

  mergeBackupPreferences(backup);

  expect(usePaletteStore.getState().palettes).toEqual([localPalette]);
});
