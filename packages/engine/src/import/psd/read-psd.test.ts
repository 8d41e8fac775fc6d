import { MemoryImportFile } from "@filbert/dev/fakes/import-services";
import { expect, it, vi } from "vitest";

import { validatePsdFile } from "./psd-header";
import { readPsdDocument } from "./read-psd";
import { planTestImport } from "./testing/test-psd";
import { createPixels, createPsdLayer, RED, writeFlatPsd, writeTestPsd } from "./testing/write-psd";

const psdBytes = writeTestPsd([createPsdLayer("Paint")]);

it.each([
  ["in its header", 10],
  ["in its layers", 200],
  ["one byte early", -1],
])("refuses a file that ends %s as truncated", async (_, endOffset) => {
  const plan = planTestImport(psdBytes.subarray(0, endOffset));

  await expect(plan).rejects.toMatchObject({ reason: "truncated" });
});

it("refuses an uncompressed file that ends one byte early", async () => {
  const bytes = writeFlatPsd({ colorMode: 1, samples: [[0]] }).subarray(0, -1);

  await expect(planTestImport(bytes)).rejects.toMatchObject({ reason: "truncated" });
});

it("refuses a file over 500 MB without reading it", async () => {
  const file = { byteCount: 500_000_001, readBytes: vi.fn() };

  await expect(readPsdDocument(file)).rejects.toMatchObject({ reason: "fileTooLarge" });
  expect(file.readBytes).not.toHaveBeenCalled();
});

it.each([
  ["a width of 10,001 px", 20, 10_001, "canvasTooLarge"],
  ["a width of 0", 20, 0, "damaged"],
  ["Lab color", 24, 9, "unsupportedColorMode"],
])("refuses %s from the header alone", async (_, offset, value, expectedReason) => {
  const bytes = Buffer.from(psdBytes);
  bytes.writeUInt16BE(value, offset);
  const file = new MemoryImportFile("test.psd", bytes);
  vi.spyOn(file, "readBytes");

  await expect(readPsdDocument(file)).rejects.toMatchObject({ reason: expectedReason });
  expect(file.readBytes.mock.calls).toEqual([[0, 26]]);
});

it("refuses a layer that declares 30,000 × 30,000 px", async () => {
  const rawData = { colorMode: 3, bitsPerChannel: 8, large: false, channels: [] };
  const bytes = writeTestPsd([{ left: 0, top: 0, right: 30_000, bottom: 30_000, rawData }]);

  await expect(planTestImport(bytes)).rejects.toMatchObject({ reason: "layerTooLarge" });
});

it.each([NaN, -1])("refuses a mask with a feather of %d", async (userMaskFeather) => {
  const mask = { ...createPixels(RED), userMaskFeather };

  const plan = planTestImport(writeTestPsd([createPsdLayer("Paint", RED, { mask })]));

  await expect(plan).rejects.toMatchObject({ reason: "damaged" });
});

it("refuses groups that are nested 101 deep", async () => {
  const layers = Array.from({ length: 101 }).reduce((children) => [{ children }], []);

  await expect(planTestImport(writeTestPsd(layers))).rejects.toMatchObject({ reason: "damaged" });
});

it("refuses a file whose layers would be read as its picture", async () => {
  const bytes = writeTestPsd([createPsdLayer("Paint")], { width: 2, height: 2 });
  const { layersOffset } = await validatePsdFile(new MemoryImportFile("test.psd", bytes));
  bytes.writeUInt32BE(0, layersOffset);

  await expect(planTestImport(bytes)).rejects.toMatchObject({ reason: "damaged" });
});

it("offers only the flattened picture when a layer record is unreadable", async () => {
  const bytes = Buffer.from(psdBytes);
  bytes.write("????", bytes.indexOf("8BIMnorm"));

  expect(await planTestImport(bytes)).toMatchObject({
    hasLayers: false,
    changes: [{ kind: "unreadableLayers" }],
  });
});
