import { ApiError } from "@filbert/protocol/errors";
import { MAX_UPLOAD_SIDE_PX } from "@filbert/protocol/limits";
import sharp from "sharp";

import type { Size } from "../models/image-layout";

/** The PNG signature, then the length and type of the IHDR chunk. Width and height follow. */
const PNG_PREFIX = Buffer.from("89504e470d0a1a0a0000000d49484452", "hex");
const WIDTH_OFFSET = 16;
const HEIGHT_OFFSET = 20;
const HEADER_LENGTH = 24;

function readPngSize(bytes: Buffer): Size {
  if (bytes.length < HEADER_LENGTH || !bytes.subarray(0, WIDTH_OFFSET).equals(PNG_PREFIX)) {
    throw new ApiError("invalid_image", "image must be a PNG");
  }
  return { width: bytes.readUInt32BE(WIDTH_OFFSET), height: bytes.readUInt32BE(HEIGHT_OFFSET) };
}

/** Checks the header first, so that the decoder never receives another format or an oversized image. */
export async function validatePng(bytes: Buffer): Promise<Size> {
  const { width, height } = readPngSize(bytes);
  if (Math.max(width, height) > MAX_UPLOAD_SIDE_PX) {
    const message = `image must be at most ${MAX_UPLOAD_SIDE_PX} px a side, received ${width}×${height}`;
    throw new ApiError("image_too_large", message);
  }
  try {
    await sharp(bytes).raw().toBuffer();
  } catch {
    throw new ApiError("invalid_image", "image is a truncated or corrupt PNG");
  }
  return { width, height };
}
