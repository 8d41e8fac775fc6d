// The files in version-1 were written by the first release. Never regenerate them.
import { readFileSync } from "node:fs";

import { MemoryKeyValueStore } from "@filbert/dev/fakes/memory-key-value-store";
import { restoreArchive } from "@filbert/engine/backup/testing/test-gallery";
import { createTestHost } from "@filbert/engine/testing/test-editor";
import { expect, test } from "vitest";

import { useAssistStore } from "../assist/assist-store";
import { useBrushOverrideStore } from "../brushes/brush-override-store";
import { useBrushSelectionStore } from "../brushes/brush-selection-store";
import { useCanvasPreferences } from "../canvas/canvas-preferences";
import { useColorStore } from "../color/color-store";
import { usePaletteStore } from "../color/palette-store";
import { useGallerySortStore } from "../gallery/gallery-sort";
import { backupPreferencesSchema } from "../settings/backup-preferences";
import { useSettingsStore } from "../settings/settings-store";
import { useEntitlementStore } from "../subscription/entitlement-store";
import { useToolPreferences } from "../tools/tool-preferences";
import storedItems from "./version-1/key-value-store.json";

test.each([
  ["assist", useAssistStore],
  ["brush-overrides", useBrushOverrideStore],
  ["brush-selection", useBrushSelectionStore],
  ["canvas", useCanvasPreferences],
  ["color", useColorStore],
  ["entitlement", useEntitlementStore],
  ["gallery-sort", useGallerySortStore],
  ["palettes", usePaletteStore],
  ["settings", useSettingsStore],
  ["tools", useToolPreferences],
])("the version 1 item %s loads with all its values", async (key, store) => {
  const keyValueStore = new MemoryKeyValueStore();
  await keyValueStore.setItem(key, JSON.stringify(storedItems[key]));

  await store.loadState(keyValueStore);

  expect(store.getState()).toMatchObject(storedItems[key].state);
});

test("a version 1 backup has its settings, brush overrides and palettes", async () => {
  const archive = new Uint8Array(readFileSync(new URL("version-1/backup.zip", import.meta.url)));

  const { preferences } = await restoreArchive(archive, createTestHost(null), {
    preferencesSchema: backupPreferencesSchema,
  });

  expect(preferences).toMatchObject({
    settings: {
      sliderEdge: "right",
      pressureSensitivity: 0.75,
      palmRejection: false,
      stylusOnly: true,
    },
    brushOverrides: storedItems["brush-overrides"].state.overrides,
    palettes: storedItems.palettes.state.palettes,
  });
});
