import { z } from "zod";

import { artworkSchema } from "../artwork/artwork";
import { MAX_LAYER_COUNT } from "../artwork/revision";
import { getArtworkPath, getTilePath, TIMELAPSE_DIRECTORY } from "./artwork-paths";
import { ArtworkReader } from "./artwork-reader";
import type { FileStore } from "./file-store";
import {
  areValuesUnique,
  bitmapRecordSchema,
  isBitmapOnCanvas,
  layerRecordSchema,
} from "./records";
import { listReferenceFiles } from "./reference-files";

/** The largest file that the app writes is an incompressible reference image, just over 16 MiB. */
export const MAX_FILE_BYTE_COUNT = 20 * 2 ** 20;

const snapshotFileSchema = z.object({
  path: z.string().regex(/^(tiles|thumbnails|timelapse|reference)\/[\w-]{1,100}\.\w{1,8}$/),
  byteCount: z.int().nonnegative().max(MAX_FILE_BYTE_COUNT),
});

export type SnapshotFile = z.infer<typeof snapshotFileSchema>;

export function isSnapshotFile(file: unknown): boolean {
  return snapshotFileSchema.safeParse(file).success;
}

const snapshotFieldsSchema = z.object({
  artwork: artworkSchema,
  layers: z.array(layerRecordSchema.extend(bitmapRecordSchema.shape)).min(1).max(MAX_LAYER_COUNT),
  files: z.array(snapshotFileSchema),
});

/** An artwork's current revision without its history, and the files that it needs. */
export type ArtworkSnapshot = z.infer<typeof snapshotFieldsSchema>;

function isSnapshotConsistent({ artwork, layers, files }: ArtworkSnapshot): boolean {
  const fileSizes = new Map(files.map(({ path, byteCount }) => [path, byteCount]));
  const hasEveryTileFile = layers
    .flatMap(({ tiles }) => tiles)
    .every(([, tileId, byteCount]) => fileSizes.get(getTilePath(tileId)) === byteCount);
  return (
    hasEveryTileFile &&
    fileSizes.size === files.length &&
    areValuesUnique(artwork.layerOrder) &&
    artwork.layerOrder.join() === layers.map(({ id }) => id).join() &&
    layers.every((layer) => isBitmapOnCanvas(layer, artwork))
  );
}

export const artworkSnapshotSchema = snapshotFieldsSchema.refine(isSnapshotConsistent, {
  error: "layers must match layerOrder, and each tile must be on the canvas with one file",
  when: ({ issues }) => issues.length === 0,
});

/** Lists the files that no record refers to: the time-lapse frames and the reference image. */
export async function listOptionalFiles(
  fileStore: FileStore,
  artworkId: string,
): Promise<SnapshotFile[]> {
  const entries = await fileStore.listDirectory(getArtworkPath(artworkId, TIMELAPSE_DIRECTORY));
  const frameFiles = entries
    .map(({ name, byteCount }) => ({ path: `${TIMELAPSE_DIRECTORY}/${name}`, byteCount }))
    .filter(isSnapshotFile);
  const referenceFiles = (await listReferenceFiles(fileStore, artworkId))
    .slice(0, 1)
    .map(({ path, byteCount }) => ({ path, byteCount }));
  return [...frameFiles, ...referenceFiles];
}

export interface StoredSnapshot extends ArtworkSnapshot {
  /** Whether a later version was saved and is damaged. */
  readonly isEarlierVersion: boolean;
}

export async function readStoredSnapshot(
  fileStore: FileStore,
  artworkId: string,
): Promise<StoredSnapshot> {
  const reader = await ArtworkReader.openDirectory(fileStore, artworkId);
  const version = await reader.readLatestVersion();
  const { artwork } = version.manifest;
  const { layers } = version.revision;
  const tilePaths = layers.flatMap(({ tiles }) => tiles.map(([, id]) => getTilePath(id)));
  const imagePaths = new Set([artwork.thumbnailPath, ...tilePaths]);
  const imageFiles = [...reader.fileSizes]
    .filter(([path]) => imagePaths.has(path))
    .map(([path, byteCount]) => ({ path, byteCount }));
  const files = [...imageFiles, ...(await listOptionalFiles(fileStore, artworkId))];
  return { artwork, layers, files, isEarlierVersion: await reader.hasDamagedSuccessor(version) };
}
