import { ScaledComposite } from "../compositor/scaled-composite";
import type { ArtworkEditor } from "../editor/artwork-editor";
import type { EditorState } from "../editor/editor-state";
import { lockArtwork } from "../editor/open-editors";
import { getArtworkPath } from "../storage/artwork-paths";
import { writeFile } from "../storage/write-file";
import { yieldToEventLoop } from "../tasks/task";
import { getFramePath, MAX_FRAME_SIDE } from "./frames";

export const STROKES_PER_FRAME = 10;
/** A painted frame is several times smaller as JPEG than as PNG, and the video is lossy anyway. */
const JPEG_QUALITY = 90;

function countDueFrames({ artwork }: EditorState): number {
  return Math.floor(artwork.strokeCount / STROKES_PER_FRAME);
}

/** Captures a frame every STROKES_PER_FRAME strokes, until the returned function is called. */
export function startTimelapseRecording(editor: ArtworkEditor): () => void {
  const { graphics, fileStore } = editor.host;
  const { id, background } = editor.store.getState().artwork;
  const composite = new ScaledComposite(editor.tileCache, {
    background,
    cache: editor.screen,
    maxSide: MAX_FRAME_SIDE,
    isOpaque: true,
  });
  let latestCapture = Promise.resolve();

  async function captureFrame({ artwork, revision }: EditorState): Promise<void> {
    // The stroke that made the frame due is committed without waiting for the first time slice.
    await yieldToEventLoop();
    const image = await composite.renderImage(revision);
    const bytes = await graphics.encodeJpeg(image, JPEG_QUALITY).finally(() => image.dispose());
    const path = getArtworkPath(id, getFramePath(artwork, artwork.strokeCount));
    // The file exists if a crash lost the strokes that it shows.
    await fileStore.deletePath(path);
    await writeFile(fileStore, path, bytes);
  }

  const unsubscribe = editor.store.subscribe((state, previousState) => {
    if (countDueFrames(state) <= countDueFrames(previousState)) return;
    // The lock makes closing and deleting the artwork wait. A failed write skips the frame, and
    // autosave reports the same storage fault to the artist.
    latestCapture = lockArtwork(fileStore, id, () => captureFrame(state)).catch(() => {});
  });

  return () => {
    unsubscribe();
    void latestCapture.then(() => composite.dispose());
  };
}
