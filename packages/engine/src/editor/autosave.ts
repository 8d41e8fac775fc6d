import { listEntries } from "../history/history";
import { trimHistory } from "../history/trim-history";
import { getTilePath } from "../storage/artwork-paths";
import type { ArtworkStorage } from "../storage/artwork-storage";
import { StorageFullError } from "../storage/file-store";
import { TaskQueue } from "../tasks/task-queue";
import { TILE_BYTE_COUNT } from "../tiles/tile";
import type { TileCache } from "../tiles/tile-cache";
import { type EditorStore, getHistoryState } from "./editor-state";
import type { ThumbnailWriter } from "./thumbnail";

const SAVE_RETRY_INTERVAL_MS = 3000;

/** The thumbnail and cleanup wait for a pause in painting of this length. */
const IDLE_DELAY_MS = 2000;
const CLEANUP_INTERVAL_MS = 60_000;
const MAX_STORED_HISTORY_BYTES = 64 * 2 ** 20;

/** The share of the tile budget that undo steps may pin in memory while saves fail. */
const MAX_UNSTORED_HISTORY_FRACTION = 1 / 4;

/** Keeps an artwork's files, thumbnail included, in step with its editor's store. */
export class Autosave {
  /** Saves and cleanups. A thumbnail is rendered outside this queue, so it never delays a save. */
  private readonly storageQueue = new TaskQueue();
  private readonly thumbnailQueue = new TaskQueue();
  private lastSave = Promise.resolve();
  private isSaveQueued = false;
  private isStopped = false;
  private lastCleanupMs = -Infinity;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private idleTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly store: EditorStore,
    private readonly storage: ArtworkStorage,
    private readonly tileCache: TileCache,
    private readonly thumbnailWriter: ThumbnailWriter,
  ) {}

  get isRunning(): boolean {
    return !this.isStopped;
  }

  private get canWrite(): boolean {
    return !this.isStopped && !this.store.getState().isEarlierVersion;
  }

  private get isSaved(): boolean {
    return this.store.getState().saveStatus === "saved";
  }

  /** Starts a save without a timer, or queues one more behind the save that is running. */
  requestSave(): void {
    if (this.isSaveQueued || !this.canWrite) return;
    this.isSaveQueued = true;
    clearTimeout(this.retryTimer);
    // A failure stays visible until a save succeeds.
    if (this.isSaved) this.store.setState({ saveStatus: "saving" });
    this.lastSave = this.storageQueue.runTask(() => this.saveState());
  }

  /** Restarts the delay after which the thumbnail is updated and unused files are deleted. */
  postponeIdleWork(): void {
    clearTimeout(this.idleTimer);
    if (!this.isStopped) this.idleTimer = setTimeout(() => void this.runIdleWork(), IDLE_DELAY_MS);
  }

  /** Saves the artwork first and its thumbnail second, since the app can be suspended at any time. */
  async flush(): Promise<void> {
    const { saveStatus } = this.store.getState();
    if (saveStatus === "storageFull" || saveStatus === "failed") this.requestSave();
    await this.lastSave;
    await this.thumbnailQueue.runTask(() => this.updateThumbnail());
    await this.lastSave;
  }

  /** Saves, trims the history and stops. Returns false, still running, if work is left unsaved. */
  async finish(): Promise<boolean> {
    await this.flush();
    if (this.isSaved) await this.trimStoredHistory();
    if (!this.isSaved) return false;
    await this.stop();
    await this.deleteUnusedFiles(() => []);
    return true;
  }

  /** Resolves once nothing more will be written. */
  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
    clearTimeout(this.idleTimer);
    await this.thumbnailQueue.runTask(async () => this.thumbnailWriter.dispose());
    await this.storageQueue.runTask(() => this.tileCache.dispose());
  }

  private async saveState(): Promise<void> {
    this.isSaveQueued = false;
    try {
      await this.storage.saveState(this.store.getState());
      this.store.setState({ saveStatus: this.isSaveQueued ? "saving" : "saved" });
    } catch (error) {
      const saveStatus = error instanceof StorageFullError ? "storageFull" : "failed";
      this.store.setState({ saveStatus });
      this.trimUnstoredHistory();
      if (this.isStopped || this.isSaveQueued) return;
      this.retryTimer = setTimeout(() => void this.flush(), SAVE_RETRY_INTERVAL_MS);
    }
  }

  private async updateThumbnail(): Promise<void> {
    const { revision, isThumbnailCurrent } = this.store.getState();
    if (isThumbnailCurrent || !this.isSaved || !this.canWrite) return;
    // After a failure the previous thumbnail stays marked as stale, and the next flush retries.
    const thumbnailPath = await this.thumbnailWriter.writeThumbnail(revision).catch(() => null);
    if (thumbnailPath === null) return;
    this.store.setState((state) => ({
      artwork: { ...state.artwork, thumbnailPath },
      isThumbnailCurrent: state.revision.layers === revision.layers,
    }));
    this.requestSave();
  }

  private async runIdleWork(): Promise<void> {
    await this.flush();
    if (this.isStopped) return;
    this.freeUnusedTiles();
    if (Date.now() - this.lastCleanupMs < CLEANUP_INTERVAL_MS) return;
    this.lastCleanupMs = Date.now();
    // In the thumbnail queue, no thumbnail can be on disk without being in the store.
    await this.thumbnailQueue.runTask(() =>
      this.deleteUnusedFiles(() => [
        this.store.getState().artwork.thumbnailPath,
        ...this.tileCache.getTileIds().map(getTilePath),
      ]),
    );
  }

  /** The garbage collector can take minutes to find the tiles of steps that have left the history. */
  private freeUnusedTiles(): void {
    const layers = listEntries(this.store.getState().history).flatMap(
      (revision) => revision.layers,
    );
    this.tileCache.evictTilesOutside(new Set(layers.map(({ bitmap }) => bitmap)));
    this.tileCache.deleteUnreferencedTiles();
  }

  /** A failed cleanup only leaves files for the next one. */
  private deleteUnusedFiles(getPathsInUse: () => string[]): Promise<void> {
    return this.storageQueue
      .runTask(() => this.storage.deleteUnusedFiles(getPathsInUse))
      .catch(() => {});
  }

  /** Tiles without a file cannot be evicted, and running out of memory would lose all of them. */
  private trimUnstoredHistory(): void {
    const { tileCache } = this;
    const history = trimHistory(
      this.store.getState().history,
      tileCache.budgetBytes * MAX_UNSTORED_HISTORY_FRACTION,
      (tile) => (tileCache.isStored(tile) ? 0 : TILE_BYTE_COUNT),
    );
    this.store.setState(getHistoryState(history));
    tileCache.deleteUnreferencedTiles();
  }

  private async trimStoredHistory(): Promise<void> {
    const { history } = this.store.getState();
    const trimmed = trimHistory(
      history,
      MAX_STORED_HISTORY_BYTES,
      (tile) => this.tileCache.getFile(tile).byteCount,
    );
    if (trimmed === history) return;
    this.store.setState(getHistoryState(trimmed));
    this.requestSave();
    await this.lastSave;
  }
}
