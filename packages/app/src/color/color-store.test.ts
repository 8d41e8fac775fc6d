import { MemoryKeyValueStore } from "@filbert/dev/fakes/memory-key-value-store";
import { beforeEach, expect, test } from "vitest";

import { getPreviousColor, selectColor, setColor, useColorStore } from "./color-store";

beforeEach(() => useColorStore.loadState(new MemoryKeyValueStore()));

test("selecting a recent color again moves it to the front", () => {
  for (const color of ["#ff0000", "#00ff00", "#FF0000"]) selectColor(color);

  expect(useColorStore.getState().recentColors).toEqual(["#ff0000", "#00ff00", "#000000"]);
});

test("the eighth color displaces the oldest recent color", () => {
  for (const digit of "1234567") selectColor(digit.repeat(6));

  expect(useColorStore.getState().recentColors.at(-1)).toBe("#111111");
});

test("colors that were only tried do not become the previous color", () => {
  selectColor("#ff0000");

  setColor("#00ff00");
  setColor("#0000ff");

  expect(getPreviousColor(useColorStore.getState())).toBe("#ff0000");
});
