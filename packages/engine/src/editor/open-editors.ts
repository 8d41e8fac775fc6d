import { idSchema } from "../artwork/artwork";
import type { FileStore } from "../storage/file-store";
import { ArtworkDamagedError } from "../storage/storage-errors";
import { TaskQueue } from "../tasks/task-queue";
import { ArtworkEditor } from "./artwork-editor";
import type { EngineHost } from "./engine-host";

interface ArtworkHandle {
  readonly queue: TaskQueue;
  /** Stays set after the last close for as long as it holds unsaved work. */
  editor: ArtworkEditor | null;
  referenceCount: number;
}

const handlesByFileStore = new WeakMap<FileStore, Map<string, ArtworkHandle>>();

/** Runs `task` while nothing else opens, closes or changes the artwork's directory. */
export async function lockArtwork<Result>(
  fileStore: FileStore,
  artworkId: string,
  task: (handle: ArtworkHandle) => Promise<Result>,
): Promise<Result> {
  // A deep link can supply any text as the id, which becomes a directory name.
  if (!idSchema.safeParse(artworkId).success) {
    throw new ArtworkDamagedError(artworkId, "artworkId is not a valid id");
  }
  const handles = handlesByFileStore.get(fileStore) ?? new Map<string, ArtworkHandle>();
  const handle = handles.get(artworkId) ?? {
    queue: new TaskQueue(),
    editor: null,
    referenceCount: 0,
  };
  handlesByFileStore.set(fileStore, handles.set(artworkId, handle));
  return handle.queue.runTask(() => task(handle));
}

/** Returns the artwork's one editor. Each call needs a matching closeArtworkEditor. */
export function openArtworkEditor(host: EngineHost, artworkId: string): Promise<ArtworkEditor> {
  return lockArtwork(host.fileStore, artworkId, async (handle) => {
    handle.editor ??= await ArtworkEditor.loadArtwork(host, artworkId);
    handle.referenceCount++;
    return handle.editor;
  });
}

async function closeUnreferencedEditor(handle: ArtworkHandle): Promise<void> {
  const { editor } = handle;
  if (editor === null || handle.referenceCount > 0) return;
  if (await editor.close()) {
    handle.editor = null;
    return;
  }
  const unsubscribe = editor.store.subscribe(({ saveStatus }) => {
    if (saveStatus !== "saved") return;
    unsubscribe();
    void handle.queue.runTask(() => closeUnreferencedEditor(handle));
  });
}

/**
 * Saves and frees the editor when its last user closes it. If the disk is full, it stays in memory
 * and keeps retrying, so that the artist can go to the gallery to make room.
 */
export function closeArtworkEditor(editor: ArtworkEditor): Promise<void> {
  return lockArtwork(editor.host.fileStore, editor.store.getState().artwork.id, async (handle) => {
    if (handle.editor !== editor) return;
    handle.referenceCount--;
    await closeUnreferencedEditor(handle);
  });
}
