export const ARTWORKS_DIRECTORY = "artworks";
export const MANIFESTS_DIRECTORY = "manifests";
export const REVISIONS_DIRECTORY = "revisions";
export const TIMELAPSE_DIRECTORY = "timelapse";

/** The directories whose files are reachable from a manifest. */
export const CONTENT_DIRECTORIES = [REVISIONS_DIRECTORY, "bitmaps", "tiles", "thumbnails"];

export function getArtworkDirectory(artworkId: string): string {
  return `${ARTWORKS_DIRECTORY}/${artworkId}`;
}

/** Resolves a path that is relative to an artwork's directory, as all those below are. */
export function getArtworkPath(artworkId: string, relativePath: string): string {
  return `${getArtworkDirectory(artworkId)}/${relativePath}`;
}

export function getManifestPath(sequence: number): string {
  return `${MANIFESTS_DIRECTORY}/${sequence}.json`;
}

export function getRevisionPath(revisionId: string): string {
  return `${REVISIONS_DIRECTORY}/${revisionId}.json`;
}

export function getBitmapPath(bitmapId: string): string {
  return `bitmaps/${bitmapId}.json`;
}

export function getTilePath(tileId: string): string {
  return `tiles/${tileId}.png`;
}

export function getThumbnailPath(thumbnailId: string): string {
  return `thumbnails/${thumbnailId}.png`;
}
