import type { SkImage } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Background } from "../artwork/artwork";
import type { Revision } from "../artwork/revision";
import { areSizesEqual } from "../geometry/rect";
import type { TileCache } from "../tiles/tile-cache";
import { renderCompositeTile } from "./render-composite";
import { getChangedTileIndexes } from "./revision-diff";
import { TileImages } from "./tile-images";

/** 12 MiB, and five times the tiles under the largest brush. */
const MAX_CACHED_TILE_COUNT = 48;

/** The composite of some of the layers, computed on demand for the most recent positions. */
export class PartialComposite {
  private readonly images: TileImages;
  private revision: Revision | null = null;

  constructor(
    private readonly tileCache: TileCache,
    private readonly background: Background,
  ) {
    this.images = new TileImages(tileCache);
  }

  /** Returns null when the position is not cached for `revision`. The image is borrowed. */
  findImage(revision: Revision, tileIndex: number): SkImage | null {
    this.invalidateTiles(revision);
    return this.images.getImage(tileIndex);
  }

  /** Returns null when no layer of `revision` draws at the position. The image is borrowed. */
  getImage(revision: Revision, tileIndex: number): SkImage | null {
    const cachedImage = this.findImage(revision, tileIndex);
    if (cachedImage !== null) return cachedImage;
    const options = { background: this.background, tileIndex };
    const image = renderCompositeTile(this.tileCache, revision, options);
    this.images.setImage(tileIndex, image);
    const evictedIndexes = this.images.getTileIndexes().slice(0, -MAX_CACHED_TILE_COUNT);
    for (const evictedIndex of evictedIndexes) this.images.setImage(evictedIndex, null);
    return image;
  }

  dispose(): void {
    this.images.deleteImages();
  }

  private invalidateTiles(revision: Revision): void {
    const previous = this.revision;
    if (previous === revision) return;
    this.revision = revision;
    const staleIndexes =
      previous !== null && areSizesEqual(previous, revision)
        ? getChangedTileIndexes(previous, revision)
        : this.images.getTileIndexes();
    for (const tileIndex of staleIndexes) this.images.setImage(tileIndex, null);
  }
}
