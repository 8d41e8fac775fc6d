import { z } from "zod";

import { artworkSchema, canvasSideSchema, idSchema } from "../artwork/artwork";
import { canvasBasisSchema } from "../artwork/canvas-basis";
import { BLEND_MODES, MAX_LAYER_COUNT } from "../artwork/revision";
import type { Size } from "../geometry/rect";
import { guideSchema } from "../guides/guide";
import { getTileCount } from "../tiles/tile-grid";

export const FORMAT_VERSION = 1;

export function areValuesUnique(values: readonly unknown[]): boolean {
  return new Set(values).size === values.length;
}

/** Tile index, tile id, and the byte count and checksum of the tile's file. */
const tileRecordSchema = z.tuple([z.int().nonnegative(), idSchema, z.int().positive(), z.uint32()]);

export const bitmapRecordSchema = z.object({
  tiles: z
    .array(tileRecordSchema)
    .refine((tiles) => areValuesUnique(tiles.map(([tileIndex]) => tileIndex)), {
      error: "tile indexes must be unique",
    }),
});

export const layerRecordSchema = z.object({
  id: idSchema,
  artworkId: idSchema,
  name: z.string(),
  bitmapPath: z.string().regex(/^bitmaps\/[\w-]+\.json$/),
  opacity: z.number().min(0).max(1),
  blendMode: z.enum(BLEND_MODES),
  visible: z.boolean(),
  alphaLock: z.boolean(),
  clipped: z.boolean(),
  reference: z.boolean(),
  assistJobId: z.string().nullable(),
  isFlats: z.boolean().optional(),
  index: z.int().nonnegative(),
});

export const revisionRecordSchema = z.object({
  /** Orders the revisions for a recovery that finds no manifest. */
  savedAt: z.iso.datetime(),
  width: canvasSideSchema,
  height: canvasSideSchema,
  layers: z
    .array(layerRecordSchema)
    .min(1)
    .max(MAX_LAYER_COUNT)
    .refine((layers) => areValuesUnique(layers.map(({ id }) => id)), {
      error: "layer ids must be unique",
    }),
  basis: canvasBasisSchema.optional(),
  guide: guideSchema.optional(),
});

const revisionPathSchema = z.string().regex(/^revisions\/[\w-]+\.json$/);

export const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  savedAt: z.iso.datetime(),
  artwork: artworkSchema,
  activeLayerId: idSchema,
  isThumbnailCurrent: z.boolean(),
  history: z.object({
    undoStack: z.array(revisionPathSchema).readonly(),
    current: revisionPathSchema,
    redoStack: z.array(revisionPathSchema).readonly(),
  }),
});

export type TileRecord = z.infer<typeof tileRecordSchema>;
export type BitmapRecord = z.infer<typeof bitmapRecordSchema>;
export type LayerRecord = z.infer<typeof layerRecordSchema>;
export type RevisionRecord = z.infer<typeof revisionRecordSchema>;
export type Manifest = z.infer<typeof manifestSchema>;

export function isBitmapOnCanvas({ tiles }: BitmapRecord, canvasSize: Size): boolean {
  const tileCount = getTileCount(canvasSize);
  return tiles.every((tile) => tile[0] < tileCount);
}
