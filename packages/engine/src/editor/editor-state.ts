import type { StoreApi } from "zustand/vanilla";

import { getLayer, type Layer, type Revision } from "../artwork/revision";
import type { History } from "../history/history";
import type { Selection } from "../selection/selection";
import type { LoadedState } from "../storage/artwork-storage";

type SaveStatus = "saved" | "saving" | "storageFull" | "failed";

export interface EditorState extends LoadedState {
  /** The current entry of `history`. A preview does not change it. */
  readonly revision: Revision;
  readonly canUndo: boolean;
  readonly canRedo: boolean;
  readonly selection: Selection | null;
  /** Whether a long edit is running. */
  readonly isBusy: boolean;
  readonly saveStatus: SaveStatus;
  /** Whether a tile's file could not be read or is corrupt, so that the screen lacks it. */
  readonly hasDamagedTiles: boolean;
}

export type EditorStore = StoreApi<EditorState>;

export function getActiveLayer({ revision, activeLayerId }: EditorState): Layer {
  return getLayer(revision, activeLayerId);
}

export function getHistoryState(
  history: History<Revision>,
): Pick<EditorState, "history" | "revision" | "canUndo" | "canRedo"> {
  return {
    history,
    revision: history.current,
    canUndo: history.undoStack.length > 0,
    canRedo: history.redoStack.length > 0,
  };
}
