import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { useCanvasPreferences } from "./canvas-preferences";

/** At launch, returns to the canvas on which the app was left. */
export function useResumeArtwork(): void {
  const pathname = usePathname();
  const resumeArtwork = useEffectEvent(() => {
    const { openArtworkId } = useCanvasPreferences.getState();
    if (openArtworkId === null || pathname !== "/") return;
    // Only a successful open sets the id again, so a crash while opening does not repeat.
    useCanvasPreferences.setState({ openArtworkId: null });
    router.push(`/artwork/${openArtworkId}`);
  });
  useEffect(() => resumeArtwork(), []);
}
