import { createStore } from "zustand/vanilla";

import { artworkSchema } from "../artwork/artwork";
import { getLayer, type Revision } from "../artwork/revision";
import { ScreenComposite } from "../compositor/screen-composite";
import type { Rect } from "../geometry/rect";
import type { DrawCallback } from "../graphics/drawing";
import { type History, pushEntry, redoEntry, undoEntry } from "../history/history";
import { getNextActiveLayerId } from "../layers/layer-commands";
import { LayerThumbnails } from "../layers/layer-thumbnails";
import { applyPaint } from "../paint/apply-paint";
import type { PaintOperation } from "../paint/paint-operation";
import type { Selection } from "../selection/selection";
import { ArtworkStorage, type LoadedState } from "../storage/artwork-storage";
import { TaskQueue } from "../tasks/task-queue";
import { TileCache } from "../tiles/tile-cache";
import { Autosave } from "./autosave";
import { type EditorState, type EditorStore, getHistoryState } from "./editor-state";
import type { EngineHost } from "./engine-host";
import { drawThumbnail, ThumbnailWriter } from "./thumbnail";

interface CommitOptions {
  /** Consecutive commits with the same group make one undo step. */
  readonly undoGroup?: string;
  /** The selection after the edit. Undo and redo then restore it along with the pixels. */
  readonly selection?: Selection | null;
  /** Whether the undo step adds to `strokeCount`, by which the time-lapse captures frames. */
  readonly isStroke?: boolean;
}

interface SelectionChange {
  readonly before: Selection | null;
  readonly after: Selection | null;
}

/** One open artwork. Every edit passes through here to the history, the screen and autosave. */
export class ArtworkEditor {
  readonly store: EditorStore;
  readonly screen: ScreenComposite;
  readonly layerThumbnails: LayerThumbnails;
  private readonly autosave: Autosave;
  private readonly editQueue = new TaskQueue();
  private readonly selectionChanges = new WeakMap<Revision, SelectionChange>();
  private lastUndoGroup: string | undefined;
  private runningEditCount = 0;

  private constructor(
    readonly host: EngineHost,
    readonly tileCache: TileCache,
    storage: ArtworkStorage,
    { artwork, activeLayerId, isThumbnailCurrent, isEarlierVersion, history }: LoadedState,
  ) {
    this.store = createStore<EditorState>(() => ({
      artwork,
      activeLayerId,
      isThumbnailCurrent,
      isEarlierVersion,
      ...getHistoryState(history),
      selection: null,
      isBusy: false,
      saveStatus: "saved",
      hasDamagedTiles: false,
    }));
    this.screen = new ScreenComposite(tileCache, history.current, artwork.background);
    const thumbnailWriter = new ThumbnailWriter(host, tileCache, artwork, this.screen);
    this.autosave = new Autosave(this.store, storage, tileCache, thumbnailWriter);
    this.layerThumbnails = new LayerThumbnails(tileCache);
    tileCache.onTileDamaged = () => this.store.setState({ hasDamagedTiles: true });
    try {
      this.screen.showPlaceholder((canvas) => drawThumbnail(host, canvas, artwork));
    } catch {
      this.store.setState({ isThumbnailCurrent: false });
    }
  }

  /** The app calls openArtworkEditor instead, which allows only one editor per artwork. */
  static async loadArtwork(
    host: EngineHost,
    artworkId: string,
    tileBudgetBytes?: number,
  ): Promise<ArtworkEditor> {
    const tileCache = new TileCache(host, artworkId, tileBudgetBytes);
    const storage = new ArtworkStorage(host, artworkId, tileCache);
    return new ArtworkEditor(host, tileCache, storage, await storage.loadState());
  }

  private get revision(): Revision {
    return this.store.getState().revision;
  }

  /** Makes `revision` current as one undo step. The current revision adds no step. */
  commit(revision: Revision, { undoGroup, selection, isStroke }: CommitOptions = {}): void {
    const state = this.store.getState();
    if (revision === state.revision) {
      this.clearPreview();
      if (selection !== undefined) this.setSelection(selection);
      return;
    }
    const isSameStep = undoGroup !== undefined && undoGroup === this.lastUndoGroup;
    const history = isSameStep ? undoEntry(state.history) : state.history;
    if (selection !== undefined) {
      const replacedChange = isSameStep ? this.selectionChanges.get(state.revision) : undefined;
      const before = replacedChange ? replacedChange.before : state.selection;
      this.selectionChanges.set(revision, { before, after: selection });
    }
    this.setHistory(pushEntry(history, revision), {
      selection,
      undoGroup,
      isStroke: isStroke && !isSameStep,
    });
  }

  /** Applies a brush stroke synchronously, so that the next stroke starts on its result. */
  commitStroke(operation: PaintOperation): void {
    const { history } = this.store.getState();
    const revision = applyPaint(this.tileCache, history.current, operation);
    if (revision === history.current) this.clearPreview();
    else this.setHistory(pushEntry(history, revision), { isStroke: true });
  }

