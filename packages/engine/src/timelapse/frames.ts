import type { Artwork } from "../artwork/artwork";
import { lockArtwork } from "../editor/open-editors";
import { getArtworkPath } from "../storage/artwork-paths";
import type { FileStore } from "../storage/file-store";
import { listNumberedFiles } from "../storage/numbered-files";

export const MAX_FRAME_SIDE = 720;

/** Derived from the names of the frame files, so that no index can disagree with them. */
export interface TimelapseFrame {
  readonly artworkId: string;
  readonly seq: number;
  /** Relative to the artwork's directory. */
  readonly framePath: string;
  /** The artwork's stroke count when the frame was captured. */
  readonly strokeIndex: number;
}

export function getFramePath(artwork: Artwork, strokeIndex: number): string {
  return `${artwork.timelapsePath}/${strokeIndex}.jpg`;
}

/** Returns the frames in order of capture, after any capture that is under way. */
export async function listFrames(
  fileStore: FileStore,
  artwork: Artwork,
): Promise<TimelapseFrame[]> {
  const directory = getArtworkPath(artwork.id, artwork.timelapsePath);
  const files = await lockArtwork(fileStore, artwork.id, () =>
    listNumberedFiles(fileStore, directory, "jpg"),
  );
  const strokeIndexes = files
    .map(({ number }) => number)
    // A crash can keep the frame of strokes that were not saved.
    .filter((strokeIndex) => strokeIndex <= artwork.strokeCount)
    .reverse();
  return strokeIndexes.map((strokeIndex, seq) => ({
    artworkId: artwork.id,
    seq,
    framePath: getFramePath(artwork, strokeIndex),
    strokeIndex,
  }));
}
