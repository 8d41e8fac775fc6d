import { MemoryKeyValueStore } from "@filbert/dev/fakes/memory-key-value-store";
import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { createRetryingStore } from "./retrying-key-value-store";

/** Returns a store whose write of "first" has been failing for a minute. */
async function createFailingStore() {
  const memoryStore = new MemoryKeyValueStore();
  const setItem = vi.spyOn(memoryStore, "setItem").mockRejectedValue(new Error("disk is full"));
  const onFailure = vi.fn();
  const store = createRetryingStore(memoryStore, onFailure);
  await store.setItem("key", "first");
  await vi.advanceTimersByTimeAsync(60_000);
  return { store, onFailure, freeSpace: () => setItem.mockRestore() };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test("a write that keeps failing is reported once", async () => {
  const { onFailure } = await createFailingStore();

  expect(onFailure).toHaveBeenCalledTimes(1);
});

test("a failed write is stored once there is room", async () => {
  const { store, freeSpace } = await createFailingStore();

  freeSpace();
  await vi.runAllTimersAsync();

  expect(await store.getItem("key")).toBe("first");
});

test("a retry does not replace a newer value", async () => {
  const { store, freeSpace } = await createFailingStore();
  freeSpace();

  await store.setItem("key", "second");
  await vi.runAllTimersAsync();

  expect(await store.getItem("key")).toBe("second");
});
