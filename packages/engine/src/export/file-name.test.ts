import { expect, it } from "vitest";

import { createFileName } from "./file-name";

function createPngName(title) {
  return createFileName({ title, fallbackTitle: "Artwork", extension: "png" });
}

it.each([
  ["Harbor at dusk", "Harbor at dusk.png"],
  ['a/b: "c"', "a b c.png"],
  ["猫 👩‍🎨", "猫 👩‍🎨.png"],
  ["../../notes", "notes.png"],
  ["Sketch [2] 100% #1?", "Sketch 2 100 1.png"],
  ["line\nbreak\u0000", "line break.png"],
  ["Wait for it...", "Wait for it.png"],
  ["half \ud83c", "half.png"],
  ["CON", "CON_.png"],
  ["Concept", "Concept.png"],
  ["???", "Artwork.png"],
])("names the title %j %j", (title, expectedName) => {
  expect(createPngName(title)).toBe(expectedName);
});

it("shortens a long title to fit 255 bytes without splitting a character", () => {
  expect(createPngName("🎨".repeat(100))).toBe(`${"🎨".repeat(60)}.png`);
});
