import { describe, expect, it } from "vitest";

import { createLayer } from "../artwork/revision";
import { deleteLayer, duplicateLayer, insertLayer, moveLayer, updateLayer } from "./layer-commands";

/** Builds a revision from names, bottom first. A leading ">" marks a clipped layer. */
function createRevision(descriptions) {
  const layers = descriptions.map((description) => {
    const name = description.replace(">", "");
    return createLayer({ id: name, name, clipped: description !== name });
  });
  return { width: 64, height: 64, layers };
}

function describeLayers(revision) {
  return revision.layers.map(({ name, clipped }) => (clipped ? `>${name}` : name));
}

const NEW_LAYER = createLayer({ id: "new", name: "new" });

describe("insertLayer", () => {
  it.each([
    { side: "above", layerId: "ink", expected: ["flats", ">shade", "ink", "new"] },
    { side: "below", layerId: "ink", expected: ["flats", ">shade", "new", "ink"] },
    { side: "below", layerId: "flats", expected: ["new", "flats", ">shade", "ink"] },
    { side: "above", layerId: "flats", expected: ["flats", ">new", ">shade", "ink"] },
  ])("$side $layerId gives $expected", ({ expected, ...position }) => {
    const revision = createRevision(["flats", ">shade", "ink"]);

    expect(describeLayers(insertLayer(revision, NEW_LAYER, position))).toEqual(expected);
  });

  it("refuses a 25th layer", () => {
    const revision = createRevision(Array.from({ length: 24 }, (_, index) => `layer-${index}`));
    const position = { side: "above", layerId: "layer-0" };

    expect(() => insertLayer(revision, NEW_LAYER, position)).toThrow("received 25");
  });
});

describe("duplicateLayer", () => {
  it("shares the original's bitmap", () => {
    const revision = createRevision(["ink"]);

    const { layers } = duplicateLayer(revision, "ink", { id: "copy", name: "copy" });

    expect(layers[1].bitmap).toBe(layers[0].bitmap);
  });
});

describe("deleteLayer", () => {
  it("unclips a layer that becomes the bottom one", () => {
    const revision = createRevision(["flats", ">shade", ">light"]);

    expect(describeLayers(deleteLayer(revision, "flats"))).toEqual(["shade", ">light"]);
  });

  it("refuses to delete the last layer", () => {
    expect(() => deleteLayer(createRevision(["ink"]), "ink")).toThrow("received 0");
  });
});

describe("moveLayer", () => {
  it.each([
    { layerId: "ink", targetIndex: 0, expected: ["ink", "flats", ">shade"] },
    { layerId: "shade", targetIndex: 0, expected: ["shade", "flats", "ink"] },
    { layerId: "flats", targetIndex: 2, expected: ["shade", "ink", "flats"] },
    { layerId: "ink", targetIndex: 1, expected: ["flats", ">ink", ">shade"] },
  ])("$layerId to index $targetIndex gives $expected", ({ layerId, targetIndex, expected }) => {
    const revision = createRevision(["flats", ">shade", "ink"]);

    expect(describeLayers(moveLayer(revision, layerId, targetIndex))).toEqual(expected);
  });
});

describe("updateLayer", () => {
  it("does not clip the bottom layer", () => {
    const revision = updateLayer(createRevision(["ink"]), "ink", { clipped: true });

    expect(describeLayers(revision)).toEqual(["ink"]);
  });

  it("keeps at most one reference layer", () => {
    const revision = updateLayer(createRevision(["sketch", "ink"]), "sketch", { reference: true });

    const { layers } = updateLayer(revision, "ink", { reference: true });

    expect(layers.map(({ reference }) => reference)).toEqual([false, true]);
  });

  it.each([-0.1, 1.1, NaN])("rejects the opacity %d", (opacity) => {
    expect(() => updateLayer(createRevision(["ink"]), "ink", { opacity })).toThrow(RangeError);
  });
});
