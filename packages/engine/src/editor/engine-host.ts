import type { Graphics } from "../graphics/graphics";
import type { FileStore } from "../storage/file-store";

/** What the engine needs from the platform. */
export interface EngineHost {
  readonly graphics: Graphics;
  readonly fileStore: FileStore;
  /** Returns a random UUID. */
  readonly createId: () => string;
}
