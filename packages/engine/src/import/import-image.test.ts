import { createFakeImportServices, MemoryImportFile } from "@filbert/dev/fakes/import-services";
import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { describe, expect, test } from "vitest";

import { openArtworkEditor } from "../editor/open-editors";
import { decodeImage } from "../graphics/images";
import { selectRect } from "../selection/testing/select-rect";
import { readLayerPixel } from "../testing/pixels";
import { createTestEditor, createTestHost } from "../testing/test-editor";
import { addImageLayer, importImageArtwork } from "./import-image";
import { createSolidImage } from "./testing/test-images";

const graphics = await loadGraphics();

function readAlphas(editor, points) {
  return points.map(([x, y]) => readLayerPixel(editor, x, y)[3]);
}

describe("an image that becomes an artwork", () => {
  async function openImport(image) {
    const host = { ...createTestHost(graphics), ...createFakeImportServices(graphics) };
    const file = new MemoryImportFile("image.png", await image.png().toBuffer());
    const { artwork } = await importImageArtwork(host, file, {
      title: "Test",
      layerName: "Image",
      maxSide: 300,
    });
    return openArtworkEditor(host, artwork.id);
  }

  test.each([
    [200, 100, { width: 200, height: 100 }],
    [1200, 900, { width: 300, height: 225 }],
    [1, 1, { width: 64, height: 64 }],
    [3000, 2, { width: 300, height: 64 }],
  ])("of %i × %i gets the canvas %o", async (width, height, expectedSize) => {
    const editor = await openImport(createSolidImage(width, height));

    expect(editor.store.getState().revision).toMatchObject(expectedSize);
  });

  test("is centered, and not enlarged, when it is under 64 px", async () => {
    const editor = await openImport(createSolidImage(20, 10));

    expect(
      readAlphas(editor, [
        [21, 26],
        [22, 27],
        [41, 36],
        [42, 37],
      ]),
    ).toEqual([0, 255, 255, 0]);
  });

  test("keeps its transparency", async () => {
    const editor = await openImport(createSolidImage(64, 64, "#ff000080"));

    expect(readLayerPixel(editor, 0, 0)).toEqual([128, 0, 0, 128]);
  });

  test.each([
    ["#ff0000ff", "white"],
    ["#ff000080", "transparent"],
  ])("of the color %s gets a %s background", async (color, expectedBackground) => {
    const editor = await openImport(createSolidImage(64, 64, color));

    expect(editor.store.getState().artwork.background).toBe(expectedBackground);
  });
});

describe("an image that becomes a layer", () => {
  async function addSolidLayer(editor, width, height) {
    const image = decodeImage(graphics, await createSolidImage(width, height).png().toBuffer());
    await addImageLayer(editor, image, "Photo");
  }

  test("is fitted inside the canvas and centered", async () => {
    const editor = await createTestEditor(graphics, { width: 100, height: 100 });

    await addSolidLayer(editor, 200, 100);

    expect(
      readAlphas(editor, [
        [0, 24],
        [0, 25],
        [99, 74],
        [99, 75],
      ]),
    ).toEqual([0, 255, 255, 0]);
  });

  test("clears the selection, so that Transform moves all of it", async () => {
    const editor = await createTestEditor(graphics);
    await selectRect(editor, { x: 0, y: 0, width: 10, height: 10 });

    await addSolidLayer(editor, 64, 64);

    expect(editor.store.getState().selection).toBeNull();
  });

  test("is removed by one undo", async () => {
    const editor = await createTestEditor(graphics);
    const expectedRevision = editor.store.getState().revision;
    await addSolidLayer(editor, 64, 64);

    editor.undo();

    expect(editor.store.getState().revision).toBe(expectedRevision);
  });
});
