import type { Graphics } from "@filbert/engine/graphics/graphics";
import type { FileStore } from "@filbert/engine/storage/file-store";

import type { BackendConnection } from "../backend/backend-connection";
import type { OutputServices } from "../export/output-services";
import type { ImportServices } from "../import/import-services";
import type { Billing, StoreAccount } from "../subscription/billing";

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

interface Haptics {
  playTick(): void;
}

/** Everything that the app needs from outside. The entry point supplies the implementations. */
export interface Services extends ImportServices, OutputServices {
  readonly graphics: Graphics;
  readonly fileStore: FileStore;
  readonly keyValueStore: KeyValueStore;
  readonly backend: BackendConnection;
  readonly haptics: Haptics;
  readonly billing: Billing;
  readonly storeAccount: StoreAccount;
  /** Returns a random UUID. */
  readonly createId: () => string;
}
