import { isolateLayer, type Layer, type Revision } from "../artwork/revision";
import { ScaledComposite } from "../compositor/scaled-composite";
import { encodeDataUri } from "../graphics/png";
import type { TaskOptions } from "../tasks/task";
import { TaskQueue } from "../tasks/task-queue";
import type { TileCache } from "../tiles/tile-cache";

const THUMBNAIL_OPTIONS = { background: "transparent", maxSide: 128 } as const;

/** Renders layer thumbnails, redoing only the tiles that changed since a layer's previous one. */
export class LayerThumbnails {
  private readonly composites = new Map<string, ScaledComposite>();
  /** Concurrent renders would each take a time slice between two frames. */
  private readonly queue = new TaskQueue();

  constructor(private readonly tileCache: TileCache) {}

  /** Returns a PNG of `layer` as a data URI, and evicts the layers that `revision` lacks. */
  renderThumbnail(revision: Revision, layer: Layer, task?: TaskOptions): Promise<string> {
    return this.queue.runTask(async () => {
      this.retainComposites(revision.layers.map(({ id }) => id));
      const composite =
        this.composites.get(layer.id) ?? new ScaledComposite(this.tileCache, THUMBNAIL_OPTIONS);
      this.composites.set(layer.id, composite);
      const layerRevision = isolateLayer({ ...revision, layers: [layer] }, layer.id);
      const image = await composite.renderImage(layerRevision, task);
      return encodeDataUri(this.tileCache.graphics, image);
    });
  }

  dispose(): void {
    void this.queue.runTask(async () => this.retainComposites([]));
  }

  private retainComposites(layerIds: readonly string[]): void {
    for (const [layerId, composite] of this.composites) {
      if (layerIds.includes(layerId)) continue;
      composite.dispose();
      this.composites.delete(layerId);
    }
  }
}
