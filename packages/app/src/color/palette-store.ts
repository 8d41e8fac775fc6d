import { z } from "zod";

import { createPersistedStore } from "../state/persisted-store";
import { hexColorSchema } from "./hex-color";

export const paletteSchema = z.object({
  id: z.string(),
  name: z.string(),
  colors: z.array(hexColorSchema),
});

export type Palette = z.infer<typeof paletteSchema>;

export const usePaletteStore = createPersistedStore<{ palettes: Palette[] }>({
  key: "palettes",
  schema: z.object({ palettes: z.array(paletteSchema) }),
  initialState: { palettes: [] },
});

export function addPalette(palette: Palette): void {
  usePaletteStore.setState(({ palettes }) => ({ palettes: [palette, ...palettes] }));
}

export function deletePalette(paletteId: string): void {
  usePaletteStore.setState(({ palettes }) => ({
    palettes: palettes.filter(({ id }) => id !== paletteId),
  }));
}

export function renamePalette(paletteId: string, name: string): void {
  updatePalette(paletteId, (palette) => ({ ...palette, name }));
}

export function addPaletteColor(paletteId: string, color: string): void {
  updatePalette(paletteId, (palette) => ({
    ...palette,
    colors: [...new Set([...palette.colors, color])],
  }));
}

export function removePaletteColor(paletteId: string, color: string): void {
  updatePalette(paletteId, (palette) => ({
    ...palette,
    colors: palette.colors.filter((otherColor) => otherColor !== color),
  }));
}

/** Appends each of `importedPalettes` whose id is new. */
export function mergePalettes(importedPalettes: readonly Palette[]): void {
  const palettesById = new Map<string, Palette>();
  for (const palette of [...usePaletteStore.getState().palettes, ...importedPalettes]) {
    if (!palettesById.has(palette.id)) palettesById.set(palette.id, palette);
  }
  usePaletteStore.setState({ palettes: [...palettesById.values()] });
}

function updatePalette(paletteId: string, getUpdatedPalette: (palette: Palette) => Palette): void {
  usePaletteStore.setState(({ palettes }) => ({
    palettes: palettes.map((palette) =>
      palette.id === paletteId ? getUpdatedPalette(palette) : palette,
    ),
  }));
}
