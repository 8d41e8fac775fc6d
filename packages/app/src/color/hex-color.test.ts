import { expect, test } from "vitest";

import { parseHexColor } from "./hex-color";

test.each(["#fa0", "FFAA00", "  #FfAa00 ", "fa0\n", "# ffaa00", "＃ＦＦＡＡ００"])(
  "%j is read as #ffaa00",
  (text) => {
    expect(parseHexColor(text)).toBe("#ffaa00");
  },
);

test.each(["", "#", "ffaa0", "#ffaa0080", "orange", "##fa0", "ff aa 00"])(
  "%j is not a color",
  (text) => {
    expect(parseHexColor(text)).toBeNull();
  },
);
