import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import { createContext, use } from "react";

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

export function useToolController(): ToolController {
  return useOpenArtworkContext().controller;
}
