import type { Revision } from "@filbert/engine/artwork/revision";
import type { ArtworkEditor } from "@filbert/engine/editor/artwork-editor";
import { type EditTarget, getEditTarget } from "@filbert/engine/selection/edit-target";
import type { Selection } from "@filbert/engine/selection/selection";
import type { TaskOptions } from "@filbert/engine/tasks/task";
import { createStore } from "zustand";

import type { TaskRunner } from "./task-runner";

interface EditResult {
  readonly revision: Revision;
  readonly selection?: Selection | null;
  readonly isStroke?: boolean;
}

/** Reads the tool's current settings each time that it is called. */
type ComputeEdit = (target: EditTarget, options: TaskOptions) => Promise<EditResult>;

interface Edit {
  readonly computeEdit: ComputeEdit;
  /** The state before the edit. */
  readonly target: EditTarget;
  readonly undoGroup: string;
}

/** An edit that is committed at once, and computed again in the same undo step on request. */
export class RepeatableEdit {
  /** The edit that `repeatEdit` replaces. */
  readonly store = createStore<Edit | null>(() => null);
  private expectedRevision: Revision | null = null;
  private isRepeatQueued = false;

  constructor(
    private readonly editor: ArtworkEditor,
    private readonly runner: TaskRunner,
  ) {}

  startEdit(computeEdit: ComputeEdit): void {
    void this.runner.runTask(async (options) => {
      const target = getEditTarget(this.editor);
      const edit = { computeEdit, target, undoGroup: this.editor.host.createId() };
      this.store.setState(null);
      this.expectedRevision = target.revision;
      await this.commitEdit(edit, options);
      if (this.expectedRevision !== target.revision) this.store.setState(edit);
    });
  }

  /** Calls that arrive during a computation are merged, so a slider drag builds no backlog. */
  repeatEdit(): void {
    if (this.isRepeatQueued) return;
    this.isRepeatQueued = true;
    void this.runner.runTask(async (options) => {
      this.isRepeatQueued = false;
      const edit = this.store.getState();
      if (edit !== null) await this.commitEdit(edit, options);
    });
  }

  /** Waits for the running computations, after which the result is final. */
  finishEdit(): Promise<void> {
    return this.runner.runTask(() => this.store.setState(null));
  }

  private async commitEdit(edit: Edit, options: TaskOptions): Promise<void> {
    const { revision, ...commitOptions } = await edit.computeEdit(edit.target, options);
    // The result derives from `edit.target`, so committing it would revert any other edit.
    if (this.editor.store.getState().revision !== this.expectedRevision) return;
    this.editor.commit(revision, { ...commitOptions, undoGroup: edit.undoGroup });
    this.expectedRevision = revision;
  }
}
