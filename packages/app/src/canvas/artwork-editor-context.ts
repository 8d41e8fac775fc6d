import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import { createContext, use } from "react";

export const ArtworkEditorContext = createContext<ArtworkEditor | null>(null);

/** Returns the open artwork's editor on any route below `/artwork/[id]`. */
export function useArtworkEditor(): ArtworkEditor {
  const editor = use(ArtworkEditorContext);
  if (editor === null)
    throw new Error("useArtworkEditor requires an ArtworkEditorContext ancestor");
  return editor;
}
