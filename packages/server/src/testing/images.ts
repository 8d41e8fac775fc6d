import sharp from "sharp";

/** A transparent PNG whose top left quarter is black. */
export function createTestPng(width = 64, height = 64) {
  const rect = `<rect width="${width / 2}" height="${height / 2}"/>`;
  return sharp(Buffer.from(`<svg width="${width}" height="${height}">${rect}</svg>`))
    .png()
    .toBuffer();
}

export async function readPixel(png, left, top) {
  return [...(await sharp(png).extract({ left, top, width: 1, height: 1 }).raw().toBuffer())];
}
