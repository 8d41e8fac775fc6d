import { MemoryKeyValueStore } from "@filbert/dev/fakes/memory-key-value-store";
import { expect, test, vi } from "vitest";
import { z } from "zod";

import { createPersistedStore } from "./persisted-store";

const initialState = { edge: "left", size: 4 };

async function loadStore(keyValueStore) {
  const schema = z.object({ edge: z.enum(["left", "right"]), size: z.number() });
  const store = createPersistedStore({ key: "example", schema, initialState });
  await store.loadState(keyValueStore);
  return store;
}

test("a change survives a restart", async () => {
  const keyValueStore = new MemoryKeyValueStore();
  const store = await loadStore(keyValueStore);

  store.setState({ size: 9 });

  expect((await loadStore(keyValueStore)).getState()).toEqual({ edge: "left", size: 9 });
});

test("a field that was never stored has its initial value", async () => {
  const keyValueStore = new MemoryKeyValueStore();
  await keyValueStore.setItem("example", '{"formatVersion":1,"state":{"edge":"right"}}');

  const store = await loadStore(keyValueStore);

  expect(store.getState()).toEqual({ edge: "right", size: 4 });
});

test("an invalid field does not reset the other fields", async () => {
  const keyValueStore = new MemoryKeyValueStore();
  await keyValueStore.setItem("example", '{"formatVersion":1,"state":{"edge":"top","size":9}}');

  const store = await loadStore(keyValueStore);

  expect(store.getState()).toEqual({ edge: "left", size: 9 });
});

test("an invalid item does not reset the other items of a list", async () => {
  const keyValueStore = new MemoryKeyValueStore();
  await keyValueStore.setItem("list", '{"formatVersion":1,"state":{"sizes":[1,"two",3]}}');
  const schema = z.object({ sizes: z.array(z.number()) });
  const store = createPersistedStore({ key: "list", schema, initialState: { sizes: [] } });

  await store.loadState(keyValueStore);

  expect(store.getState()).toEqual({ sizes: [1, 3] });
});

test("truncated text loads as the initial state", async () => {
  vi.spyOn(console, "warn").mockImplementation(() => {});
  const keyValueStore = new MemoryKeyValueStore();
  await keyValueStore.setItem("example", '{"formatVersion":1,"sta');

  const store = await loadStore(keyValueStore);

  expect(store.getState()).toEqual(initialState);
});
