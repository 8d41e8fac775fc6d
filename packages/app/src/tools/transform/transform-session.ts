import { getSubtaskOptions } from "@filbert/engine/tasks/task";
import {
  drawFloatingContent,
  type FloatingContent,
  liftContent,
  placeContent,
  placeSelection,
} from "@filbert/engine/transform/floating-content";
import {
  createPlacement,
  isIdentityPlacement,
  isInsideCanvas,
  type Placement,
} from "@filbert/engine/transform/placement";
import { t } from "i18next";
import { createStore } from "zustand";

import type { ToolContext } from "../../canvas/canvas-tool";
import { createFrameTask } from "../../canvas/frame-task";
import { showToast } from "../../components/ui/toast";
import { ContentLoader } from "../content-loader";
import { TaskRunner } from "../task-runner";

/** A pending transform. The layer keeps its pixels until `commitPlacement`, so canceling is free. */
export class TransformSession {
  readonly runner = new TaskRunner();
  /** Null while the pixels are being lifted. */
  readonly placementStore = createStore<Placement | null>(() => null);
  /** Whether the placement differs from where the pixels were lifted. */
  readonly pendingEditStore = createStore(() => false);
  private readonly previewTask = createFrameTask(() => this.showPreview());
  private readonly loader: ContentLoader<FloatingContent>;

  constructor(private readonly context: ToolContext) {
    this.loader = new ContentLoader({
      context,
      runner: this.runner,
      loadContent: liftContent,
      onChange: (content) =>
        this.placementStore.setState(content && createPlacement(content.bounds)),
    });
    this.placementStore.subscribe((placement) => {
      const { content } = this.loader;
      this.pendingEditStore.setState(
        content !== null && placement !== null && !isIdentityPlacement(placement, content.bounds),
      );
    });
  }

  updatePlacement(getNextPlacement: (placement: Placement) => Placement): void {
    this.placementStore.setState((placement) => placement && getNextPlacement(placement));
    this.previewTask.schedule();
  }

  resetPlacement(): void {
    this.runner.cancelTasks();
    const { content } = this.loader;
    if (content !== null) this.updatePlacement(() => createPlacement(content.bounds));
  }

  async commitPlacement(): Promise<void> {
    const { editor } = this.context;
    const { content } = this.loader;
    const placement = this.placementStore.getState();
    if (content === null || placement === null || !this.pendingEditStore.getState()) return;
    await this.runner.runTask(async (options) => {
      const { tileCache } = editor;
      const pixelShare = content.selection === null ? 1 : 0.5;
      const revision = await placeContent(
        tileCache,
        content,
        placement,
        getSubtaskOptions(options, 0, pixelShare),
      );
      const selection = await placeSelection(
        tileCache,
        content,
        placement,
        getSubtaskOptions(options, pixelShare, 1),
      );
      if (content !== this.loader.content) return;
      editor.commit(revision, { selection });
      if (!isInsideCanvas(placement, revision))
        showToast({ message: t("tools.transform.cropped") });
    });
  }

  dispose(): void {
    this.previewTask.cancel();
    this.loader.dispose();
  }

  private showPreview(): void {
    const { editor } = this.context;
    const { content } = this.loader;
    const placement = this.placementStore.getState();
    if (content === null || placement === null) return;
    editor.previewLayer(content.layerId, (canvas) =>
      drawFloatingContent(editor.tileCache, canvas, content, placement),
    );
  }
}
