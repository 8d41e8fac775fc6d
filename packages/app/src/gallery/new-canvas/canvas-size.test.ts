import { expect, test } from "vitest";

import { TIER_LIMITS } from "../../subscription/tier-limits";
import { isCanvasSizeLocked, parseCanvasSide } from "./canvas-size";

test.each([
  "2048",
  " 2048 ",
  "2,048",
  "2.048",
  "2\u00a0048",
  "2048px",
  "2048 PX",
  "２０４８",
  "02048",
])("%j is read as 2048", (text) => {
  expect(parseCanvasSide(text)).toBe(2048);
});

test.each(["", "63", "4097", "-100", "100.5", "1e3", "0x100", "wide"])(
  "%j is not a canvas side",
  (text) => {
    expect(parseCanvasSide(text)).toBeNull();
  },
);

test.each([
  ["free", 2048, 2048, false],
  ["free", 64, 2049, true],
  ["free", 3000, null, true],
  ["pro", 4096, 4096, false],
])("on the %s tier, %s by %s is locked: %s", (tier, width, height, expected) => {
  expect(isCanvasSizeLocked(TIER_LIMITS[tier], width, height)).toBe(expected);
});
