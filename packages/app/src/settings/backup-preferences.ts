import { brushOverrideSchema } from "@filbert/engine/brush/brush-tuning";
import { z } from "zod";

import { mergeBrushOverrides, useBrushOverrideStore } from "../brushes/brush-override-store";
import { mergePalettes, paletteSchema, usePaletteStore } from "../color/palette-store";
import { settingsSchema, updateSettings, useSettingsStore } from "./settings-store";

/** People share backups, so `anonId` is left out. `stylusSeen` describes a device, not an artist. */
export const backupPreferencesSchema = z.object({
  settings: settingsSchema.pick({
    sliderEdge: true,
    pressureSensitivity: true,
    palmRejection: true,
    stylusOnly: true,
  }),
  brushOverrides: z.array(brushOverrideSchema),
  palettes: z.array(paletteSchema),
});

export type BackupPreferences = z.infer<typeof backupPreferencesSchema>;

export function readBackupPreferences(): BackupPreferences {
  // Parsing drops the settings that the schema does not list.
  return backupPreferencesSchema.parse({
    settings: useSettingsStore.getState(),
    brushOverrides: useBrushOverrideStore.getState().overrides,
    palettes: usePaletteStore.getState().palettes,
  });
}

/** Applies the settings of a backup, and adds the overrides and palettes that this device lacks. */
export function mergeBackupPreferences({
  settings,
  brushOverrides,
  palettes,
}: BackupPreferences): void {
  const { palmRejection, stylusOnly, ...otherSettings } = settings;
  updateSettings(otherSettings);
  // Without a stylus, these two could leave the artist unable to paint.
  if (useSettingsStore.getState().stylusSeen) updateSettings({ palmRejection, stylusOnly });
  mergeBrushOverrides(brushOverrides);
  mergePalettes(palettes);
}
