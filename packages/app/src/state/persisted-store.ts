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

/** An invalid field keeps its initial value, and an invalid list item is left out. */
function parseState<State>(text: string | null, options: PersistedStoreOptions<State>): State {
  let state = options.initialState;

  function applyField(name: string, value: unknown): State | undefined {
    return options.schema.safeParse({ ...state, [name]: value }).data;
  }

  function applyValidItems(name: string, value: unknown): State | undefined {
    if (!Array.isArray(value)) return undefined;
    const validItems = value.filter((item) => applyField(name, [item]) !== undefined);
    return applyField(name, validItems);
  }

  for (const [name, value] of Object.entries(parseStoredFields(options.key, text))) {
    state = applyField(name, value) ?? applyValidItems(name, value) ?? state;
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
