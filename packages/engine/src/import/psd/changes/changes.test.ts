import { describe, expect, it } from "vitest";

import { planTestImport } from "../testing/test-psd";
import {
  createPixels,
  createPsdLayer,
  WHITE,
  writeFlatPsd,
  writeTestPsd,
} from "../testing/write-psd";

const lowerLayer = createPsdLayer("Lower");
const upperLayer = createPsdLayer("Upper");

async function listChangeKinds(bytes) {
  return (await planTestImport(bytes)).changes.map(({ kind }) => kind);
}

it.each([
  ["adjustment", { adjustment: { type: "invert" } }],
  ["effects", { effects: { dropShadow: [{ enabled: true }] } }],
  ["blendMode", { blendMode: "linear dodge" }],
  ["blendingOptions", { knockout: true }],
  ["blendingOptions", { blendMode: "color dodge", transparencyShapesLayer: false }],
  ["text", { text: { text: "Title" } }],
  ["shape", { vectorFill: { type: "color", color: { r: 255, g: 0, b: 0 } } }],
  ["mask", { mask: createPixels(WHITE) }],
  ["disabledMask", { mask: { ...createPixels(WHITE), disabled: true } }],
  ["fillOpacity", { fillOpacity: 0.5 }],
  ["cropped", { left: -1 }],
  ["layerLock", { protected: { composite: true } }],
  ["layerLock", { protected: { position: true } }],
  ["layerLabel", { layerColor: "red" }],
])("lists the %s change with the layer's name", async (expectedKind, properties) => {
  const plan = await planTestImport(writeTestPsd([lowerLayer, { ...upperLayer, ...properties }]));

  expect(plan.changes).toEqual([{ kind: expectedKind, layerNames: ["Upper"] }]);
});

it.each([
  [
    "animation",
    {
      animations: {
        frames: [
          { id: 1, delay: 1 },
          { id: 2, delay: 1 },
        ],
        animations: [],
      },
    },
  ],
  ["pixelAspectRatio", { pixelAspectRatio: { aspect: 2 } }],
  ["paths", { savedPaths: [{ name: "Outline", paths: [] }] }],
  ["layerComps", { layerComps: { list: [{ id: 1, name: "Night", capturedInfo: 1 }] } }],
  ["guides", { gridAndGuidesInformation: { guides: [{ location: 8, direction: "vertical" }] } }],
  ["extraChannels", { alphaChannelNames: ["Transparency", "Hair"] }],
])("lists the document's %s change", async (expectedKind, imageResources) => {
  const plan = await planTestImport(writeTestPsd([lowerLayer], { imageResources }));

  expect(plan.changes).toEqual([{ kind: expectedKind, layerNames: [] }]);
});

it("lists the document's notes", async () => {
  const bounds = { left: 0, top: 0, right: 8, bottom: 8 };
  const note = {
    type: "text",
    iconLocation: bounds,
    popupLocation: bounds,
    author: "",
    name: "",
    date: "",
    data: "Redraw the hand",
  };

  const plan = await planTestImport(writeTestPsd([lowerLayer], { annotations: [note] }));

  expect(plan.changes).toEqual([{ kind: "notes", layerNames: [] }]);
});

it("lists a gradient with a negative scale as missing", async () => {
  const stops = [{ color: { r: 0, g: 0, b: 0 }, opacity: 1, location: 0, midpoint: 0.5 }];
  const vectorFill = { type: "solid", colorStops: stops, opacityStops: stops, scale: -1 };

  expect(await listChangeKinds(writeTestPsd([{ vectorFill }]))).toContain("missingPixels");
});

it("does not list the position lock of a Background layer", async () => {
  const bytes = writeTestPsd([{ ...lowerLayer, protected: { position: true } }, upperLayer]);

  expect(await listChangeKinds(bytes)).toEqual([]);
});

it.each([
  ["block", "8BIMluni", "unknownData"],
  ["blend mode", "8BIMnorm", "blendMode"],
])("lists a layer's unknown %s", async (_name, knownKey, expectedKind) => {
  const bytes = writeTestPsd([lowerLayer]);
  bytes.write("8BIMnew!", bytes.indexOf(knownKey));

  expect(await listChangeKinds(bytes)).toEqual([expectedKind]);
});

describe("an image resource", () => {
  function writeResourcePsd(id, content) {
    const resource = { id, data: Buffer.from(content, "latin1") };
    return writeFlatPsd({ colorMode: 3, samples: [[0], [0], [0]], resource });
  }

  it.each([
    ["300 ppi", "resolution", 1005, "\x01\x2c\0\0"],
    ["an XMP author", "fileInfo", 1060, "<dc:creator>Ada</dc:creator>"],
    ["an unknown XMP attribute", "fileInfo", 1060, '<rdf:Description studio:client="Ada"/>'],
    ["an IPTC author", "fileInfo", 1028, "\x1c\x02\x50\0\x03Ada"],
    ["an EXIF author", "fileInfo", 1058, "MM\0*\0\0\0\x08\0\x01\x01\x3b\0\x02\0\0\0\x04Ada\0"],
    ["a copyright flag", "fileInfo", 1034, "\x01"],
    ["color samplers", "markers", 1073, "\0\0\0\x02"],
    ["an unknown id", "unknownData", 1999, "data"],
    ["an unknown plug-in's data", "unknownData", 4000, "acme"],
  ])("with %s is listed as %s", async (_name, expectedKind, id, content) => {
    expect(await listChangeKinds(writeResourcePsd(id, content))).toEqual([expectedKind]);
  });

  it.each([
    ["72 ppi", 1005, "\0\x48\0\0"],
    ["a thumbnail", 1036, "pixels"],
    ["the editor's name", 1060, "<xmp:CreatorTool>Photoshop</xmp:CreatorTool>"],
    ["only the IPTC version", 1028, "\x1c\x02\0\0\x02\0\0"],
    ["a cleared copyright flag", 1034, "\0"],
  ])("with %s is not listed", async (_name, id, content) => {
    expect(await listChangeKinds(writeResourcePsd(id, content))).toEqual([]);
  });
});
