import type { KeyValueStore } from "../services/services";

const RETRY_INTERVAL_MS = 3000;

/** Returns a store that reports a failed write once, and repeats it until it succeeds or is outdated. */
export function createRetryingStore(store: KeyValueStore, onFailure: () => void): KeyValueStore {
  const latestValues = new Map<string, string>();

  function scheduleRetry(key: string, value: string): void {
    setTimeout(() => {
      if (latestValues.get(key) !== value) return;
      store.setItem(key, value).catch(() => scheduleRetry(key, value));
    }, RETRY_INTERVAL_MS);
  }

  return {
    getItem: (key) => store.getItem(key),
    setItem(key, value) {
      latestValues.set(key, value);
      return store.setItem(key, value).catch(() => {
        onFailure();
        scheduleRetry(key, value);
      });
    },
  };
}
