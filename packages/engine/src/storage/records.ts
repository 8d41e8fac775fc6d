import { z } from "zod";

import { artworkSchema, canvasSideSchema, idSchema } from "../artwork/artwork";
import { canvasBasisSchema } from "../artwork/canvas-basis";
import { BLEND_MODES, MAX_LAYER_COUNT } from "../artwork/revision";
import { guideSchema } from "../guides/guide";

export const FORMAT_VERSION = 1;

/** Tile index, tile id and the size of the tile's file. */
const tileRecordSchema = z.tuple([z.int().nonnegative(), idSchema, z.int().positive()]);

export const bitmapRecordSchema = z.object({ tiles: z.array(tileRecordSchema) });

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
  index: z.int().nonnegative(),
});

export const revisionRecordSchema = z.object({
  width: canvasSideSchema,
  height: canvasSideSchema,
  layers: z.array(layerRecordSchema).min(1).max(MAX_LAYER_COUNT),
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
