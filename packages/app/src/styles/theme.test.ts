import { describe, expect, test } from "vitest";

import { themes } from "./theme";

/** WCAG 2 relative luminance of a `#rrggbb` color. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(["light", "dark"])("the %s theme", (themeName) => {
  const { colors } = themes[themeName];

  test.each([
    ["text", "secondaryFill"],
    ["mutedText", "screen"],
    ["mutedText", "card"],
    ["accentText", "card"],
    ["accentText", "badgeFill"],
    ["errorText", "card"],
    ["onFill", "accentFill"],
    ["onFill", "destructiveFill"],
  ])("gives %s on %s a contrast of at least 4.5", (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
