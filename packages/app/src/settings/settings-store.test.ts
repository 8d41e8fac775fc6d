import { MemoryKeyValueStore } from "@filbert/dev/fakes/memory-key-value-store";
import { beforeEach, expect, test } from "vitest";

import {
  allowFingerPainting,
  isFingerRejected,
  loadSettings,
  recordStylusSeen,
  updateSettings,
  useSettingsStore,
} from "./settings-store";

let keyValueStore;

beforeEach(async () => {
  keyValueStore = new MemoryKeyValueStore();
  await loadSettings({ keyValueStore, createId: () => "first-id" });
});

test("the anonymous ID of the first launch is kept by later launches", async () => {
  await loadSettings({ keyValueStore, createId: () => "second-id" });

  expect(useSettingsStore.getState().anonId).toBe("first-id");
});

test("a finger paints on a fresh install", () => {
  expect(isFingerRejected(useSettingsStore.getState())).toBe(false);
});

test("the first stylus event turns on palm rejection", () => {
  recordStylusSeen();

  expect(isFingerRejected(useSettingsStore.getState())).toBe(true);
});

test("stylus-only drawing rejects a finger before a stylus is seen", () => {
  updateSettings({ stylusOnly: true });

  expect(isFingerRejected(useSettingsStore.getState())).toBe(true);
});

test("a later stylus event does not undo the choice to draw with a finger", () => {
  recordStylusSeen();
  allowFingerPainting();

  recordStylusSeen();

  expect(isFingerRejected(useSettingsStore.getState())).toBe(false);
});
