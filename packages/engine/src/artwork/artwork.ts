import { z } from "zod";

import { guideSchema } from "../guides/guide";

export const MIN_CANVAS_SIDE = 64;
export const MAX_CANVAS_SIDE = 4096;
export const MAX_TITLE_LENGTH = 100;

/** Ids become file names, so they contain no separator or dot. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/);

export const canvasSideSchema = z.int().min(MIN_CANVAS_SIDE).max(MAX_CANVAS_SIDE);

/** Paths are relative to the artwork's directory. */
export const artworkSchema = z.object({
  id: idSchema,
  title: z.string().trim().min(1).max(MAX_TITLE_LENGTH),
  width: canvasSideSchema,
  height: canvasSideSchema,
  background: z.enum(["white", "transparent"]),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  thumbnailPath: z.string().regex(/^thumbnails\/[\w-]+\.png$/),
  layerOrder: z.array(idSchema),
  timelapsePath: z.literal("timelapse"),
  strokeCount: z.int().nonnegative(),
  /** Like the size, a copy from the current revision, for duplicates and backups. */
  guide: guideSchema.optional(),
  /** Not part of the revision, because switching it is not an undo step. */
  isGuideSnapEnabled: z.boolean().optional(),
});

export type Artwork = Readonly<z.infer<typeof artworkSchema>>;

export type Background = Artwork["background"];
