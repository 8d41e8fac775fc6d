import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { recordOpenArtwork, useCanvasPreferences } from "./canvas-preferences";

/** At launch, returns to the canvas on which the app was left. */
export function useResumeArtwork(): void {
  const pathname = usePathname();
  const resumeArtwork = useEffectEvent(() => {
    const { openArtworkId } = useCanvasPreferences.getState();
    if (openArtworkId === null || pathname !== "/") return;
    // Only a completely drawn canvas sets the id again, so a crash while opening does not repeat.
    recordOpenArtwork(null);
    router.push(`/artwork/${openArtworkId}`);
  });
  useEffect(() => resumeArtwork(), []);
}
