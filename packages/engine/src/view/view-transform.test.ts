import { describe, expect, test } from "vitest";

import { measurePinch } from "./pinch";
import {
  applyPinch,
  fitView,
  getViewMatrix,
  IDENTITY_VIEW,
  mapCanvasToScreen,
  mapScreenAngleToCanvas,
  mapScreenToCanvas,
  mirrorView,
} from "./view-transform";

const VIEWPORT = { x: 10, y: 60, width: 340, height: 500 };
const ROTATED_VIEW = {
  origin: { x: 100, y: 50 },
  scale: 2,
  rotation: Math.PI / 2,
  isMirrored: true,
};
const CENTER = { x: 180, y: 300 };

function expectPoint(actual, expected) {
  expect(actual).toEqual({ x: expect.closeTo(expected.x, 6), y: expect.closeTo(expected.y, 6) });
}

function createPinch({ scale = 1, degrees = 0 }) {
  return { startCenter: CENTER, center: CENTER, scale, rotation: (degrees * Math.PI) / 180 };
}

describe("mapping", () => {
  test("a canvas point is mirrored, scaled, rotated and translated", () => {
    expectPoint(mapCanvasToScreen(ROTATED_VIEW, { x: 10, y: 5 }), { x: 90, y: 30 });
  });

  test("a screen point maps back to its canvas point", () => {
    expectPoint(mapScreenToCanvas(ROTATED_VIEW, { x: 90, y: 30 }), { x: 10, y: 5 });
  });

  test("the matrix holds the same mapping in row-major order", () => {
    const expectedMatrix = [0, -2, 100, -2, 0, 50, 0, 0, 1];

    expect(getViewMatrix(ROTATED_VIEW)).toEqual(
      expectedMatrix.map((value) => expect.closeTo(value)),
    );
  });

  test("a direction follows rotation and mirroring", () => {
    expect(mapScreenAngleToCanvas(ROTATED_VIEW, -Math.PI / 2)).toBeCloseTo(0);
  });
});

describe("fitView", () => {
  test.each([
    { isMirrored: false, expectedCorner: { x: 10, y: 140 } },
    { isMirrored: true, expectedCorner: { x: 350, y: 140 } },
  ])("centers a square canvas with isMirrored $isMirrored", ({ isMirrored, expectedCorner }) => {
    const view = fitView({ width: 2048, height: 2048 }, VIEWPORT, isMirrored);

    expectPoint(mapCanvasToScreen(view, { x: 0, y: 0 }), expectedCorner);
  });
});

test("mirrorView reflects a rotated view in the center line of the viewport", () => {
  const view = mirrorView(ROTATED_VIEW, VIEWPORT);

  expectPoint(mapCanvasToScreen(view, { x: 10, y: 5 }), { x: 270, y: 30 });
});

describe("applyPinch", () => {
  test("keeps a canvas point under its finger", () => {
    const start = [
      { x: 100, y: 100 },
      { x: 200, y: 120 },
    ];
    const current = [
      { x: 60, y: 180 },
      { x: 240, y: 330 },
    ];
    const canvasPoint = mapScreenToCanvas(ROTATED_VIEW, start[1]);

    const view = applyPinch(ROTATED_VIEW, measurePinch(start, current), 1);

    expectPoint(mapCanvasToScreen(view, canvasPoint), current[1]);
  });

  test.each([
    { scale: 100, fitScale: 0.5, expectedScale: 32 },
    { scale: 0.001, fitScale: 0.5, expectedScale: 0.1 },
    { scale: 0.001, fitScale: 0.08, expectedScale: 0.08 },
  ])("limits scale $scale to $expectedScale", ({ scale, fitScale, expectedScale }) => {
    expect(applyPinch(IDENTITY_VIEW, createPinch({ scale }), fitScale).scale).toBe(expectedScale);
  });

  test.each([
    { degrees: 4.9, expectedDegrees: 0 },
    { degrees: -4.9, expectedDegrees: 0 },
    { degrees: 357, expectedDegrees: 0 },
    { degrees: 5.1, expectedDegrees: 5.1 },
  ])("turns $degrees° into $expectedDegrees°", ({ degrees, expectedDegrees }) => {
    const { rotation } = applyPinch(IDENTITY_VIEW, createPinch({ degrees }), 1);

    expect((rotation * 180) / Math.PI).toBeCloseTo(expectedDegrees);
  });
});
