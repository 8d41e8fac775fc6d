import type { SkImage } from "@shopify/react-native-skia/lib/module/skia/types";

import type { ArtworkEditor } from "../editor/artwork-editor";
import { encodeArtworkPng } from "../export/export-image";
import { fitSize, type Size } from "../geometry/rect";
import { decodeImage } from "../graphics/images";
import { hasJpegTrailer } from "../graphics/jpeg";
import { getArtworkPath } from "../storage/artwork-paths";
import type { TaskOptions } from "../tasks/task";
import { listFrames, MAX_FRAME_SIDE, type TimelapseFrame } from "./frames";

/** The captured frames, followed by the current picture. */
export interface Timelapse {
  /** The size of the current picture. A frame has the size that the canvas had at its capture. */
  readonly size: Size;
  readonly pictureCount: number;
  /** Returns an opaque image, which the caller disposes. The next picture replaces a damaged one. */
  loadPicture(pictureIndex: number): Promise<SkImage>;
}

async function loadFrame({ host }: ArtworkEditor, frame: TimelapseFrame): Promise<SkImage | null> {
  try {
    const bytes = await host.fileStore.readFile(getArtworkPath(frame.artworkId, frame.framePath));
    return hasJpegTrailer(bytes) ? decodeImage(host.graphics, bytes, MAX_FRAME_SIDE) : null;
  } catch {
    // The file is unreadable, or is not an image of a frame's size.
    return null;
  }
}

/** Reads no frame file: each is loaded when its picture is requested. */
export async function openTimelapse(
  editor: ArtworkEditor,
  task: TaskOptions = {},
): Promise<Timelapse> {
  const { artwork, revision } = editor.store.getState();
  const frames = await listFrames(editor.host.fileStore, artwork);
  const currentPicture = await encodeArtworkPng(editor, {
    ...task,
    maxSide: MAX_FRAME_SIDE,
    isTransparent: false,
  });

  async function loadPicture(pictureIndex: number): Promise<SkImage> {
    const frame = frames[pictureIndex];
    if (frame === undefined) return decodeImage(editor.host.graphics, currentPicture);
    return (await loadFrame(editor, frame)) ?? loadPicture(pictureIndex + 1);
  }

  return { size: fitSize(revision, MAX_FRAME_SIDE), pictureCount: frames.length + 1, loadPicture };
}
