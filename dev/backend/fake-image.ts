import { createHash } from "node:crypto";

import type { Size } from "@filbert/server/models/image-layout";
import sharp from "sharp";

const RIDGE_COUNT = 4;

/** A sky, a sun and ridges in a 100×100 view box. `digest` selects the hues and positions. */
function createLandscapeSvg(digest: Buffer, { width, height }: Size): Buffer {
  const hue = digest.readUInt16BE(0) % 360;
  const ridges = Array.from({ length: RIDGE_COUNT }, (_, ridgeIndex) => {
    const [left, first, second, right] = Array.from(
      digest.subarray(4 + ridgeIndex * 4),
      (byte) => 42 + ridgeIndex * 12 + (byte % 18),
    );
    const path = `M0 ${left} C30 ${first} 60 ${second} 100 ${right} V100 H0 Z`;
    return `<path d="${path}" fill="hsl(${hue + 90 + ridgeIndex * 18}, 45%, ${74 - ridgeIndex * 9}%)"/>`;
  });
  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
        viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
      <linearGradient id="sky" x2="0" y2="0.6">
        <stop stop-color="hsl(${hue}, 70%, 72%)"/>
        <stop offset="1" stop-color="hsl(${hue + 50}, 85%, 88%)"/>
      </linearGradient>
      <rect width="100" height="100" fill="url(#sky)"/>
      <circle cx="${35 + (digest.readUInt8(2) % 30)}" cy="34" r="9" fill="#fff6dc"/>
      ${ridges.join("")}
    </svg>`);
}

/** A landscape derived from the prompt. With an upload, a wash of its colors under the upload's lines. */
export async function renderFakeImage(
  prompt: string,
  size: Size,
  upload: Buffer | null,
): Promise<Buffer> {
  const landscape = sharp(createLandscapeSvg(createHash("sha256").update(prompt).digest(), size));
  if (!upload) return landscape.png().toBuffer();
  const input = await sharp(upload)
    .resize({ ...size, fit: "fill" })
    .toBuffer();
  return landscape
    .blur(12)
    .composite([{ input, blend: "multiply" }])
    .png()
    .toBuffer();
}
