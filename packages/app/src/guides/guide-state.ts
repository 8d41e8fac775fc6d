import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import type { Guide } from "@filbert/engine/guides/guide";
import { getVisibleGuide, updateGuide } from "@filbert/engine/guides/guide-commands";
import { useStore } from "zustand";

import { useCanvasStore } from "../canvas/canvas-store";

/** Shows a guide during a drag without saving it. Null returns to the saved one. */
export function previewGuide(guidePreview: Guide | null): void {
  useCanvasStore.setState({ guidePreview });
}

/** Saves `changes` as one undo step and ends the preview. */
export function commitGuide(editor: ArtworkEditor, changes: Partial<Guide>): void {
  editor.commit(updateGuide(editor.store.getState().revision, changes));
  previewGuide(null);
}

export function useDisplayedGuide(editor: ArtworkEditor): Guide | null {
  const savedGuide = useStore(editor.store, (state) => getVisibleGuide(state.revision));
  return useCanvasStore((state) => state.guidePreview) ?? savedGuide;
}

export function useIsGuideSnapEnabled(editor: ArtworkEditor): boolean {
  return useStore(editor.store, (state) => state.artwork.isGuideSnapEnabled ?? false);
}
