import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import { getEditTarget } from "@filbert/engine/selection/edit-target";
import type { Selection } from "@filbert/engine/selection/selection";
import { invertSelection } from "@filbert/engine/selection/selection-commands";
import type { TaskOptions } from "@filbert/engine/tasks/task";

/** Changes the selection as an undo step, which takes a revision of its own. */
export function commitSelection(editor: ArtworkEditor, selection: Selection | null): void {
  editor.commit({ ...editor.store.getState().revision }, { selection });
}

export async function invertActiveSelection(
  editor: ArtworkEditor,
  options: TaskOptions,
): Promise<void> {
  const { revision, selection } = getEditTarget(editor);
  if (selection === null) return;
  commitSelection(editor, await invertSelection(editor.tileCache, revision, selection, options));
}
