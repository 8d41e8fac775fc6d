import type { Revision } from "../artwork/revision";
import type { ArtworkEditor } from "../editor/artwork-editor";
import type { Selection } from "./selection";

/** The pixels that a tool changes. */
export interface EditTarget {
  readonly revision: Revision;
  readonly layerId: string;
  /** Null takes the whole layer. */
  readonly selection: Selection | null;
}

export function getEditTarget(editor: ArtworkEditor): EditTarget {
  const { revision, activeLayerId, selection } = editor.store.getState();
  return { revision, layerId: activeLayerId, selection };
}
