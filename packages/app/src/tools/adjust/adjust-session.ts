import {
  type AdjustableContent,
  applyAdjustments,
  drawAdjustmentPreview,
  loadAdjustableContent,
} from "@filbert/engine/adjustments/adjust-layer";
import {
  type Adjustments,
  isNeutral,
  NEUTRAL_ADJUSTMENTS,
} from "@filbert/engine/adjustments/adjustments";
import { createStore } from "zustand";

import type { ToolContext } from "../../canvas/canvas-tool";
import { createFrameTask } from "../../canvas/frame-task";
import { ContentLoader } from "../content-loader";
import { TaskRunner } from "../task-runner";

/** Adjustments that are previewed. Only `applyAndExit` changes the layer. */
export class AdjustSession {
  readonly runner = new TaskRunner();
  readonly store = createStore(() => ({ adjustments: NEUTRAL_ADJUSTMENTS, isApplying: false }));
  readonly pendingEditStore = createStore(() => false);
  private readonly previewTask = createFrameTask(() => this.showPreview());
  private readonly loader: ContentLoader<AdjustableContent>;

  constructor(private readonly context: ToolContext) {
    this.loader = new ContentLoader({
      context,
      runner: this.runner,
      loadContent: loadAdjustableContent,
      onChange: () => this.previewTask.schedule(),
    });
  }

  updateAdjustments(changes: Partial<Adjustments>): void {
    if (this.store.getState().isApplying) return;
    const adjustments = { ...this.store.getState().adjustments, ...changes };
    this.store.setState({ adjustments });
    this.pendingEditStore.setState(!isNeutral(adjustments));
    this.previewTask.schedule();
  }

  async applyAndExit(): Promise<void> {
    const { editor } = this.context;
    this.store.setState({ isApplying: true });
    await this.runner.runTask(async (options) => {
      const { content } = this.loader;
      if (content === null) return;
      const { adjustments } = this.store.getState();
      const revision = await applyAdjustments(editor.tileCache, content, adjustments, options);
      if (content !== this.loader.content) return;
      editor.commit(revision);
      // Otherwise the adjusted layer would be loaded, and previewed with the adjustments again.
      this.dispose();
      this.context.exitTool();
    });
    this.store.setState({ isApplying: false });
  }

  cancelAndExit(): void {
    this.dispose();
    this.context.exitTool();
  }

  dispose(): void {
    this.loader.dispose();
    this.previewTask.cancel();
  }

  private showPreview(): void {
    const { editor } = this.context;
    const { content } = this.loader;
    if (content === null) return;
    const { adjustments } = this.store.getState();
    editor.previewLayer(content.layerId, (canvas) =>
      drawAdjustmentPreview(editor.tileCache, canvas, content, adjustments),
    );
  }
}
