import type { SkCanvas } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Artwork, Background } from "../artwork/artwork";
import type { Revision } from "../artwork/revision";
import type { CompositeCache } from "../compositor/render-composite";
import { ScaledComposite } from "../compositor/scaled-composite";
import { fitSize, type Size } from "../geometry/rect";
import { drawImage } from "../graphics/drawing";
import type { Graphics } from "../graphics/graphics";
import { decodeImage, renderImage } from "../graphics/images";
import { getArtworkPath, getThumbnailPath } from "../storage/artwork-paths";
import { writeFile } from "../storage/write-file";
import type { TileCache } from "../tiles/tile-cache";
import type { EngineHost } from "./engine-host";

const THUMBNAIL_MAX_SIDE = 512;

export function encodeBlankThumbnail(
  graphics: Graphics,
  size: Size,
  background: Background,
): Promise<Uint8Array> {
  const image = renderImage(graphics, fitSize(size, THUMBNAIL_MAX_SIDE), (canvas) => {
    canvas.clear(graphics.skia.Color(background));
  });
  return graphics.encodePng(image).finally(() => image.dispose());
}

/** Draws the stored thumbnail over the whole artwork. Throws when its file cannot be decoded. */
export function drawThumbnail(host: EngineHost, canvas: SkCanvas, artwork: Artwork): void {
  const bytes = host.fileStore.readFileSync(getArtworkPath(artwork.id, artwork.thumbnailPath));
  const image = decodeImage(host.graphics, bytes, THUMBNAIL_MAX_SIDE);
  canvas.scale(artwork.width / image.width(), artwork.height / image.height());
  drawImage(host.graphics, canvas, image, { isSmooth: true });
  image.dispose();
}

export class ThumbnailWriter {
  private readonly composite: ScaledComposite;

  constructor(
    private readonly host: EngineHost,
    tileCache: TileCache,
    private readonly artwork: Pick<Artwork, "id" | "background">,
    cache?: CompositeCache,
  ) {
    const options = { background: artwork.background, cache, maxSide: THUMBNAIL_MAX_SIDE };
    this.composite = new ScaledComposite(tileCache, options);
  }

  /** Returns the relative path of a new file, so that no image cache can hold a stale copy. */
  async writeThumbnail(revision: Revision): Promise<string> {
    const { graphics, fileStore, createId } = this.host;
    const image = await this.composite.renderImage(revision);
    const bytes = await graphics.encodePng(image).finally(() => image.dispose());
    const path = getThumbnailPath(createId());
    await writeFile(fileStore, getArtworkPath(this.artwork.id, path), bytes);
    return path;
  }

  dispose(): void {
    this.composite.dispose();
  }
}
