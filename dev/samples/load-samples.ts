import { leaveScreen } from "@filbert/app/src/components/ui/screen";
import type { EngineHost } from "@filbert/engine/editor/engine-host";

import { restoreSampleArtworks } from "./restore-samples";

export async function loadSampleArtworks(host: EngineHost, apiUrl: string): Promise<void> {
  await restoreSampleArtworks(host, apiUrl);
  // On the Gallery, this mounts the screen again, which lists the artworks again.
  leaveScreen();
}
