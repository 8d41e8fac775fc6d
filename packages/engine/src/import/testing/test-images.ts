import sharp from "sharp";

/** Returns a sharp pipeline of one color, with an alpha channel. */
export function createSolidImage(width, height, background = "red") {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** Returns a sharp pipeline of opaque noise, so that its pixel data outweighs its headers. */
export function createNoiseImage(width, height) {
  const noise = { type: "gaussian", mean: 128, sigma: 60 };
  return sharp({ create: { width, height, channels: 3, noise } });
}
