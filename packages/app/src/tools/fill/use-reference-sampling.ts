import { useEffect } from "react";
import { useStore } from "zustand";

import { useArtworkEditor } from "../../canvas/artwork-editor-context";
import { useToolPreferences } from "../tool-preferences";

/** Selects the reference layer as the source when the artwork has one, and deselects it otherwise. */
export function useReferenceSampling(): void {
  const hasReferenceLayer = useStore(useArtworkEditor().store, ({ revision }) =>
    revision.layers.some(({ reference }) => reference),
  );
  useEffect(() => {
    if (hasReferenceLayer) {
      useToolPreferences.setState({ sampleMode: "referenceLayer" });
    } else if (useToolPreferences.getState().sampleMode === "referenceLayer") {
      useToolPreferences.setState({ sampleMode: "activeLayer" });
    }
  }, [hasReferenceLayer]);
}
