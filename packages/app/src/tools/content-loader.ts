import { type EditTarget, getEditTarget } from "@filbert/engine/selection/edit-target";
import type { TaskOptions } from "@filbert/engine/tasks/task";
import type { TileCache } from "@filbert/engine/tiles/tile-cache";
import type { ContentImage } from "@filbert/engine/transform/content-image";
import { t } from "i18next";
import { shallow } from "zustand/shallow";

import type { ToolContext } from "../canvas/canvas-tool";
import { showToast } from "../components/ui/toast";
import { checkLayerVisible } from "../canvas/layer-visibility";
import type { TaskRunner } from "./task-runner";

export interface ContentKind<Content> {
  /** Resolves to null when the target has nothing to work on. */
  loadContent(
    tileCache: TileCache,
    target: EditTarget,
    options: TaskOptions,
  ): Promise<Content | null>;
  /** For content that holds more than its image. */
  disposeContent?(content: Content): void;
  /** Replaces the notice that the layer or the selection is empty. */
  readonly noContentMessage?: string;
}

interface ContentLoaderOptions<Content> extends ContentKind<Content> {
  readonly context: ToolContext;
  readonly runner: TaskRunner;
  /** Receives null while the content of a changed target is loading. */
  onChange(content: Content | null): void;
}

/**
 * Keeps an image of the active layer's pixels current through undo, redo and layer changes, and
 * leaves the tool when there is nothing to work on. Images are disposed on the runner's queue, so
 * one stays valid for every task that was queued while it was current.
 */
export class ContentLoader<Content extends ContentImage> {
  content: Content | null = null;
  /** Null after disposal. */
  private target: EditTarget | null = null;
  private readonly unsubscribe: () => void;

  constructor(private readonly options: ContentLoaderOptions<Content>) {
    this.unsubscribe = options.context.editor.store.subscribe(() => this.updateTarget());
    this.updateTarget();
  }

  dispose(): void {
    this.unsubscribe();
    this.target = null;
    this.options.runner.cancelTasks();
    this.releaseContent();
  }

  private releaseContent(): void {
    const { content, options } = this;
    if (content === null) return;
    this.content = null;
    options.onChange(null);
    options.context.editor.clearPreview();
    void options.runner.runTask(() => this.disposeContent(content));
  }

  private disposeContent(content: Content): void {
    if (this.options.disposeContent) this.options.disposeContent(content);
    else content.image.dispose();
  }

  private updateTarget(): void {
    const { context, runner } = this.options;
    const target = getEditTarget(context.editor);
    if (shallow(target, this.target)) return;
    this.target = target;
    this.releaseContent();
    void runner.runTask(async (taskOptions) => {
      try {
        await this.loadTarget(target, taskOptions);
      } finally {
        if (target === this.target && this.content === null) context.exitTool();
      }
    });
  }

  private async loadTarget(target: EditTarget, taskOptions: TaskOptions): Promise<void> {
    const { editor } = this.options.context;
    if (target !== this.target || !checkLayerVisible(editor)) return;
    const content = await this.options.loadContent(editor.tileCache, target, taskOptions);
    if (target !== this.target) {
      if (content !== null) this.disposeContent(content);
    } else if (content === null) {
      const emptyMessage = t(target.selection ? "tools.emptySelection" : "tools.emptyLayer");
      showToast({ message: this.options.noContentMessage ?? emptyMessage });
    } else {
      this.content = content;
      this.options.onChange(content);
    }
  }
}
