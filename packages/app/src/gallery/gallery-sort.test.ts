import { expect, test } from "vitest";

import { sortEntries } from "./gallery-sort";

const ENTRIES = [
  { status: "damaged", id: "damaged" },
  { status: "ready", id: "second", artwork: { createdAt: "2026-01-02", updatedAt: "2026-03-01" } },
  { status: "ready", id: "first", artwork: { createdAt: "2026-01-01", updatedAt: "2026-02-01" } },
  { status: "ready", id: "third", artwork: { createdAt: "2026-01-03", updatedAt: "2026-01-03" } },
];

test.each([
  ["lastEdited", ["second", "first", "third", "damaged"]],
  ["newestCreated", ["third", "second", "first", "damaged"]],
  ["oldestCreated", ["first", "second", "third", "damaged"]],
])("the order %s lists %j", (sortOrder, expectedIds) => {
  expect(sortEntries(ENTRIES, sortOrder).map(({ id }) => id)).toEqual(expectedIds);
});
