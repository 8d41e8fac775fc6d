import type { Artwork } from "../artwork/artwork";
import { ArtworkEditor } from "../editor/artwork-editor";
import type { EngineHost } from "../editor/engine-host";
import { lockArtwork } from "../editor/open-editors";
import { getArtworkPath } from "../storage/artwork-paths";
import { PartialSnapshotReader } from "../storage/partial-snapshot";
import { publishArtwork, stageArtwork } from "../storage/staging";
import { getSubtaskOptions, type TaskOptions } from "../tasks/task";

/** The share of the progress that verifying the files takes. Copying them takes the rest. */
const READ_FRACTION = 0.5;

interface RecoveryOptions extends TaskOptions {
  /** Replaces an original title that cannot be read. */
  readonly defaultTitle: string;
  readonly createCopyTitle: (originalTitle: string) => string;
}

export interface RecoveryResult {
  readonly artwork: Artwork;
  readonly damagedLayerNames: readonly string[];
}

/** The original's thumbnail is missing, or shows what was lost. A failed write leaves it stale. */
async function updateThumbnail(host: EngineHost, artworkId: string): Promise<void> {
  const editor = await ArtworkEditor.loadArtwork(host, artworkId);
  await editor.flush();
  await editor.discard();
}

/**
 * Adds a copy of whatever is readable of an artwork, whose own files stay as they are. Rejects with
 * ArtworkDamagedError when none of its revisions is readable.
 */
export async function recoverArtwork(
  host: EngineHost,
  artworkId: string,
  options: RecoveryOptions,
): Promise<RecoveryResult> {
  const { fileStore } = host;
  const result = await lockArtwork(fileStore, artworkId, async () => {
    const snapshot = await new PartialSnapshotReader(fileStore, artworkId).readSnapshot(
      options.defaultTitle,
      getSubtaskOptions(options, 0, READ_FRACTION),
    );
    const title = options.createCopyTitle(snapshot.artwork.title);
    const artwork = await stageArtwork(
      host,
      { ...snapshot, artwork: { ...snapshot.artwork, title, updatedAt: new Date().toISOString() } },
      ({ path }) => fileStore.readFile(getArtworkPath(artworkId, path)),
      getSubtaskOptions(options, READ_FRACTION, 1),
    );
    return { artwork, damagedLayerNames: snapshot.damagedLayerNames };
  });
  await updateThumbnail(host, result.artwork.id);
  await publishArtwork(fileStore, result.artwork.id);
  return result;
}
