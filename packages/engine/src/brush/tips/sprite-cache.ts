import type { SkImage } from "@shopify/react-native-skia/lib/module/skia/types";

/** Charged per image for its native and JavaScript objects, which outweigh a small tip's pixels. */
const IMAGE_OVERHEAD_BYTES = 4096;

interface Sprite {
  readonly image: SkImage;
  readonly byteCount: number;
  isRecentlyUsed: boolean;
}

/** Square images within a byte budget, evicted by the second-chance algorithm. */
export class SpriteCache {
  byteCount = 0;
  private readonly sprites = new Map<number, Sprite>();

  constructor(private readonly budgetBytes: number) {}

  getImage(key: number): SkImage | undefined {
    const sprite = this.sprites.get(key);
    if (sprite !== undefined) sprite.isRecentlyUsed = true;
    return sprite?.image;
  }

  /** The cache disposes `image` when it evicts it. */
  addImage(key: number, image: SkImage, side: number): void {
    const byteCount = side * side * 4 + IMAGE_OVERHEAD_BYTES;
    this.evictImages(this.budgetBytes - byteCount);
    this.sprites.set(key, { image, byteCount, isRecentlyUsed: false });
    this.byteCount += byteCount;
  }

  evictImages(maxByteCount: number): void {
    // The iterator also visits the entries that are moved to the end.
    for (const [key, sprite] of this.sprites) {
      if (this.byteCount <= maxByteCount) return;
      this.sprites.delete(key);
      if (sprite.isRecentlyUsed) {
        sprite.isRecentlyUsed = false;
        this.sprites.set(key, sprite);
      } else {
        this.byteCount -= sprite.byteCount;
        sprite.image.dispose();
      }
    }
  }
}
