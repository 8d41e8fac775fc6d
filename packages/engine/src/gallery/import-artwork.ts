import type { Artwork } from "../artwork/artwork";
import { isLayerHidden, type Layer } from "../artwork/revision";
import type { EngineHost } from "../editor/engine-host";
import { ThumbnailWriter } from "../editor/thumbnail";
import { createHistory } from "../history/history";
import { getArtworkPath, getManifestPath } from "../storage/artwork-paths";
import { ArtworkStorage } from "../storage/artwork-storage";
import { discardArtwork, publishArtwork } from "../storage/staging";
import {
  getSubtaskOptions,
  processInSlices,
  type TaskOptions,
  throwIfCanceled,
} from "../tasks/task";
import { TileCache } from "../tiles/tile-cache";
import { stageBlankArtwork } from "./gallery";

/** The share of the progress that building the layers takes. Writing their tiles takes the rest. */
const BUILD_FRACTION = 0.5;

/** Replaces the layers and thumbnail of `blankArtwork`, with no undo step. */
async function saveLayers(
  host: EngineHost,
  tileCache: TileCache,
  blankArtwork: Artwork,
  layers: readonly Layer[],
): Promise<Artwork> {
  const revision = { width: blankArtwork.width, height: blankArtwork.height, layers };
  const thumbnailWriter = new ThumbnailWriter(host, tileCache, blankArtwork);
  const thumbnailPath = await thumbnailWriter
    .writeThumbnail(revision)
    .finally(() => thumbnailWriter.dispose());
  const artwork = { ...blankArtwork, thumbnailPath, layerOrder: layers.map(({ id }) => id) };
  const activeLayer = layers.findLast(({ id }) => !isLayerHidden(revision, id)) ?? layers.at(-1);
  const storage = new ArtworkStorage(host, artwork.id, tileCache);
  await storage.saveState({
    ...(await storage.loadState()),
    artwork,
    activeLayerId: activeLayer?.id ?? "",
    isThumbnailCurrent: true,
    history: createHistory(revision),
  });
  // Opening must never fall back to the blank version.
  await host.fileStore.deletePath(getArtworkPath(artwork.id, getManifestPath(1)));
  return artwork;
}

/**
 * Adds an artwork with the layers that `buildLayers` returns, bottom first. Their tiles must be in
 * the cache that it receives. A failure or cancellation leaves the gallery unchanged.
 */
export async function importArtwork(
  host: EngineHost,
  properties: Pick<Artwork, "title" | "width" | "height" | "background">,
  buildLayers: (tileCache: TileCache, task: TaskOptions) => Promise<readonly Layer[]>,
  task: TaskOptions = {},
): Promise<Artwork> {
  const blankArtwork = await stageBlankArtwork(host, { ...properties, layerName: "" });
  const tileCache = new TileCache(host, blankArtwork.id);

  async function writeContent(): Promise<Artwork> {
    const layers = await buildLayers(tileCache, getSubtaskOptions(task, 0, BUILD_FRACTION));
    await processInSlices(
      layers.flatMap(({ bitmap }) => [...bitmap.values()]),
      (tile) => tileCache.storeTile(tile),
      getSubtaskOptions(task, BUILD_FRACTION, 1),
    );
    return saveLayers(host, tileCache, blankArtwork, layers);
  }

  try {
    // Disposal waits for pending tile writes, which would otherwise recreate a discarded directory.
    const artwork = await writeContent().finally(() => tileCache.dispose());
    throwIfCanceled(task);
    await publishArtwork(host.fileStore, artwork.id);
    return artwork;
  } catch (error) {
    await discardArtwork(host.fileStore, blankArtwork.id);
    throw error;
  }
}
