import { expect, test } from "vitest";

import { TIER_LIMITS } from "../subscription/tier-limits";
import { isCropLocked } from "./crop-limit";

test.each([
  { tier: "free", side: 1000, width: 2048, isLocked: false },
  { tier: "free", side: 1000, width: 2049, isLocked: true },
  { tier: "free", side: 3000, width: 2500, isLocked: false },
  { tier: "free", side: 3000, width: 3001, isLocked: true },
  { tier: "pro", side: 1000, width: 4096, isLocked: false },
])(
  "on the $tier tier, changing a width of $side to $width has isLocked $isLocked",
  ({ tier, side, width, isLocked }) => {
    const canvasSize = { width: side, height: side };

    expect(isCropLocked(TIER_LIMITS[tier], canvasSize, { width, height: side })).toBe(isLocked);
  },
);
