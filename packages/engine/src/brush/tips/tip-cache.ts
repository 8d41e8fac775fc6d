import type { SkImage, SkPicture } from "@shopify/react-native-skia/lib/module/skia/types";

import type { Graphics } from "../../graphics/graphics";
import { renderImage } from "../../graphics/images";
import type { Dab } from "../dabs/dab";
import { getRandomValue } from "../random";
import { type BrushTip, TIP_VARIANT_COUNT } from "./brush-tip";
import { getDrawableTip, HAIRLINE_DIAMETER, HAIRLINE_TIP } from "./small-tips";
import { SpriteCache } from "./sprite-cache";
import { recordTipPicture } from "./tip-picture";

// Large images have their own budget, so that adding one never disposes hundreds of small ones.
const SMALL_BUDGET_BYTES = 8 * 1024 * 1024;
const LARGE_BUDGET_BYTES = 24 * 1024 * 1024;
const MAX_SMALL_SIDE = 128;

/** Diameters are 2% apart, which a slow pressure ramp does not show. */
const DIAMETER_STEP = Math.log(1.02);
/** Added to the diameter before it is quantized, so that no step is below an eighth of a pixel. */
const DIAMETER_OFFSET = 6;
const MAX_SOFT_HARDNESS = 0.25;
const DIAMETER_INDEX_COUNT = 512;
const ANGLE_INDEX_COUNT = 128;
const MAX_SUBPIXEL_COUNT = 4;
const DABS_PER_BRISTLE_VARIANT = 12;
const VARIANT_RANDOM_CHANNEL = 15;

/** An image of a dab and the whole-pixel position of its top left corner. */
export interface Stamp {
  readonly image: SkImage;
  readonly x: number;
  readonly y: number;
  readonly side: number;
}

/** Positions per pixel. Rounding to whole pixels shows unless the tip's edge is wide. */
function getSubpixelCount(tip: BrushTip, diameter: number): number {
  const edgeWidth =
    tip.shape === "round" ? diameter * Math.max(1 - tip.hardness, 0.1) : diameter / 4;
  if (edgeWidth < 8) return MAX_SUBPIXEL_COUNT;
  return edgeWidth < 32 ? 2 : 1;
}

function getTipVariant(tip: BrushTip, dabIndex: number, seed: number): number {
  if (tip.shape === "round" || tip.shape === "nib" || tip.shape === "beam") return 0;
  const isBristleTip = tip.shape === "particles" && !tip.variesPerDab;
  const start =
    getRandomValue(seed, isBristleTip ? 0 : dabIndex, VARIANT_RANDOM_CHANNEL) * TIP_VARIANT_COUNT;
  const drift = isBristleTip ? dabIndex / DABS_PER_BRISTLE_VARIANT : 0;
  return Math.floor(start + drift) % TIP_VARIANT_COUNT;
}

function getDiameterIndex(tip: BrushTip, diameter: number): number {
  // A wide edge hides twice the step, which halves the number of images to render.
  const stride = tip.shape === "round" && tip.hardness <= MAX_SOFT_HARDNESS ? 2 : 1;
  return Math.round(Math.log(diameter + DIAMETER_OFFSET) / (DIAMETER_STEP * stride)) * stride;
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
    const diameterIndex = getDiameterIndex(tip, exactDiameter);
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
