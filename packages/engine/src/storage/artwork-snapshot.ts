import { z } from "zod";

import { artworkSchema } from "../artwork/artwork";
import { MAX_LAYER_COUNT } from "../artwork/revision";
import { getAllTileIndexes } from "../tiles/tile-grid";
import { getArtworkPath, getTilePath } from "./artwork-paths";
import { ArtworkReader } from "./artwork-reader";
import type { FileStore } from "./file-store";
import { bitmapRecordSchema, layerRecordSchema } from "./records";
import { listReferenceFiles } from "./reference-files";

/** The largest file that the app writes is an incompressible reference image, just over 16 MiB. */
export const MAX_FILE_BYTE_COUNT = 20 * 2 ** 20;

const snapshotFileSchema = z.object({
  path: z.string().regex(/^(tiles|thumbnails|timelapse|reference)\/[\w-]{1,100}\.\w{1,8}$/),
  byteCount: z.int().nonnegative().max(MAX_FILE_BYTE_COUNT),
});

const snapshotFieldsSchema = z.object({
  artwork: artworkSchema,
  layers: z.array(layerRecordSchema.extend(bitmapRecordSchema.shape)).min(1).max(MAX_LAYER_COUNT),
  files: z.array(snapshotFileSchema),
});

/** An artwork's current revision without its history, and the files that it needs. */
export type ArtworkSnapshot = z.infer<typeof snapshotFieldsSchema>;

function isSnapshotConsistent({ artwork, layers, files }: ArtworkSnapshot): boolean {
  const tileCount = getAllTileIndexes(artwork).length;
  const fileSizes = new Map(files.map(({ path, byteCount }) => [path, byteCount]));
  const layerIds = new Set(layers.map(({ id }) => id));
  if (fileSizes.size !== files.length || layerIds.size !== layers.length) return false;
  return layers
    .flatMap(({ tiles }) => tiles)
    .every(
      ([tileIndex, tileId, byteCount]) =>
        tileIndex < tileCount && fileSizes.get(getTilePath(tileId)) === byteCount,
    );
}

export const artworkSnapshotSchema = snapshotFieldsSchema.refine(isSnapshotConsistent, {
  error: "layer ids and file paths must be unique, and each tile must be on the canvas with a file",
  when: ({ issues }) => issues.length === 0,
});

export async function readStoredSnapshot(
  fileStore: FileStore,
  artworkId: string,
): Promise<ArtworkSnapshot> {
  const reader = await ArtworkReader.openDirectory(fileStore, artworkId);
  const { manifest, revision } = await reader.readLatestVersion();
  const { artwork } = manifest;
  const tilePaths = revision.layers.flatMap(({ tiles }) => tiles.map(([, id]) => getTilePath(id)));
  const imagePaths = new Set([artwork.thumbnailPath, ...tilePaths]);
  const imageFiles = [...reader.fileSizes]
    .filter(([path]) => imagePaths.has(path))
    .map(([path, byteCount]) => ({ path, byteCount }));

  const entries = await fileStore.listDirectory(getArtworkPath(artworkId, artwork.timelapsePath));
  const frameFiles = entries
    .map(({ name, byteCount }) => ({ path: `${artwork.timelapsePath}/${name}`, byteCount }))
    .filter((file) => snapshotFileSchema.safeParse(file).success);
  const referenceFiles = (await listReferenceFiles(fileStore, artworkId))
    .slice(0, 1)
    .map(({ path, byteCount }) => ({ path, byteCount }));
  const files = [...imageFiles, ...frameFiles, ...referenceFiles];
  return { artwork, layers: revision.layers, files };
}
