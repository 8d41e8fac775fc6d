import { expect, it } from "vitest";

import { getLayerNames, planTestImport } from "./testing/test-psd";
import { createPsdLayer, RED, writeTestPsd } from "./testing/write-psd";

const lowerLayer = createPsdLayer("Lower");
const upperLayer = createPsdLayer("Upper");
const clippedLayer = createPsdLayer("Clipped", RED, { clipping: true });
const hiddenLayer = createPsdLayer("Hidden", RED, { hidden: true });
const multiplyLayer = createPsdLayer("Multiply", RED, { blendMode: "multiply" });

function createGroup(properties) {
  return {
    name: "Group",
    blendMode: "pass through",
    children: [lowerLayer, upperLayer],
    ...properties,
  };
}

function planLayers(children, limits) {
  return planTestImport(writeTestPsd(children), limits);
}

it("lists no change for layers that have an equivalent", async () => {
  const plan = await planLayers([lowerLayer, clippedLayer, hiddenLayer, multiplyLayer]);

  expect(plan.changes).toEqual([]);
});

it("replaces Linear Dodge with Screen", async () => {
  const plan = await planLayers([lowerLayer, { ...upperLayer, blendMode: "linear dodge" }]);

  expect(plan.layers[1].blendMode).toBe("screen");
});

it("names a layer that has no name", async () => {
  expect(getLayerNames(await planLayers([createPsdLayer("")]))).toEqual(["Unnamed"]);
});

it("turns nested groups into their layers", async () => {
  const plan = await planLayers([createGroup({ children: [createGroup(), multiplyLayer] })]);

  expect(getLayerNames(plan)).toEqual(["Lower", "Upper", "Multiply"]);
});

it("hides the layers of a hidden group", async () => {
  const plan = await planLayers([createGroup({ hidden: true })]);

  expect(plan.layers).toMatchObject([{ visible: false }, { visible: false }]);
});

it("gives a group's opacity and blend mode to its only layer", async () => {
  const group = createGroup({ opacity: 0.4, blendMode: "screen", children: [upperLayer] });

  const plan = await planLayers([group]);

  expect(plan.layers).toMatchObject([{ name: "Upper", opacity: 0.4, blendMode: "screen" }]);
});

it.each([{ opacity: 0.5 }, { blendMode: "multiply" }, { clipping: true }])(
  "merges a group with %j into one layer",
  async (properties) => {
    const plan = await planLayers([lowerLayer, createGroup(properties)]);

    expect(getLayerNames(plan)).toEqual(["Lower", "Group"]);
  },
);

it("merges a group that a layer is clipped to", async () => {
  const plan = await planLayers([createGroup(), clippedLayer]);

  expect(plan.layers).toMatchObject([{ name: "Group" }, { name: "Clipped", clipped: true }]);
});

it("does not clip a group's bottom layer to a layer outside the group", async () => {
  const plan = await planLayers([lowerLayer, createGroup({ children: [clippedLayer] })]);

  expect(plan.layers[1].clipped).toBe(false);
});

it("merges the lowest layers to fit the layer limit", async () => {
  const plan = await planLayers([lowerLayer, multiplyLayer, upperLayer], { maxLayerCount: 2 });

  expect(getLayerNames(plan)).toEqual(["Merged", "Upper"]);
});

it("merges a clipped layer together with its base", async () => {
  const layers = [lowerLayer, multiplyLayer, clippedLayer, upperLayer];

  const plan = await planLayers(layers, { maxLayerCount: 3 });

  expect(getLayerNames(plan)).toEqual(["Merged", "Upper"]);
});

it("lists a hidden layer that a merge leaves out", async () => {
  const plan = await planLayers([lowerLayer, hiddenLayer, upperLayer], { maxLayerCount: 2 });

  expect(plan.changes).toContainEqual({ kind: "hiddenLayer", layerNames: ["Hidden"] });
});
