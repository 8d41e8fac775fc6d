import type { Services } from "@filbert/app/src/services/services";
import type { Graphics } from "@filbert/engine/graphics/graphics";

import { createFakeBackendConnection } from "./backend-connection";
import { FakeBilling } from "./billing";
import { createFakeImportServices } from "./import-services";
import { MemoryFileStore } from "./memory-file-store";
import { MemoryKeyValueStore } from "./memory-key-value-store";
import { createFakeOutputServices } from "./output/output-services";

interface FakeServiceOptions {
  readonly fileStore?: MemoryFileStore;
  /** Without it, the backend is unreachable. */
  readonly apiUrl?: string;
}

/** Returns services that keep everything in memory. */
export function createFakeServices(
  graphics: Graphics,
  { fileStore = new MemoryFileStore(), apiUrl }: FakeServiceOptions = {},
) {
  const billing = new FakeBilling();
  return {
    ...createFakeImportServices(graphics),
    ...createFakeOutputServices(graphics, fileStore),
    graphics,
    fileStore,
    keyValueStore: new MemoryKeyValueStore(),
    backend: createFakeBackendConnection(apiUrl),
    haptics: { playTick() {} },
    billing,
    storeAccount: billing,
    createId: () => crypto.randomUUID(),
  } satisfies Services;
}
