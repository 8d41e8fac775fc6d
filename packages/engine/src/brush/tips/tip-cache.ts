import type { SkImage, SkPicture } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Graphics } from "../../graphics/graphics";
import { renderImage } from "../../graphics/images";
import type { Dab } from "../dabs/dab";
import type { BrushTip } from "./brush-tip";
import { recordTipPicture } from "./tip-picture";

export const TIP_VARIANT_COUNT = 8;
const BUDGET_BYTES = 32 * 1024 * 1024;
/** Charged per image for its native and JavaScript objects, which outweigh a small tip's pixels. */
const IMAGE_OVERHEAD_BYTES = 1024;

/** Diameters are 2% apart, which a slow pressure ramp does not show. */
const DIAMETER_STEP = Math.log(1.02);
/** Added to the diameter before it is quantized, so that no step is below an eighth of a pixel. */
const DIAMETER_OFFSET = 6;
const DIAMETER_INDEX_COUNT = 512;
const ANGLE_INDEX_COUNT = 128;
const MAX_SUBPIXEL_COUNT = 4;

interface Sprite {
  readonly image: SkImage;
  readonly side: number;
  lastUse: number;
}

/** An image of a dab and the whole-pixel position of its top left corner. */
export interface Stamp {
  readonly image: SkImage;
  readonly x: number;
  readonly y: number;
  readonly side: number;
}

function getByteCount(side: number): number {
  return side * side * 4 + IMAGE_OVERHEAD_BYTES;
}

/** Positions per pixel. Rounding to whole pixels shows unless the tip's edge is wide. */
function getSubpixelCount(tip: BrushTip, diameter: number): number {
  const edgeWidth =
    tip.shape === "round" ? diameter * Math.max(1 - tip.hardness, 0.1) : diameter / 4;
  if (edgeWidth < 8) return MAX_SUBPIXEL_COUNT;
  return edgeWidth < 32 ? 2 : 1;
}

function getAngleIndex(angle: number, diameter: number): number {
  // A small tip moves its rim by less than a pixel between neighboring indexes, so it skips some.
  const stride = 2 ** Math.max(0, Math.floor(Math.log2(ANGLE_INDEX_COUNT / (Math.PI * diameter))));
  const turns = angle / (2 * Math.PI);
  return (
    (Math.round(((turns - Math.floor(turns)) * ANGLE_INDEX_COUNT) / stride) * stride) %
    ANGLE_INDEX_COUNT
  );
}

/**
 * Tips rasterized at the size, angle and subpixel position at which they are drawn. Skia copies an
 * untransformed image many times faster than it samples a transformed one.
 */
export class TipCache {
  byteCount = 0;
  private readonly tipIndexes = new Map<BrushTip, number>();
  private readonly pictures = new Map<number, SkPicture>();
  private readonly sprites = new Map<number, Sprite>();
  private useCount = 0;

  constructor(private readonly graphics: Graphics) {}

  /** The image is borrowed, and valid until the next call. */
  getStamp(tip: BrushTip, variant: number, dab: Dab): Stamp {
    const diameterIndex = Math.round(
      Math.log(Math.max(dab.diameter, 1) + DIAMETER_OFFSET) / DIAMETER_STEP,
    );
    const diameter = Math.exp(diameterIndex * DIAMETER_STEP) - DIAMETER_OFFSET;
    const isRound = tip.shape === "round";
    const angleIndex = isRound ? 0 : getAngleIndex(dab.angle, diameter);
    const isMirrored = dab.isMirrored && !isRound;
    const subpixelCount = getSubpixelCount(tip, diameter);
    const centerX = Math.round(dab.x * subpixelCount) / subpixelCount;
    const centerY = Math.round(dab.y * subpixelCount) / subpixelCount;
    const fractionX = centerX - Math.floor(centerX);
    const fractionY = centerY - Math.floor(centerY);

    // A mixed-radix number with one digit for each quantized value.
    const pictureKey = this.getTipIndex(tip) * TIP_VARIANT_COUNT + variant;
    let key = pictureKey * 2 + Number(isMirrored);
    key = key * ANGLE_INDEX_COUNT + angleIndex;
    key = key * DIAMETER_INDEX_COUNT + diameterIndex;
    key = (key + fractionX) * MAX_SUBPIXEL_COUNT;
    key = (key + fractionY) * MAX_SUBPIXEL_COUNT;

    const radius = Math.ceil(diameter / 2);
    let sprite = this.sprites.get(key);
    if (sprite === undefined) {
      const picture = this.getPicture(pictureKey, tip, variant);
      const angle = (2 * Math.PI * angleIndex) / ANGLE_INDEX_COUNT;
      const cosine = diameter * Math.cos(angle);
      const sine = diameter * Math.sin(angle);
      const sign = isMirrored ? -1 : 1;
      const side = 2 * radius + (subpixelCount > 1 ? 1 : 0);
      const image = renderImage(this.graphics, { width: side, height: side }, (canvas) => {
        const firstRow = [cosine, -sine * sign, radius + fractionX];
        const secondRow = [sine, cosine * sign, radius + fractionY];
        canvas.concat([...firstRow, ...secondRow, 0, 0, 1]);
        canvas.drawPicture(picture);
      });
      sprite = { image, side, lastUse: 0 };
      this.addSprite(key, sprite);
    }
    sprite.lastUse = ++this.useCount;
    const { image, side } = sprite;
    return { image, side, x: Math.floor(centerX) - radius, y: Math.floor(centerY) - radius };
  }

  /** Evicts the least recently used images until at most `maxByteCount` bytes remain. */
  evictSprites(maxByteCount: number): void {
    const entries = [...this.sprites].sort(
      ([, first], [, second]) => first.lastUse - second.lastUse,
    );
    for (const [key, { image, side }] of entries) {
      if (this.byteCount <= maxByteCount) return;
      this.sprites.delete(key);
      this.byteCount -= getByteCount(side);
      image.dispose();
    }
  }

  private addSprite(key: number, sprite: Sprite): void {
    const byteCount = getByteCount(sprite.side);
    // Evicting a quarter at once spreads the cost of sorting over many insertions.
    if (this.byteCount + byteCount > BUDGET_BYTES) this.evictSprites(BUDGET_BYTES * 0.75);
    this.sprites.set(key, sprite);
    this.byteCount += byteCount;
  }

  private getTipIndex(tip: BrushTip): number {
    const tipIndex = this.tipIndexes.get(tip);
    if (tipIndex !== undefined) return tipIndex;
    this.tipIndexes.set(tip, this.tipIndexes.size);
    return this.tipIndexes.size - 1;
  }

  private getPicture(pictureKey: number, tip: BrushTip, variant: number): SkPicture {
    const picture = this.pictures.get(pictureKey) ?? recordTipPicture(this.graphics, tip, variant);
    this.pictures.set(pictureKey, picture);
    return picture;
  }
}
