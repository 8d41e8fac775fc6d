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

function parseStoredFields(key: string, text: string | null): Record<string, unknown> {
  if (text === null) return {};
  try {
    return envelopeSchema.parse(JSON.parse(text)).state;
  } catch (error) {
    // An unreadable preference must not keep the artist from the gallery.
    console.warn(`stored state "${key}" is unreadable; using initialState`, error);
    return {};
  }
}

/** A field that is missing or invalid takes its initial value, and does not affect the others. */
function parseState<State>(text: string | null, options: PersistedStoreOptions<State>): State {
  let state = options.initialState;
  for (const [name, value] of Object.entries(parseStoredFields(options.key, text))) {
    state = options.schema.safeParse({ ...state, [name]: value }).data ?? state;
  }
  return state;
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
