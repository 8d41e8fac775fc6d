import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import type { Size } from "@filbert/engine/geometry/rect";
import { createContext, use } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { ToolController } from "./tool-controller";

export interface OpenArtwork {
  readonly editor: ArtworkEditor;
  readonly controller: ToolController;
}

export const OpenArtworkContext = createContext<OpenArtwork | null>(null);

function useOpenArtworkContext(): OpenArtwork {
  const artwork = use(OpenArtworkContext);
  if (artwork === null) throw new Error("the component requires an OpenArtworkContext ancestor");
  return artwork;
}

/** Returns the open artwork's editor on any route below `/artwork/[id]`. */
export function useArtworkEditor(): ArtworkEditor {
  return useOpenArtworkContext().editor;
}

export function useCanvasSize(): Size {
  return useStore(
    useArtworkEditor().store,
    useShallow(({ revision: { width, height } }) => ({ width, height })),
  );
}

export function useToolController(): ToolController {
  return useOpenArtworkContext().controller;
}
