import { expect, it } from "vitest";

import { createGuide, guideSchema } from "./guide";
import { moveGuideHandle } from "./guide-handles";

const LEFT_POINT = { x: 100, y: 400 };
const GUIDE = {
  ...createGuide({ width: 1000, height: 1000 }),
  horizon: [LEFT_POINT, { x: 900, y: 400 }],
};

it("a vanishing point moves alone, also outside the canvas", () => {
  const { horizon } = moveGuideHandle(GUIDE, "horizonEnd", { x: 700, y: -50 }, 1);

  expect(horizon).toEqual([LEFT_POINT, { x: 1600, y: 350 }]);
});

it("the horizon stays level within 8 pt on the screen", () => {
  const { horizon } = moveGuideHandle(GUIDE, "horizonStart", { x: -300, y: 30 }, 0.25);

  expect(horizon[0]).toEqual({ x: -200, y: 400 });
});

it("the horizon's center moves both vanishing points", () => {
  const { horizon } = moveGuideHandle(GUIDE, "horizonCenter", { x: 10, y: 200 }, 1);

  expect(horizon).toEqual([
    { x: 110, y: 600 },
    { x: 910, y: 600 },
  ]);
});

it("a grid's origin stays on pixel boundaries", () => {
  expect(moveGuideHandle(GUIDE, "origin", { x: 0.7, y: 0.2 }, 8).origin).toEqual({
    x: 501,
    y: 500,
  });
});

it("a drag of any length gives a guide that can be stored", () => {
  const guide = moveGuideHandle(GUIDE, "vanishingPoint", { x: 1e12, y: -1e12 }, 1);

  expect(guideSchema.parse(guide)).toEqual(guide);
});
