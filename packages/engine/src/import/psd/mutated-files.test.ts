import { MemoryImportFile } from "@filbert/dev/fakes/import-services";
import { MemoryFileStore } from "@filbert/dev/fakes/memory-file-store";
import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { readArtworkSnapshot, deleteArtwork } from "../../gallery/gallery";
import { getArtworkPath, getTilePath } from "../../storage/artwork-paths";
import { createTestArtwork, createTestHost } from "../../testing/test-editor";
import { createPsdArtwork } from "./create-psd-artwork";
import { PsdError } from "./psd-error";
import { validatePsdFile } from "./psd-header";
import { replaceBytes, replaceLength } from "./testing/mutate-psd";
import { planTestImport } from "./testing/test-psd";
import { BLUE, createPixels, RED, WHITE, writeTestPsd } from "./testing/write-psd";

const graphics = await loadGraphics();
const galleryHost = createTestHost(graphics);
await createTestArtwork(galleryHost, { width: 64, height: 64 });

const size = { width: 8, height: 6 };
const plainLayers = [
  { name: "Lower", ...createPixels(RED, size) },
  { name: "Upper", ...createPixels(BLUE, { ...size, width: 3 }), blendMode: "multiply" },
];
const knots = [0, 4, 8].map((x) => ({ points: [x, x % 8, x, x % 8, x, x % 8] }));
const gradient = {
  type: "solid",
  colorStops: [{ color: { r: 9, g: 9, b: 9 }, location: 0, midpoint: 0.5 }],
  opacityStops: [{ opacity: 1, location: 0, midpoint: 0.5 }],
  angle: 30,
  scale: 1,
};
const complexPsd = writeTestPsd(
  [
    { vectorFill: gradient, vectorMask: { paths: [{ operation: "combine", knots }] } },
    { children: plainLayers, mask: { ...createPixels(WHITE, size), userMaskFeather: 1.5 } },
  ],
  size,
);

/** Returns each layer's blend mode and tile files. */
async function readLayers(host, artworkId) {
  const { layers } = await readArtworkSnapshot(host, artworkId);
  return layers.map(({ blendMode, tiles }) => ({
    blendMode,
    tiles: tiles.map(([, id]) =>
      String(host.fileStore.files.get(getArtworkPath(artworkId, getTilePath(id)))),
    ),
  }));
}

/** Imports beside an existing artwork, and deletes the import again. Only PsdError is caught. */
async function attemptImport(bytes) {
  const host = createTestHost(graphics, new MemoryFileStore(galleryHost.fileStore.files));
  const { files } = host.fileStore;
  try {
    const plan = await planTestImport(bytes, { maxCanvasSidePx: 64 });
    const { id } = await createPsdArtwork(host, plan, { title: "Test", mode: "layers" });
    const layers = await readLayers(host, id);
    await deleteArtwork(host, id);
    const isFlattened = plan.changes.some(({ kind }) => kind === "unreadableLayers");
    return { files, outcome: isFlattened ? "flattened" : layers };
  } catch (error) {
    if (!(error instanceof PsdError)) throw error;
    return { files, outcome: "refused" };
  }
}

/** Returns the offsets of the lengths of the sections, channels, layer records and blocks. */
async function listLengthOffsets(bytes) {
  const { resourcesOffset, layersOffset } = await validatePsdFile(new MemoryImportFile("", bytes));
  const offsets = [26, resourcesOffset, layersOffset, layersOffset + 4];
  for (const { index, 1: key } of bytes.toString("latin1").matchAll(/8BIM(.{4})/g)) {
    const isBlendMode = key === "norm" || key === "mul ";
    const distances = isBlendMode ? [-16, -10, -4, 12, 16, 20] : [8];
    offsets.push(...distances.map((distance) => index + distance));
  }
  return offsets;
}

function assertProperty(arbitrary, predicate) {
  return fc.assert(fc.asyncProperty(fc.noBias(arbitrary), predicate), { seed: 1, numRuns: 50 });
}

it("a truncated file is refused", async () => {
  await assertProperty(fc.nat(complexPsd.length - 1), async (byteCount) => {
    expect((await attemptImport(complexPsd.subarray(0, byteCount))).outcome).toBe("refused");
  });
});

it("a file with changed bytes is imported or refused without touching other artworks", async () => {
  await assertProperty(replaceBytes(complexPsd), async (bytes) => {
    expect((await attemptImport(bytes)).files).toEqual(galleryHost.fileStore.files);
  });
});

describe.each([
  ["PackBits", writeTestPsd(plainLayers, size)],
  ["ZIP", writeTestPsd(plainLayers, { ...size, options: { compress: true } })],
])("a %s file with a wrong length field", (_compression, originalBytes) => {
  it("keeps its layers exactly, is offered flattened, or is refused", async () => {
    const { outcome: expectedLayers } = await attemptImport(originalBytes);
    const arbitrary = replaceLength(originalBytes, await listLengthOffsets(originalBytes));

    await assertProperty(arbitrary, async (bytes) => {
      const { outcome } = await attemptImport(bytes);
      expect([expectedLayers, "flattened", "refused"]).toContainEqual(outcome);
    });
  });
});
