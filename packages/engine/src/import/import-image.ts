import type { SkImage } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Artwork } from "../artwork/artwork";
import { createLayer } from "../artwork/revision";
import type { ArtworkEditor } from "../editor/artwork-editor";
import type { EngineHost } from "../editor/engine-host";
import { importArtwork } from "../gallery/import-artwork";
import type { Rect, Size } from "../geometry/rect";
import { copyImage } from "../graphics/drawing";
import type { Graphics } from "../graphics/graphics";
import { getImageSize, readSurfacePixels, renderToSurface } from "../graphics/images";
import { insertLayer } from "../layers/layer-commands";
import { createImageSource } from "../paint/tile-sources";
import { createCheckpoint, getSubtaskOptions, type TaskOptions } from "../tasks/task";
import { buildBitmapInSlices } from "../tiles/build-bitmap";
import type { Bitmap } from "../tiles/tile";
import type { TileCache } from "../tiles/tile-cache";
import { getAllTileIndexes, getClippedTileRect } from "../tiles/tile-grid";
import { decodeImageFile, type ImageConverter, type ImageFile } from "./decode-image-file";
import { centerImage, getImportLayout } from "./import-layout";

/** The progress at which each step before the artwork's creation ends. */
const DECODED_FRACTION = 0.2;
const INSPECTED_FRACTION = 0.3;

interface ImageArtworkOptions extends TaskOptions {
  readonly title: string;
  readonly layerName: string;
  readonly maxSide: number;
}

function isRectOpaque(graphics: Graphics, image: SkImage, rect: Rect): boolean {
  const pixels = renderToSurface(
    graphics,
    rect,
    (canvas) => copyImage(graphics, canvas, image, { x: -rect.x, y: -rect.y }),
    (surface) => readSurfacePixels(surface, rect),
  );
  for (let offset = 3; offset < pixels.length; offset += 4) {
    if (pixels[offset] !== 255) return false;
  }
  return true;
}

/** Reads the pixels, because screenshots and scans often have an alpha channel that is all 255. */
async function isImageOpaque(
  graphics: Graphics,
  image: SkImage,
  task: TaskOptions,
): Promise<boolean> {
  const size = getImageSize(image);
  const tileIndexes = getAllTileIndexes(size);
  const passCheckpoint = createCheckpoint(task);
  for (const tileIndex of tileIndexes) {
    await passCheckpoint(tileIndex / tileIndexes.length);
    if (!isRectOpaque(graphics, image, getClippedTileRect(size, tileIndex))) return false;
  }
  return true;
}

function buildCenteredBitmap(
  tileCache: TileCache,
  canvasSize: Size,
  image: SkImage,
  task: TaskOptions,
): Promise<Bitmap> {
  const imageRect = centerImage(getImageSize(image), canvasSize);
  const source = createImageSource(tileCache.graphics, canvasSize, image, imageRect);
  return buildBitmapInSlices(tileCache, canvasSize, source, task);
}

/** Adds an artwork of the image's size. Its background is white unless the image has transparency. */
export async function importImageArtwork(
  host: EngineHost & { readonly imageConverter: ImageConverter },
  file: ImageFile,
  { title, layerName, maxSide, ...task }: ImageArtworkOptions,
): Promise<{ readonly artwork: Artwork; readonly isScaledDown: boolean }> {
  const maxSize = { width: maxSide, height: maxSide };
  const decodingTask = getSubtaskOptions(task, 0, DECODED_FRACTION);
  const { image, isScaledDown, isOpaquePhoto } = await decodeImageFile(
    host,
    file,
    maxSize,
    decodingTask,
  );
  const { canvasSize } = getImportLayout(getImageSize(image), maxSide);

  async function buildLayers(tileCache: TileCache, layerTask: TaskOptions) {
    const bitmap = await buildCenteredBitmap(tileCache, canvasSize, image, layerTask);
    return [createLayer({ id: host.createId(), name: layerName, bitmap })];
  }

  try {
    const inspectionTask = getSubtaskOptions(task, DECODED_FRACTION, INSPECTED_FRACTION);
    const isOpaque = isOpaquePhoto || (await isImageOpaque(host.graphics, image, inspectionTask));
    const artwork = await importArtwork(
      host,
      { ...canvasSize, title, background: isOpaque ? "white" : "transparent" },
      buildLayers,
      getSubtaskOptions(task, INSPECTED_FRACTION, 1),
    );
    return { artwork, isScaledDown };
  } finally {
    image.dispose();
  }
}

/** Adds `image` above the active layer and clears the selection, as one undo step. */
export function addImageLayer(
  editor: ArtworkEditor,
  image: SkImage,
  name: string,
  task: TaskOptions = {},
): Promise<void> {
  return editor.runEdit(
    async (revision) => {
      const { activeLayerId } = editor.store.getState();
      const bitmap = await buildCenteredBitmap(editor.tileCache, revision, image, task);
      const layer = createLayer({ id: editor.host.createId(), name, bitmap });
      return insertLayer(revision, layer, { side: "above", layerId: activeLayerId });
    },
    { selection: null },
  );
}
