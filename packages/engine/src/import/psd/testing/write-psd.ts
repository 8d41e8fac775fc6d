import { writePsdBuffer } from "ag-psd";

export const RED = [255, 0, 0, 255];
export const BLUE = [0, 0, 255, 255];
export const WHITE = [255, 255, 255, 255];

/** Returns the position and pixels of a layer or a mask that has one color. */
export function createPixels(color, { left = 0, top = 0, width = 64, height = 64 } = {}) {
  const data = new Uint8ClampedArray(Buffer.alloc(width * height * 4, Uint8Array.from(color)));
  return { left, top, imageData: { width, height, data } };
}

export function createPsdLayer(name, color = RED, properties = {}) {
  return { name, ...createPixels(color), ...properties };
}

/** Returns a PSD with `children`, bottom first. It defaults to 64×64. */
export function writeTestPsd(children, properties = {}) {
  return writePsdBuffer({ width: 64, height: 64, children, ...properties }, properties.options);
}

/** Returns the image resources section, with at most one resource. */
function encodeResources(resource) {
  if (resource === undefined) return Buffer.alloc(4);
  const { id, data } = resource;
  const padding = Buffer.alloc(data.length % 2);
  const header = Buffer.alloc(16);
  header.writeUInt32BE(12 + data.length + padding.length);
  header.write("8BIM", 4);
  header.writeUInt16BE(id, 8);
  header.writeUInt32BE(data.length, 12);
  return Buffer.concat([header, data, padding]);
}

/** Returns an uncompressed 64×64 PSD without layers. `samples` has one value's bytes per channel. */
export function writeFlatPsd({ colorMode, samples, resource }) {
  const header = Buffer.alloc(30);
  header.write("8BPS");
  header.writeUInt16BE(1, 4);
  header.writeUInt16BE(samples.length, 12);
  header.writeUInt32BE(64, 14);
  header.writeUInt32BE(64, 18);
  header.writeUInt16BE(samples[0].length * 8, 22);
  header.writeUInt16BE(colorMode, 24);
  const channels = samples.map((sample) =>
    Buffer.alloc(64 * 64 * sample.length, Buffer.from(sample)),
  );
  const layerSection = Buffer.alloc(4);
  const composite = [Buffer.alloc(2), ...channels];
  return Buffer.concat([header, encodeResources(resource), layerSection, ...composite]);
}
