import type { SkImage, SkPicture } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Graphics } from "../../graphics/graphics";
import { renderImage } from "../../graphics/images";
import type { Dab } from "../dabs/dab";
import { type BrushTip, TIP_VARIANT_COUNT } from "./brush-tip";
import { getDrawableTip, HAIRLINE_DIAMETER, HAIRLINE_TIP } from "./small-tips";
import { SpriteCache } from "./sprite-cache";
import { recordTipPicture } from "./tip-picture";
import {
  ANGLE_INDEX_COUNT,
  DIAMETER_INDEX_COUNT,
  getAngleIndex,
  getDiameterIndex,
  getIndexedDiameter,
  getSubpixelCount,
  getTipVariant,
  MAX_SUBPIXEL_COUNT,
} from "./tip-quantization";

// Large images have their own budget, so that adding one never disposes hundreds of small ones.
const SMALL_BUDGET_BYTES = 8 * 1024 * 1024;
const LARGE_BUDGET_BYTES = 24 * 1024 * 1024;
const MAX_SMALL_SIDE = 128;

/** An image of a dab and the whole-pixel position of its top left corner. */
export interface Stamp {
  readonly image: SkImage;
  readonly x: number;
  readonly y: number;
  readonly side: number;
}

/**
 * Tips rasterized at the size, angle and subpixel position at which they are drawn. Skia copies an
 * untransformed image many times faster than it samples a transformed one.
 */
export class TipCache {
  private readonly tipIndexes = new Map<BrushTip, number>();
  private readonly pictures = new Map<number, SkPicture>();
  private readonly smallSprites = new SpriteCache(SMALL_BUDGET_BYTES);
  private readonly largeSprites = new SpriteCache(LARGE_BUDGET_BYTES);

  constructor(private readonly graphics: Graphics) {}

  get byteCount(): number {
    return this.smallSprites.byteCount + this.largeSprites.byteCount;
  }

  /** The image is borrowed, and valid until the next call. */
  getStamp(brushTip: BrushTip, dab: Dab, seed: number): Stamp {
    const tip = getDrawableTip(brushTip, dab.diameter);
    const exactDiameter = tip === HAIRLINE_TIP ? HAIRLINE_DIAMETER : dab.diameter;
    const variant = getTipVariant(tip, dab.index, seed);
    const diameterIndex = getDiameterIndex(exactDiameter);
    const diameter = getIndexedDiameter(diameterIndex);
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
    const side = 2 * radius + (subpixelCount > 1 ? 1 : 0);
    const sprites = side > MAX_SMALL_SIDE ? this.largeSprites : this.smallSprites;
    let image = sprites.getImage(key);
    if (image === undefined) {
      const angle = (2 * Math.PI * angleIndex) / ANGLE_INDEX_COUNT;
      const placement = {
        x: radius + fractionX,
        y: radius + fractionY,
        diameter,
        angle,
        isMirrored,
      };
      image = this.renderSprite(this.getPicture(pictureKey, tip, variant), side, placement);
      sprites.addImage(key, image, side);
    }
    return { image, side, x: Math.floor(centerX) - radius, y: Math.floor(centerY) - radius };
  }

  evictImages(): void {
    this.smallSprites.evictImages(0);
    this.largeSprites.evictImages(0);
  }

  private renderSprite(
    picture: SkPicture,
    side: number,
    placement: Omit<Dab, "index" | "alpha">,
  ): SkImage {
    const { x, y, diameter, angle, isMirrored } = placement;
    const cosine = diameter * Math.cos(angle);
    const sine = diameter * Math.sin(angle);
    const sign = isMirrored ? -1 : 1;
    return renderImage(this.graphics, { width: side, height: side }, (canvas) => {
      canvas.concat([cosine, -sine * sign, x, sine, cosine * sign, y, 0, 0, 1]);
      canvas.drawPicture(picture);
    });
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
