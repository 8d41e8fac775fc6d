import { getTilePath } from "../storage/artwork-paths";
import type { ArtworkSnapshot, SnapshotFile } from "../storage/artwork-snapshot";
import { isTileFileIntact, type TileFile } from "../tiles/tile-file";

/** An artwork that was copied without some of its tiles. */
export interface IncompleteArtwork {
  readonly title: string;
  readonly damagedLayerNames: readonly string[];
}

/** Checks a snapshot's files against its records as they are copied, and collects the damage. */
export class SnapshotVerifier {
  private readonly tileFiles = new Map<string, TileFile>();
  private readonly damagedPaths: Set<string>;

  constructor(
    private readonly snapshot: ArtworkSnapshot,
    damagedBitmapPaths: readonly string[] = [],
  ) {
    this.damagedPaths = new Set(damagedBitmapPaths);
    for (const [, tileId, byteCount, checksum] of snapshot.layers.flatMap(({ tiles }) => tiles)) {
      this.tileFiles.set(getTilePath(tileId), { byteCount, checksum });
    }
  }

  /** Returns `bytes` if they are intact, or else null. Pass null for a file that is unreadable. */
  verifyFile({ path, byteCount }: SnapshotFile, bytes: Uint8Array | null): Uint8Array | null {
    const tileFile = this.tileFiles.get(path);
    if (bytes?.length === byteCount && (!tileFile || isTileFileIntact(bytes, tileFile)))
      return bytes;
    this.damagedPaths.add(path);
    return null;
  }

  hasIntactTile(): boolean {
    return [...this.tileFiles.keys()].some((path) => !this.damagedPaths.has(path));
  }

  countDamagedFiles(directory: string): number {
    return [...this.damagedPaths].filter((path) => path.startsWith(`${directory}/`)).length;
  }

  getDamagedLayerNames(): string[] {
    return this.snapshot.layers
      .filter(({ bitmapPath, tiles }) => {
        const paths = [bitmapPath, ...tiles.map(([, tileId]) => getTilePath(tileId))];
        return paths.some((path) => this.damagedPaths.has(path));
      })
      .map(({ name }) => name);
  }
}
