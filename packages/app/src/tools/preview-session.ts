import type { Revision } from "@filbert/engine/artwork/revision";
import type { EditTarget } from "@filbert/engine/selection/edit-target";
import type { TaskOptions } from "@filbert/engine/tasks/task";
import type { TileCache } from "@filbert/engine/tiles/tile-cache";
import type { ContentImage } from "@filbert/engine/transform/content-image";
import type { SkCanvas } from "@shopify/react-native-skia/lib/module/skia/types";
import { createStore, type StoreApi } from "zustand";

import type { ToolContext } from "../canvas/canvas-tool";
import { createFrameTask } from "../canvas/frame-task";
import { type ContentKind, ContentLoader } from "./content-loader";
import { TaskRunner } from "./task-runner";

/** A change to a layer's pixels that depends on some settings. */
interface LayerFilter<Content, Settings> extends ContentKind<Content> {
  readonly initialSettings: Settings;
  /** Whether `settings` leave the layer as it is. */
  isNeutral?(settings: Settings): boolean;
  drawPreview(tileCache: TileCache, canvas: SkCanvas, content: Content, settings: Settings): void;
  applyFilter(
    tileCache: TileCache,
    content: Content,
    settings: Settings,
    options: TaskOptions,
  ): Promise<Revision>;
}

/** A filter that is previewed on the active layer. Only `applyAndExit` changes the layer. */
export class PreviewSession<Content extends EditTarget & ContentImage, Settings> {
  readonly runner = new TaskRunner();
  readonly store: StoreApi<{ settings: Settings; isApplying: boolean }>;
  readonly pendingEditStore: StoreApi<boolean>;
  private readonly previewTask = createFrameTask(() => this.showPreview());
  private readonly loader: ContentLoader<Content>;

  constructor(
    private readonly context: ToolContext,
    private readonly filter: LayerFilter<Content, Settings>,
  ) {
    this.store = createStore(() => ({ settings: filter.initialSettings, isApplying: false }));
    this.pendingEditStore = createStore(() => !filter.isNeutral?.(filter.initialSettings));
    this.loader = new ContentLoader({
      ...filter,
      context,
      runner: this.runner,
      onChange: () => this.previewTask.schedule(),
    });
  }

  updateSettings(changes: Partial<Settings>): void {
    if (this.store.getState().isApplying) return;
    const settings = { ...this.store.getState().settings, ...changes };
    this.store.setState({ settings });
    this.pendingEditStore.setState(!this.filter.isNeutral?.(settings));
    this.previewTask.schedule();
  }

  async applyAndExit(): Promise<void> {
    const { editor } = this.context;
    this.store.setState({ isApplying: true });
    await this.runner.runTask(async (options) => {
      const { content } = this.loader;
      if (content === null) return;
      const { settings } = this.store.getState();
      const revision = await this.filter.applyFilter(editor.tileCache, content, settings, options);
      if (content !== this.loader.content) return;
      editor.commit(revision);
      // Otherwise the changed layer would be loaded, and previewed with the filter again.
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
    const { settings } = this.store.getState();
    editor.previewLayer(content.layerId, (canvas) =>
      this.filter.drawPreview(editor.tileCache, canvas, content, settings),
    );
  }
}
