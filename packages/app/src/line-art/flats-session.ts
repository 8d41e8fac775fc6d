import { getLayer, type Revision } from "@filbert/engine/artwork/revision";
import { addFlatsLayer } from "@filbert/engine/flats/auto-flat";
import { getDefaultGapSize } from "@filbert/engine/flats/compute-flats";
import { removePaper } from "@filbert/engine/line-art/extract-lines";
import { type EditTarget, getEditTarget } from "@filbert/engine/selection/edit-target";
import { getSubtaskOptions, type TaskOptions } from "@filbert/engine/tasks/task";
import { t } from "i18next";
import { createStore, type StoreApi } from "zustand";

import type { ToolContext } from "../canvas/canvas-tool";
import { showToast } from "../components/ui/toast";
import { TaskRunner } from "../tools/task-runner";

/** The share of the first run's progress that removing paper takes. */
const PAPER_PROGRESS_FRACTION = 0.4;

interface FlatsState {
  /** The slider's value, which is ahead of the result's during a drag or a computation. */
  readonly gapSize: number;
  readonly result: { readonly gapSize: number; readonly regionCount: number } | null;
}

/** Flats the active layer at once, and again in the same undo step for each new gap size. */
export class FlatsSession {
  readonly runner = new TaskRunner();
  readonly store: StoreApi<FlatsState>;
  readonly defaultGapSize: number;
  private readonly target: EditTarget;
  /** The new layer's id, which is also the undo group. */
  private readonly flatsLayerId: string;
  private readonly unsubscribe: () => void;
  /** The target's revision with the lines on transparency, once that is known. */
  private lineRevision: Revision | null = null;
  private expectedRevision: Revision;
  private pendingRunCount = 0;
  private isDisposed = false;

  constructor(private readonly context: ToolContext) {
    const { editor } = context;
    this.target = getEditTarget(editor);
    this.expectedRevision = this.target.revision;
    this.flatsLayerId = editor.host.createId();
    this.defaultGapSize = getDefaultGapSize(this.target.revision);
    this.store = createStore<FlatsState>(() => ({ gapSize: this.defaultGapSize, result: null }));
    // A result derives from `target`, so committing it would revert any other edit or an undo.
    this.unsubscribe = editor.store.subscribe(({ revision }) => {
      if (revision !== this.expectedRevision) this.exitTool();
    });
    void this.applyGapSize(this.defaultGapSize);
  }

  /** Replaces a running computation. If this one is stopped or fails, the last result remains. */
  async applyGapSize(gapSize: number): Promise<void> {
    this.store.setState({ gapSize });
    this.runner.cancelTasks();
    this.pendingRunCount++;
    await this.runner.runTask((options) => this.commitFlats(gapSize, options));
    this.pendingRunCount--;
    if (this.pendingRunCount > 0 || this.isDisposed) return;
    const { result } = this.store.getState();
    if (result === null) this.exitTool();
    else if (result.gapSize !== gapSize) this.store.setState({ gapSize: result.gapSize });
  }

  cancelAndExit(): void {
    if (this.isDisposed) return;
    this.exitTool();
    if (this.store.getState().result !== null) this.context.editor.undo();
  }

  dispose(): void {
    this.isDisposed = true;
    this.unsubscribe();
    this.runner.cancelTasks();
  }

  private exitTool(): void {
    this.dispose();
    this.context.exitTool();
  }

  private async commitFlats(gapSize: number, options: TaskOptions): Promise<void> {
    const { context, target } = this;
    const { tileCache } = context.editor;
    const paperOptions = getSubtaskOptions(options, 0, PAPER_PROGRESS_FRACTION);
    this.lineRevision ??= await removePaper(tileCache, target, paperOptions);
    if (this.lineRevision === null) {
      showToast({ message: t("lineArt.flats.paintedLayer") });
      return;
    }
    const isPaperRemoved =
      this.store.getState().result === null && this.lineRevision !== target.revision;

    const { revision, regionCount } = await addFlatsLayer(
      tileCache,
      { ...target, revision: this.lineRevision },
      { gapSize, newLayer: { id: this.flatsLayerId, name: t("lineArt.flats.layerName") } },
      getSubtaskOptions(options, isPaperRemoved ? PAPER_PROGRESS_FRACTION : 0, 1),
    );
    this.expectedRevision = revision;
    context.editor.commit(revision, { undoGroup: this.flatsLayerId });
    this.store.setState({ result: { gapSize, regionCount } });
    if (isPaperRemoved) {
      const { name } = getLayer(revision, target.layerId);
      showToast({ message: t("lineArt.flats.paperRemoved", { name }) });
    }
  }
}
