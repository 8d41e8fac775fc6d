import "../i18n/i18next";
import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { createFakeOutputServices } from "@filbert/dev/fakes/output/output-services";
import { paintRect } from "@filbert/engine/testing/paint-rect";
import { createTestEditor } from "@filbert/engine/testing/test-editor";
import { updateActiveLayer } from "@filbert/engine/testing/test-layers";
import { readPsd } from "ag-psd";
import sharp from "sharp";
import { beforeEach, describe, expect, it } from "vitest";

import { useEntitlementStore } from "../subscription/entitlement-store";
import { writeExport } from "./write-export";

const graphics = await loadGraphics();
const smallCanvas = { width: 64, height: 64 };

async function exportBytes(editor, options) {
  const services = createFakeOutputServices(graphics, editor.host.fileStore);
  const file = services.temporaryFiles.createFile("export");
  const defaults = { format: "png", longSide: 4096, isTransparent: false, quality: 0.9 };
  await writeExport({ services, editor, file, task: {} }, { ...defaults, ...options });
  return services.temporaryFiles.readFile(file.uri).bytes;
}

async function exportImage(editor, options = {}) {
  return sharp(await exportBytes(editor, options));
}

async function readCornerPixel(image) {
  return [...(await image.ensureAlpha().raw().toBuffer()).subarray(0, 4)];
}

describe("a free export", () => {
  beforeEach(() => useEntitlementStore.setState({ tier: "free" }));

  it.each([
    [
      { width: 2160, height: 200 },
      { width: 1080, height: 100 },
    ],
    [
      { width: 300, height: 200 },
      { width: 300, height: 200 },
    ],
  ])("of a canvas of %j has the size %j", async (canvasSize, expectedSize) => {
    const image = await exportImage(await createTestEditor(graphics, canvasSize));

    expect(await image.metadata()).toMatchObject(expectedSize);
  });

  it("is flattened onto white even when transparency is requested", async () => {
    const image = await exportImage(await createTestEditor(graphics, smallCanvas), {
      isTransparent: true,
    });

    expect(await readCornerPixel(image)).toEqual([255, 255, 255, 255]);
  });

  it("is refused as PSD", async () => {
    const editor = await createTestEditor(graphics, smallCanvas);

    await expect(exportImage(editor, { format: "psd" })).rejects.toThrow("psd is locked");
  });

  it.each([2048, 4096])("gives each 1 px line of a %i px canvas the same weight", async (width) => {
    const editor = await createTestEditor(graphics, { width, height: 64 });
    const lineXs = Array.from({ length: 12 }, (_, index) => 100 + 37 * index);
    for (const x of lineXs) paintRect(editor, { x, y: 0, width: 1, height: 64 }, "black");

    const row = await (await exportImage(editor)).extractChannel(0).raw().toBuffer();

    const scale = 1080 / width;
    const relativeWeights = lineXs.map((x) => {
      const samples = row.subarray(Math.round(x * scale) - 4, Math.round(x * scale) + 4);
      return samples.reduce((sum, value) => sum + (255 - value), 0) / (255 * scale);
    });
    expect(Math.min(...relativeWeights)).toBeGreaterThan(0.9);
    expect(Math.max(...relativeWeights)).toBeLessThan(1.1);
  });
});

describe("a Pro export", () => {
  beforeEach(() => useEntitlementStore.setState({ tier: "pro" }));

  it("has the canvas's full resolution", async () => {
    const image = await exportImage(await createTestEditor(graphics, { width: 4096, height: 64 }));

    expect(await image.metadata()).toMatchObject({ format: "png", width: 4096, height: 64 });
  });

  it("leaves out a white background when transparent", async () => {
    const editor = await createTestEditor(graphics, { ...smallCanvas, background: "white" });
    paintRect(editor, { x: 0, y: 0, width: 8, height: 8 }, "rgba(255, 0, 0, 0.4)");

    const image = await exportImage(editor, { isTransparent: true });

    expect(await readCornerPixel(image)).toEqual([255, 0, 0, 102]);
  });

  it.each([
    [true, ["Layer 1"]],
    [false, ["Background", "Layer 1"]],
  ])("as PSD with transparency %s has the layers %j", async (isTransparent, expectedNames) => {
    const editor = await createTestEditor(graphics, { ...smallCanvas, background: "white" });

    const bytes = await exportBytes(editor, { format: "psd", isTransparent });

    const { children } = readPsd(bytes, { useRawData: true });
    expect(children.map(({ name }) => name)).toEqual(expectedNames);
  });

  it("is always flattened onto white as JPEG", async () => {
    const editor = await createTestEditor(graphics, smallCanvas);

    const image = await exportImage(editor, { format: "jpeg", isTransparent: true });

    expect(await readCornerPixel(image)).toEqual([255, 255, 255, 255]);
  });

  it("is a smaller JPEG at a lower quality", async () => {
    const editor = await createTestEditor(graphics, smallCanvas);
    paintRect(editor, { x: 3, y: 5, width: 41, height: 37 }, "red");

    const lowQuality = await exportImage(editor, { format: "jpeg", quality: 0.2 });
    const highQuality = await exportImage(editor, { format: "jpeg", quality: 1 });

    expect((await lowQuality.metadata()).size).toBeLessThan((await highQuality.metadata()).size);
  });

  it("does not blend layers with the white that a transparent canvas is flattened onto", async () => {
    const editor = await createTestEditor(graphics, smallCanvas);
    paintRect(editor, { x: 0, y: 0, width: 8, height: 8 }, "red");
    updateActiveLayer(editor, { blendMode: "screen" });

    expect(await readCornerPixel(await exportImage(editor))).toEqual([255, 0, 0, 255]);
  });
});
