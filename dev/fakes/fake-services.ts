import type { Services } from "@filbert/app/src/services/services";
import type { Graphics } from "@filbert/engine/graphics/graphics";

import { FakeBilling } from "./billing";
import { MemoryFileStore } from "./memory-file-store";
import { MemoryKeyValueStore } from "./memory-key-value-store";
import { createFakeOutputServices } from "./output/output-services";

/** Returns services that keep everything in memory. */
export function createFakeServices(graphics: Graphics, fileStore = new MemoryFileStore()) {
  const billing = new FakeBilling();
  return {
    ...createFakeOutputServices(graphics, fileStore),
    graphics,
    fileStore,
    keyValueStore: new MemoryKeyValueStore(),
    haptics: { playTick() {} },
    billing,
    storeAccount: billing,
    createId: () => crypto.randomUUID(),
  } satisfies Services;
}