  /**
   * Commits the result of a long edit. Edits run one at a time, and `edit` is called again if
   * another commit lands meanwhile, so that neither change is lost.
   */
  async runEdit(
    edit: (revision: Revision) => Promise<Revision>,
    options?: CommitOptions,
  ): Promise<void> {
    this.changeRunningEditCount(1);
    try {
      await this.editQueue.runTask(async () => {
        let base: Revision;
        let result: Revision;
        do {
          base = this.revision;
          result = await edit(base);
        } while (base !== this.revision);
        this.commit(result, options);
      });
    } finally {
      this.changeRunningEditCount(-1);
    }
  }

  /** Does nothing during a long edit, whose step does not exist yet. */
  undo(): void {
    const { history, canUndo, isBusy } = this.store.getState();
    if (!canUndo || isBusy) return;
    const selection = this.selectionChanges.get(history.current)?.before;
    this.setHistory(undoEntry(history), { selection });
  }

  redo(): void {
    const { history, canRedo, isBusy } = this.store.getState();
    if (!canRedo || isBusy) return;
    const nextHistory = redoEntry(history);
    const selection = this.selectionChanges.get(nextHistory.current)?.after;
    this.setHistory(nextHistory, { selection });
  }

  setActiveLayer(layerId: string): void {
    if (layerId === this.store.getState().activeLayerId) return;
    this.store.setState({ activeLayerId: getLayer(this.revision, layerId).id });
    this.autosave.requestSave();
  }

  setSelection(selection: Selection | null): void {
    this.store.setState({ selection });
  }

  setTitle(title: string): void {
    this.store.setState(({ artwork }) => ({ artwork: artworkSchema.parse({ ...artwork, title }) }));
    this.autosave.requestSave();
  }

  setGuideSnap(isGuideSnapEnabled: boolean): void {
    this.store.setState(({ artwork }) => ({ artwork: { ...artwork, isGuideSnapEnabled } }));
    this.autosave.requestSave();
  }

  /** Shows `operation` after its source changed in `dirtyRect`. A new source starts a new preview. */
  previewPaint(operation: PaintOperation, dirtyRect: Rect): void {
    this.screen.showPaint(this.revision, operation, dirtyRect);
    this.autosave.postponeIdleWork();
  }

  previewOpacity(layerId: string, opacity: number): void {
    this.screen.showLayerOpacity(this.revision, layerId, opacity);
  }

  /** Shows what `draw` records, in artwork coordinates, in place of the layer's pixels. */
  previewLayer(layerId: string, draw: DrawCallback): void {
    this.screen.showLayerContent(this.revision, layerId, draw);
  }

  clearPreview(): void {
    this.screen.showRevision(this.revision);
  }

  /** Saves the artwork and its thumbnail now. It never rejects: `saveStatus` has the outcome. */
  flush(): Promise<void> {
    return this.autosave.flush();
  }

  /**
   * Saves and frees the editor. Returns false when the save failed. The editor then stays usable,
   * but keeps only its unsaved pixels in memory, since another artwork may be opened meanwhile.
   */
  async close(): Promise<boolean> {
    const isClosed = await this.editQueue.runTask(() => this.autosave.finish());
    this.disposeImages();
    if (!isClosed) this.screen.showRevision(this.revision);
    return isClosed;
  }

  /** Frees the editor without saving. */
  async discard(): Promise<void> {
    await this.autosave.stop();
    this.disposeImages();
  }

  private disposeImages(): void {
    this.screen.dispose();
    this.layerThumbnails.dispose();
    this.tileCache.evictStoredTiles();
  }

  private changeRunningEditCount(change: number): void {
    this.runningEditCount += change;
    this.store.setState({ isBusy: this.runningEditCount > 0 });
  }

  private setHistory(history: History<Revision>, options: CommitOptions): void {
    const state = this.store.getState();
    if (!this.autosave.isRunning) {
      throw new Error(`artwork ${state.artwork.id} is closed, so an edit cannot be saved`);
    }
    const { selection = state.selection, isStroke } = options;
    const revision = history.current;
    const isSelectionStep = revision.layers === state.revision.layers;
    this.lastUndoGroup = options.undoGroup;
    this.screen.showRevision(revision);
    this.store.setState({
      ...getHistoryState(history),
      artwork: {
        ...state.artwork,
        width: revision.width,
        height: revision.height,
        guide: revision.guide,
        updatedAt: isSelectionStep ? state.artwork.updatedAt : new Date().toISOString(),
        layerOrder: revision.layers.map(({ id }) => id),
        strokeCount: state.artwork.strokeCount + (isStroke ? 1 : 0),
      },
      activeLayerId: getNextActiveLayerId(state.revision, revision, state.activeLayerId),
      isThumbnailCurrent: isSelectionStep && state.isThumbnailCurrent,
      isEarlierVersion: isSelectionStep && state.isEarlierVersion,
      selection,
    });
    this.autosave.requestSave();
    this.autosave.postponeIdleWork();
  }
}
