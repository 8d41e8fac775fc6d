import { z } from "zod";
import { create, type StoreApi, type UseBoundStore } from "zustand";

import type { KeyValueStore } from "../services/services";

const FORMAT_VERSION = 1;

interface PersistedStoreOptions<State> {
  readonly key: string;
  readonly schema: z.ZodType<State>;
  readonly initialState: State;
}

interface PersistedStore<State> extends UseBoundStore<StoreApi<State>> {
  /** Reads the stored state, and from then on writes each change to `keyValueStore`. */
  loadState(keyValueStore: KeyValueStore): Promise<void>;
}

const envelopeSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  state: z.record(z.string(), z.unknown()),
});

function parseState<State>(text: string | null, options: PersistedStoreOptions<State>): State {
  const { key, schema, initialState } = options;
  if (text === null) return initialState;
  try {
    // A field that the stored state lacks keeps its initial value.
    return schema.parse({ ...initialState, ...envelopeSchema.parse(JSON.parse(text)).state });
  } catch (error) {
    // An unreadable preference must not keep the artist from the gallery.
    console.warn(`stored state "${key}" is invalid; using initialState`, error);
    return initialState;
  }
}

/** Creates a Zustand store whose whole state is JSON that is kept under `key`. */
export function createPersistedStore<State extends object>(
  options: PersistedStoreOptions<State>,
): PersistedStore<State> {
  const store = create(() => options.initialState);
  let unsubscribe: (() => void) | undefined;

  async function loadState(keyValueStore: KeyValueStore): Promise<void> {
    const text = await keyValueStore.getItem(options.key);
    unsubscribe?.();
    store.setState(parseState(text, options), true);
    unsubscribe = store.subscribe((state) => {
      const envelope = { formatVersion: FORMAT_VERSION, state };
      void keyValueStore.setItem(options.key, JSON.stringify(envelope));
    });
  }

  return Object.assign(store, { loadState });
}
