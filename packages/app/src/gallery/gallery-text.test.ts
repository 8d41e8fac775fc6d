import "../i18n/i18next";
import { MAX_TITLE_LENGTH } from "@filbert/engine/artwork/artwork";
import { expect, test } from "vitest";

import { createUniqueTitle, formatEditDate } from "./gallery-text";

test.each([
  [[], "Untitled"],
  [["Untitled"], "Untitled 2"],
  [["Untitled 2", "Untitled"], "Untitled 3"],
])("with the titles %j, the next one is %j", (usedTitles, expectedTitle) => {
  expect(createUniqueTitle("Untitled", usedTitles)).toBe(expectedTitle);
});

test("a long title is shortened between characters", () => {
  const title = createUniqueTitle(`a${"🎨".repeat(60)}`, []);

  expect(title.length).toBeLessThanOrEqual(MAX_TITLE_LENGTH);
  expect(title.isWellFormed()).toBe(true);
});

test.each([
  ["2026-01-01T00:01", /^Today, /],
  ["2025-12-31T23:59", /^Yesterday$/],
  ["2025-12-30T23:59", /2025/],
])("just after midnight, an edit at %s reads %s", (editTime, expectedPattern) => {
  expect(formatEditDate(new Date(editTime), new Date("2026-01-01T00:05"))).toMatch(expectedPattern);
});
