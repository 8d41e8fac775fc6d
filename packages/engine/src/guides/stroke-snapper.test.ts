import { describe, expect, it } from "vitest";

import { createGuide } from "./guide";
import { StrokeSnapper } from "./stroke-snapper";

const GRID = { ...createGuide({ width: 1000, height: 1000 }), spacing: 100 };
const ISOMETRIC = { ...GRID, kind: "isometric" };
const ONE_POINT = { ...GRID, kind: "onePoint", vanishingPoint: { x: 900, y: 200 } };
const TWO_POINT = {
  ...GRID,
  kind: "twoPoint",
  horizon: [
    { x: 100, y: 200 },
    { x: 900, y: 200 },
  ],
};
const TILTED = {
  ...TWO_POINT,
  horizon: [
    { x: 0, y: 0 },
    { x: 800, y: 600 },
  ],
};
const START = { x: 500, y: 500 };

/** Returns the [x, y] at which a stroke through `positions` ends. */
function getStrokeEnd(guide, positions, viewScale = 1) {
  const [start, ...points] = positions.map(([x, y]) => ({ x, y }));
  const snapper = new StrokeSnapper(guide, start, viewScale);
  for (const point of points) snapper.updateDirection(point);
  const { x, y } = snapper.snapSample(points.at(-1));
  return [x, y].map((value) => Number(value.toFixed(1)));
}

describe("the direction of a stroke", () => {
  // Each pointer is a point on the expected line plus a perpendicular error.
  it.each([
    ["a grid's horizontal", GRID, [700, 530], [700, 500]],
    ["a grid's vertical", GRID, [470, 300], [500, 300]],
    ["30° up on an isometric grid", ISOMETRIC, [683.205, 417.32], [673.2, 400]],
    ["30° down on an isometric grid", ISOMETRIC, [683.205, 582.68], [673.2, 600]],
    ["an isometric grid's vertical", ISOMETRIC, [520, 700], [500, 700]],
    [
      "a transposed isometric grid's vertical",
      { ...ISOMETRIC, isTransposed: true },
      [700, 520],
      [700, 500],
    ],
    ["the line to one vanishing point", ONE_POINT, [666, 388], [660, 380]],
    ["the line away from one vanishing point", ONE_POINT, [346, 628], [340, 620]],
    ["the horizontal of one-point perspective", ONE_POINT, [700, 510], [700, 500]],
    ["the vertical of one-point perspective", ONE_POINT, [510, 700], [500, 700]],
    ["the line to the left of two points", TWO_POINT, [334, 388], [340, 380]],
    ["the line to the right of two points", TWO_POINT, [666, 388], [660, 380]],
    ["the perpendicular of a tilted horizon", TILTED, [388, 666], [380, 660]],
  ])("snaps to %s", (_name, guide, pointer, expectedEnd) => {
    expect(getStrokeEnd(guide, [[500, 500], pointer])).toEqual(expectedEnd);
  });

  it("recovers from a hook at the start", () => {
    expect(
      getStrokeEnd(GRID, [
        [500, 500],
        [501, 510],
        [530, 512],
        [700, 512],
      ]),
    ).toEqual([700, 500]);
  });

  it("is locked after 48 pt", () => {
    expect(
      getStrokeEnd(GRID, [
        [500, 500],
        [548, 500],
        [560, 900],
      ]),
    ).toEqual([560, 500]);
  });

  it("is locked by the distance on the screen, not on the canvas", () => {
    expect(
      getStrokeEnd(
        GRID,
        [
          [500, 500],
          [548, 500],
          [560, 900],
        ],
        0.25,
      ),
    ).toEqual([500, 900]);
  });

  it("is free for a stroke that starts on a vanishing point", () => {
    expect(
      getStrokeEnd(ONE_POINT, [
        [902, 201],
        [872, 241],
        [608, 606],
      ]),
    ).toEqual([600, 600]);
  });

  it("is reported only when it changes", () => {
    const snapper = new StrokeSnapper(GRID, START, 1);
    const pointers = [
      { x: 500, y: 510 },
      { x: 500, y: 512 },
      { x: 530, y: 512 },
    ];

    expect(pointers.map((pointer) => snapper.updateDirection(pointer))).toEqual([
      true,
      false,
      true,
    ]);
  });
});

describe("the position of a stroke", () => {
  it("moves onto a grid line within 6 pt", () => {
    expect(
      getStrokeEnd(GRID, [
        [520, 305],
        [750, 320],
      ]),
    ).toEqual([750, 300]);
  });

  it("stays in the middle of a cell, however far the view is zoomed out", () => {
    expect(
      getStrokeEnd(
        GRID,
        [
          [520, 330],
          [950, 320],
        ],
        0.1,
      ),
    ).toEqual([950, 330]);
  });

  it("stays where a trembling tap landed", () => {
    expect(
      getStrokeEnd(GRID, [
        [520, 305],
        [521, 306],
      ]),
    ).toEqual([520, 305]);
  });
});

it("keeps a sample's pressure and time", () => {
  const snapper = new StrokeSnapper(GRID, { ...START, pressure: 0.1, timeMs: 0 }, 1);

  expect(snapper.snapSample({ ...START, pressure: 0.7, timeMs: 8 })).toMatchObject({
    pressure: 0.7,
    timeMs: 8,
  });
});
