import sharp, { type Region } from "sharp";

/** FLUX.2 generates in blocks of 16×16 px. */
const MODEL_BLOCK_SIDE_PX = 16;
const MIN_MODEL_SIDE_PX = 256;

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** The artwork's region within the padded size that the model generates. */
interface ImageLayout {
  readonly modelSize: Size;
  readonly content: Region;
}

function getPaddedSide(side: number): number {
  return Math.max(MIN_MODEL_SIDE_PX, Math.ceil(side / MODEL_BLOCK_SIDE_PX) * MODEL_BLOCK_SIDE_PX);
}

export function getImageLayout(aspectRatio: number, longSidePx: number): ImageLayout {
  const width = Math.max(1, Math.round(longSidePx * Math.min(1, aspectRatio)));
  const height = Math.max(1, Math.round(longSidePx / Math.max(1, aspectRatio)));
  const modelSize = { width: getPaddedSide(width), height: getPaddedSide(height) };
  const left = Math.floor((modelSize.width - width) / 2);
  const top = Math.floor((modelSize.height - height) / 2);
  return { modelSize, content: { left, top, width, height } };
}

/** Flattens onto white, because a model that drops alpha sees black lines on a black background. */
export function padUpload(upload: Buffer, { modelSize, content }: ImageLayout): Promise<Buffer> {
  return sharp(upload)
    .flatten({ background: "white" })
    .resize(content.width, content.height, { fit: "fill" })
    .extend({
      left: content.left,
      top: content.top,
      right: modelSize.width - content.width - content.left,
      bottom: modelSize.height - content.height - content.top,
      background: "white",
    })
    .png()
    .toBuffer();
}

/** Removes the padding, so that the result lines up with the upload. */
export function cropResult(image: Buffer, { modelSize, content }: ImageLayout): Promise<Buffer> {
  return sharp(image)
    .flatten({ background: "white" })
    .resize(modelSize.width, modelSize.height, { fit: "fill" })
    .extract(content)
    .png()
    .toBuffer();
}
